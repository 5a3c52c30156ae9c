import { setTimeout as sleep } from 'node:timers/promises';
import { startDatabaseProxy } from '../test/relay/databaseProxy';
import { type ServerProcess, spawnServer } from '../test/relay/serverProcess';
import { setUpTestDatabase } from '../test/relay/setUpTestDatabase';
import { startSmtpServer } from '../test/relay/smtpServer';
import { runTransaction } from './database';
import { applyMigrations } from './migrations';

const relayProcesses: ServerProcess[] = [];
afterEach(() => Promise.all(relayProcesses.splice(0).map((relay) => relay.stopServer('SIGKILL'))));

const database = setUpTestDatabase();

function spawnRelay(environment: Record<string, string> = {}) {
  const relay = spawnServer('relay/main.ts', { DATABASE_URL: database.url, ...environment });
  relayProcesses.push(relay);
  return relay;
}

async function startRelayProcess(environment?: Record<string, string>) {
  const relay = spawnRelay(environment);
  const url = await relay.waitForUrl();
  const shareUrl = `${url}/shares/7K2M9QXA`;
  const headers = { 'content-type': 'application/octet-stream' };
  return {
    ...relay,
    putShare: () => fetch(shareUrl, { method: 'PUT', headers, body: 'ciphertext' }),
    getShare: () => fetch(shareUrl),
    getHealth: () => fetch(`${url}/health`),
  };
}

async function waitUntil(isConditionMet: () => boolean | Promise<boolean>) {
  while (!(await isConditionMet())) {
    await sleep(20);
  }
}

async function hasRows(query: string) {
  return (await database.pool.query(query)).rows.length > 0;
}

test('gives exactly one of 50 concurrent downloads across two instances the share', async () => {
  const [first, second] = await Promise.all([startRelayProcess(), startRelayProcess()]);
  await first.putShare();

  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) => (index % 2 === 0 ? first : second).getShare()),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(404)]);
});

test('keeps an acknowledged share after SIGKILL', async () => {
  const killedRelay = await startRelayProcess();
  await killedRelay.putShare();
  await killedRelay.stopServer('SIGKILL');

  const response = await (await startRelayProcess()).getShare();

  expect(await response.text()).toBe('ciphertext');
});

test('answers the request in progress before it exits on SIGTERM', async () => {
  const relay = await startRelayProcess();

  // The table lock holds the upload until the relay has stopped listening.
  const { upload, exit } = await runTransaction(database.pool, async (client) => {
    await client.query('LOCK TABLE storage_usage IN EXCLUSIVE MODE');
    const upload = relay.putShare();
    await waitUntil(() =>
      hasRows(`SELECT FROM pg_locks JOIN pg_stat_activity USING (pid)
               WHERE relation = 'storage_usage'::regclass AND NOT granted AND query LIKE 'INSERT%'`),
    );
    const exit = relay.stopServer('SIGTERM');
    await waitUntil(() =>
      relay.getHealth().then(
        ({ ok }) => !ok,
        () => true,
      ),
    );
    return { upload, exit };
  });

  expect([(await upload).status, await exit]).toEqual([200, 0]);
});

test('deletes expired shares without a request', async () => {
  await applyMigrations(database.pool);
  await database.pool.query("INSERT INTO shares VALUES ('7K2M9QXA', '', now(), 1024)");

  await (await startRelayProcess()).stopServer('SIGTERM');

  expect(await hasRows('SELECT FROM shares')).toBe(false);
});

test('mails ALERT_MAIL_TO through SMTP_URL when storage is nearly full', async () => {
  const smtpServer = await startSmtpServer();
  await applyMigrations(database.pool);
  await database.pool.query("INSERT INTO shares VALUES ('7K2M9QXA', '', 'infinity', 1024)");

  const relay = await startRelayProcess({
    MAX_STORAGE_BYTES: '1024',
    SMTP_URL: smtpServer.url,
    ALERT_MAIL_TO: 'operator@example.org',
  });
  await relay.stopServer('SIGTERM');
  await smtpServer.stopServer();

  expect(smtpServer.inbox.messages).toEqual([expect.stringContaining('To: operator@example.org')]);
});

describe('database outage', () => {
  async function startRelayInOutage() {
    const proxy = await startDatabaseProxy(database.url);
    const relay = await startRelayProcess({ DATABASE_URL: proxy.url });
    await relay.putShare();
    await proxy.stopForwarding();
    return { proxy, relay };
  }

  test('fails the health check', async () => {
    const { relay } = await startRelayInOutage();

    expect((await relay.getHealth()).status).toBe(503);
  });

  test('serves the share once the database is back', async () => {
    const { proxy, relay } = await startRelayInOutage();
    expect((await relay.getShare()).status).toBe(503);

    await proxy.resumeForwarding();

    expect(await (await relay.getShare()).text()).toBe('ciphertext');
  });

  test('logs a failed request without code, address or content', async () => {
    const { relay } = await startRelayInOutage();

    await relay.putShare();
    await relay.stopServer('SIGTERM');

    const log = relay.getOutput().replace(/^Share relay listening on .*/, '');
    expect(log).toContain('PUT /shares/:code failed');
    expect(log).not.toMatch(/7K2M9QXA|127\.0\.0\.1|ciphertext/);
  });

  test('exits with one line when the outage precedes the start', async () => {
    const proxy = await startDatabaseProxy(database.url);
    await proxy.stopForwarding();

    const relay = spawnRelay({ DATABASE_URL: proxy.url });

    expect(await relay.waitForExitCode()).toBe(1);
    expect(relay.getOutput()).toMatch(/^Cannot use the database at DATABASE_URL: connect ECONNREFUSED .*\n$/);
  });
});

test('exits with one line on bad configuration', async () => {
  const relay = spawnRelay({ DATABASE_URL: 'mysql://relay:password@127.0.0.1/relay' });

  expect(await relay.waitForExitCode()).toBe(1);
  expect(relay.getOutput()).toBe(
    'DATABASE_URL must be a URL that starts with postgres:// or postgresql://\n',
  );
});
