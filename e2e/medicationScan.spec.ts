import { SAMPLE_CODES } from '../dev/preview/sampleCodes';
import { clickButton, clickControl, expect, scanPayload, test } from './support/fixtures';
import { openScannerInRun } from './support/scanner';

test('a two-page plan, inserted page by page, and a package make one complete list in the report', async ({
  page,
  i18n,
  openApp,
}) => {
  await openApp();
  await openScannerInRun(page, i18n, 'scanPlan');

  await clickButton(page, 'Sample codes');
  await clickButton(page, SAMPLE_CODES.planPage2.label);
  await clickButton(page, '1 Medikament einfügen');

  await clickButton(page, 'Scannen');
  await scanPayload(page, SAMPLE_CODES.planPage1.payload);
  await clickControl(page, 'checkbox', 'Abgesetzt: Apixaban 5 mg');
  await clickControl(page, 'tab', 'Packung');
  await scanPayload(page, SAMPLE_CODES.gs1Package.payload);
  await clickButton(page, '1 Medikament einfügen');
  await clickButton(page, '4 Medikamente einfügen');
  await clickButton(page, i18n.t('capture:preview.expand'));

  await expect(page.getByTestId('report-preview')).toContainText(
    [
      'Laut Medikationsplan:',
      'Dauermedikation:',
      '- Ramipril 5 mg: 1-0-0-0 Stück',
      '- Apixaban 5 mg: abgesetzt, zuvor 1-0-1-0 Stück [Hinweis auf dem Plan]',
      '- PZN 01234562: 0-0-1/2-0 Stück',
      'Wöchentliche Anwendung:',
      '- Methotrexat 10 mg: wöchentlich, montags, 1-0-0-0 Stück',
      'Bedarfsmedikation:',
      '- Salbutamol Dosieraerosol: max. 4 (Einheit: Hub)',
      'Allergiehinweise: 1 Freitextzeile nicht übernommen, siehe Plan.',
      'Medikamentenpackungen:',
      '- PZN 07654325',
    ].join('\n'),
  );
});
