import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { openOpSqliteConnection } from './opSqliteConnection';

jest.mock('@op-engineering/op-sqlite', () => jest.requireActual('../../test/native/fakeOpSqlite'));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const excludeFromBackup = jest.mocked(ReactNativeBlobUtil.ios.excludeFromBackupKey);

beforeEach(() => {
  jest.clearAllMocks();
});

test('binds parameters and returns rows by column name', async () => {
  const connection = await openOpSqliteConnection();

  const rows = await connection.executeSql('SELECT ? AS name, ? AS category', ['Ölbad', null]);

  expect(rows).toEqual([{ name: 'Ölbad', category: null }]);
});

test('keeps temporary data in memory', async () => {
  const connection = await openOpSqliteConnection();

  expect(await connection.executeSql('PRAGMA temp_store')).toEqual([{ temp_store: 2 }]);
});

test('excludes the directory of the database from the backup, on iOS only', async () => {
  await openOpSqliteConnection();

  expect(open).toHaveBeenCalledWith({ name: 'app.sqlite', location: 'storage' });
  expect(excludeFromBackup.mock.calls).toEqual(
    Platform.select({ ios: [['/container/Library/storage']], android: [] }),
  );
});

test('closes the database when it cannot be configured', async () => {
  const database = open({ name: 'failing.sqlite' });
  jest.spyOn(database, 'execute').mockRejectedValue(new Error('SQLITE_IOERR'));
  jest.mocked(open).mockReturnValueOnce(database);

  await expect(openOpSqliteConnection()).rejects.toThrow('SQLITE_IOERR');

  expect(database.close).toHaveBeenCalledTimes(1);
});
