import { readRelayConfig } from './config';

const DATABASE_URL = 'postgres://relay@127.0.0.1/relay';

test('needs only DATABASE_URL', () => {
  expect(readRelayConfig({ DATABASE_URL })).toEqual({
    databaseUrl: 'postgres://relay@127.0.0.1/relay',
    host: '127.0.0.1',
    port: 8080,
    rateLimitPerMinute: 60,
    maxStorageBytes: 1_073_741_824,
    trustedProxies: ['loopback'],
    mail: undefined,
  });
});

test.each([
  ['none', []],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
])('reads TRUSTED_PROXIES=%s', (TRUSTED_PROXIES, expectedProxies) => {
  expect(readRelayConfig({ DATABASE_URL, TRUSTED_PROXIES }).trustedProxies).toEqual(expectedProxies);
});

test('uses the recipient of the alert as its default sender', () => {
  const { mail } = readRelayConfig({
    DATABASE_URL,
    SMTP_URL: 'smtp://127.0.0.1',
    ALERT_MAIL_TO: 'operator@example.org',
  });

  expect(mail?.sender).toBe('operator@example.org');
});

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL must be a URL that starts with postgres:// or postgresql://'],
  [{ PORT: 'http' }, 'PORT must be an integer from 0 to 65535 (was "http")'],
  [{ PORT: '65536' }, 'PORT must be an integer from 0 to 65535 (was "65536")'],
  [{ RATE_LIMIT_PER_MINUTE: '0' }, 'RATE_LIMIT_PER_MINUTE must be an integer from 1'],
  [{ MAX_STORAGE_BYTES: '1GB' }, 'MAX_STORAGE_BYTES must be an integer from 1'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must be "none" or a list'],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, 'ALERT_MAIL_TO must be a mail address (was "")'],
  [{ ALERT_MAIL_TO: 'operator@example.org' }, 'SMTP_URL must be a URL that starts with smtp:// or smtps://'],
])('rejects %j', (environment, expectedMessage) => {
  expect(() => readRelayConfig({ DATABASE_URL, ...environment })).toThrow(expectedMessage);
});
