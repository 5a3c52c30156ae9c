import { clickButton, expect, fillField, test } from './support/fixtures';
import { expectVisibleText, openSendScreen, STROKE_REPORT } from './support/sendSteps';

test('a stopped and continued send leaves exactly the reviewed text on the target', async ({
  page,
  i18n,
  bridge,
  openApp,
}) => {
  await openApp();
  await openSendScreen(page, i18n, `${STROKE_REPORT}\n„1½ Tabletten“ – RR↑`);
  await fillField(page, '↑ ersetzen durch', 'erhöht');
  const reviewedText = await page
    .getByText('"1 1/2 Tabletten" - RR erhöht')
    .filter({ visible: true })
    .textContent();

  await page.getByRole('button', { name: 'Senden', exact: true }).dblclick({ delay: 50 });
  await clickButton(page, 'Anhalten');
  await clickButton(page, 'Rest senden');
  await expectVisibleText(page, 'Bericht getippt');

  expect(bridge.host.text).toBe(reviewedText);
});
