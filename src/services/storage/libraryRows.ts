import { buildEntrySearchText, type LibraryEntry } from '../../domain/library/libraryEntry';
import { padPzn } from '../../domain/medication/pzn';
import type { SqlRow, SqlValue } from './sqlConnection';

/** The columns of `library_entries` and `staged_library_entries`, in the order of `toEntryParameters`. */
export const ENTRY_COLUMNS = 'pzn, id, name, ingredient, category, updated_at, search_text';
export const ENTRY_PLACEHOLDERS = '(?, ?, ?, ?, ?, ?, ?)';

/** Takes the result of `toPznListParameter`, so the number of PZNs is not bound by SQLite's parameter limit. */
export const SELECT_ENTRIES_BY_PZN = `SELECT ${ENTRY_COLUMNS} FROM library_entries
  WHERE pzn IN (SELECT value FROM json_each(?))`;

export function toPznListParameter(pzns: readonly string[]): string {
  return JSON.stringify(pzns.map(Number));
}

export function toEntryParameters(entry: LibraryEntry): SqlValue[] {
  const { pzn, id, name, ingredient, category, updatedAt } = entry;
  return [Number(pzn), id, name, ingredient, category, updatedAt, buildEntrySearchText(entry)];
}

export function toLibraryEntry(row: SqlRow): LibraryEntry {
  return {
    id: String(row.id),
    pzn: padPzn(String(row.pzn)),
    name: String(row.name),
    ingredient: String(row.ingredient),
    category: String(row.category),
    updatedAt: String(row.updated_at),
  };
}
