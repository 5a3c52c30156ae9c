import type { Pool } from 'pg';
import { runTransaction } from './database';

/** Append only: a migration's version is its index plus one. */
const MIGRATIONS = [
  `CREATE TABLE shares (
     code text COLLATE "C" PRIMARY KEY,
     ciphertext bytea NOT NULL,
     expires_at timestamptz NOT NULL,
     -- What the share counts towards the storage limit.
     byte_count integer NOT NULL
   );
   -- Ciphertext does not compress.
   ALTER TABLE shares ALTER ciphertext SET STORAGE EXTERNAL;
   CREATE INDEX ON shares (expires_at);

   -- The sum of these rows equals sum(shares.byte_count), which is too slow to calculate for each upload.
   -- A connection writes to the shard of its process id, so concurrent requests rarely wait for a row lock.
   CREATE TABLE storage_usage (shard integer PRIMARY KEY, byte_count bigint NOT NULL) WITH (fillfactor = 70);
   INSERT INTO storage_usage SELECT generate_series(0, 63), 0;

   CREATE FUNCTION update_storage_usage() RETURNS trigger LANGUAGE plpgsql AS $$
   BEGIN
     IF TG_OP = 'TRUNCATE' THEN
       UPDATE storage_usage SET byte_count = 0;
     ELSE
       UPDATE storage_usage
       SET byte_count = byte_count + coalesce(NEW.byte_count, -OLD.byte_count)
       WHERE shard = pg_backend_pid() % 64;
     END IF;
     RETURN NULL;
   END $$;
   CREATE TRIGGER count_inserts AFTER INSERT ON shares FOR EACH ROW EXECUTE FUNCTION update_storage_usage();
   CREATE TRIGGER count_deletes AFTER DELETE ON shares FOR EACH ROW EXECUTE FUNCTION update_storage_usage();
   CREATE TRIGGER count_truncation AFTER TRUNCATE ON shares EXECUTE FUNCTION update_storage_usage();

   CREATE TABLE storage_alert (is_sent boolean NOT NULL);
   INSERT INTO storage_alert VALUES (false);`,
];

export function applyMigrations(pool: Pool): Promise<void> {
  return runTransaction(pool, async (client) => {
    // Serialises instances that start at the same time.
    await client.query("SELECT pg_advisory_xact_lock(hashtext('relay_migrations'))");
    await client.query('CREATE TABLE IF NOT EXISTS relay_migrations (version integer PRIMARY KEY)');
    for (const [index, migration] of MIGRATIONS.entries()) {
      const { rowCount } = await client.query(
        'INSERT INTO relay_migrations VALUES ($1) ON CONFLICT DO NOTHING',
        [index + 1],
      );
      if (rowCount === 1) {
        await client.query(migration);
      }
    }
  });
}
