import { clickRow, jumpToSection, readPreviewText, startStarterRun } from './support/capture';
import { clickButton, clickControl, expect, fillField, test } from './support/fixtures';

const LONG_TEXT = Array.from({ length: 170 }, (_, index) => `Zeile ${index + 1}`).join('\n');

test.beforeEach(async ({ page, i18n, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp();
  await startStarterRun(page, i18n);
});

test('a long text keeps its content and scroll position across Send and back', async ({ page, i18n }) => {
  const field = page.getByRole('textbox', { name: 'Notfallgeschehen' });
  await field.fill(LONG_TEXT);
  await field.hover();
  const bounds = await field.boundingBox();

  await clickButton(page, i18n.t('capture:send'));
  await expect(page).toHaveURL('/send');
  await clickButton(page, i18n.t('back'));

  await expect(field).toHaveValue(LONG_TEXT);
  expect(await field.boundingBox()).toEqual(bounds);
});

test('a section chip reaches its section below a long text', async ({ page }) => {
  await fillField(page, 'Notfallgeschehen', LONG_TEXT);

  await jumpToSection(page, 'Verlauf');

  await expect(page.getByRole('heading', { name: 'Verlauf' })).toBeInViewport();
});

test('typing reaches no other field after the focused row is recycled', async ({ page, i18n }) => {
  const field = page.getByRole('textbox', { name: 'Notfallgeschehen' });
  await clickControl(page, 'textbox', 'Notfallgeschehen');
  await page.keyboard.type('Sturz');
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await field.count()).toBe(0);
  }).toPass({ intervals: [100] });

  await page.keyboard.type('x');

  expect(await readPreviewText(page, i18n)).toBe('Ereignis\nNotfallgeschehen: Sturz');
});

test("a snippet's variables are typed without a tap between them", async ({ page, i18n }) => {
  await clickButton(page, `Notfallgeschehen: ${i18n.t('capture:snippet.open')}`);
  await clickRow(page, 'Wertsachen übergeben');

  await page.keyboard.type('Uhr\nTochter\n');

  await expect(page.getByText('Wertsachen (Uhr) übergeben an Tochter.')).toBeVisible();
});

test('an insert at the end of the report selects the last section chip', async ({ page, i18n }) => {
  await clickButton(page, i18n.t('capture:insert.title'));
  await clickButton(page, 'Herzachse');
  await fillField(page, /^Netto-QRS in I/, '8');
  await fillField(page, /^Netto-QRS in aVF/, '7');

  await clickButton(page, i18n.t('tools:insert'));

  await expect(page.getByRole('tab', { name: /^Übergabe/, selected: true })).toBeInViewport();
});
