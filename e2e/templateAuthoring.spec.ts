import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { Template } from '../src/domain/template/template';
import { buildFinding, buildTemplate } from '../test/builders';
import { clickRow } from './support/capture';
import { clickButton, clickControl, expect, test } from './support/fixtures';
import { importJson } from './support/templates';

test.use({ locale: 'en' });

const BREATHING_LINES = [
  'Airway: Airway patent',
  'Effort: Breathing effortless',
  'Sounds: Breath sounds equal',
  'Chest: Chest stable',
  'Cyanosis: No cyanosis',
];
const CIRCULATION_LINES = [
  'Pulse: Radial pulse strong',
  'Rhythm: Rhythm regular',
  'Skin: Skin warm and dry',
  'Refill: Refill under 2 s',
  'Oedema: No oedema',
];

async function typeLines(page: Page, lines: string[]): Promise<void> {
  for (const line of lines) {
    await page.keyboard.insertText(line);
    await page.keyboard.press('Enter');
  }
}

/** Records every pointer press and Enter that reaches the page. */
async function recordTaps(page: Page) {
  return page.evaluateHandle(() => {
    const taps: string[] = [];
    window.addEventListener('pointerdown', () => taps.push('pointer'), true);
    window.addEventListener('keydown', ({ key }) => key === 'Enter' && taps.push(key), true);
    return taps;
  });
}

async function exportTemplate(page: Page, name: string): Promise<{ templates: Template[] }> {
  await clickButton(page, `Actions for ${name}`);
  const download = page.waitForEvent('download');
  await clickButton(page, 'Export JSON');
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}

test('builds two sections with ten findings in 17 taps from Home', async ({ page, openApp }) => {
  await openApp();
  const taps = await recordTaps(page);

  await clickControl(page, 'tab', 'Templates');
  await clickButton(page, 'New');
  await clickRow(page, 'Protocol');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await typeLines(page, ['Station protocol', 'Breathing', ...BREATHING_LINES]);
  await clickButton(page, 'Add section');
  await typeLines(page, ['Circulation', ...CIRCULATION_LINES]);

  expect(await taps.jsonValue()).toHaveLength(17);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.goto('/templates');
  const { templates } = await exportTemplate(page, 'Station protocol');
  const sectionLines = templates[0]?.sections.map(({ title, items }) => [
    title,
    ...items.map(({ label, normalText }) => `${label}: ${normalText}`),
  ]);
  expect(sectionLines).toEqual([
    ['Breathing', ...BREATHING_LINES],
    ['Circulation', ...CIRCULATION_LINES],
  ]);
});

test('reorders findings by dragging a handle', async ({ page, i18n, openApp }) => {
  const items = ['Airway', 'Skin', 'Pupils'].map((label) =>
    buildFinding({ id: label, label, normalText: `${label} normal` }),
  );
  await openApp({ path: '/templates' });
  await importJson(page, i18n, buildTemplate({ items }));
  await clickRow(page, 'Test protocol');
  const firstRow = page.getByRole('button', { name: /^Airway/ });
  await firstRow.hover();
  const { x, y, height } = await firstRow.evaluate((row) => row.getBoundingClientRect().toJSON());
  const handleX = x - 24;

  await page.mouse.move(handleX, y + height / 2);
  await page.mouse.down();
  // The row grows once the hold has started the drag.
  await expect.poll(async () => (await firstRow.boundingBox())?.height).toBeGreaterThan(height);
  await page.mouse.move(handleX, y + height * 2.6, { steps: 12 });
  await expect
    .poll(async () => (await page.getByRole('button', { name: /^Pupils/ }).boundingBox())?.y)
    .toBeLessThan(y + height * 1.5);
  await page.mouse.up();

  await clickControl(page, 'tab', 'Preview');
  await expect(page.getByText('Exam Skin normal Pupils normal Airway normal')).toBeVisible();
});
