import { createDecipheriv } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { renderApp } from '../renderApp';
import { TEST_RELAY_URL, type TestServices } from '../testServices';

type App = Awaited<ReturnType<typeof renderApp>>;

const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'trace', 'warn'] as const;
const ROUTER_METHODS = ['dismissTo', 'navigate', 'push', 'replace', 'setParams'] as const;

/** The share format of docs/relay.md. */
const HEADER_BYTE_COUNT = 61;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

function decryptShare(blob: Buffer, link: string): string {
  const key = Buffer.from(link.slice(link.lastIndexOf('.') + 1), 'base64url');
  const sealedContent = blob.subarray(HEADER_BYTE_COUNT);
  const decipher = createDecipheriv('aes-256-gcm', key, sealedContent.subarray(0, NONCE_BYTE_COUNT));
  return decipher.update(sealedContent.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT)).toString();
}

function readRelayTraffic({ httpTransport }: TestServices, shareLink: string) {
  return httpTransport.requests
    .filter(({ url }) => url.startsWith(TEST_RELAY_URL))
    .map(({ url, headers, body }) => ({
      url,
      headers,
      body: body && Buffer.from(body).toString(),
      plaintext: body && decryptShare(Buffer.from(body), shareLink),
    }));
}

function readWrittenFiles({ files }: TestServices) {
  return files.sharedFiles.map(({ name, bytes }) => ({
    name,
    content: (name.endsWith('.gz') ? gunzipSync(bytes) : Buffer.from(bytes)).toString(),
  }));
}

/** Records each write from now on, so that a value that is later overwritten is still found. */
export function recordWrites({ secureStore, system }: TestServices) {
  return {
    'secure store': jest.spyOn(secureStore, 'setValue').mock.calls,
    clipboard: jest.spyOn(system, 'copyText').mock.calls,
    'share sheet': jest.spyOn(system, 'shareText').mock.calls,
    'console output': CONSOLE_METHODS.map(
      (method) => jest.spyOn(console, method).mockImplementation().mock.calls,
    ),
    'route parameters': ROUTER_METHODS.map((method) => jest.spyOn(router, method).mock.calls),
  };
}

export function readStoredData({ services, queryClient }: App, shareLink: string) {
  return {
    'database bytes': Buffer.from(services.sqlite.exportBytes()).toString(),
    'written files': readWrittenFiles(services),
    'relay traffic': readRelayTraffic(services, shareLink),
    'query cache': [
      queryClient
        .getQueryCache()
        .getAll()
        .map(({ queryKey, state }) => [queryKey, state]),
      queryClient
        .getMutationCache()
        .getAll()
        .map(({ state }) => state),
    ],
  };
}

/** Returns the state of every store in the app's context, by name. */
export function readStoreStates(app: App): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries({ ...app, ...app.bridgeStores }).flatMap(([name, member]) =>
      'getState' in member ? [[name, member.getState()]] : [],
    ),
  );
}

/** Returns the texts and string props of every mounted view, those of covered screens included. */
export function readScreenTexts(): unknown[] {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ children, props }) => [...children, ...Object.values(props)])
    .filter((value) => typeof value === 'string');
}
