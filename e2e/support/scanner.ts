import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';
import { startStarterRun } from './capture';
import { clickButton } from './fixtures';

/** Starts a report from the Home screen of a fresh install and opens the scanner from it. */
export async function openScannerInRun(
  page: Page,
  i18n: i18n,
  action: 'scanPlan' | 'scanPackage',
): Promise<void> {
  await startStarterRun(page, i18n);
  await clickButton(page, i18n.t('capture:insert.title'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: i18n.t(`capture:insert.${action}`) })
    .click();
}
