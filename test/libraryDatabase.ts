import type { LibraryEntry } from '../src/domain/library/libraryEntry';
import { createDatabase, type Database } from '../src/services/storage/database';
import { saveLibraryEntry } from '../src/services/storage/libraryRepository';
import { InMemorySqlite } from './fakes/inMemorySqlite';

export async function saveLibraryEntries(
  database: Database,
  entries: readonly LibraryEntry[],
): Promise<void> {
  for (const entry of entries) {
    await saveLibraryEntry(database, entry);
  }
}

export async function createLibraryDatabase(entries: readonly LibraryEntry[] = []) {
  const sqlite = await InMemorySqlite.create();
  const database = createDatabase(async () => sqlite);
  await saveLibraryEntries(database, entries);
  return { database, sqlite };
}
