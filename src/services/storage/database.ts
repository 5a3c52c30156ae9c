import { applyMigrations } from './migrations';
import { runInTransaction, type SqlConnection, type SqlRow, type SqlValue } from './sqlConnection';

/** Holds the search index of 300,000 library entries. SQLite allocates only the pages that it reads. */
const PAGE_CACHE_SIZE_KIB = 32_768;

export interface Database {
  queryRows(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  /** Every write goes through here. `operation` must use only the connection that it is given. */
  runTransaction<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

/**
 * Opens and migrates on first use, and tries again on the next use if that fails. Operations run one at a
 * time, so a query never sees the uncommitted rows of a transaction.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  let connection: SqlConnection | undefined;
  let isMigrated = false;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function getMigratedConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) {
      await connection.executeSql(`PRAGMA cache_size = -${PAGE_CACHE_SIZE_KIB}`);
      await applyMigrations(connection);
      isMigrated = true;
    }
    return connection;
  }

  function enqueueOperation<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    const result = queueTail.then(getMigratedConnection).then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    queryRows: (sql, parameters) => enqueueOperation((migrated) => migrated.executeSql(sql, parameters)),
    runTransaction: (operation) => enqueueOperation((migrated) => runInTransaction(migrated, operation)),
  };
}
