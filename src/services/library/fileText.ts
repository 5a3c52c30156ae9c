import { Gunzip, ZipPassThrough } from 'fflate';
import {
  LibraryFileError,
  type LibraryFileFormat,
  MAX_LIBRARY_FILE_BYTE_COUNT,
} from '../../domain/library/libraryFile';
import type { PickedFile } from '../files';

const GZIP_SIGNATURE = [0x1f, 0x8b];
const GZIP_TRAILER_BYTE_COUNT = 8;
/** Deflate expands data at most 1,032-fold, so one chunk inflates to 17 MB or less. */
const FILE_CHUNK_BYTE_COUNT = 16_384;
/** Bounds the work between two progress reports. */
const TEXT_CHUNK_BYTE_COUNT = 131_072;

/** `fraction` is the part of the file that has been read, from 0 to 1. */
type ChunkListener<Chunk> = (chunk: Chunk, fraction: number) => Promise<void>;

export async function detectFileFormat(file: PickedFile): Promise<LibraryFileFormat> {
  const bytes = await file.readBytes(0, GZIP_SIGNATURE.length);
  return GZIP_SIGNATURE.every((byte, index) => bytes[index] === byte) ? 'backup' : 'csv';
}

async function readFileChunks(file: PickedFile, onChunk: ChunkListener<Uint8Array>): Promise<void> {
  for (let offset = 0; offset < file.byteCount; offset += FILE_CHUNK_BYTE_COUNT) {
    const bytes = await file.readBytes(offset, FILE_CHUNK_BYTE_COUNT);
    await onChunk(bytes, (offset + bytes.length) / file.byteCount);
  }
}

async function matchesGzipTrailer(file: PickedFile, { crc, size }: ZipPassThrough): Promise<boolean> {
  if (file.byteCount < GZIP_TRAILER_BYTE_COUNT) {
    return false;
  }
  const bytes = await file.readBytes(file.byteCount - GZIP_TRAILER_BYTE_COUNT, GZIP_TRAILER_BYTE_COUNT);
  const trailer = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return trailer.getInt32(0, true) === crc && trailer.getUint32(4, true) === size;
}

async function readInflatedChunks(file: PickedFile, onChunk: ChunkListener<Uint8Array>): Promise<void> {
  // Gunzip verifies neither the CRC-32 nor the length. ZipPassThrough is fflate's public means to compute both.
  const checksum = new ZipPassThrough(file.name);
  const inflatedChunks: Uint8Array[] = [];
  checksum.ondata = (_error, bytes) => inflatedChunks.push(bytes);
  const gunzip = new Gunzip((bytes, isFinal) => checksum.push(bytes, isFinal));

  await readFileChunks(file, async (compressedBytes, fraction) => {
    try {
      gunzip.push(compressedBytes, fraction === 1);
    } catch {
      throw new LibraryFileError({ code: 'damaged' });
    }
    for (const bytes of inflatedChunks.splice(0)) {
      for (let offset = 0; offset < bytes.length; offset += TEXT_CHUNK_BYTE_COUNT) {
        await onChunk(bytes.subarray(offset, offset + TEXT_CHUNK_BYTE_COUNT), fraction);
      }
    }
  });
  if (!(await matchesGzipTrailer(file, checksum))) {
    throw new LibraryFileError({ code: 'damaged' });
  }
}

/** Passes the file's text to `onChunk` in order. The text is trustworthy only once the promise has resolved. */
export async function readFileText(
  file: PickedFile,
  format: LibraryFileFormat,
  onChunk: ChunkListener<string>,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decodeBytes(bytes?: Uint8Array): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new LibraryFileError({ code: format === 'csv' ? 'notUtf8' : 'damaged' });
    }
  }

  const readChunks = format === 'backup' ? readInflatedChunks : readFileChunks;
  let byteCount = 0;
  await readChunks(file, (bytes, fraction) => {
    byteCount += bytes.length;
    if (Math.max(byteCount, file.byteCount) > MAX_LIBRARY_FILE_BYTE_COUNT) {
      throw new LibraryFileError({ code: 'tooLarge' });
    }
    return onChunk(decodeBytes(bytes), fraction);
  });
  // Fails if the file ends inside a character.
  decodeBytes();
}
