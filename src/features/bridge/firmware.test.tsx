import { screen } from '@testing-library/react-native';
import type { DevBridge } from '../../../dev/bridge/createDevBridge';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createBridgeServices } from '../../../test/send/bridgeServices';
import { waitForText } from '../../../test/send/renderSendScreen';

async function renderFirmwareScreen() {
  const environment = await createBridgeServices();
  await renderApp({ services: environment.services, url: '/firmware' });
  await waitForText('Connected');
  return environment;
}

async function chooseFile(createFile = (bridge: DevBridge) => bridge.createFirmwareFile()) {
  const environment = await renderFirmwareScreen();
  environment.services.files.fileToPick = { name: 'bridge.fw', bytes: createFile(environment.bridge) };
  await pressButton('Choose file');
  return environment;
}

function flipLastBit(file: Uint8Array): Uint8Array {
  return file.map((byte, index) => (index === file.length - 1 ? byte ^ 1 : byte));
}

test('shows both versions and uploads nothing before the user agrees', async () => {
  const { bridge } = await chooseFile();

  expect(await waitForText('1.3.0')).toBeOnTheScreen();
  expect(screen.getByText('1.2.0')).toBeOnTheScreen();
  expect(bridge.requestLog).toEqual([]);
});

test('deletes the picker’s copy of the file', async () => {
  const { services } = await chooseFile();
  await waitForText('1.3.0');

  expect(services.files.undeletedCopies.size).toBe(0);
});

test('keeps the chosen file when choosing another is cancelled', async () => {
  const { services } = await chooseFile();
  await waitForText('1.3.0');
  services.files.fileToPick = undefined;

  await pressButton('Choose another file');

  expect(await waitForText('1.3.0')).toBeOnTheScreen();
});

test('reports success after the bridge has restarted with the new version', async () => {
  await chooseFile();

  await pressButton('Install');
  await waitForText('The bridge is restarting');
  await waitForText('Firmware 1.3.0 is installed');

  expect(screen.getByText('Installed: 1.3.0')).toBeOnTheScreen();
});

test.each<[string, (bridge: DevBridge) => Uint8Array]>([
  ['Not a firmware file', () => new Uint8Array(500)],
  ['The file is too large', () => new Uint8Array(16 * 1024 * 1024 + 1)],
  ['The file is incomplete', (bridge) => bridge.createFirmwareFile().slice(0, -1)],
  ['The file is damaged', (bridge) => flipLastBit(bridge.createFirmwareFile())],
])('says "%s" before any upload', async (message, createFile) => {
  await chooseFile(createFile);

  await waitForText(message);

  expect(screen.queryByRole('button', { name: 'Install' })).toBeNull();
});

test.each([
  ['The bridge does not trust this file', { hasForeignSignature: true }],
  ['The new firmware did not start', { crashesAtStart: true }],
])('says "%s" and shows the old version', async (message, fileOptions) => {
  await chooseFile((bridge) => bridge.createFirmwareFile(fileOptions));

  await pressButton('Install');
  await waitForText(message);

  expect(screen.getByText('Installed: 1.2.0')).toBeOnTheScreen();
});

test('reports an upload that was cut off', async () => {
  const { services } = await chooseFile();
  services.httpTransport.selectFault = ({ url }) => (url.endsWith('/firmware') ? 'lostRequest' : undefined);

  await pressButton('Install');

  expect(await waitForText('The upload was cut off')).toBeOnTheScreen();
});

test('reports no success when the bridge does not come back', async () => {
  const { setEndpoint } = await chooseFile();
  await pressButton('Install');
  await waitForText('The bridge is restarting');

  setEndpoint('offline');

  expect(await waitForText('The update is not confirmed')).toBeOnTheScreen();
});

test('does not install the version that is running', async () => {
  await chooseFile((bridge) => bridge.createFirmwareFile({ version: '1.2.0' }));

  expect(await screen.findByRole('button', { name: 'Install' })).toBeDisabled();
});

test('allows no update while the bridge is disconnected', async () => {
  const { setEndpoint } = await renderFirmwareScreen();

  setEndpoint('offline');
  await waitForText('Disconnected');

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
});
