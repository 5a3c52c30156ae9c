import type { FileService, OutgoingFile, PickedFile } from '../../src/services/files';

export interface InMemoryFile {
  name: string;
  bytes: Uint8Array;
}

export class FakeFiles implements FileService {
  /** What the picker returns. Undefined simulates a cancelled picker. */
  fileToPick: InMemoryFile | undefined;
  readonly sharedFiles: InMemoryFile[] = [];
  readonly undeletedCopies = new Set<PickedFile>();

  async pickFile(): Promise<PickedFile | undefined> {
    if (!this.fileToPick) {
      return undefined;
    }
    const { name, bytes } = this.fileToPick;
    const copy: PickedFile = {
      name,
      byteCount: bytes.length,
      readBytes: async (offset, length) => {
        if (!this.undeletedCopies.has(copy)) {
          throw new Error(`readBytes was called after deleteCopy on ${name}`);
        }
        return bytes.slice(offset, offset + length);
      },
      deleteCopy: () => this.undeletedCopies.delete(copy),
    };
    this.undeletedCopies.add(copy);
    return copy;
  }

  async shareFile(file: OutgoingFile): Promise<void> {
    const parts: Uint8Array[] = [];
    await file.writeContent((bytes) => parts.push(new Uint8Array(bytes)));
    this.sharedFiles.push({ name: file.name, bytes: new Uint8Array(Buffer.concat(parts)) });
  }
}
