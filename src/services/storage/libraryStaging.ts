import { type ImportMode, type LibraryComparison, planImport } from '../../domain/library/importPlan';
import type { LibraryEntry } from '../../domain/library/libraryEntry';
import type { LibraryFileFormat } from '../../domain/library/libraryFile';
import type { ProgressListener } from '../library/progress';
import { ENTRY_COLUMNS, toEntryParameters } from './libraryRows';
import type { SqlConnection } from './sqlConnection';

const COPY_BATCH_SIZE = 10_000;

// These conditions name the file's row `excluded`, as an upsert does, so the preview and the write share them.
const HAS_OTHER_VALUES =
  '(stored.name, stored.ingredient, stored.category) <> (excluded.name, excluded.ingredient, excluded.category)';
/** A CSV file has no dates, so its values always count as current. */
const IS_STORED_NEWER: Record<LibraryFileFormat, string> = {
  backup: 'julianday(stored.updated_at) > julianday(excluded.updated_at)',
  csv: 'FALSE',
};

export async function clearStagedEntries(connection: SqlConnection): Promise<void> {
  await connection.executeSql('DELETE FROM staged_library_entries');
}

export async function stageEntries(
  connection: SqlConnection,
  entries: readonly LibraryEntry[],
): Promise<void> {
  await connection.executeSql(
    `INSERT INTO staged_library_entries (${ENTRY_COLUMNS})
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?)`,
    [JSON.stringify(entries.map(toEntryParameters))],
  );
}

export async function compareStagedEntries(
  connection: SqlConnection,
  format: LibraryFileFormat,
): Promise<LibraryComparison> {
  const [row] = await connection.executeSql(
    `SELECT (SELECT count(*) FROM library_entries) AS stored_count,
       count(*) AS file_count,
       count(*) FILTER (WHERE NOT (${HAS_OTHER_VALUES})) AS identical_count,
       count(*) FILTER (WHERE ${HAS_OTHER_VALUES}) AS different_count,
       count(*) FILTER (WHERE ${HAS_OTHER_VALUES} AND ${IS_STORED_NEWER[format]}) AS newer_stored_count
     FROM staged_library_entries AS excluded LEFT JOIN library_entries AS stored USING (pzn)`,
  );
  return {
    storedCount: Number(row?.stored_count),
    fileCount: Number(row?.file_count),
    identicalCount: Number(row?.identical_count),
    differentCount: Number(row?.different_count),
    newerStoredCount: Number(row?.newer_stored_count),
  };
}

interface MoveOptions {
  mode: ImportMode;
  format: LibraryFileFormat;
  comparison: LibraryComparison;
  onProgress?: ProgressListener;
}

async function copyStagedEntries(
  connection: SqlConnection,
  { format, comparison, onProgress }: MoveOptions,
): Promise<void> {
  let copiedCount = 0;
  let lastPzn = 0;
  while (copiedCount < comparison.fileCount) {
    const [batch] = await connection.executeSql(
      `SELECT count(*) AS entry_count, max(pzn) AS last_pzn
       FROM (SELECT pzn FROM staged_library_entries WHERE pzn > ? ORDER BY pzn LIMIT ?)`,
      [lastPzn, COPY_BATCH_SIZE],
    );
    if (!batch?.entry_count) {
      throw new Error(`Expected ${comparison.fileCount} staged entries, found ${copiedCount}`);
    }
    await connection.executeSql(
      `INSERT INTO library_entries AS stored (${ENTRY_COLUMNS})
       SELECT ${ENTRY_COLUMNS} FROM staged_library_entries WHERE pzn > ? AND pzn <= ?
       ON CONFLICT (pzn) DO UPDATE SET name = excluded.name, ingredient = excluded.ingredient,
         category = excluded.category, updated_at = excluded.updated_at, search_text = excluded.search_text
       WHERE ${HAS_OTHER_VALUES} AND NOT (${IS_STORED_NEWER[format]})`,
      [lastPzn, Number(batch.last_pzn)],
    );
    lastPzn = Number(batch.last_pzn);
    copiedCount += Number(batch.entry_count);
    await onProgress?.(copiedCount / comparison.fileCount);
  }
}

/** Drops the library's indexes and returns the statements that create them. */
async function dropLibraryIndexes(connection: SqlConnection): Promise<string[]> {
  const indexes = await connection.executeSql(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'library_entries'",
  );
  for (const index of indexes) {
    await connection.executeSql(`DROP INDEX ${index.name}`);
  }
  return indexes.map((index) => String(index.sql));
}

/** Moves the staged entries into the library. The caller's transaction makes it all or nothing. */
export async function moveStagedEntries(connection: SqlConnection, options: MoveOptions): Promise<void> {
  const { mode, comparison, onProgress } = options;
  if (mode === 'replace') {
    await connection.executeSql('DELETE FROM library_entries');
  }
  // When most rows are new, building an index afterwards is faster than inserting into it in random order.
  const areMostRowsNew =
    mode === 'replace' || planImport(comparison, mode).addedCount > comparison.storedCount;
  const indexStatements = areMostRowsNew ? await dropLibraryIndexes(connection) : [];
  const stepCount = 1 + indexStatements.length;

  await copyStagedEntries(connection, {
    ...options,
    onProgress: (fraction) => onProgress?.(fraction / stepCount),
  });
  for (const [index, statement] of indexStatements.entries()) {
    await connection.executeSql(statement);
    await onProgress?.((index + 2) / stepCount);
  }
  await clearStagedEntries(connection);
}
