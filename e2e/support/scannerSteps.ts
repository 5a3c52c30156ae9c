import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';
import { clickButton } from './fixtures';

/** Starts a report from the Home screen of a fresh install and opens the scanner from it. */
export async function openScannerInRun(
  page: Page,
  { t }: i18n,
  action: 'scanPlan' | 'scanPackage',
): Promise<void> {
  await clickButton(page, t('capture:home.addStarters'));
  await clickButton(page, /^Standard/);
  await clickButton(page, t('capture:insert.title'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t(`capture:insert.${action}`) })
    .click();
}
