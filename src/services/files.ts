export interface PickedFile {
  name: string;
  byteCount: number;
  /** Returns `length` bytes from `offset`, or fewer at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy. The user's own file is not touched. */
  deleteCopy(): void;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Produces the content in order, so that a large file is never in memory as a whole. */
  writeContent(appendBytes: (bytes: Uint8Array) => void): Promise<void> | void;
}

export interface FileService {
  /** Resolves to undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Writes a temporary file and hands it to the system share sheet. */
  shareFile(file: OutgoingFile): Promise<void>;
}
