import { type LibraryEntry, MAX_LIBRARY_ENTRY_COUNT } from '../../domain/library/libraryEntry';
import type { Database } from './database';
import {
  ENTRY_COLUMNS,
  ENTRY_PLACEHOLDERS,
  SELECT_ENTRIES_BY_PZN,
  toEntryParameters,
  toLibraryEntry,
  toPznListParameter,
} from './libraryRows';
import type { SqlConnection } from './sqlConnection';

const BACKUP_BATCH_SIZE = 250;

export interface LibrarySummary {
  entryCount: number;
  /** The most used first. Spellings that differ in ASCII case count as one. */
  categories: string[];
}

export type SaveEntryResult =
  | { status: 'saved'; entry: LibraryEntry }
  | { status: 'duplicate'; existingEntry: LibraryEntry }
  | { status: 'libraryFull' };

/** Returns the stored entries among `pzns`, in no particular order. */
export async function findLibraryEntriesByPzn(
  database: Database,
  pzns: readonly string[],
): Promise<LibraryEntry[]> {
  const rows = await database.queryRows(SELECT_ENTRIES_BY_PZN, [toPznListParameter(pzns)]);
  return rows.map(toLibraryEntry);
}

export async function loadLibrarySummary(database: Database): Promise<LibrarySummary> {
  const rows = await database.queryRows(
    `SELECT min(category) AS category, count(*) AS entry_count FROM library_entries
     GROUP BY category COLLATE NOCASE ORDER BY entry_count DESC, category`,
  );
  return {
    entryCount: rows.reduce((sum, row) => sum + Number(row.entry_count), 0),
    categories: rows.map((row) => String(row.category)).filter((category) => category !== ''),
  };
}

export async function countLibraryEntries(connection: SqlConnection): Promise<number> {
  const [row] = await connection.executeSql('SELECT count(*) AS entry_count FROM library_entries');
  return Number(row?.entry_count);
}

/** Returns the next entries after `afterPzn` as JSON Lines. SQLite builds the text, which spares JavaScript each row. */
export async function loadBackupLines(
  connection: SqlConnection,
  afterPzn: number,
): Promise<{ text: string; entryCount: number; lastPzn: number }> {
  const [row] = await connection.executeSql(
    `SELECT count(*) AS entry_count, max(pzn) AS last_pzn,
       group_concat(json_object('id', id, 'pzn', printf('%08d', pzn), 'name', name, 'ingredient', ingredient,
         'category', category, 'updatedAt', updated_at) || char(10), '') AS text
     FROM (SELECT * FROM library_entries WHERE pzn > ? ORDER BY pzn LIMIT ?)`,
    [afterPzn, BACKUP_BATCH_SIZE],
  );
  return { text: String(row?.text), entryCount: Number(row?.entry_count), lastPzn: Number(row?.last_pzn) };
}

/** Adds `entry`, in place of the entry with `replacedPzn` if that is given. No other entry is overwritten. */
export function saveLibraryEntry(
  database: Database,
  entry: LibraryEntry,
  replacedPzn?: string,
): Promise<SaveEntryResult> {
  return database.runTransaction(async (connection) => {
    const [existingRow] = await connection.executeSql(SELECT_ENTRIES_BY_PZN, [
      toPznListParameter([entry.pzn]),
    ]);
    if (existingRow && entry.pzn !== replacedPzn) {
      return { status: 'duplicate', existingEntry: toLibraryEntry(existingRow) };
    }
    if (replacedPzn === undefined) {
      if ((await countLibraryEntries(connection)) >= MAX_LIBRARY_ENTRY_COUNT) {
        return { status: 'libraryFull' };
      }
    } else {
      await connection.executeSql('DELETE FROM library_entries WHERE pzn = ?', [Number(replacedPzn)]);
    }
    await connection.executeSql(
      `INSERT INTO library_entries (${ENTRY_COLUMNS}) VALUES ${ENTRY_PLACEHOLDERS}`,
      toEntryParameters(entry),
    );
    return { status: 'saved', entry };
  });
}

export async function deleteLibraryEntry(database: Database, pzn: string): Promise<void> {
  await database.runTransaction((connection) =>
    connection.executeSql('DELETE FROM library_entries WHERE pzn = ?', [Number(pzn)]),
  );
}

export async function clearLibrary(database: Database): Promise<void> {
  await database.runTransaction(async (connection) => {
    await connection.executeSql('DELETE FROM library_entries');
    await connection.executeSql('DELETE FROM staged_library_entries');
  });
}
