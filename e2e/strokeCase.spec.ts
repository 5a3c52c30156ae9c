import type { Page } from '@playwright/test';
import { clickRow, jumpToSection } from './support/capture';
import { clickButton, clickControl, expect, test } from './support/fixtures';

const EXPECTED_REPORT = `BE-FAST
Gesicht: Parese rechts
Armhalteversuch: Plegie rechts
Sprache: verwaschen
LAMS: 4/5

Vitalwerte
Atemfrequenz: 22 /min
SpO2: 95 %
RR systolisch: 105 mmHg
Puls: 115 /min
Temperatur: 37,0 °C
NEWS2: 6 (mittel)`;

/** Counts each tap and key press that reaches the page, Next and Done included. Scrolling is not counted. */
async function startInputCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { inputCount: 0 };
    for (const eventType of ['pointerdown', 'keydown']) {
      window.addEventListener(eventType, () => (state.inputCount += 1), { capture: true });
    }
    return state;
  });
  return () => counter.evaluate(({ inputCount }) => inputCount);
}

async function recordDeviation(page: Page, label: string, detail: string): Promise<void> {
  await clickControl(page, 'radio', `${label}: Abweichend`);
  await clickControl(page, 'checkbox', detail);
}

test('a stroke case takes at most 40 inputs from opening the template to Send', async ({
  page,
  bridge,
  openApp,
}) => {
  await openApp();
  await clickButton(page, 'Startvorlagen übernehmen');
  const getInputCount = await startInputCounter(page);

  await clickRow(page, 'Standardeinsatz');
  await jumpToSection(page, 'BE-FAST');
  await recordDeviation(page, 'Gesicht', 'Parese rechts');
  await recordDeviation(page, 'Armhalteversuch', 'Plegie rechts');
  await recordDeviation(page, 'Sprache', 'verwaschen');

  await clickButton(page, 'LAMS');
  await clickControl(page, 'radio', 'Fazialisparese: Vorhanden (1)');
  await clickControl(page, 'radio', 'Armhalteversuch: Fällt rasch (2)');
  await clickControl(page, 'radio', 'Händedruck: Schwach (1)');
  await clickButton(page, 'In Bericht einfügen');

  await jumpToSection(page, 'Vitalwerte');
  await clickButton(page, 'NEWS2');
  await expect(page.getByRole('textbox', { name: 'Atemfrequenz' })).toBeFocused();
  for (const text of ['22', '95', '105', '115', '37,0']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
  await clickControl(page, 'radio', 'O2-Gabe: Nein');
  await clickControl(page, 'radio', 'Wach');
  await clickButton(page, 'In Bericht einfügen');

  await clickButton(page, 'An Bridge senden');
  await clickButton(page, 'Senden');

  await expect.poll(() => bridge.host.text).toBe(EXPECTED_REPORT);
  const inputCount = await getInputCount();
  test.info().annotations.push({ type: 'inputCount', description: String(inputCount) });
  expect(inputCount).toBeLessThanOrEqual(40);
});
