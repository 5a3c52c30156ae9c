import { clickRow, jumpToSection, readPreviewText, startStarterRun } from './support/capture';
import { clickButton, clickControl, expect, fillField, test } from './support/fixtures';

const STROKE_REPORT = `Ereignis
Einsatzort: Wohnung
Notfallgeschehen: Seit 1 1/2 h "komische Sprache" - laut Tochter

B - Atmung
Eupnoe
Vesikuläratmen beidseits
Keine Zyanose

BE-FAST
Gesicht: Parese rechts

Vitalwerte
Temperatur: 37,0 °C`;

test("shows exactly the previewed stroke report on the target's page", async ({
  page,
  context,
  i18n,
  bridge,
  openApp,
}) => {
  await openApp();
  await startStarterRun(page, i18n);
  await clickControl(page, 'radio', 'Wohnung');
  await fillField(page, 'Notfallgeschehen', 'Seit 1½ h „komische Sprache“ – laut Tochter');
  await jumpToSection(page, 'B - Atmung');
  await clickButton(page, 'B - Atmung: Rest bestätigen');
  await jumpToSection(page, 'BE-FAST');
  await clickControl(page, 'radio', 'Gesicht: Abweichend');
  await clickControl(page, 'checkbox', 'Parese rechts');
  await jumpToSection(page, 'Vitalwerte');
  await fillField(page, 'Temperatur', '37.0');
  const previewText = await readPreviewText(page, i18n);

  await clickButton(page, 'An Bridge senden');
  await clickButton(page, 'Senden');
  await expect(page.getByText('Bericht getippt')).toBeVisible();

  const targetPage = await context.newPage();
  await targetPage.goto(`${bridge.url}/dev`);
  expect(previewText).toBe(STROKE_REPORT);
  await expect(targetPage.locator('#text')).toHaveJSProperty('textContent', STROKE_REPORT);
});

test('leads from a flagged value on Send to its field', async ({ page, i18n, openApp }) => {
  await openApp();
  await startStarterRun(page, i18n);
  await jumpToSection(page, 'Vitalwerte');
  await fillField(page, 'Puls', '80');
  await fillField(page, 'SpO2', '195');
  await jumpToSection(page, 'Ereignis');
  await clickButton(page, 'An Bridge senden');

  await clickRow(page, 'SpO2');

  await expect(page.getByRole('textbox', { name: 'SpO2' })).toBeInViewport();
});

test("keeps the form's scroll position after a visit to Send", async ({ page, i18n, openApp }) => {
  await openApp();
  await startStarterRun(page, i18n);
  await jumpToSection(page, 'Vitalwerte');
  await fillField(page, 'Puls', '80');

  await clickButton(page, 'An Bridge senden');
  await clickButton(page, 'Zurück');

  await expect(page.getByRole('textbox', { name: 'Puls' })).toBeInViewport();
});

test('moves to the following number with Next', async ({ page, i18n, openApp }) => {
  await openApp();
  await startStarterRun(page, i18n);
  await jumpToSection(page, 'Vitalwerte');
  await fillField(page, 'SpO2', '95');

  await page.keyboard.press('Enter');

  await expect(page.getByRole('textbox', { name: 'RR systolisch' })).toBeFocused();
});

test('keeps the draft when the second tap of a double tap hits the confirmation', async ({
  page,
  i18n,
  openApp,
}) => {
  await page.clock.install();
  await openApp();
  await startStarterRun(page, i18n);
  await page.clock.pauseAt(Date.now() + 60_000);

  await clickButton(page, 'Leeren');
  await page.getByRole('button', { name: 'Bericht leeren' }).click({ force: true });

  await expect(page.getByRole('dialog', { name: 'Bericht leeren?' })).toBeVisible();
});
