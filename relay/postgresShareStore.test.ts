import { setUpTestDatabase } from '../test/relay/setUpTestDatabase';
import { applyMigrations } from './migrations';
import { PostgresShareStore } from './postgresShareStore';

const database = setUpTestDatabase();

async function createStore(maxStorageBytes = 1024 ** 3) {
  await applyMigrations(database.pool);
  return new PostgresShareStore(database.pool, maxStorageBytes);
}

async function createFullStore() {
  const store = await createStore(2000);
  await store.putShare('AAAAAAAA', Buffer.alloc(2000));
  return store;
}

async function getStoredCodes() {
  const { rows } = await database.pool.query('SELECT code FROM shares');
  return rows.map(({ code }) => code);
}

test('applies each migration once when instances start together', async () => {
  await Promise.all([createStore(), createStore(), createStore(), createStore()]);

  const { rows } = await database.pool.query('SELECT version FROM relay_migrations');
  expect(rows).toEqual([{ version: 1 }]);
});

test('deletes all expired shares and no others', async () => {
  const store = await createStore();
  await database.pool.query("INSERT INTO shares SELECT generate_series(1, 450), '', now(), 1024");
  await store.putShare('AAAAAAAA', Buffer.alloc(1));

  await store.deleteExpiredShares();

  expect(await getStoredCodes()).toEqual(['AAAAAAAA']);
});

test('does not acknowledge the repeat of an expired share', async () => {
  const store = await createStore();
  await store.putShare('AAAAAAAA', Buffer.alloc(1));
  await database.pool.query('UPDATE shares SET expires_at = now()');

  expect(await store.putShare('AAAAAAAA', Buffer.alloc(1))).toEqual({ kind: 'conflict' });
});

test('acknowledges one of several concurrent uploads with the same code', async () => {
  const store = await createStore();

  const results = await Promise.all(
    ['a', 'b', 'c'].map((text) => store.putShare('AAAAAAAA', Buffer.from(text))),
  );

  expect(results.map(({ kind }) => kind).sort()).toEqual(['conflict', 'conflict', 'stored']);
});

describe('storage limit', () => {
  test('holds under concurrent uploads', async () => {
    const store = await createStore(10_000);

    await Promise.all(
      Array.from({ length: 40 }, (_, index) => store.putShare(`${index}`, Buffer.alloc(2000))),
    );

    expect(await getStoredCodes()).toHaveLength(5);
  });

  test('counts a small share as 1024 bytes', async () => {
    const store = await createStore(2047);
    await store.putShare('AAAAAAAA', Buffer.alloc(1));

    expect(await store.putShare('BBBBBBBB', Buffer.alloc(1))).toEqual({ kind: 'full' });
  });

  test('does not apply to an identical repeat', async () => {
    const store = await createFullStore();

    expect(await store.putShare('AAAAAAAA', Buffer.alloc(2000))).toMatchObject({ kind: 'stored' });
  });

  test('does not count a downloaded share', async () => {
    const store = await createFullStore();

    await store.takeShare('AAAAAAAA');

    expect(await store.putShare('BBBBBBBB', Buffer.alloc(2000))).toMatchObject({ kind: 'stored' });
  });

  test.each(['DELETE FROM shares', 'TRUNCATE shares'])(
    'does not count shares after %s',
    async (statement) => {
      const store = await createFullStore();

      await database.pool.query(statement);

      expect(await store.putShare('BBBBBBBB', Buffer.alloc(2000))).toMatchObject({ kind: 'stored' });
    },
  );
});
