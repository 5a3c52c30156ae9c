import { act, fireEvent, screen } from '@testing-library/react-native';
import type * as Linking from 'expo-linking';
import { createDevRelay } from '../../../dev/relay/createDevRelay';
import { buildTemplate, buildTextItem } from '../../../test/builders';
import { advanceTime, enterText, pressButton, scanCode, settleApp } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { storeTestShare, TEST_SHARE } from '../../../test/shareBuilders';
import { createTestServices, TEST_RELAY_URL } from '../../../test/testServices';
import { waitUntil } from '../../../test/waitUntil';
import { loadTemplates } from '../../services/storage/templateRepository';

const LINK = TEST_RELAY_URL + TEST_SHARE.linkPath;
const APP_LINK = `einsatzbericht:/${TEST_SHARE.linkPath}`;
const sharedTemplate = buildTemplate();
const ownTemplate = buildTemplate({ id: 'own', items: [buildTextItem()] });

/** Starts the app with `content` stored on the relay as TEST_SHARE. */
async function startApp(options: Parameters<typeof renderApp>[0] = {}, content: unknown = sharedTemplate) {
  const relay = await createDevRelay();
  await storeTestShare(relay, content);
  const services = await createTestServices({ relay: relay.server });
  const app = await renderApp({ services, url: '/receive', ...options });
  return { ...app, relay, requests: services.httpTransport.requests };
}

function waitForDownload() {
  return waitUntil(() => screen.queryByText(/^Downloading/) === null);
}

async function downloadShare(text?: string) {
  if (text !== undefined) {
    await enterText('Code or link', text);
  }
  await pressButton('Download template');
  await waitForDownload();
}

const queryArrivalNotice = () => screen.queryByText('Arrived intact');

