import { type } from 'arktype';
import { MAX_LIBRARY_ENTRY_COUNT } from './libraryEntry';
import {
  createRowError,
  LibraryFileError,
  MAX_ROW_LENGTH,
  type ParsedRow,
  type RowReader,
} from './libraryFile';

const BACKUP_FORMAT = 'incident-report-library';
const BACKUP_VERSION = 1;

const signatureSchema = type({ format: type.unit(BACKUP_FORMAT), version: 'number.integer >= 1' });
const headerSchema = type({ entryCount: 'number.integer >= 0' });
const entrySchema = type({
  id: 'string.uuid',
  pzn: 'string',
  name: 'string',
  ingredient: 'string',
  category: 'string',
  updatedAt:
    /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/,
});

export function formatBackupHeader(entryCount: number): string {
  return `${JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, entryCount })}\n`;
}

export function formatBackupFileName(baseName: string, date: Date): string {
  const localDateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `${baseName}-${localDateParts.map((part) => String(part).padStart(2, '0')).join('-')}.jsonl.gz`;
}

function parseJsonLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

/** Returns the number of entries that the header line announces. */
function parseHeaderLine(line: string): number {
  const header = parseJsonLine(line);
  if (!signatureSchema.allows(header)) {
    throw new LibraryFileError({ code: 'notBackup' });
  }
  if (header.version > BACKUP_VERSION) {
    throw new LibraryFileError({ code: 'newerVersion' });
  }
  if (!headerSchema.allows(header)) {
    throw createRowError(1, { code: 'invalidProperty', path: 'entryCount' });
  }
  if (header.entryCount > MAX_LIBRARY_ENTRY_COUNT) {
    throw new LibraryFileError({ code: 'tooManyEntries' });
  }
  return header.entryCount;
}

function parseEntryLine(line: string, rowNumber: number): ParsedRow {
  const entry = entrySchema(parseJsonLine(line));
  if (entry instanceof type.errors) {
    const paths = Array.from(entry, (error) => error.path.join('.'));
    return {
      rowNumber,
      problems: paths.map((path) =>
        path === '' ? { code: 'invalidJson' } : { code: 'invalidProperty', path },
      ),
    };
  }
  return { rowNumber, entry };
}

/** Reads JSON Lines: a header line, then one entry per line. */
export function createBackupReader(): RowReader {
  let unfinishedLine = '';
  let lineCount = 0;
  let entryCount = 0;
  let expectedEntryCount: number | undefined;

  function readChunk(text: string): ParsedRow[] {
    const lines = (unfinishedLine + text).split('\n');
    unfinishedLine = lines.pop() ?? '';
    const rows: ParsedRow[] = [];
    for (const line of lines) {
      lineCount++;
      if (expectedEntryCount === undefined) {
        expectedEntryCount = parseHeaderLine(line);
      } else if (line.trim() !== '') {
        rows.push(parseEntryLine(line, lineCount));
      }
    }
    if (unfinishedLine.length > MAX_ROW_LENGTH) {
      throw lineCount === 0
        ? new LibraryFileError({ code: 'notBackup' })
        : createRowError(lineCount + 1, { code: 'rowTooLong' });
    }
    entryCount += rows.length;
    return rows;
  }

  function readEnd(): ParsedRow[] {
    const rows = readChunk('\n');
    if (entryCount !== expectedEntryCount) {
      throw new LibraryFileError({ code: 'damaged' });
    }
    return rows;
  }

  return { readChunk, readEnd };
}
