import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';
import { clickButton } from './fixtures';

export async function chooseLibraryAction(
  page: Page,
  { t }: i18n,
  action: 'backup' | 'restore' | 'importCsv' | 'clear',
): Promise<void> {
  await clickButton(page, t('moreActions'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${t(`library:menu.${action}`)}`) })
    .click();
}

/** On the Library tab, picks a CSV file (text) or a backup (bytes). */
export async function pickLibraryFile(page: Page, i18n: i18n, content: string | Uint8Array): Promise<void> {
  const isCsv = typeof content === 'string';
  const fileChooser = page.waitForEvent('filechooser');
  await chooseLibraryAction(page, i18n, isCsv ? 'importCsv' : 'restore');
  await (
    await fileChooser
  ).setFiles({
    name: isCsv ? 'Medikamentenliste.csv' : 'medikamente-2027-01-04.jsonl.gz',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function fillEmptyLibrary(page: Page, i18n: i18n, content: string | Uint8Array): Promise<void> {
  await pickLibraryFile(page, i18n, content);
  await clickButton(page, i18n.t('library:import.confirm.intoEmpty'));
  await page.getByRole('textbox', { name: i18n.t('library:searchLabel') }).waitFor();
}
