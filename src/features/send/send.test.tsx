import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildNumberItem } from '../../../test/builders';
import { advanceTime, enterText, pressButton, pressControl } from '../../../test/interactions';
import { createBridgeServices, TEST_PAIRING } from '../../../test/send/bridgeServices';
import { renderSendScreen, waitForText } from '../../../test/send/renderSendScreen';
import { savePairing } from '../../services/bridge/pairingRepository';

const UNREACHABLE_MESSAGE = 'Bridge not reachable — join its Wi-Fi.';

describe('sending', () => {
  test('says within 3 s that the bridge is not reachable', async () => {
    const { setEndpoint } = await renderSendScreen('Übergabe');
    await waitForText('Connected');
    setEndpoint('silent');

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await advanceTime(2999);

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('sends the exact text with the selected target', async () => {
    const { bridge } = await renderSendScreen('Übergabe');
    await pressButton(/Windows · German/);
    await pressControl('radio', 'macOS');
    await pressButton('Done');

    await pressButton('Send');
    await waitForText('Report typed');

    expect(bridge.requestLog).toMatchObject([
      { path: '/type', body: { os: 'macos', layout: 'de', delayMs: 8, offset: 0, text: 'Übergabe' } },
    ]);
    expect(bridge.host.text).toBe('Übergabe');
  });

  test('does not let the second tap of a double tap hit Stop', async () => {
    await renderSendScreen('Puls: 115 '.repeat(20));

    await pressButton('Send');

    expect(await screen.findByRole('button', { name: 'Stop' })).toBeDisabled();
  });

  test('shows progress and the time left within a chunk', async () => {
    await renderSendScreen('a'.repeat(500));

    await pressButton('Send');
    await waitForText(/^5\d%$/);

    expect(screen.getByText('4 s left')).toBeOnTheScreen();
  });

  test('offers to clear the draft after success', async () => {
    const { runStore } = await renderSendScreen('Übergabe');
    await pressButton('Send');
    await waitForText('Report typed');

    await pressButton('Clear draft');
    await pressButton('Clear');

    expect(runStore.getState().run).toBeUndefined();
  });

  test('joins the paired Wi-Fi by itself, once', async () => {
    const environment = await createBridgeServices();
    await savePairing(environment.services.secureStore, TEST_PAIRING);
    environment.services.wifi.joinResult = 'cancelled';
    environment.setEndpoint('silent');

    const { services } = await renderSendScreen('Übergabe', { environment });
    await advanceTime(20_000);

    expect(services.wifi.joinAttempts).toEqual([{ ssid: 'Bridge RTW 1', password: 'k7m2-x9qp-4hwd' }]);
  });

  test('types on another bridge only after the user agrees', async () => {
    const environment = await createBridgeServices({ bridgeName: 'Bridge RTW 2' });
    await savePairing(environment.services.secureStore, TEST_PAIRING);
    const { bridge } = await renderSendScreen('Übergabe', { environment });

    await pressButton('Send');
    await waitForText(/“Bridge RTW 2” is answering/);
    expect(bridge.requestLog).toEqual([]);
    await pressButton('Send to “Bridge RTW 2”');
    await waitForText('Report typed');

    expect(bridge.host.text).toBe('Übergabe');
  });
});

describe('the review', () => {
  test('offers no Send for an empty report', async () => {
    await renderSendScreen('');

    expect(screen.getByText('Nothing to send yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  test('lists each replacement', async () => {
    await renderSendScreen('1½\u00A0Tbl.');

    expect(screen.getByLabelText('½ becomes 1/2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Special space becomes Space')).toBeOnTheScreen();
  });

  test('holds Send back while a character is undecided', async () => {
    await renderSendScreen('RR↑');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('refuses a substitute that cannot be typed either', async () => {
    await renderSendScreen('RR↑');

    await enterText('Replace ↑ with', '⬆');

    expect(screen.getByText('The bridge cannot type this either')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('types what the user decided for each character', async () => {
    const { bridge } = await renderSendScreen('Ayşe: RR↑👍');
    await pressControl('checkbox', 'Write “s”');
    await enterText('Replace ↑ with', 'raised');
    await pressControl('checkbox', 'Leave out 👍');

    await pressButton('Send');
    await waitForText('Report typed');

    expect(bridge.host.text).toBe('Ayse: RR raised');
  });

  test('lists an out-of-range field and still allows sending', async () => {
    const { runStore } = await renderSendScreen('Übergabe', { extraItems: [buildNumberItem()] });

    act(() =>
      runStore
        .getState()
        .actions.editRun((run) => ({ ...run, values: { ...run.values, pulse: { value: '900' } } })),
    );

    expect(screen.getByText('Invalid value · Exam')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  test('links an empty required field to the form', async () => {
    const { view } = await renderSendScreen('Übergabe', {
      extraItems: [buildNumberItem({ required: true })],
    });

    await pressButton(/Pulse/);

    expect(view.getPathname()).toBe('/run');
  });
});
