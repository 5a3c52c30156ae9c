import { InMemorySqlite } from '../../../test/fakes/inMemorySqlite';
import { applyMigrations } from './migrations';

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('first')"];
const ADD_AUTHOR = ["ALTER TABLE notes ADD COLUMN author TEXT DEFAULT ''"];

test('creates the tables of a fresh install', async () => {
  const sqlite = await InMemorySqlite.create();

  await applyMigrations(sqlite);

  const tables = await sqlite.executeSql("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name");
  expect(tables.map((table) => table.name)).toEqual([
    'library_entries',
    'settings',
    'staged_library_entries',
    'templates',
  ]);
});

test('does not repeat an applied migration', async () => {
  const sqlite = await InMemorySqlite.create();
  await applyMigrations(sqlite, [CREATE_NOTES]);

  await applyMigrations(sqlite, [CREATE_NOTES]);

  expect(await sqlite.executeSql('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});

test('applies a new migration to the stored rows', async () => {
  const sqlite = await InMemorySqlite.create();
  await applyMigrations(sqlite, [CREATE_NOTES]);

  await applyMigrations(sqlite, [CREATE_NOTES, ADD_AUTHOR]);

  expect(await sqlite.executeSql('SELECT * FROM notes')).toEqual([{ text: 'first', author: '' }]);
});

test('rolls back all statements of a failed migration', async () => {
  const sqlite = await InMemorySqlite.create();

  await expect(applyMigrations(sqlite, [CREATE_NOTES, [...ADD_AUTHOR, 'INVALID']])).rejects.toThrow(
    'syntax error',
  );

  expect(await sqlite.executeSql('SELECT * FROM notes, pragma_user_version')).toEqual([
    { text: 'first', user_version: 1 },
  ]);
});

test('refuses a database from a newer app version', async () => {
  const sqlite = await InMemorySqlite.create();
  await applyMigrations(sqlite, [CREATE_NOTES, ADD_AUTHOR]);

  await expect(applyMigrations(sqlite, [CREATE_NOTES])).rejects.toThrow(
    'Schema version 2 is newer than supported version 1',
  );
});
