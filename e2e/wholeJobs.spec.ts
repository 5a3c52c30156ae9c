import type { Page } from '@playwright/test';
import { SAMPLE_CODES } from '../dev/preview/sampleCodes';
import { clickRow, jumpToSection, startStarterRun } from './support/capture';
import { clickButton, clickControl, expect, fillField, scanPayload, test } from './support/fixtures';
import { CHEST_PAIN_REPORT, REFUSAL_REPORT, STATION_REPORT } from './support/wholeJobReports';

/** The bridge types a whole report at its real speed. */
const TYPING_TIMEOUT_MS = 90_000;

async function selectOptions(page: Page, options: string[]): Promise<void> {
  for (const option of options) {
    await clickControl(page, 'checkbox', option);
  }
}

async function recordDeviation(page: Page, label: string, details: string[]): Promise<void> {
  await clickControl(page, 'radio', `${label}: Abweichend`);
  await selectOptions(page, details);
}

async function confirmSection(page: Page, title: string): Promise<void> {
  await jumpToSection(page, title);
  await clickButton(page, `${title}: Rest bestätigen`);
}

/** Types into the focused field and presses the keyboard's Next key after each text. */
async function typeEntries(page: Page, texts: string[]): Promise<void> {
  for (const text of texts) {
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }
}

async function recordVitalSigns(page: Page, texts: string[]): Promise<void> {
  await jumpToSection(page, 'Vitalwerte');
  await clickControl(page, 'textbox', 'Atemfrequenz');
  await typeEntries(page, texts);
}

async function startSend(page: Page): Promise<void> {
  await clickButton(page, 'An Bridge senden');
  await clickButton(page, 'Senden');
}

function waitUntilTyped(page: Page): Promise<void> {
  return page.getByText('Bericht getippt').waitFor({ timeout: TYPING_TIMEOUT_MS });
}

test('types a chest pain call with a two-page plan completely after an interrupted send', async ({
  page,
  i18n,
  bridge,
  openApp,
}) => {
  await openApp();
  await startStarterRun(page, i18n);

  await test.step('record the event and the primary survey', async () => {
    await clickControl(page, 'radio', 'Wohnung');
    await fillField(page, 'Notfallgeschehen', 'Retrosternaler Druck seit dem Treppensteigen, Übelkeit');
    await fillField(page, 'Symptombeginn', '0715');
    await jumpToSection(page, 'x - Kritische Blutung');
    await clickControl(page, 'radio', 'Äußere Blutung: Bestätigt');
    await clickControl(page, 'radio', 'Atemwege: Bestätigt');
    await confirmSection(page, 'B - Atmung');
    await confirmSection(page, 'C - Kreislauf');
    await recordDeviation(page, 'Haut', ['blass', 'kaltschweißig']);
    await selectOptions(page, ['Sinusrhythmus']);
    await fillField(page, 'EKG-Befund', 'ST-Hebung in II, III, aVF');
    await confirmSection(page, 'D - Neurologie');
    await confirmSection(page, 'E - Erweiterte Untersuchung');
  });

  await test.step('record the vital signs and NEWS2', async () => {
    await recordVitalSigns(page, ['18', '95', '150', '90', '96', '36,8', '132', '7']);
    await clickButton(page, 'NEWS2');
    await clickControl(page, 'radio', 'O2-Gabe: Nein');
    await clickControl(page, 'radio', 'Wach');
    await clickButton(page, 'In Bericht einfügen');
  });

  await test.step('record the history', async () => {
    await jumpToSection(page, 'SAMPLER');
    await recordDeviation(page, 'Allergien', ['Penicillin']);
    await recordDeviation(page, 'Vorerkrankungen', ['Hypertonie', 'KHK']);
    await jumpToSection(page, 'OPQRST');
    await clickControl(page, 'switch', /^OPQRST/);
    await clickControl(page, 'radio', 'plötzlich');
    await selectOptions(page, ['drückend']);
    await fillField(page, 'Ort und Ausstrahlung', 'retrosternal, in den linken Arm');
  });

  await test.step('scan both pages of the medication plan', async () => {
    await jumpToSection(page, 'Vormedikation');
    await clickButton(page, 'Plan scannen');
    await scanPayload(page, SAMPLE_CODES.planPage1.payload);
    await clickButton(page, 'Scannen');
    await scanPayload(page, SAMPLE_CODES.planPage2.payload);
    await clickControl(page, 'checkbox', 'Abgesetzt: Apixaban 5 mg');
    await clickButton(page, '5 Medikamente einfügen');
  });

  await test.step('record the measures and the handover', async () => {
    await jumpToSection(page, 'Maßnahmen');
    await selectOptions(page, ['Monitoring', '12-Kanal-EKG', 'i.v.-Zugang']);
    await clickButton(page, 'Verabreichte Medikamente: Textbaustein einfügen');
    await clickRow(page, 'Medikamentengabe');
    await fillField(page, /^Uhrzeit/, '0752');
    await fillField(page, /^Medikament/, 'ASS');
    await fillField(page, /^Dosis mit Einheit/, '250 mg');
    await clickControl(page, 'radio', 'i.v.');
    await clickButton(page, 'Text einfügen');
    await jumpToSection(page, 'Verlauf');
    await clickControl(page, 'radio', 'unverändert');
    await selectOptions(page, ['mit Notarzt', 'mit Voranmeldung']);
    await jumpToSection(page, 'Übergabe');
    await fillField(page, 'Zielklinik', 'Klinikum Süd');
    await clickControl(page, 'radio', 'Herzkatheterlabor');
    await fillField(page, 'Übergabezeit', '0824');
  });

  await test.step('lose the connection during the send, then send the rest', async () => {
    await startSend(page);
    await expect.poll(() => bridge.host.text).toContain('Wohnung');
    await page.route(`${bridge.url}/**`, (route) => route.abort());
    await page.getByText('Senden unterbrochen').waitFor({ timeout: TYPING_TIMEOUT_MS });
    await page.unrouteAll();
    await clickButton(page, 'Rest senden');
    await waitUntilTyped(page);
  });

  expect(bridge.host.text).toBe(CHEST_PAIN_REPORT);
});

