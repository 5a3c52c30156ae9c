import { gzipSync } from 'node:zlib';
import type { ImportMode } from '../src/domain/library/importPlan';
import type { LibraryEntry } from '../src/domain/library/libraryEntry';
import type { PickedFile } from '../src/services/files';
import { writeLibraryBackup } from '../src/services/library/libraryBackup';
import { applyStagedImport, stageLibraryFile } from '../src/services/library/libraryImport';
import type { ProgressListener } from '../src/services/library/progress';
import type { Database } from '../src/services/storage/database';
import { searchLibrary } from '../src/services/storage/librarySearch';

const CSV_IMPORT_TIMESTAMP = '2027-01-05T08:00:00.000Z';

function buildUuid(serialNumber: number): string {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

function appendCheckDigit(baseNumber: number): string {
  const remainder = [...`${baseNumber}`].reduce((sum, digit, index) => sum + +digit * (index + 1), 0) % 11;
  return remainder === 10 ? appendCheckDigit(baseNumber + 1) : `${baseNumber}${remainder}`;
}

/** Returns a different valid PZN for each `index`. Odd base numbers stand in for those without a check digit. */
export function buildPzn(index: number): string {
  return appendCheckDigit(3_000_000 + index * 2);
}

export function buildLibraryEntry({
  pzn = '01234562',
  ...overrides
}: Partial<LibraryEntry> = {}): LibraryEntry {
  return {
    id: buildUuid(Number(pzn)),
    pzn,
    name: 'Amlodipin 5 mg',
    ingredient: 'Amlodipin',
    category: 'Kreislauf',
    updatedAt: '2027-01-04T10:00:00.000Z',
    ...overrides,
  };
}

export const AMLODIPINE = buildLibraryEntry();
export const ASPIRIN = buildLibraryEntry({
  pzn: '11111116',
  name: 'ASS 100 mg',
  ingredient: 'Acetylsalicylsäure',
  category: 'Gerinnung',
});
export const BISOPROLOL = buildLibraryEntry({
  pzn: '22222221',
  name: 'Concor 2,5 mg',
  ingredient: 'Bisoprolol',
});

/** The entries are in the order of the library list. */
export function buildLibraryEntries(entryCount: number): LibraryEntry[] {
  return Array.from({ length: entryCount }, (_, index) =>
    buildLibraryEntry({ pzn: buildPzn(index), name: `Lösung ${String(index).padStart(6, '0')}` }),
  );
}

/** Compresses with Node's zlib, independently of the app's writer. */
export function buildBackupBytes(entries: readonly object[], headerOverrides: object = {}): Uint8Array {
  const header = {
    format: 'incident-report-library',
    version: 1,
    entryCount: entries.length,
    ...headerOverrides,
  };
  return new Uint8Array(gzipSync([header, ...entries].map((line) => `${JSON.stringify(line)}\n`).join('')));
}

export function buildPickedFile(content: Uint8Array | string): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name: 'library',
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    deleteCopy: () => undefined,
  };
}

export function stageFile(database: Database, file: PickedFile, onProgress?: ProgressListener) {
  let idCount = 0;
  const createId = () => buildUuid(++idCount);
  return stageLibraryFile(database, file, { createId, updatedAt: CSV_IMPORT_TIMESTAMP, onProgress });
}

export async function importContent(
  database: Database,
  content: Uint8Array | string,
  mode: ImportMode = 'merge',
) {
  await applyStagedImport(database, await stageFile(database, buildPickedFile(content)), mode);
}

export async function createBackupBytes(database: Database): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  await writeLibraryBackup(database, (bytes) => parts.push(bytes));
  return new Uint8Array(Buffer.concat(parts));
}

export function loadAllEntries(database: Database): Promise<LibraryEntry[]> {
  return searchLibrary(database, { query: '' }, { limit: 1_000_000 });
}
