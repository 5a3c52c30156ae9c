import { clickRow, jumpToSection, startStarterRun, translateStarterText } from '../support/capture';
import { clickButton, clickControl, expect, fillField, setStorageFailure, test } from '../support/fixtures';

test('home', async ({ page, i18n, openApp, checkScreen }) => {
  const protocolName = translateStarterText(i18n, 'Transportverweigerung');
  await openApp();
  await expect(page.getByText(i18n.t('capture:home.emptyTitle'))).toBeVisible();
  await checkScreen('home-empty');
  await clickButton(page, i18n.t('capture:home.addStarters'));
  await expect(page.getByText(protocolName)).toBeVisible();
  await checkScreen('home-protocols');
  await clickRow(page, protocolName);
  await checkScreen('run-long-name');
  await clickButton(page, i18n.t('back'));
  await checkScreen('home-draft');
  await clickRow(page, translateStarterText(i18n, 'Reanimation'));
  await checkScreen('home-replace-draft');
  await clickButton(page, i18n.t('cancel'));
  await clickButton(page, i18n.t('draft:discard'));
  await checkScreen('home-discard');
});

test('report form', async ({ page, i18n, openApp, checkScreen }) => {
  const translate = (germanText: string) => translateStarterText(i18n, germanText);
  await openApp();
  await startStarterRun(page, i18n);
  await checkScreen('run-untouched');
  await jumpToSection(page, translate('C - Kreislauf'));
  await clickButton(page, `${translate('C - Kreislauf')}: ${i18n.t('capture:section.confirmRemaining')}`);
  await jumpToSection(page, 'BE-FAST');
  await clickControl(page, 'radio', `${translate('Armhalteversuch')}: ${i18n.t('capture:status.confirmed')}`);
  await clickControl(page, 'radio', `${translate('Gesicht')}: ${i18n.t('capture:status.deviant')}`);
  await clickControl(page, 'checkbox', translate('Parese rechts'));
  await checkScreen('run-findings');
  await jumpToSection(page, translate('Vitalwerte'));
  await fillField(page, translate('Atemfrequenz'), '22');
  await fillField(page, 'SpO2', '195');
  await fillField(page, translate('RR systolisch'), '105');
  await checkScreen('run-vital-signs');
  await jumpToSection(page, 'Trauma');
  await clickControl(page, 'switch', 'Trauma');
  await checkScreen('run-optional-block');
  await clickButton(page, i18n.t('capture:preview.expand'));
  await checkScreen('run-preview');
  await clickButton(page, i18n.t('close'));
  await clickButton(page, i18n.t('capture:insert.title'));
  await checkScreen('run-insert');
  await clickRow(page, translate('Vitalwerte im Verlauf'));
  await expect(page.getByRole('switch', { name: translate('Vitalwerte im Verlauf') })).toBeInViewport();
  await checkScreen('run-added-block');
  await clickButton(page, i18n.t('capture:clear.action'));
  await checkScreen('run-clear');
});

test('snippets', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp();
  await startStarterRun(page, i18n);
  await clickButton(
    page,
    `${translateStarterText(i18n, 'Notfallgeschehen')}: ${i18n.t('capture:snippet.open')}`,
  );
  await checkScreen('run-snippets');
  await clickRow(page, translateStarterText(i18n, 'Venöser Zugang'));
  await clickControl(page, 'radio', '18 G');
  await checkScreen('run-snippet-variables');
});

test('draft lifetime', async ({ page, i18n, openApp, checkScreen }) => {
  await page.clock.install();
  await openApp();
  await startStarterRun(page, i18n, 'Reanimation');
  await clickButton(page, /\d\d:\d\d/);
  await checkScreen('draft-lifetime');
  await clickButton(page, i18n.t('close'));
  await jumpToSection(page, translateStarterText(i18n, 'Zeiten'));
  await page.clock.fastForward('28:01');
  await expect(page.getByRole('button', { name: i18n.t('draft:keep') })).toBeVisible();
  await checkScreen('draft-warning');
  await page.clock.fastForward('02:00');
  await expect(page.getByText(i18n.t('draft:expired.title'))).toBeVisible();
  await checkScreen('draft-expired');
});

test('settings', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp();
  await clickButton(page, i18n.t('settings'));
  await checkScreen('settings');
  await setStorageFailure(page, true);
  await clickControl(page, 'radio', i18n.t('settings:speed.fast'));
  await expect(page.getByText(i18n.t('saveError.title'))).toBeVisible();
  await checkScreen('settings-save-failure');
  await clickRow(page, i18n.t('terms:title'));
  await checkScreen('settings-terms');
});

test('unknown link', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/unknown' });
  await expect(page.getByText(i18n.t('notFound.title'))).toBeVisible();
  await checkScreen('start-not-found');
});
