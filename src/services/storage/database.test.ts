import { InMemorySqlite } from '../../../test/fakes/inMemorySqlite';
import { createDatabase } from './database';

const INSERT_SETTING = "INSERT INTO settings VALUES ('layout', '1')";
const SELECT_SETTINGS = 'SELECT name FROM settings';

test('opens one connection for concurrent first operations', async () => {
  const openConnection = jest.fn(InMemorySqlite.create);
  const database = createDatabase(openConnection);

  await Promise.all([database.queryRows(SELECT_SETTINGS), database.queryRows(SELECT_SETTINGS)]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('opens again after a failed open', async () => {
  const database = createDatabase(
    jest.fn(InMemorySqlite.create).mockRejectedValueOnce(new Error('SQLITE_CANTOPEN')),
  );
  await expect(database.queryRows(SELECT_SETTINGS)).rejects.toThrow('SQLITE_CANTOPEN');

  expect(await database.queryRows(SELECT_SETTINGS)).toEqual([]);
});

test('migrates again after a failed migration', async () => {
  const sqlite = await InMemorySqlite.create();
  const database = createDatabase(async () => sqlite);
  sqlite.shouldFail = (sql) => sql.startsWith('CREATE INDEX');
  await expect(database.queryRows(SELECT_SETTINGS)).rejects.toThrow('SQLITE_IOERR');
  sqlite.shouldFail = () => false;

  expect(await database.queryRows(SELECT_SETTINGS)).toEqual([]);
});

test('runs a query after the transaction that was started before it', async () => {
  const database = createDatabase(InMemorySqlite.create);

  void database.runTransaction((connection) => connection.executeSql(INSERT_SETTING));

  expect(await database.queryRows(SELECT_SETTINGS)).toEqual([{ name: 'layout' }]);
});

test('hides the rows of a failing transaction from a concurrent query', async () => {
  const database = createDatabase(InMemorySqlite.create);
  let concurrentQuery: Promise<unknown> | undefined;

  const transaction = database.runTransaction(async (connection) => {
    await connection.executeSql(INSERT_SETTING);
    concurrentQuery = database.queryRows(SELECT_SETTINGS);
    await new Promise(setImmediate);
    throw new Error('Aborted');
  });
  await expect(transaction).rejects.toThrow('Aborted');

  expect(await concurrentQuery).toEqual([]);
});

test('rolls back when the commit fails', async () => {
  const sqlite = await InMemorySqlite.create();
  const database = createDatabase(async () => sqlite);
  await database.queryRows(SELECT_SETTINGS);
  sqlite.shouldFail = (sql) => sql === 'COMMIT';

  await expect(
    database.runTransaction((connection) => connection.executeSql(INSERT_SETTING)),
  ).rejects.toThrow();

  expect(await database.queryRows(SELECT_SETTINGS)).toEqual([]);
});

test('reports the first error when SQLite has already rolled back', async () => {
  const database = createDatabase(InMemorySqlite.create);

  const transaction = database.runTransaction(async (connection) => {
    await connection.executeSql('ROLLBACK');
    throw new Error('SQLITE_FULL');
  });

  await expect(transaction).rejects.toThrow('SQLITE_FULL');
});
