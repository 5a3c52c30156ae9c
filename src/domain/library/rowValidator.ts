import { findEntryProblems, type LibraryEntry, MAX_LIBRARY_ENTRY_COUNT } from './libraryEntry';
import { type InvalidRow, LibraryFileError, type ParsedRow, type RowProblem } from './libraryFile';

const MAX_REPORTED_ROW_COUNT = 50;

/** Applies the entry rules to the rows of one file. Both methods throw `LibraryFileError`. */
interface RowValidator {
  /** Returns the valid entries among `rows`, and remembers the other rows. */
  validateRows(rows: readonly ParsedRow[]): LibraryEntry[];
  /** Call after the last row. */
  assertFileIsValid(): void;
}

export function createRowValidator(): RowValidator {
  const rowNumbersByPzn = new Map<number, number>();
  const invalidRows: InvalidRow[] = [];

  function findRowProblems(entry: LibraryEntry, rowNumber: number): RowProblem[] {
    const problems = findEntryProblems(entry);
    if (problems.some((problem) => problem.field === 'pzn')) {
      return problems;
    }
    const firstRowNumber = rowNumbersByPzn.get(Number(entry.pzn));
    if (firstRowNumber !== undefined) {
      return [{ code: 'duplicatePzn', firstRowNumber }, ...problems];
    }
    rowNumbersByPzn.set(Number(entry.pzn), rowNumber);
    return problems;
  }

  function recordInvalidRow(row: InvalidRow): void {
    if (invalidRows.length === MAX_REPORTED_ROW_COUNT) {
      throw new LibraryFileError({ code: 'invalidRows', rows: invalidRows, isCheckComplete: false });
    }
    invalidRows.push(row);
  }

  return {
    validateRows(rows) {
      const entries: LibraryEntry[] = [];
      for (const row of rows) {
        const problems = 'entry' in row ? findRowProblems(row.entry, row.rowNumber) : row.problems;
        if ('entry' in row && problems.length === 0) {
          entries.push(row.entry);
        } else {
          recordInvalidRow({ rowNumber: row.rowNumber, problems });
        }
      }
      if (rowNumbersByPzn.size > MAX_LIBRARY_ENTRY_COUNT) {
        throw new LibraryFileError({ code: 'tooManyEntries' });
      }
      return entries;
    },

    assertFileIsValid() {
      if (invalidRows.length > 0) {
        throw new LibraryFileError({ code: 'invalidRows', rows: invalidRows, isCheckComplete: true });
      }
      if (rowNumbersByPzn.size === 0) {
        throw new LibraryFileError({ code: 'empty' });
      }
    },
  };
}
