import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';
import { startStarterRun, translateStarterText } from './capture';
import { clickButton, expect, fillField } from './fixtures';

export const STROKE_REPORT = `Seit 08:10 Uhr hängender Mundwinkel, von der Ehefrau beobachtet.

B - Atmung
Eupnoe
Vesikuläratmen beidseits

D - Neurologie
Pupillen isokor
Gesicht: Parese rechts
Sprache: verwaschen

Vitalwerte
Atemfrequenz: 22 /min
SpO2: 95 %
RR systolisch: 105 mmHg
RR diastolisch: 70 mmHg
Puls: 115 /min
Temperatur: 37,0 °C`;

/** Starts a standard call whose only entry is `text`, and opens Send. */
export async function openSendScreen(page: Page, i18n: i18n, text: string): Promise<void> {
  await startStarterRun(page, i18n);
  await editAndReturnToSend(page, i18n, text);
}

export async function editAndReturnToSend(page: Page, i18n: i18n, text: string): Promise<void> {
  await fillField(page, translateStarterText(i18n, 'Notfallgeschehen'), text);
  await clickButton(page, i18n.t('capture:send'));
}

/** Screens below the top one stay in the page, hidden, and may hold the same text. */
export function expectVisibleText(page: Page, text: string): Promise<void> {
  return expect(page.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible();
}
