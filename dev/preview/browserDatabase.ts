import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { SqlConnection } from '../../src/services/storage/sqlConnection';
import { createSqlJsConnection } from '../fakes/sqlJsConnection';

const STORAGE_KEY = 'database';

/** Opens sql.js and copies its bytes to IndexedDB after each commit, so that they survive a reload. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  const connection = createSqlJsConnection(database);
  return {
    async executeSql(sql, parameters) {
      if (window.previewOptions?.hasStorageFailure && sql !== 'ROLLBACK') {
        throw new Error('Simulated storage failure (previewOptions.hasStorageFailure)');
      }
      const rows = await connection.executeSql(sql, parameters);
      if (sql === 'COMMIT') {
        await set(STORAGE_KEY, database.export());
      }
      return rows;
    },
  };
}
