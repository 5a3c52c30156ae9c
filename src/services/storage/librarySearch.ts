import { buildEntrySearchText, type LibraryEntry } from '../../domain/library/libraryEntry';
import { splitSearchWords } from '../../domain/searchText';
import type { Database } from './database';
import { ENTRY_COLUMNS, toLibraryEntry } from './libraryRows';

/** Sorts after any text. */
const MAX_CHARACTER = '\u{10ffff}';
/** Keeps a pasted text below SQLite's expression depth of 1,000. */
const MAX_WORD_COUNT = 50;

export interface LibraryFilter {
  query: string;
  /** Undefined for all categories. */
  category?: string;
}

interface PageRequest {
  limit: number;
  /** The last entry of the previous page. */
  afterEntry?: LibraryEntry;
}

/** The values of `search_text` strictly between `start` and `end`. */
interface IndexRange {
  start: string;
  end: string;
}

/** Returns the parts of the index in result order, from `cursor` on: names that start with `prefix`, then the rest. */
function listIndexRanges(prefix: string, cursor = prefix): IndexRange[] {
  const withPrefix = { start: prefix, end: prefix + MAX_CHARACTER };
  const beforePrefix = { start: '', end: prefix };
  const afterPrefix = { start: withPrefix.end, end: MAX_CHARACTER };
  if (cursor.startsWith(prefix)) {
    return [{ ...withPrefix, start: cursor }, beforePrefix, afterPrefix];
  }
  return cursor < prefix
    ? [{ ...beforePrefix, start: cursor }, afterPrefix]
    : [{ ...afterPrefix, start: cursor }];
}

/** Returns one page of the entries that contain every word of the query. Its cost does not grow with the page number. */
export async function searchLibrary(
  database: Database,
  { query, category }: LibraryFilter,
  { limit, afterEntry }: PageRequest,
): Promise<LibraryEntry[]> {
  const words = splitSearchWords(query).slice(0, MAX_WORD_COUNT);
  const categories = category === undefined ? [] : [category];
  const conditions = [
    'search_text > ? AND search_text < ?',
    ...categories.map(() => 'category = ? COLLATE NOCASE'),
    ...words.map(() => 'instr(search_text, ?) > 0'),
  ];
  const sql = `SELECT ${ENTRY_COLUMNS} FROM library_entries WHERE ${conditions.join(' AND ')}
    ORDER BY search_text LIMIT ?`;

  let entries: LibraryEntry[] = [];
  for (const { start, end } of listIndexRanges(
    words[0] ?? '',
    afterEntry && buildEntrySearchText(afterEntry),
  )) {
    const rows = await database.queryRows(sql, [start, end, ...categories, ...words, limit - entries.length]);
    entries = entries.concat(rows.map(toLibraryEntry));
    if (entries.length === limit) {
      break;
    }
  }
  return entries;
}