describe('input', () => {
  test('shows the contents of the template behind a typed code', async () => {
    await startApp();

    await downloadShare(TEST_SHARE.spokenCode);

    expect(screen.getByText('Pupils')).toBeOnTheScreen();
  });

  test('takes a pasted message that contains the link', async () => {
    const { services } = await startApp();
    services.system.clipboardText = `Here it is: ${LINK} See you`;

    await pressButton('Paste');
    await downloadShare();

    expect(queryArrivalNotice()).toBeOnTheScreen();
  });

  test('keeps the typed text when the clipboard is empty', async () => {
    await startApp();
    await enterText('Code or link', '7K2M');

    await pressButton('Paste');

    expect(screen.getByLabelText('Code or link')).toHaveDisplayValue('7K2M');
  });

  test('takes a scanned QR code', async () => {
    const { services } = await startApp();
    await pressButton(/^Scan QR code/);

    await scanCode(services.camera, LINK);
    await downloadShare();

    expect(queryArrivalNotice()).toBeOnTheScreen();
  });

  test.each([
    ['a code with a typo', TEST_SHARE.spokenCode.replace('3NVB', '3MVB'), /^The code has a typo/],
    ['a link to another relay', LINK.replace('8083', '8084'), /different sharing service/],
  ])('sends no request for %s', async (_name, text, expectedMessage) => {
    const { requests } = await startApp();

    await downloadShare(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });
});

describe('download', () => {
  test.each([TEST_SHARE.spokenCode, LINK])('sends the relay only the share code of %s', async (text) => {
    const { requests } = await startApp();

    await downloadShare(text);

    expect(requests).toEqual([{ method: 'GET', url: 'http://127.0.0.1:8083/shares/7K2M9QXA' }]);
  });

  test('sends one request for a double tap', async () => {
    const { requests } = await startApp({ url: TEST_SHARE.linkPath });
    const button = screen.getByRole('button', { name: 'Download template' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await waitForDownload();

    expect(requests).toHaveLength(1);
  });

  test('reports a share that was downloaded before', async () => {
    const { relay } = await startApp();
    await relay.store.takeShare(TEST_SHARE.shareCode);

    await downloadShare(LINK);

    expect(screen.getByText('Code expired or invalid')).toBeOnTheScreen();
  });

  test('succeeds on a retry after a timeout', async () => {
    const { relay, services } = await startApp({ url: TEST_SHARE.linkPath });
    services.httpTransport.endpointsByOrigin.set(TEST_RELAY_URL, 'silent');
    await pressButton('Download template');
    await advanceTime(15_000);
    services.httpTransport.endpointsByOrigin.set(TEST_RELAY_URL, relay.server);

    await pressButton('Try again');
    await waitForDownload();

    expect(queryArrivalNotice()).toBeOnTheScreen();
  });

  test('decrypts with the spoken code after a link with a wrong key spent the download', async () => {
    await startApp();
    await downloadShare(LINK.replace('.AAEC', '.BAEC'));
    expect(screen.getByText('Damaged or tampered with')).toBeOnTheScreen();

    await pressButton('Enter another code');
    await downloadShare(TEST_SHARE.spokenCode);

    expect(queryArrivalNotice()).toBeOnTheScreen();
  });

  test('names the path of the error in an invalid template', async () => {
    await startApp({}, { templates: [{ ...sharedTemplate, kind: 'run' }] });
    await downloadShare(LINK);

    await pressButton('Show details');

    expect(screen.getByText('templates[0].kind')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('stores an identical template', async () => {
    const { database } = await startApp();
    await downloadShare(LINK);

    await pressButton('Save template');

    expect(await loadTemplates(database)).toEqual([sharedTemplate]);
  });

  test('leads to the template list', async () => {
    const { view } = await startApp();
    await downloadShare(LINK);

    await pressButton('Save template');

    expect(view.getPathname()).toBe('/templates');
  });

  test('leaves a template of the same name unchanged on Cancel', async () => {
    const { database } = await startApp({ templates: [ownTemplate] });
    await downloadShare(LINK);
    await pressButton('Save template');
    expect(screen.getByText('This template already exists')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(await loadTemplates(database)).toEqual([ownTemplate]);
  });

  test('is still possible after a cancelled prompt', async () => {
    const { database } = await startApp({ templates: [ownTemplate] });
    await downloadShare(LINK);
    await pressButton('Save template');
    await pressButton('Cancel');

    await pressButton('Save template');
    await pressButton('Keep both');

    expect(await loadTemplates(database)).toHaveLength(2);
  });

  test('is still possible after a storage failure', async () => {
    const { database, services } = await startApp();
    await downloadShare(LINK);
    services.sqlite.shouldFail = (sql) => sql.includes('INSERT');
    await pressButton('Save template');
    await pressButton('OK');
    services.sqlite.shouldFail = () => false;

    await pressButton('Save template');

    expect(await loadTemplates(database)).toEqual([sharedTemplate]);
  });

  test.each([
    ['Cancel', '/receive'],
    ['Discard', '/'],
  ])('asks before closing with an unsaved template, and %s leads to %s', async (answer, expectedPathname) => {
    const { view } = await startApp();
    await downloadShare(LINK);
    await pressButton('Close');

    await pressButton(answer);

    expect(view.getPathname()).toBe(expectedPathname);
  });
});

describe('link', () => {
  // expo-router's testing library replaces this function with one that discards its listener.
  const addEventListener = jest.spyOn(jest.requireMock<typeof Linking>('expo-linking'), 'addEventListener');

  async function deliverLink(url: string) {
    await act(async () => addEventListener.mock.lastCall?.[1]({ url }));
    await settleApp();
  }

  test('downloads nothing before a tap', async () => {
    const { requests } = await startApp({ url: '/' });

    await deliverLink(APP_LINK);

    expect(screen.getByText('A template for you')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('continues after the terms when it started the app', async () => {
    await startApp({ url: TEST_SHARE.linkPath, shouldAcceptTerms: false });

    await pressButton('Accept');
    await downloadShare();

    expect(queryArrivalNotice()).toBeOnTheScreen();
  });

  test('continues after the terms when it arrived while they were showing', async () => {
    await startApp({ url: '/', shouldAcceptTerms: false });
    await deliverLink(APP_LINK);

    await pressButton('Accept');
    await downloadShare();

    expect(queryArrivalNotice()).toBeOnTheScreen();
  });

  test('is shown only after a received template is saved', async () => {
    await startApp({ url: TEST_SHARE.linkPath });
    await downloadShare();
    await deliverLink(APP_LINK.replace('7K2M', '0000'));

    await pressButton('Save template');

    expect(screen.getByText('A template for you')).toBeOnTheScreen();
  });

  test('is reported when it is truncated', async () => {
    await startApp({ url: TEST_SHARE.linkPath.slice(0, -5) });

    expect(screen.getByText('The link is incomplete')).toBeOnTheScreen();
  });
});
