import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressControl } from '../../../test/interactions';
import { createBasicBridge } from '../../../test/send/basicBridge';
import { renderSendScreen, waitForText } from '../../../test/send/renderSendScreen';

const SHORT_TEXT = 'Puls: 115, '.repeat(12).trim();
/** 549 characters: two chunks. */
const LONG_TEXT = 'Puls: 115, '.repeat(50).trim();

async function renderStoppedSend() {
  const app = await renderSendScreen(SHORT_TEXT);
  await pressButton('Send');
  await waitForText(/^[34]\d%$/);
  await pressButton('Stop');
  await waitForText('Sending stopped');
  return app;
}

test('shows the offset that Stop reached', async () => {
  const { bridge } = await renderStoppedSend();

  expect(screen.getByText(`${bridge.host.text.length} of 131 characters typed`)).toBeOnTheScreen();
});

test('completes the text with Send the rest', async () => {
  const { bridge } = await renderStoppedSend();
  await advanceTime(1000);

  await pressButton('Send the rest');
  await waitForText('Report typed');

  expect(bridge.host.text).toBe(SHORT_TEXT);
});

test('types the whole text again once the user has deleted the partial text', async () => {
  const { bridge } = await renderStoppedSend();

  await pressButton('Start again');
  bridge.host.clear();
  await pressButton('Deleted, start again');
  await waitForText('Report typed');

  expect(bridge.host.text).toBe(SHORT_TEXT);
});

test('no longer offers the rest when starting again fails to reach the bridge', async () => {
  const { setEndpoint } = await renderStoppedSend();
  setEndpoint('offline');

  await pressButton('Start again');
  await pressButton('Deleted, start again');

  expect(screen.queryByRole('button', { name: 'Send the rest' })).toBeNull();
});

test('offers only Start again after the text has changed', async () => {
  const { runStore } = await renderStoppedSend();

  act(() =>
    runStore.getState().actions.editRun((run) => ({ ...run, values: { notes: { value: 'Puls: 80' } } })),
  );

  expect(screen.queryByRole('button', { name: 'Send the rest' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Start again' })).toBeOnTheScreen();
});

test('offers only Start again after the target has changed', async () => {
  await renderStoppedSend();

  await pressButton(/Windows · German/);
  await pressControl('radio', 'Linux');
  await pressButton('Done');

  expect(screen.queryByRole('button', { name: 'Send the rest' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Start again' })).toBeOnTheScreen();
});

test('shows the offset and the last words after a timeout', async () => {
  const { services } = await renderSendScreen(LONG_TEXT, { settings: { typeDelayMs: 4 } });
  services.httpTransport.failChunk(1, 'lostRequest');

  await pressButton('Send');
  await waitForText(/^The bridge did not answer in time/);

  expect(screen.getByText('512 of 549 characters typed')).toBeOnTheScreen();
  expect(screen.getByText(/115, Puls:$/)).toBeOnTheScreen();
});

test('asks how the text ends when the bridge cannot give the offset', async () => {
  const basicBridge = await createBasicBridge();
  const { services, setEndpoint } = await renderSendScreen('Puls: 115');
  setEndpoint(basicBridge.server);
  services.httpTransport.failChunk(0, 'lostResponse');
  await pressButton('Send');
  await waitForText('Uncertain passage');
  await advanceTime(1000);

  await pressButton('Send the rest');
  await waitForText('How does the text end on the target device?');
  await advanceTime(1000);
  await pressButton('The report is complete');
  await waitForText('Report typed');

  expect(basicBridge.typedText).toBe('Puls: 115');
});

describe('after the Wi-Fi is lost', () => {
  const UNREACHABLE_MESSAGE = 'Bridge not reachable — join its Wi-Fi.';

  async function renderLostSend() {
    const { bridge, services, setEndpoint } = await renderSendScreen('Puls: 115');
    services.httpTransport.failChunk(0, 'lostResponse');
    bridge.host.onReport = () => setEndpoint('offline');
    await pressButton('Send');
    await waitForText('Not confirmed yet');
    await waitForText('Disconnected');
  }

  test('shows no second alert beside the interruption', async () => {
    await renderLostSend();

    expect(screen.queryByText(UNREACHABLE_MESSAGE)).toBeNull();
  });

  test('says that the bridge is not reachable when Send the rest fails', async () => {
    await renderLostSend();

    await pressButton('Send the rest');

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  });
});

test('finishes a send after the user has left the screen', async () => {
  const { bridge } = await renderSendScreen(SHORT_TEXT);
  await pressButton('Send');

  await pressButton('Back');
  await waitForText('Report typed');

  expect(bridge.host.text).toBe(SHORT_TEXT);
});

test('reports an interruption on whichever screen is open', async () => {
  const { bridge } = await renderSendScreen(SHORT_TEXT);
  await pressButton('Send');
  await waitForText(/^[34]\d%$/);
  await pressButton('Back');

  bridge.host.isPluggedIn = false;

  expect(await waitForText('The report on the target device may be incomplete.')).toBeOnTheScreen();
});

test('reports a send that never reached the bridge after the user has left the screen', async () => {
  const { setEndpoint } = await renderSendScreen(SHORT_TEXT);
  setEndpoint('silent');
  await pressButton('Send');

  await pressButton('Back');

  expect(await waitForText('The report on the target device may be incomplete.')).toBeOnTheScreen();
});

test('shows the reason for a failure that happened after the user had left the screen', async () => {
  const { services } = await renderSendScreen('Puls');
  services.httpTransport.failChunk(0, 'lostRequest');
  await pressButton('Send');
  await pressButton('Back');
  await waitForText('Show');

  await pressButton('Show');

  expect(screen.getByText('The bridge did not answer in time.')).toBeOnTheScreen();
});
