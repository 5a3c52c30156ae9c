import { createCipheriv, createDecipheriv, randomBytes, webcrypto } from 'node:crypto';

// Implements the documented behaviour of expo-crypto with Node. The library's own Jest mock computes nothing.

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const digest = (algorithm: string, data: Uint8Array) => webcrypto.subtle.digest(algorithm, data);
export const getRandomValues = (array: Uint8Array) => webcrypto.getRandomValues(array);
export const randomUUID = () => webcrypto.randomUUID();

export class AESEncryptionKey {
  private constructor(readonly keyBytes: Uint8Array) {}

  static async import(keyBytes: Uint8Array) {
    return new AESEncryptionKey(keyBytes);
  }
}

export class AESSealedData {
  constructor(
    readonly nonce: Uint8Array,
    readonly encryptedBytes: Uint8Array,
    readonly tag: Uint8Array,
  ) {}

  static fromParts(nonce: Uint8Array, ciphertextWithTag: Uint8Array, tagLength: number) {
    return new AESSealedData(
      nonce,
      ciphertextWithTag.slice(0, -tagLength),
      ciphertextWithTag.slice(-tagLength),
    );
  }

  async ciphertext({ includeTag = false } = {}) {
    return includeTag ? Buffer.concat([this.encryptedBytes, this.tag]) : this.encryptedBytes;
  }
}

export async function aesEncryptAsync(
  plaintext: Uint8Array,
  key: AESEncryptionKey,
  { nonce = { bytes: randomBytes(12) }, additionalData = new Uint8Array() } = {},
) {
  const cipher = createCipheriv('aes-256-gcm', key.keyBytes, nonce.bytes).setAAD(additionalData);
  const encryptedBytes = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return new AESSealedData(nonce.bytes, encryptedBytes, cipher.getAuthTag());
}

export async function aesDecryptAsync(
  { nonce, encryptedBytes, tag }: AESSealedData,
  key: AESEncryptionKey,
  { additionalData = new Uint8Array() } = {},
) {
  const decipher = createDecipheriv('aes-256-gcm', key.keyBytes, nonce)
    .setAAD(additionalData)
    .setAuthTag(tag);
  return Buffer.concat([decipher.update(encryptedBytes), decipher.final()]);
}
