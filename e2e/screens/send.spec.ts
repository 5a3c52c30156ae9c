import { jumpToSection, startStarterRun, translateStarterText } from '../support/capture';
import { clickButton, clickControl, expect, fillField, test } from '../support/fixtures';
import { editAndReturnToSend, expectVisibleText, openSendScreen, STROKE_REPORT } from '../support/sendSteps';

test('review and success', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp();
  await openSendScreen(page, i18n, '');
  await expectVisibleText(page, i18n.t('bridge:states.connected'));
  await checkScreen('send-empty');
  await clickButton(page, i18n.t('send:empty.action'));
  await editAndReturnToSend(page, i18n, 'Frau Şahin: „1½\u00A0Tabletten“ – SpO₂ ≥ 95 %, seit heute RR↑');
  await checkScreen('send-undecided');
  await clickControl(page, 'checkbox', i18n.t('send:untypeable.useBaseLetter', { letter: 'S' }));
  await fillField(page, i18n.t('send:untypeable.substitute', { character: '↑' }), 'erhöht');
  await page.getByText('Frau Sahin').filter({ visible: true }).scrollIntoViewIfNeeded();
  await checkScreen('send-replacements');
  await clickButton(page, /Windows/);
  await checkScreen('send-target');
  await clickButton(page, i18n.t('done'));
  await clickButton(page, i18n.t('send:send'));
  await expectVisibleText(page, i18n.t('send:done.title'));
  await checkScreen('send-done');
  await clickButton(page, i18n.t('send:done.clear'));
  await checkScreen('send-clear');
  await clickButton(page, i18n.t('cancel'));
  await clickButton(page, i18n.t('send:done.keep'));
  await editAndReturnToSend(page, i18n, STROKE_REPORT);
  await checkScreen('send-earlier-version');
});

test('typing and interruptions', async ({ page, i18n, bridge, openApp, checkScreen }) => {
  await openApp();
  await openSendScreen(page, i18n, `${STROKE_REPORT}\n\n`.repeat(8));
  await expectVisibleText(page, i18n.t('bridge:states.connected'));
  await checkScreen('send-ready');
  await clickButton(page, i18n.t('send:send'));
  await expect.poll(() => bridge.host.text).toContain('Eupnoe');
  await checkScreen('send-typing');
  await clickButton(page, i18n.t('send:stop'));
  await expectVisibleText(page, i18n.t('send:interruption.stoppedTitle'));
  await checkScreen('send-stopped');

  await page.route(`${bridge.url}/{type,cancel}`, (route) => route.abort('connectionrefused'));
  await clickButton(page, i18n.t('send:interruption.sendRest'));
  await expectVisibleText(page, i18n.t('send:interruption.unconfirmedPassage'));
  await checkScreen('send-unconfirmed');
  await page.unroute(`${bridge.url}/{type,cancel}`);

  await clickButton(page, i18n.t('send:interruption.sendRest'));
  await expect(page.getByRole('button', { name: i18n.t('send:stop') })).toBeEnabled();
  await clickButton(page, i18n.t('back'));
  bridge.host.isPluggedIn = false;
  await expectVisibleText(page, i18n.t('send:interruption.elsewhereMessage'));
  await checkScreen('send-interrupted-elsewhere');
  bridge.host.isPluggedIn = true;
  await clickButton(page, i18n.t('send:interruption.show'));
  await checkScreen('send-uncertain');
  await clickButton(page, i18n.t('send:interruption.sendRest'));
  await expect(
    page.getByRole('button', { name: i18n.t('send:endingCheck.continueHere') }).first(),
  ).toBeEnabled();
  await checkScreen('send-ending-check');

  await clickButton(page, i18n.t('close'));
  await clickButton(page, /Windows/);
  await clickControl(page, 'radio', 'macOS');
  await clickButton(page, i18n.t('done'));
  await checkScreen('send-outdated');
  await clickButton(page, i18n.t('send:interruption.startAgain'));
  await checkScreen('send-start-again');
});

test('flagged and required fields', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp();
  await startStarterRun(page, i18n, 'Transportverweigerung');
  await jumpToSection(page, translateStarterText(i18n, 'Vitalwerte'));
  await fillField(page, translateStarterText(i18n, 'Atemfrequenz'), '16');
  await fillField(page, 'SpO2', '195');
  await clickButton(page, i18n.t('capture:send'));
  await checkScreen('send-problems');
  await clickButton(page, /^SpO2/);
  await expect(page.getByRole('textbox', { name: 'SpO2', exact: true })).toBeInViewport();
});

test('unreachable bridge', async ({ page, i18n, bridge, openApp, checkScreen }) => {
  await bridge.server.close();
  await openApp();
  await openSendScreen(page, i18n, STROKE_REPORT);
  await clickButton(page, i18n.t('send:send'));
  await expectVisibleText(page, i18n.t('bridge:failures.unreachable.title'));
  await checkScreen('send-unreachable');
});
