export interface AesGcmParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes. */
  nonce: Uint8Array;
  additionalData: Uint8Array;
}

export interface CryptoService {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  calculateSha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** Returns the ciphertext followed by the 16-byte tag. */
  encryptAesGcm(plaintext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array>;
  /** Rejects when the tag at the end of `ciphertext` does not match. */
  decryptAesGcm(ciphertext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array>;
}
