import type { SqlValue } from '../../src/services/storage/sqlConnection';
import { InMemorySqlite } from '../fakes/inMemorySqlite';

// Implements the part of op-sqlite that the app uses with sql.js.

export const IOS_LIBRARY_PATH = '/container/Library';

export const open = jest.fn(() => {
  const sqlite = InMemorySqlite.create();
  return {
    execute: async (sql: string, parameters?: SqlValue[]) => ({
      rows: await (await sqlite).executeSql(sql, parameters),
    }),
    close: jest.fn(),
  };
});
