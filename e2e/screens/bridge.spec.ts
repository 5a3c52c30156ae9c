import { EventEmitter, once } from 'node:events';
import type { Page } from '@playwright/test';
import { clickRow } from '../support/capture';
import { clickButton, clickControl, scanPayload, test } from '../support/fixtures';
import { expectVisibleText } from '../support/sendSteps';

async function chooseFirmwareFile(page: Page, buttonName: string, bytes: Uint8Array): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, buttonName)]);
  await chooser.setFiles({
    name: 'bridge-1.3.0.fw',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

/** Delays requests to `url` until the returned function is called. */
async function holdRequests(page: Page, url: string): Promise<() => void> {
  const emitter = new EventEmitter();
  const released = once(emitter, 'release');
  await page.route(url, (route) => released.then(() => route.continue()));
  return () => emitter.emit('release');
}

test('status and test line', async ({ page, i18n, bridge, openApp, checkScreen }) => {
  bridge.host.isPluggedIn = false;
  await openApp({ path: '/bridge' });
  await expectVisibleText(page, i18n.t('bridge:states.error'));
  await checkScreen('bridge-usb-error');
  bridge.host.isPluggedIn = true;
  await expectVisibleText(page, i18n.t('bridge:states.connected'));
  await checkScreen('bridge-connected');

  const otherPhoneRequest = page.request.post(`${bridge.url}/type`, {
    data: { os: 'linux', layout: 'de', delayMs: 100, offset: 0, text: 'a'.repeat(500) },
  });
  await expectVisibleText(page, i18n.t('bridge:states.sending'));
  await checkScreen('bridge-sending');
  await Promise.all([otherPhoneRequest, page.request.post(`${bridge.url}/cancel`, { data: {} })]);

  await clickControl(page, 'radio', 'iPadOS');
  await clickRow(page, i18n.t('bridge:test.title'));
  await checkScreen('bridge-test');
  await clickButton(page, i18n.t('bridge:test.type'));
  await expectVisibleText(page, i18n.t('bridge:test.typed'));
  await checkScreen('bridge-test-typed');
});

test('pairing', async ({ page, i18n, bridge, openApp, checkScreen }) => {
  await openApp({ path: '/bridge' });
  await clickRow(page, i18n.t('bridge:pairing.title'));
  await checkScreen('bridge-pair-scan');
  await clickButton(page, i18n.t('bridge:pairing.enterManually'));
  await clickButton(page, i18n.t('bridge:pairing.submit'));
  await checkScreen('bridge-pair-form');
  await clickButton(page, i18n.t('bridge:pairing.scanInstead'));
  await scanPayload(page, 'WIFI:T:WPA;S:Bridge RTW 2;P:k7m2-x9qp-4hwd;;');
  await expectVisibleText(page, i18n.t('bridge:otherBridge.title'));
  await checkScreen('bridge-other');
  await clickRow(page, i18n.t('bridge:test.title'));
  await clickButton(page, i18n.t('bridge:test.type'));
  await expectVisibleText(page, i18n.t('bridge:otherBridge.confirm', { name: 'Bridge RTW 1' }));
  await checkScreen('bridge-other-question');
  await clickButton(page, i18n.t('cancel'));
  await clickButton(page, i18n.t('back'));
  await bridge.server.close();
  await expectVisibleText(page, i18n.t('bridge:join'));
  await checkScreen('bridge-disconnected');
});

test('denied Wi-Fi permission', async ({ page, i18n, bridge, openApp, checkScreen }) => {
  await bridge.server.close();
  await openApp({ path: '/pair-bridge', wifiJoinResult: 'permissionDenied' });
  await scanPayload(page, 'WIFI:T:WPA;S:Bridge RTW 1;P:k7m2-x9qp-4hwd;;');
  await expectVisibleText(page, i18n.t('openSettings'));
  await checkScreen('bridge-pair-denied');
});

test('firmware update', async ({ page, i18n, bridge, openApp, checkScreen }) => {
  await openApp({ path: '/bridge' });
  await clickRow(page, i18n.t('bridge:firmware.title'));
  await expectVisibleText(page, i18n.t('bridge:states.connected'));
  await checkScreen('bridge-firmware');
  await chooseFirmwareFile(
    page,
    i18n.t('bridge:firmware.pick'),
    bridge.createFirmwareFile({ hasForeignSignature: true }),
  );
  await expectVisibleText(page, '1.3.0');
  await checkScreen('bridge-firmware-question');
  await clickButton(page, i18n.t('bridge:firmware.install'));
  await expectVisibleText(page, i18n.t('bridge:firmware.failures.invalidSignature.title'));
  await checkScreen('bridge-firmware-failed');

  await chooseFirmwareFile(page, i18n.t('bridge:firmware.pick'), bridge.createFirmwareFile());
  const releaseUpload = await holdRequests(page, `${bridge.url}/firmware`);
  await Promise.all([
    page.waitForRequest(`${bridge.url}/firmware`),
    clickButton(page, i18n.t('bridge:firmware.install')),
  ]);
  await checkScreen('bridge-firmware-uploading');
  const releaseStatus = await holdRequests(page, `${bridge.url}/status`);
  releaseUpload();
  await expectVisibleText(page, i18n.t('bridge:firmware.restarting'));
  await checkScreen('bridge-firmware-restarting');
  await clickButton(page, i18n.t('back'));
  await checkScreen('bridge-updating');
  await clickRow(page, i18n.t('bridge:firmware.title'));
  releaseStatus();
  await expectVisibleText(page, i18n.t('bridge:firmware.done', { version: '1.3.0' }));
  await checkScreen('bridge-firmware-done');
});
