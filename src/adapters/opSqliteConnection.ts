import { IOS_LIBRARY_PATH, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { SqlConnection } from '../services/storage/sqlConnection';

const DATABASE_FILE_NAME = 'app.sqlite';
/** op-sqlite creates it in Library/ on iOS and in databases/ on Android. It also holds the journal. */
const DATABASE_DIRECTORY_NAME = 'storage';

export async function openOpSqliteConnection(): Promise<SqlConnection> {
  const database = open({ name: DATABASE_FILE_NAME, location: DATABASE_DIRECTORY_NAME });
  try {
    // op-sqlite gives SQLite no temporary directory on Android, where a large sort would then fail.
    await database.execute('PRAGMA temp_store = MEMORY');
    // Android's backup is turned off in the manifest.
    if (Platform.OS === 'ios') {
      await ReactNativeBlobUtil.ios.excludeFromBackupKey(`${IOS_LIBRARY_PATH}/${DATABASE_DIRECTORY_NAME}`);
    }
  } catch (error) {
    database.close();
    throw error;
  }
  return {
    async executeSql(sql, parameters = []) {
      const { rows } = await database.execute(sql, [...parameters]);
      return rows;
    },
  };
}
