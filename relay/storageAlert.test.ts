import { setUpTestDatabase } from '../test/relay/setUpTestDatabase';
import { startSmtpServer, type TestSmtpServer } from '../test/relay/smtpServer';
import { applyMigrations } from './migrations';
import { PostgresShareStore } from './postgresShareStore';
import { updateStorageAlert } from './storageAlert';

const MAX_STORAGE_BYTES = 10_000;

let smtpServer: TestSmtpServer;
beforeEach(async () => {
  smtpServer = await startSmtpServer();
});
afterEach(() => smtpServer.stopServer());

const database = setUpTestDatabase();

async function setUsedBytes(byteCount: number) {
  await applyMigrations(database.pool);
  const store = new PostgresShareStore(database.pool, MAX_STORAGE_BYTES);
  await store.takeShare('AAAAAAAA');
  await store.putShare('AAAAAAAA', Buffer.alloc(byteCount));
}

function runAlertCheck() {
  return updateStorageAlert(database.pool, MAX_STORAGE_BYTES, {
    smtpUrl: smtpServer.url,
    sender: 'relay@example.org',
    recipient: 'operator@example.org',
  });
}

test.each([
  ['no mail below 80 %', [7999], 0],
  ['a mail at 80 %', [8000], 1],
  ['one mail while storage stays nearly full', [8000, 9000, 10_000], 1],
  ['one mail while usage varies around the threshold', [8000, 6000, 8000], 1],
  ['another mail after usage was below 60 %', [8000, 5999, 8000], 2],
])('sends %s', async (_name, usageSequence, expectedMailCount) => {
  for (const usedBytes of usageSequence) {
    await setUsedBytes(usedBytes);
    await runAlertCheck();
  }

  expect(smtpServer.inbox.messages).toHaveLength(expectedMailCount);
});

test('states the usage and the limit', async () => {
  await setUsedBytes(9000);

  await runAlertCheck();

  expect(smtpServer.inbox.messages[0]).toContain('holds 9000 of 10000 bytes');
});

test('sends one mail when several instances check at the same time', async () => {
  await setUsedBytes(9000);

  await Promise.all([runAlertCheck(), runAlertCheck(), runAlertCheck()]);

  expect(smtpServer.inbox.messages).toHaveLength(1);
});

test('sends the mail at the next check after the SMTP server rejected it', async () => {
  await setUsedBytes(9000);
  smtpServer.inbox.isRejecting = true;
  await expect(runAlertCheck()).rejects.toThrow('Mailbox unavailable');
  smtpServer.inbox.isRejecting = false;

  await runAlertCheck();

  expect(smtpServer.inbox.messages).toHaveLength(1);
});
