import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeAppState,
  enterText,
  pressButton,
  pressControl,
  scanCode,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createBridgeServices, TEST_PAIRING } from '../../../test/send/bridgeServices';
import { waitForText } from '../../../test/send/renderSendScreen';
import type { Settings } from '../../domain/settings';
import { loadPairing } from '../../services/bridge/pairingRepository';

const LABEL_PAYLOAD = 'WIFI:T:WPA;S:Bridge RTW 1;P:k7m2-x9qp-4hwd;;';

async function renderBridgeTab(settings?: Partial<Settings>) {
  const environment = await createBridgeServices();
  await renderApp({ services: environment.services, settings, url: '/bridge' });
  await waitForText('Connected');
  return environment;
}

describe('the status', () => {
  test('shows the name and the firmware version', async () => {
    await renderBridgeTab();

    expect(screen.getByRole('heading', { name: 'Bridge RTW 1' })).toBeOnTheScreen();
    expect(screen.getByText('Installed: 1.2.0')).toBeOnTheScreen();
  });

  test('shows the USB link apart from the Wi-Fi link', async () => {
    const { bridge } = await renderBridgeTab();

    bridge.host.isPluggedIn = false;
    await waitForText('Error');

    expect(screen.getByLabelText('Wi-Fi: connected')).toBeOnTheScreen();
    expect(screen.getByLabelText('USB: not connected')).toBeOnTheScreen();
  });

  test.each([
    ['on another tab', () => pressControl('tab', 'Tools')],
    ['in the background', async () => changeAppState('background')],
  ])('is not requested %s, and leaves the Wi-Fi unbound', async (_situation, hideTab) => {
    const { services } = await renderBridgeTab();
    await hideTab();
    const requestCount = services.httpTransport.requests.length;

    await advanceTime(10_000);

    expect(services.httpTransport.requests).toHaveLength(requestCount);
    expect(services.wifi.bindingCount).toBe(0);
  });
});

describe('pairing', () => {
  test('stores a scanned label in the secure store', async () => {
    const { services } = await renderBridgeTab();
    await pressButton(/Pair bridge/);

    await scanCode(services.camera, LABEL_PAYLOAD);
    await waitForText('Bridge paired');

    expect(await loadPairing(services.secureStore)).toEqual(TEST_PAIRING);
  });

  test('joins with a typed name and password', async () => {
    const { services } = await renderBridgeTab();
    await pressButton(/Pair bridge/);
    await pressButton('Type name and password');
    await enterText('Wi-Fi name', 'Bridge RTW 1 ');
    await enterText('Password', 'k7m2-x9qp');

    await pressButton('Pair');
    await waitForText('Bridge paired');

    expect(services.wifi.joinAttempts).toEqual([{ ssid: 'Bridge RTW 1', password: 'k7m2-x9qp' }]);
  });

  test('refuses a code that is no Wi-Fi label', async () => {
    const { services } = await renderBridgeTab();
    await pressButton(/Pair bridge/);

    await scanCode(services.camera, '-01234562');

    expect(screen.getByText('Not a bridge label.')).toBeOnTheScreen();
  });

  test.each([
    ['permissionDenied', 'Joining needs a permission'],
    ['joined', 'Joined, but no bridge answers'],
  ] as const)(
    'stores nothing and offers the settings when the join is %s and no bridge answers',
    async (joinResult, title) => {
      const { services, setEndpoint } = await renderBridgeTab();
      await pressButton(/Pair bridge/);
      services.wifi.joinResult = joinResult;
      setEndpoint('offline');

      await scanCode(services.camera, LABEL_PAYLOAD);
      await waitForText(title);

      expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
      expect(await loadPairing(services.secureStore)).toBeNull();
    },
  );

  test('is deleted by Forget', async () => {
    const { services } = await renderBridgeTab();
    await pressButton(/Pair bridge/);
    await scanCode(services.camera, LABEL_PAYLOAD);

    await pressButton(/Forget bridge/);
    await pressButton('Forget');

    expect(await loadPairing(services.secureStore)).toBeNull();
  });
});

describe('Test type', () => {
  test('types the line that it shows', async () => {
    const { bridge } = await renderBridgeTab();
    await pressButton(/Test type/);

    await pressButton('Type test line');
    await waitForText('Test line typed');

    expect(screen.getByText(bridge.host.text)).toBeOnTheScreen();
  });

  test('sends iPadOS as macOS with swapped keys', async () => {
    const { bridge } = await renderBridgeTab();
    await pressControl('radio', 'iPadOS');
    await pressButton(/Test type/);

    await pressButton('Type test line');
    await waitForText('Test line typed');

    expect(bridge.requestLog).toMatchObject([{ body: { os: 'macos', swapIsoKeys: true } }]);
  });

  test('swaps < and ^ on a Mac with one tap', async () => {
    const { bridge } = await renderBridgeTab({ targetOs: 'macos' });
    await pressButton(/Test type/);

    await pressControl('checkbox', 'Swap < and ^');
    await pressButton('Type test line');
    await waitForText('Test line typed');

    expect(bridge.requestLog).toMatchObject([{ body: { os: 'macos', swapIsoKeys: true } }]);
  });
});
