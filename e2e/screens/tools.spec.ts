import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';
import type { MeasurementId } from '../../src/domain/scores/measurements';
import type { CalculatorId } from '../../src/domain/template/template';
import { clickRow, jumpToSection, startStarterRun, translateStarterText } from '../support/capture';
import { clickButton, clickControl, expect, fillField, test } from '../support/fixtures';

const VITAL_SIGNS = {
  respiratoryRate: '22',
  spo2: '95',
  systolicPressure: '105',
  pulse: '115',
  temperature: '37,0',
};

async function fillMeasurements(page: Page, { t }: i18n, texts: Partial<Record<MeasurementId, string>>) {
  for (const [id, text] of Object.entries(texts)) {
    await fillField(page, t(`tools:inputs.${id as MeasurementId}`), text);
  }
}

async function fillNews2(page: Page, i18n: i18n) {
  await fillMeasurements(page, i18n, VITAL_SIGNS);
  await clickControl(
    page,
    'radio',
    `${i18n.t('tools:inputs.hasSupplementalOxygen')}: ${i18n.t('tools:news2.no')}`,
  );
  await clickControl(page, 'radio', i18n.t('tools:news2.consciousness.alert'));
}

/** Selects one response, by its points, in each component of the open scale. */
async function selectResponses(page: Page, pointsByComponent: (number | string)[]) {
  for (const [index, points] of pointsByComponent.entries()) {
    await page
      .getByRole('radiogroup')
      .nth(index)
      .getByRole('radio', { name: `(${points})` })
      .click();
  }
}

test('tools tab and ECG reference', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/tools' });
  await expect(page.getByText(i18n.t('tools:descriptions.news2'))).toBeVisible();
  await checkScreen('tools-tab');

  await page.getByRole('button', { name: i18n.t('tools:ecgReference.title') }).click();
  await expect(page.getByRole('img', { name: i18n.t('tools:ecgReference.drawing') })).toBeVisible();
  await checkScreen('tools-ecg-reference');

  await page.getByText(i18n.t('tools:ecgReference.scope')).scrollIntoViewIfNeeded();
  await checkScreen('tools-ecg-reference-axis-types');
});

test('NEWS2 without a run', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/calculator/news2' });
  await expect(page.getByRole('textbox', { name: i18n.t('tools:inputs.respiratoryRate') })).toBeFocused();
  await checkScreen('tools-news2-empty');

  await fillNews2(page, i18n);
  await fillMeasurements(page, i18n, { respiratoryRate: '220', temperature: '37a' });
  await checkScreen('tools-news2-invalid');

  await fillMeasurements(page, i18n, { respiratoryRate: '28', temperature: '38,4' });
  await clickButton(page, i18n.t('tools:news2.changeScale', { scale: 1 }));
  await checkScreen('tools-news2-scale');

  await page.getByRole('radio', { name: i18n.t('tools:news2.scale', { scale: 2 }) }).click();
  await expect(page.getByText(i18n.t('tools:news2.singleParameterFlag'))).toBeVisible();
  await checkScreen('tools-news2-high');
});

test('ECG axis without a run', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/calculator/ecgAxis' });
  await fillMeasurements(page, i18n, { netLeadI: '0', netLeadAvf: '0' });
  await expect(page.getByText(i18n.t('tools:ecgAxis.noAxis'))).toBeVisible();
  await checkScreen('tools-ecg-axis-zero');

  await fillMeasurements(page, i18n, { netLeadI: '-8', netLeadAvf: '-7' });
  await expect(page.getByRole('status')).toContainText(/-138[.,]8°/);
  await checkScreen('tools-ecg-axis-extreme');
});

