import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import { createSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import type { SqlConnection, SqlRow, SqlValue } from '../../src/services/storage/sqlConnection';

export class InMemorySqlite implements SqlConnection {
  /** Statements for which this returns true fail. */
  shouldFail: (sql: string) => boolean = () => false;

  private constructor(private readonly database: SqlJsDatabase) {}

  static async create(databaseBytes?: Uint8Array): Promise<InMemorySqlite> {
    const sqlJs = await initSqlJs();
    return new InMemorySqlite(new sqlJs.Database(databaseBytes));
  }

  async executeSql(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]> {
    if (this.shouldFail(sql)) {
      throw new Error('SQLITE_IOERR: simulated disk I/O error');
    }
    return createSqlJsConnection(this.database).executeSql(sql, parameters);
  }

  exportBytes(): Uint8Array {
    return this.database.export();
  }
}
