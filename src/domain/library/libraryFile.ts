import type { EntryProblem, LibraryEntry } from './libraryEntry';

export const MAX_LIBRARY_FILE_MEGABYTE_COUNT = 150;
/** Counted after decompression. */
export const MAX_LIBRARY_FILE_BYTE_COUNT = MAX_LIBRARY_FILE_MEGABYTE_COUNT * 1_000_000;
/** Bounds the unfinished row that a reader carries from one chunk to the next, in characters. */
export const MAX_ROW_LENGTH = 100_000;

export type LibraryFileFormat = 'backup' | 'csv';

export type RowProblem =
  | EntryProblem
  | { code: 'duplicatePzn'; firstRowNumber: number }
  | { code: 'duplicateColumn'; columnName: string }
  | { code: 'invalidProperty'; path: string }
  | { code: 'extraCells' | 'unclosedQuote' | 'rowTooLong' | 'invalidJson' };

export interface InvalidRow {
  /** Starts at 1 and counts title, header and empty rows, as a spreadsheet does. */
  rowNumber: number;
  problems: RowProblem[];
}

/** A reader checks the syntax of a row. Its `entry` has yet to pass the entry rules. */
export type ParsedRow = { rowNumber: number; entry: LibraryEntry } | InvalidRow;

/** Takes a file's text in chunks of any size. Both methods throw `LibraryFileError`. */
export interface RowReader {
  /** Returns the rows that `text` completes. */
  readChunk(text: string): ParsedRow[];
  /** Returns the remaining rows at the end of the file. */
  readEnd(): ParsedRow[];
}

export type LibraryFileRefusal =
  | { code: 'invalidRows'; rows: InvalidRow[]; isCheckComplete: boolean }
  | {
      code:
        | 'notUtf8'
        | 'missingHeader'
        | 'empty'
        | 'damaged'
        | 'notBackup'
        | 'newerVersion'
        | 'tooManyEntries'
        | 'tooLarge';
    };

export class LibraryFileError extends Error {
  constructor(readonly refusal: LibraryFileRefusal) {
    super(`Library file refused with code ${refusal.code}`);
  }
}

/** For a problem after which the following rows cannot be read. */
export function createRowError(rowNumber: number, problem: RowProblem): LibraryFileError {
  return new LibraryFileError({
    code: 'invalidRows',
    rows: [{ rowNumber, problems: [problem] }],
    isCheckComplete: false,
  });
}
