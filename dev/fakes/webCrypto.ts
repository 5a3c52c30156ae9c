import type { AesGcmParameters, CryptoService } from '../../src/services/crypto';

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  input: Uint8Array,
  { key, nonce, additionalData }: AesGcmParameters,
): Promise<Uint8Array> {
  const cryptoKey = await crypto.subtle.importKey('raw', new Uint8Array(key), 'AES-GCM', false, [operation]);
  const algorithm = {
    name: 'AES-GCM',
    iv: new Uint8Array(nonce),
    additionalData: new Uint8Array(additionalData),
  };
  return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, new Uint8Array(input)));
}

export const webCrypto: CryptoService = {
  createUuid: () => crypto.randomUUID(),
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  calculateSha256: async (bytes) =>
    new Uint8Array(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes))),
  encryptAesGcm: (plaintext, parameters) => runAesGcm('encrypt', plaintext, parameters),
  decryptAesGcm: (ciphertext, parameters) => runAesGcm('decrypt', ciphertext, parameters),
};
