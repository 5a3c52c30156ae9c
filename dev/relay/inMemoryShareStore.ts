import { SHARE_LIFETIME_MS } from '../../protocol/shareApi';
import type { PutShareResult, ShareStore } from '../../relay/shareStore';

export class InMemoryShareStore implements ShareStore {
  readonly sharesByCode = new Map<string, { ciphertext: Buffer; expiresAt: Date }>();

  async putShare(code: string, ciphertext: Buffer): Promise<PutShareResult> {
    const share = this.sharesByCode.get(code) ?? {
      ciphertext,
      expiresAt: new Date(Date.now() + SHARE_LIFETIME_MS),
    };
    this.sharesByCode.set(code, share);
    return share.ciphertext.equals(ciphertext)
      ? { kind: 'stored', expiresAt: share.expiresAt }
      : { kind: 'conflict' };
  }

  async takeShare(code: string): Promise<Buffer | undefined> {
    const share = this.sharesByCode.get(code);
    this.sharesByCode.delete(code);
    return share && share.expiresAt.getTime() > Date.now() ? share.ciphertext : undefined;
  }

  async checkHealth(): Promise<void> {}
}
