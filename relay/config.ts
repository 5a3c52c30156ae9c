import { isIP } from 'node:net';
import type { MailConfig } from './storageAlert';

export interface RelayConfig {
  databaseUrl: string;
  host: string;
  port: number;
  rateLimitPerMinute: number;
  maxStorageBytes: number;
  trustedProxies: string[];
  mail: MailConfig | undefined;
}

type Environment = Record<string, string | undefined>;

function readInteger(environment: Environment, name: string, min: number, max: number): number | undefined {
  const text = environment[name];
  if (!text) {
    return undefined;
  }
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new Error(`${name} must be an integer from ${min} to ${max} (was ${JSON.stringify(text)})`);
  }
  return value;
}

/** The error does not quote the value, which can hold a password. */
function readUrl(environment: Environment, name: string, prefixes: string[]): string {
  const url = environment[name] ?? '';
  if (!prefixes.some((prefix) => url.startsWith(prefix))) {
    throw new Error(`${name} must be a URL that starts with ${prefixes.join(' or ')}`);
  }
  return url;
}

function readMailAddress(environment: Environment, name: string): string {
  const address = environment[name] ?? '';
  if (!/^[^\s@]+@[^\s@]+$/.test(address)) {
    throw new Error(`${name} must be a mail address (was ${JSON.stringify(address)})`);
  }
  return address;
}

function readMailConfig(environment: Environment): MailConfig | undefined {
  if (!environment.SMTP_URL && !environment.ALERT_MAIL_TO) {
    return undefined;
  }
  const recipient = readMailAddress(environment, 'ALERT_MAIL_TO');
  return {
    smtpUrl: readUrl(environment, 'SMTP_URL', ['smtp://', 'smtps://']),
    sender: environment.ALERT_MAIL_FROM ? readMailAddress(environment, 'ALERT_MAIL_FROM') : recipient,
    recipient,
  };
}

function isAddressOrRange(text: string): boolean {
  return isIP(text.replace(/\/\d{1,3}$/, '')) !== 0;
}

function readTrustedProxies(environment: Environment): string[] {
  const text = environment.TRUSTED_PROXIES || 'loopback';
  const proxies = text === 'none' ? [] : text.split(',').map((proxy) => proxy.trim());
  if (!proxies.every((proxy) => proxy === 'loopback' || isAddressOrRange(proxy))) {
    throw new Error(
      `TRUSTED_PROXIES must be "none" or a list of addresses, CIDR ranges and "loopback" (was ${JSON.stringify(text)})`,
    );
  }
  return proxies;
}

/** Throws an error whose one-line message names the invalid variable. An empty variable counts as unset. */
export function readRelayConfig(environment: Environment): RelayConfig {
  return {
    databaseUrl: readUrl(environment, 'DATABASE_URL', ['postgres://', 'postgresql://']),
    host: environment.HOST || '127.0.0.1',
    port: readInteger(environment, 'PORT', 0, 65_535) ?? 8080,
    rateLimitPerMinute: readInteger(environment, 'RATE_LIMIT_PER_MINUTE', 1, Number.MAX_SAFE_INTEGER) ?? 60,
    maxStorageBytes: readInteger(environment, 'MAX_STORAGE_BYTES', 1, Number.MAX_SAFE_INTEGER) ?? 1024 ** 3,
    trustedProxies: readTrustedProxies(environment),
    mail: readMailConfig(environment),
  };
}
