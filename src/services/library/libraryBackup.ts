import { Gzip } from 'fflate';
import { formatBackupHeader } from '../../domain/library/backupFormat';
import { LibraryFileError, MAX_LIBRARY_FILE_BYTE_COUNT } from '../../domain/library/libraryFile';
import type { Database } from '../storage/database';
import { countLibraryEntries, loadBackupLines } from '../storage/libraryRepository';
import type { ProgressListener } from './progress';

/** The fastest level, because Hermes interprets the compressor. */
const COMPRESSION_LEVEL = 1;

/** Passes the gzipped backup to `appendBytes` in parts. Rejects rather than write a file too large to restore. */
export function writeLibraryBackup(
  database: Database,
  appendBytes: (bytes: Uint8Array) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  const gzip = new Gzip({ level: COMPRESSION_LEVEL }, (bytes) => appendBytes(bytes));
  const encoder = new TextEncoder();
  let byteCount = 0;

  function appendText(text: string): void {
    const bytes = encoder.encode(text);
    byteCount += bytes.length;
    if (byteCount > MAX_LIBRARY_FILE_BYTE_COUNT) {
      throw new LibraryFileError({ code: 'tooLarge' });
    }
    gzip.push(bytes);
  }

  // The transaction keeps the header's entry count true while the batches are read.
  return database.runTransaction(async (connection) => {
    const entryCount = await countLibraryEntries(connection);
    appendText(formatBackupHeader(entryCount));
    let writtenCount = 0;
    let lastPzn = 0;
    while (writtenCount < entryCount) {
      const batch = await loadBackupLines(connection, lastPzn);
      appendText(batch.text);
      writtenCount += batch.entryCount;
      lastPzn = batch.lastPzn;
      await onProgress?.(writtenCount / entryCount);
    }
    gzip.push(new Uint8Array(), true);
  });
}
