import { open, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface SlotStorage {
  /** Resolves to undefined if the file is missing or unreadable. */
  readFile(fileName: string): Promise<Buffer | undefined>;
  /** Atomic: after a power cut the file has either its old or its new content. */
  replaceFile(fileName: string, content: Uint8Array | string): Promise<void>;
}

export function createDirectoryStorage(directory: string): SlotStorage {
  return {
    readFile: (fileName) => readFile(path.join(directory, fileName)).catch(() => undefined),

    async replaceFile(fileName, content) {
      const filePath = path.join(directory, fileName);
      await writeFile(`${filePath}.tmp`, content, { flush: true });
      await rename(`${filePath}.tmp`, filePath);
      // The rename is durable only once the directory is flushed.
      const directoryHandle = await open(directory);
      await directoryHandle.sync().finally(() => directoryHandle.close());
    },
  };
}
