import { Pool, type PoolClient } from 'pg';
import { logFailure } from './log';

/** Connecting and querying together stay below the app's timeout of 15 s. */
const DATABASE_TIMEOUT_MS = 5000;

/** Creates a pool that replaces broken connections, so that the relay outlives a database restart. */
export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    // The server cancels first, so that a download which timed out does not delete its share afterwards.
    statement_timeout: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS + 1000,
  });
  // An `error` event without a listener ends the process. The pool repeats the events of its idle clients.
  pool.on('connect', (client) => client.on('error', (error) => logFailure('Database connection', error)));
  pool.on('error', () => undefined);
  return pool;
}

export async function runTransaction<Result>(
  pool: Pool,
  runStatements: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runStatements(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, also when the connection is what failed.
    client.release(true);
    throw error;
  }
}