test.describe('during a run', () => {
  test.beforeEach(async ({ page, i18n, openApp }) => {
    await openApp();
    await startStarterRun(page, i18n);
  });

  async function openFromInsertMenu(page: Page, { t }: i18n, tool: CalculatorId) {
    await clickButton(page, t('capture:insert.title'));
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t(`insertSources.${tool}`) })
      .click();
    await expect(page.getByRole('status')).toContainText(t(`tools:sources.${tool}`));
  }

  test('NEWS2 and its card', async ({ page, i18n, checkScreen }) => {
    await openFromInsertMenu(page, i18n, 'news2');
    await checkScreen('tools-news2-linked');

    await fillNews2(page, i18n);
    await clickButton(page, i18n.t('tools:insert'));
    await expect(page.getByText(i18n.t('tools:card.inReport'), { exact: true })).toBeInViewport();
    await checkScreen('tools-card');

    await clickButton(page, i18n.t('tools:card.actions', { name: 'NEWS2' }));
    await checkScreen('tools-card-menu');

    await clickButton(page, i18n.t('edit'));
    await expect(page.getByText(i18n.t('tools:status.prefilled', { count: 5 }))).toBeVisible();
    await checkScreen('tools-news2-prefilled');

    await clickControl(page, 'radio', i18n.t('tools:news2.consciousness.voice'));
    await clickButton(page, i18n.t('close'));
    await expect(page.getByText(i18n.t('tools:card.unsaved'))).toBeVisible();
    await checkScreen('tools-card-unsaved');

    await page.getByText(i18n.t('tools:card.unsaved')).click();
    await clickButton(page, i18n.t('tools:clear'));
    await checkScreen('tools-news2-clear');

    await clickButton(page, i18n.t('tools:clearWarning.confirm'));
    await clickButton(page, i18n.t('close'));
    await expect(page.getByText(i18n.t('tools:card.leftOut', { name: 'NEWS2' }))).toBeVisible();
    await checkScreen('tools-card-left-out');
  });

  test('a second set of vital signs', async ({ page, i18n, checkScreen }) => {
    const blockName = translateStarterText(i18n, 'Vitalwerte im Verlauf');
    await clickButton(page, i18n.t('capture:insert.title'));
    await clickRow(page, blockName);
    await openFromInsertMenu(page, i18n, 'news2');
    await clickControl(page, 'tab', /^2 · /);
    await fillNews2(page, i18n);
    await checkScreen('tools-news2-second-set');

    await clickButton(page, i18n.t('tools:insert'));
    await jumpToSection(page, blockName);
    await page.getByRole('switch', { name: blockName }).click();
    await page.getByText(i18n.t('tools:card.blockOff')).click();
    await expect(page.getByText(i18n.t('tools:status.blockOffTitle'))).toBeVisible();
    await checkScreen('tools-news2-block-off');
  });

  test('GCS and LAMS', async ({ page, i18n, checkScreen }) => {
    await openFromInsertMenu(page, i18n, 'lams');
    await selectResponses(page, [1, 2, 1]);
    await checkScreen('tools-lams');
    await clickButton(page, i18n.t('tools:insert'));

    await openFromInsertMenu(page, i18n, 'gcs');
    await selectResponses(page, [3, 4, 6]);
    await checkScreen('tools-gcs');
    await clickButton(page, i18n.t('tools:insert'));

    await clickRow(page, 'GCS · E3 V4 M6');
    await selectResponses(page, ['NT']);
    await expect(page.getByText(i18n.t('tools:gcs.noTotal'))).toBeVisible();
    await checkScreen('tools-gcs-reopened');
  });

  test('BMI, pack-years and ECG axis', async ({ page, i18n, checkScreen }) => {
    const cases = [
      ['bmi', 'tools-bmi', { heightCm: '170', weightKg: '70' }],
      ['packYears', 'tools-pack-years', { cigarettesPerDay: '20', smokingYears: '30' }],
      ['ecgAxis', 'tools-ecg-axis', { netLeadI: '8', netLeadAvf: '7' }],
    ] as const;
    for (const [tool, screenName, texts] of cases) {
      await openFromInsertMenu(page, i18n, tool);
      await fillMeasurements(page, i18n, texts);
      await checkScreen(screenName);
      await clickButton(page, i18n.t('tools:insert'));
    }
    await expect(page.getByRole('button', { name: /^\+41[.,]2°/ })).toBeInViewport();
    await checkScreen('tools-cards');
  });
});
