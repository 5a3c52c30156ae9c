import { createBackupReader } from '../../domain/library/backupFormat';
import type { CsvHeader } from '../../domain/library/csvHeader';
import { createCsvReader } from '../../domain/library/csvReader';
import { type ImportMode, type LibraryComparison, planImport } from '../../domain/library/importPlan';
import { type LibraryEntry, MAX_LIBRARY_ENTRY_COUNT } from '../../domain/library/libraryEntry';
import { LibraryFileError, type LibraryFileFormat, type ParsedRow } from '../../domain/library/libraryFile';
import { createRowValidator } from '../../domain/library/rowValidator';
import type { PickedFile } from '../files';
import type { Database } from '../storage/database';
import { SELECT_ENTRIES_BY_PZN, toLibraryEntry, toPznListParameter } from '../storage/libraryRows';
import {
  clearStagedEntries,
  compareStagedEntries,
  moveStagedEntries,
  stageEntries,
} from '../storage/libraryStaging';
import type { SqlConnection } from '../storage/sqlConnection';
import { detectFileFormat, readFileText } from './fileText';
import type { ProgressListener } from './progress';

/** A file whose entries are all valid and wait in the staging table. */
export interface StagedImport {
  fileName: string;
  format: LibraryFileFormat;
  comparison: LibraryComparison;
  ignoredColumnNames: string[];
}

interface StageOptions {
  /** Supplies the ids of CSV rows. */
  createId: () => string;
  /** The timestamp of CSV rows. */
  updatedAt: string;
  onProgress?: ProgressListener;
}

/** A column that the CSV file lacks must not erase the stored values of that field. */
async function fillMissingColumns(
  connection: SqlConnection,
  entries: LibraryEntry[],
  { columnIndexes }: CsvHeader,
): Promise<void> {
  const missingFields = (['ingredient', 'category'] as const).filter(
    (field) => columnIndexes[field] === undefined,
  );
  if (missingFields.length === 0) {
    return;
  }
  const rows = await connection.executeSql(SELECT_ENTRIES_BY_PZN, [
    toPznListParameter(entries.map((entry) => entry.pzn)),
  ]);
  const storedEntriesByPzn = new Map(rows.map(toLibraryEntry).map((entry) => [entry.pzn, entry]));
  for (const entry of entries) {
    for (const field of missingFields) {
      entry[field] = storedEntriesByPzn.get(entry.pzn)?.[field] ?? '';
    }
  }
}

/** Validates a backup or CSV file and stages its entries. The library is not changed. Rejects with `LibraryFileError`. */
export async function stageLibraryFile(
  database: Database,
  file: PickedFile,
  { createId, updatedAt, onProgress }: StageOptions,
): Promise<StagedImport> {
  const format = await detectFileFormat(file);
  let csvHeader: CsvHeader | undefined;
  const reader =
    format === 'backup'
      ? createBackupReader()
      : createCsvReader({ createId, updatedAt, onHeader: (header) => (csvHeader = header) });
  const validator = createRowValidator();

  return database.runTransaction(async (connection) => {
    async function stageRows(rows: ParsedRow[]): Promise<void> {
      const entries = validator.validateRows(rows);
      if (csvHeader) {
        await fillMissingColumns(connection, entries, csvHeader);
      }
      await stageEntries(connection, entries);
    }

    await clearStagedEntries(connection);
    await readFileText(file, format, async (text, fraction) => {
      await stageRows(reader.readChunk(text));
      await onProgress?.(fraction);
    });
    await stageRows(reader.readEnd());
    validator.assertFileIsValid();

    const comparison = await compareStagedEntries(connection, format);
    return {
      fileName: file.name,
      format,
      comparison,
      ignoredColumnNames: csvHeader?.ignoredColumnNames ?? [],
    };
  });
}

/** Merges the staged entries into the library, or replaces it with them, in one transaction. */
export async function applyStagedImport(
  database: Database,
  { format, comparison }: StagedImport,
  mode: ImportMode,
  onProgress?: ProgressListener,
): Promise<void> {
  if (planImport(comparison, mode).resultCount > MAX_LIBRARY_ENTRY_COUNT) {
    throw new LibraryFileError({ code: 'tooManyEntries' });
  }
  await database.runTransaction((connection) =>
    moveStagedEntries(connection, { mode, format, comparison, onProgress }),
  );
}

export function discardStagedImport(database: Database): Promise<void> {
  return database.runTransaction(clearStagedEntries);
}
