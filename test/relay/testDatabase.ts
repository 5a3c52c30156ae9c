import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Pool } from 'pg';

export interface TestDatabase {
  /** Connections to this URL use the test schema. */
  url: string;
  pool: Pool;
  createSchema: () => Promise<void>;
  dropSchema: () => Promise<void>;
}

/** The server and role of `psql postgres`. Linux packages need no password on their Unix socket only. */
function getLocalDatabaseUrl(): string {
  const host = process.platform === 'linux' ? encodeURIComponent('/var/run/postgresql') : 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${host}/postgres`;
}

function throwSetupError(cause: NodeJS.ErrnoException): never {
  const error = new Error(
    `Cannot use PostgreSQL (${cause.message || cause.code}). Start the local server, or set DATABASE_URL=postgres://user:password@host:5432/database`,
  );
  // The message is the whole instruction; a stack trace adds nothing.
  error.stack = error.message;
  throw error;
}

/** Returns access to a randomly named schema on the server at DATABASE_URL, or on the local server. */
export function createTestDatabase(): TestDatabase {
  const schemaName = `relay_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(process.env.DATABASE_URL || getLocalDatabaseUrl());
  url.searchParams.set('options', `-c search_path=${schemaName}`);
  const pool = new Pool({ connectionString: url.href, connectionTimeoutMillis: 10_000 });

  return {
    url: url.href,
    pool,
    async createSchema() {
      await pool.query(`CREATE SCHEMA ${schemaName}`).catch(throwSetupError);
    },
    async dropSchema() {
      await pool.query(`DROP SCHEMA ${schemaName} CASCADE`);
    },
  };
}
