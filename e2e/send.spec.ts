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

test('a second tap on the position of Clear draft keeps the draft', async ({ page, i18n, openApp }) => {
  await openApp();
  await openSendScreen(page, i18n, 'Sturz');
  await clickButton(page, 'Senden');
  const { x, y, width, height } = await page
    .getByRole('button', { name: 'Entwurf löschen' })
    .evaluate((button) => button.getBoundingClientRect());
  await clickButton(page, 'Entwurf löschen');
  // Waits for the end of the sheet's animation.
  await page.getByRole('button', { name: 'Abbrechen' }).hover();

  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(page.getByRole('button', { name: 'Entwurf behalten' })).toBeVisible();
});
