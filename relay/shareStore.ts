export type PutShareResult = { kind: 'stored'; expiresAt: Date } | { kind: 'conflict' } | { kind: 'full' };

export interface ShareStore {
  /** Never overwrites. Repeating a call with the same ciphertext returns the first call's result. */
  putShare(code: string, ciphertext: Buffer): Promise<PutShareResult>;
  /** Deletes the share and returns its ciphertext, to one caller only. An expired share counts as missing. */
  takeShare(code: string): Promise<Buffer | undefined>;
  /** Rejects when the store cannot be reached. */
  checkHealth(): Promise<void>;
}