test('types a refusal of transport', async ({ page, i18n, bridge, openApp }) => {
  await openApp();
  await startStarterRun(page, i18n, 'Transportverweigerung');
  await fillField(page, 'Einsatzanlass', 'Schwindel nach dem Aufstehen, jetzt beschwerdefrei');
  await selectOptions(page, ['Transport']);
  await fillField(page, 'Genannter Grund', '„Ich gehe morgen zum Hausarzt.“');
  await recordVitalSigns(page, ['14', '98', '125', '80', '72', '36,6', '104', '0']);
  await confirmSection(page, 'Einwilligungsfähigkeit');
  await clickControl(page, 'radio', 'ja');
  await jumpToSection(page, 'Aufklärung');
  await selectOptions(page, [
    'angeratenen Transport',
    'mögliche Folgen bis zum Tod',
    'bei Verschlechterung Notruf 112',
    'Vorstellung beim Hausarzt',
  ]);
  await fillField(page, 'Genannte Risiken', 'Sturz, Herzrhythmusstörung');
  await clickControl(page, 'radio', 'Rückfragen: Bestätigt');
  await clickControl(page, 'radio', 'Telenotarzt');
  await jumpToSection(page, 'Zeugen und Verbleib');
  await fillField(page, 'Zeugen', 'Tochter');
  await clickControl(page, 'radio', 'Unterschrift: Bestätigt');
  await clickControl(page, 'radio', 'bei Angehörigen');
  await fillField(page, 'Einsatzort verlassen', '1942');

  await startSend(page);
  await waitUntilTyped(page);

  expect(bridge.host.text).toBe(REFUSAL_REPORT);
});

test("types a report from a station's protocol that was built and shared on another phone", async ({
  page,
  browser,
  bridge,
  openApp,
}) => {
  const protocolName = 'Krankentransport Wache 3';
  const recipientPage = await browser.newPage();
  await openApp();
  await openApp({ page: recipientPage });

  await test.step('build the protocol', async () => {
    await clickButton(page, 'Vorlage erstellen');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
    await typeEntries(page, [
      protocolName,
      'Zustand',
      'Bewusstsein: Wach und orientiert',
      'Haut: Haut intakt',
    ]);
    await clickButton(page, 'Abschnitt hinzufügen');
    await typeEntries(page, ['Transport', 'Unterlagen: Arztbrief mitgegeben']);
    await clickButton(page, 'Eintrag hinzufügen: Auswahl');
    await fillField(page, 'Bezeichnung', 'Lagerung');
    await page.getByPlaceholder('Neue Option').click();
    await typeEntries(page, ['sitzend', 'liegend']);
    await clickButton(page, 'Fertig');
    await clickButton(page, 'Eintrag hinzufügen: Zahl');
    await fillField(page, 'Bezeichnung', 'Sauerstoff');
    await fillField(page, 'Einheit', 'l/min');
    await clickButton(page, 'Fertig');
    await clickButton(page, 'Zurück');
  });

  await test.step('share it by the code to read aloud', async () => {
    await clickControl(page, 'tab', 'Vorlagen');
    await clickButton(page, `Aktionen für ${protocolName}`);
    await clickRow(page, 'Teilen');
    const spokenCode = await page.getByText(/^(\w{4} ){6}\w{4}$/).innerText();
    await clickControl(recipientPage, 'tab', 'Vorlagen');
    await clickButton(recipientPage, 'Empfangen');
    await fillField(recipientPage, 'Code oder Link', spokenCode);
    await clickButton(recipientPage, 'Vorlage abrufen');
    await clickButton(recipientPage, 'Vorlage speichern');
  });

  await test.step('run it on the second phone', async () => {
    await clickControl(recipientPage, 'tab', 'Einsatz');
    await clickRow(recipientPage, protocolName);
    await clickControl(recipientPage, 'radio', 'Bewusstsein: Bestätigt');
    await clickControl(recipientPage, 'radio', 'Haut: Abweichend');
    await fillField(recipientPage, 'Haut: Details', 'Rötung am Steiß');
    await clickControl(recipientPage, 'radio', 'Unterlagen: Bestätigt');
    await clickControl(recipientPage, 'radio', 'liegend');
    await fillField(recipientPage, 'Sauerstoff', '1,5');
    await startSend(recipientPage);
    await waitUntilTyped(recipientPage);
  });

  expect(bridge.host.text).toBe(STATION_REPORT);
  await recipientPage.close();
});
