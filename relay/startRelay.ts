import { setTimeout as sleep } from 'node:timers/promises';
import { APP_SHARE_URL } from '../protocol/shareApi';
import type { RelayConfig } from './config';
import { createRelayServer } from './createRelayServer';
import { createPool } from './database';
import { logFailure } from './log';
import { applyMigrations } from './migrations';
import { PostgresShareStore } from './postgresShareStore';
import { updateStorageAlert } from './storageAlert';

export interface RunningRelay {
  url: string;
  /** Resolves once the requests in progress are answered and all connections are closed. */
  stopRelay: () => Promise<void>;
}

const MAINTENANCE_INTERVAL_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;
const SHUTDOWN_TIMEOUT_MS = 8000;

/** Runs `task` now and after each interval, without overlap, until `signal` aborts. */
async function repeatTask(name: string, task: () => Promise<void>, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await task().catch((error) => logFailure(name, error));
    // sleep rejects only when the signal aborts, which ends the loop.
    await sleep(MAINTENANCE_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a rejection handler that puts `context` before the reason. */
function rethrowWithContext(context: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    // A failed connection to a host with several addresses has a code but no message.
    throw new Error(`${context}: ${error.message || error.code}`);
  };
}

export async function startRelay(config: RelayConfig): Promise<RunningRelay> {
  const { host, port, maxStorageBytes, rateLimitPerMinute, trustedProxies, mail } = config;
  const pool = createPool(config.databaseUrl);
  await applyMigrations(pool).catch(rethrowWithContext('Cannot use the database at DATABASE_URL'));

  const store = new PostgresShareStore(pool, maxStorageBytes);
  const server = createRelayServer({ store, rateLimitPerMinute, trustedProxies, appShareUrl: APP_SHARE_URL });
  const url = await server.listen({ host, port }).catch(rethrowWithContext('Cannot listen on HOST and PORT'));

  const maintenance = new AbortController();
  const maintenanceTasks = [
    repeatTask('Deleting expired shares', () => store.deleteExpiredShares(), maintenance.signal),
    mail &&
      repeatTask('Storage alert', () => updateStorageAlert(pool, maxStorageBytes, mail), maintenance.signal),
  ];

  async function stopRelay(): Promise<void> {
    maintenance.abort();
    // close() would wait for the keep-alive timeout of each connection that has a request in progress.
    const idleCheck = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const shutdownTimeout = setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([server.close(), ...maintenanceTasks]);
    clearInterval(idleCheck);
    clearTimeout(shutdownTimeout);
    await pool.end();
  }
  return { url, stopRelay };
}
