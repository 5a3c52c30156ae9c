import { runInTransaction, type SqlConnection } from './sqlConnection';

type Migration = readonly string[];

/** The migration at index n leads to schema version n + 1. Released migrations never change. */
const MIGRATIONS: readonly Migration[] = [
  [
    'CREATE TABLE settings (name TEXT PRIMARY KEY, json_value TEXT NOT NULL) STRICT',
    'CREATE TABLE templates (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, json_document TEXT NOT NULL) STRICT',
    `CREATE TABLE library_entries (
       pzn INTEGER PRIMARY KEY, id TEXT NOT NULL, name TEXT NOT NULL, ingredient TEXT NOT NULL,
       category TEXT NOT NULL, updated_at TEXT NOT NULL, search_text TEXT NOT NULL
     ) STRICT`,
    'CREATE INDEX library_entries_by_search_text ON library_entries (search_text)',
    'CREATE INDEX library_entries_by_category ON library_entries (category COLLATE NOCASE, search_text)',
    // Holds a validated file until the user chooses merge or replace.
    `CREATE TABLE staged_library_entries (
       pzn INTEGER PRIMARY KEY, id TEXT NOT NULL, name TEXT NOT NULL, ingredient TEXT NOT NULL,
       category TEXT NOT NULL, updated_at TEXT NOT NULL, search_text TEXT NOT NULL
     ) STRICT`,
  ],
];

/** Applies each pending migration in a transaction of its own. */
export async function applyMigrations(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [row] = await connection.executeSql('PRAGMA user_version');
  const storedVersion = Number(row?.user_version);
  if (storedVersion > migrations.length) {
    throw new Error(`Schema version ${storedVersion} is newer than supported version ${migrations.length}`);
  }
  for (const [index, statements] of migrations.slice(storedVersion).entries()) {
    await runInTransaction(connection, async () => {
      for (const statement of statements) {
        await connection.executeSql(statement);
      }
      await connection.executeSql(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  }
}
