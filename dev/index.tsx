import { registerRootComponent } from 'expo';
import packageJson from '../package.json';
import { AppRoot } from '../src/AppRoot';
import { systemClock } from '../src/services/device';
import { networkTransport } from '../src/services/http/networkTransport';
import type { Services } from '../src/services/services';
import { FakeHaptics, FakeKeepAwake, FakeScreenCapture, InMemorySecureStore } from './fakes/fakeDevice';
import { FakeWifi } from './fakes/fakeWifi';
import { webCrypto } from './fakes/webCrypto';
import { openBrowserDatabase } from './preview/browserDatabase';
import { browserFiles } from './preview/browserFiles';
import { simulateFontScale } from './preview/largeText';
import { applyPhoneStyles } from './preview/phoneStyles';
import { previewCamera } from './preview/previewCamera';

const bridgeUrl = window.previewOptions?.bridgeUrl ?? process.env.EXPO_PUBLIC_BRIDGE_URL;
const relayUrl = window.previewOptions?.relayUrl ?? process.env.EXPO_PUBLIC_RELAY_URL;
if (!bridgeUrl) {
  throw new Error('EXPO_PUBLIC_BRIDGE_URL is not set; start the preview with "npm run dev"');
}

const wifi = new FakeWifi();
wifi.joinResult = window.previewOptions?.wifiJoinResult ?? 'joined';

const services: Services = {
  appVersion: packageJson.version,
  bridgeUrl,
  relayUrl: relayUrl || undefined,
  openSqlConnection: openBrowserDatabase,
  httpTransport: networkTransport,
  camera: previewCamera,
  clock: systemClock,
  crypto: webCrypto,
  files: browserFiles,
  haptics: new FakeHaptics(),
  keepAwake: new FakeKeepAwake(),
  screenCapture: new FakeScreenCapture(),
  secureStore: new InMemorySecureStore(),
  system: {
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    openAppSettings: async () => window.alert('A phone opens its system settings here.'),
    copyText: (text) => navigator.clipboard.writeText(text),
    readClipboardText: () => navigator.clipboard.readText(),
    shareText: async (text) => void window.prompt('A phone opens its share sheet with this text.', text),
  },
  wifi,
};

applyPhoneStyles();
if (window.previewOptions?.fontScale) {
  simulateFontScale(window.previewOptions.fontScale);
}
registerRootComponent(() => <AppRoot services={services} />);
