export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlConnection {
  /** Runs one statement with positional parameters and returns its rows. */
  executeSql(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.executeSql('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.executeSql('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has rolled back by itself and ROLLBACK fails. The first error is the cause.
    await connection.executeSql('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
