import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { createDevRelay } from '../../../dev/relay/createDevRelay';
import { buildTemplate } from '../../../test/builders';
import type { Endpoint } from '../../../test/fakes/inProcessTransport';
import { advanceTime, enterText, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestServices, TEST_RELAY_URL } from '../../../test/testServices';
import { waitForText, waitUntil } from '../../../test/waitUntil';
import { parseShareInput } from '../../domain/sharing/shareInput';
import { decryptTemplate } from '../../services/sharing/shareEncryption';

const SPOKEN_CODE = /^(\w{4} ){6}\w{4}$/;
const LINK = /^http:\/\/127\.0\.0\.1:8083\/share#\w{8}\.[\w-]{43}$/;

interface ShareOptions {
  endpoint?: Endpoint;
  hasRelay?: boolean;
  outputPattern?: string;
}

async function openShareScreen({ endpoint, hasRelay = true, outputPattern = '' }: ShareOptions = {}) {
  const relay = await createDevRelay();
  const services = await createTestServices({ relay: endpoint ?? relay.server });
  services.relayUrl = hasRelay ? TEST_RELAY_URL : undefined;
  const template = buildTemplate({ outputPattern });
  await renderApp({ services, templates: [template], url: `/share-template/${template.id}` });
  return { relay, services, requests: services.httpTransport.requests };
}

test('encodes the link in the QR code', async () => {
  await openShareScreen();

  const link = await waitForText(LINK);

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(link);
});

test('shares from the editor an edit that is not saved yet', async () => {
  const relay = await createDevRelay();
  const services = await createTestServices({ relay: relay.server });
  await renderApp({ services, url: '/template/new?newKind=protocol' });
  await enterText('Name', 'Stroke');

  await pressButton('More actions');
  await pressButton('Share');

  const input = parseShareInput(await waitForText(LINK), TEST_RELAY_URL);
  const [share] = relay.store.sharesByCode.values();
  const result =
    share &&
    input.kind === 'valid' &&
    (await decryptTemplate(services.crypto, share.ciphertext, input.credentials));
  expect(result).toMatchObject({ template: { name: 'Stroke' } });
});

test('sends the relay neither the key nor the secret nor plaintext', async () => {
  const { requests } = await openShareScreen();
  const spokenCode = (await waitForText(SPOKEN_CODE)).replaceAll(' ', '');
  const key = Buffer.from((await waitForText(LINK)).slice(-43), 'base64url');
  const privateValues = [
    key,
    key.toString('base64url'),
    key.toString('hex'),
    spokenCode.slice(8, 26),
    'Test protocol',
    'Pupils',
    'sections',
  ];

  expect(requests).toEqual([
    {
      method: 'PUT',
      url: `http://127.0.0.1:8083/shares/${spokenCode.slice(0, 8)}`,
      headers: { 'content-type': 'application/octet-stream' },
      body: expect.any(Uint8Array),
    },
  ]);
  const body = Buffer.from(requests[0]?.body ?? '');
  expect(privateValues.filter((value) => body.includes(value))).toEqual([]);
});

test.each([
  ['Copy code', SPOKEN_CODE],
  ['Copy link', LINK],
])('puts the shown text on the clipboard with "%s"', async (label, pattern) => {
  const { services } = await openShareScreen();
  const shownText = await waitForText(pattern);

  await pressButton(label);

  expect(services.system.clipboardText).toBe(shownText);
});

test('hands a message with the link to the share sheet', async () => {
  const { services } = await openShareScreen();
  const link = await waitForText(LINK);

  await pressButton('Share link');

  expect(services.system.sharedTexts).toEqual([expect.stringContaining(link)]);
});

test('reports a share sheet that did not open', async () => {
  const { services } = await openShareScreen();
  await waitForText(LINK);
  services.system.shareText = () => Promise.reject(new Error('No activity found'));

  await pressButton('Share link');

  expect(screen.getByText(/^That did not work/)).toBeOnTheScreen();
});

test('counts down to the deletion', async () => {
  await openShareScreen();
  await waitForText('Deleted in 23 h 59 min');

  jest.setSystemTime(Date.now() + 90 * 60_000);
  await advanceTime(5000);

  expect(screen.getByText('Deleted in 22 h 29 min')).toBeOnTheScreen();
});

test('withdraws the code after 24 hours', async () => {
  await openShareScreen();
  await waitForText(SPOKEN_CODE);

  jest.setSystemTime(Date.now() + 24 * 3_600_000);
  await advanceTime(5000);

  expect(screen.getByText('This code has expired')).toBeOnTheScreen();
});

test('keeps the first share when it creates a code for another person', async () => {
  const { relay } = await openShareScreen();
  await waitForText(SPOKEN_CODE);

  await pressButton('Code for another person');
  await waitForText(SPOKEN_CODE);

  expect(relay.store.sharesByCode.size).toBe(2);
});

test('reports that there is no internet', async () => {
  await openShareScreen({ endpoint: 'offline' });

  expect(await waitForText(/^No internet/)).toBe('No internet; sharing unavailable');
});

test('times out after 15 seconds', async () => {
  const { requests } = await openShareScreen({ endpoint: 'silent' });
  await waitUntil(() => requests.length === 1);

  await advanceTime(14_990);
  expect(screen.queryByText('No answer after 15 seconds')).toBeNull();
  await advanceTime(10);
  expect(screen.getByText('No answer after 15 seconds')).toBeOnTheScreen();
});

test('repeats the same upload on a retry after a timeout', async () => {
  const { relay, services, requests } = await openShareScreen({ endpoint: 'silent' });
  await waitUntil(() => requests.length === 1);
  await advanceTime(15_000);
  services.httpTransport.endpointsByOrigin.set(TEST_RELAY_URL, relay.server);

  await pressButton('Try again');
  await waitForText(SPOKEN_CODE);

  expect(requests[1]).toEqual(requests[0]);
});

test('offers no retry for a template above the size limit', async () => {
  await openShareScreen({ outputPattern: 'x'.repeat(524_288) });

  await waitForText('Too large to share by code');

  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('offers a file export in a build without a relay', async () => {
  const { services } = await openShareScreen({ hasRelay: false });

  await pressButton('Export as file');

  expect(services.files.sharedFiles.map(({ name }) => name)).toEqual(['test_protocol.json']);
});
