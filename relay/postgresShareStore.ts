import type { Pool, PoolClient } from 'pg';
import { MAX_SHARE_BYTES, SHARE_LIFETIME_MS } from '../protocol/shareApi';
import { runTransaction } from './database';
import type { PutShareResult, ShareStore } from './shareStore';

/** A share counts at least this much, so that the storage limit also bounds the number of rows. */
const MIN_COUNTED_BYTES = 1024;

/** Room for the uploads of 256 connections, which cannot see each other's uncommitted rows. */
const CONCURRENCY_MARGIN_BYTES = 256 * MAX_SHARE_BYTES;

const DELETE_BATCH_SIZE = 200;

async function insertShare(
  connection: Pool | PoolClient,
  code: string,
  ciphertext: Buffer,
  limitBytes: number,
): Promise<PutShareResult> {
  const insertion = await connection.query<{ expires_at: Date }>({
    name: 'insert_share',
    text: `INSERT INTO shares (code, ciphertext, byte_count, expires_at)
           SELECT $1, $2, $3::integer, now() + $4 * interval '1 millisecond'
           WHERE (SELECT sum(byte_count) FROM storage_usage) + $3::integer <= $5
           ON CONFLICT (code) DO NOTHING
           RETURNING expires_at`,
    values: [code, ciphertext, Math.max(ciphertext.length, MIN_COUNTED_BYTES), SHARE_LIFETIME_MS, limitBytes],
  });
  const [insertedShare] = insertion.rows;
  if (insertedShare) {
    return { kind: 'stored', expiresAt: insertedShare.expires_at };
  }

  const lookup = await connection.query<{ expires_at: Date; is_repeat: boolean }>(
    'SELECT expires_at, ciphertext = $2 AND expires_at > now() AS is_repeat FROM shares WHERE code = $1',
    [code, ciphertext],
  );
  const [existingShare] = lookup.rows;
  if (!existingShare) {
    return { kind: 'full' };
  }
  return existingShare.is_repeat
    ? { kind: 'stored', expiresAt: existingShare.expires_at }
    : { kind: 'conflict' };
}

export class PostgresShareStore implements ShareStore {
  constructor(
    private readonly pool: Pool,
    private readonly maxStorageBytes: number,
  ) {}

  async putShare(code: string, ciphertext: Buffer): Promise<PutShareResult> {
    const result = await insertShare(
      this.pool,
      code,
      ciphertext,
      this.maxStorageBytes - CONCURRENCY_MARGIN_BYTES,
    );
    if (result.kind !== 'full') {
      return result;
    }
    // Close to the limit, uploads run one at a time, so that they cannot exceed it together.
    return runTransaction(this.pool, async (client) => {
      await client.query('LOCK TABLE shares IN SHARE ROW EXCLUSIVE MODE');
      return insertShare(client, code, ciphertext, this.maxStorageBytes);
    });
  }

  async takeShare(code: string): Promise<Buffer | undefined> {
    // Not a prepared statement: a plan cached while the table is nearly empty would scan all of it later.
    const { rows } = await this.pool.query<{ ciphertext: Buffer; is_expired: boolean }>(
      'DELETE FROM shares WHERE code = $1 RETURNING ciphertext, expires_at <= now() AS is_expired',
      [code],
    );
    return rows.find((row) => !row.is_expired)?.ciphertext;
  }

  async checkHealth(): Promise<void> {
    await this.pool.query('SELECT 1');
  }

  /** Deletes in batches, so that the backlog after an outage stays within the statement timeout. */
  async deleteExpiredShares(): Promise<void> {
    // SKIP LOCKED keeps two instances from deadlocking on the same rows.
    const { rowCount } = await this.pool.query(
      `DELETE FROM shares
       WHERE code IN (SELECT code FROM shares WHERE expires_at <= now() LIMIT $1 FOR UPDATE SKIP LOCKED)`,
      [DELETE_BATCH_SIZE],
    );
    if (rowCount) {
      await this.deleteExpiredShares();
    }
  }
}
