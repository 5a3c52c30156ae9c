import type { SlotStorage } from '../../bridge/firmware/slotStorage';

export class InMemorySlotStorage implements SlotStorage {
  readonly filesByName = new Map<string, Buffer>();

  async readFile(fileName: string): Promise<Buffer | undefined> {
    return this.filesByName.get(fileName);
  }

  async replaceFile(fileName: string, content: Uint8Array | string): Promise<void> {
    this.filesByName.set(fileName, Buffer.from(content));
  }
}
