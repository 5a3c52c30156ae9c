import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { CryptoService } from '../services/crypto';

const TAG_BYTE_COUNT = 16;

export const expoCrypto: CryptoService = {
  createUuid: () => randomUUID(),

  // expo-crypto's own getRandomBytes falls back to Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  async calculateSha256(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)));
  },

  async encryptAesGcm(plaintext, { key, nonce, additionalData }) {
    const encryptionKey = await AESEncryptionKey.import(key);
    const sealedData = await aesEncryptAsync(plaintext, encryptionKey, {
      nonce: { bytes: nonce },
      additionalData,
    });
    return sealedData.ciphertext({ includeTag: true });
  },

  async decryptAesGcm(ciphertext, { key, nonce, additionalData }) {
    const encryptionKey = await AESEncryptionKey.import(key);
    const sealedData = AESSealedData.fromParts(nonce, ciphertext, TAG_BYTE_COUNT);
    return aesDecryptAsync(sealedData, encryptionKey, { additionalData });
  },
};
