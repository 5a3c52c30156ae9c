import { FakeHaptics, FakeKeepAwake, FakeScreenCapture, InMemorySecureStore } from '../dev/fakes/fakeDevice';
import { FakeWifi } from '../dev/fakes/fakeWifi';
import { webCrypto } from '../dev/fakes/webCrypto';
import { systemClock } from '../src/services/device';
import type { Services } from '../src/services/services';
import { createFakeCamera } from './fakes/fakeCamera';
import { FakeFiles } from './fakes/fakeFiles';
import { FakeSystem } from './fakes/fakeSystem';
import { InMemorySqlite } from './fakes/inMemorySqlite';
import { type Endpoint, InProcessTransport } from './fakes/inProcessTransport';

export const TEST_BRIDGE_URL = 'http://127.0.0.1:8082';
export const TEST_RELAY_URL = 'http://127.0.0.1:8083';

export async function createTestServices({
  bridge = 'silent',
  relay = 'offline',
}: { bridge?: Endpoint; relay?: Endpoint } = {}) {
  const sqlite = await InMemorySqlite.create();
  const httpTransport = new InProcessTransport();
  httpTransport.endpointsByOrigin.set(TEST_BRIDGE_URL, bridge).set(TEST_RELAY_URL, relay);
  const services = {
    appVersion: '1.0.0',
    bridgeUrl: TEST_BRIDGE_URL,
    relayUrl: TEST_RELAY_URL as string | undefined,
    openSqlConnection: async () => sqlite,
    httpTransport,
    camera: createFakeCamera(),
    clock: systemClock,
    crypto: webCrypto,
    files: new FakeFiles(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    screenCapture: new FakeScreenCapture(),
    secureStore: new InMemorySecureStore(),
    system: new FakeSystem(),
    wifi: new FakeWifi(),
  } satisfies Services;
  return { ...services, sqlite };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
