// Must be the first import: schemas read the configuration when their module loads.
import './src/adapters/configureArkType';
import { registerRootComponent } from 'expo';
import { expoCamera } from './src/adapters/expoCamera';
import { expoCrypto } from './src/adapters/expoCrypto';
import { createExpoFiles } from './src/adapters/expoFiles';
import { expoHaptics } from './src/adapters/expoHaptics';
import { createExpoKeepAwake } from './src/adapters/expoKeepAwake';
import { createExpoScreenCapture } from './src/adapters/expoScreenCapture';
import { expoSecureStore } from './src/adapters/expoSecureStore';
import { getInstalledVersion, nativeSystem } from './src/adapters/nativeSystem';
import { createNativeWifi } from './src/adapters/nativeWifi';
import { openOpSqliteConnection } from './src/adapters/opSqliteConnection';
import { AppRoot } from './src/AppRoot';
import { systemClock } from './src/services/device';
import { DEFAULT_BRIDGE_URL } from './src/services/http/defaultBridgeUrl';
import { networkTransport } from './src/services/http/networkTransport';
import type { Services } from './src/services/services';

const services: Services = {
  appVersion: getInstalledVersion(),
  bridgeUrl: process.env.EXPO_PUBLIC_BRIDGE_URL || DEFAULT_BRIDGE_URL,
  relayUrl: process.env.EXPO_PUBLIC_RELAY_URL || undefined,
  openSqlConnection: openOpSqliteConnection,
  httpTransport: networkTransport,
  camera: expoCamera,
  clock: systemClock,
  crypto: expoCrypto,
  files: createExpoFiles(),
  haptics: expoHaptics,
  keepAwake: createExpoKeepAwake(),
  screenCapture: createExpoScreenCapture(),
  secureStore: expoSecureStore,
  system: nativeSystem,
  wifi: createNativeWifi(),
};

registerRootComponent(() => <AppRoot services={services} />);
