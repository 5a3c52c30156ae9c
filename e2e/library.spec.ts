import { readFile } from 'node:fs/promises';
import { buildBackupBytes, buildLibraryEntries } from '../test/libraryFixtures';
import { clickButton, expect, fillField, test } from './support/fixtures';
import { chooseLibraryAction, fillEmptyLibrary } from './support/library';

test('restores a downloaded backup of a spreadsheet list', async ({ page, i18n, openApp }) => {
  await openApp({ path: '/library' });
  await fillEmptyLibrary(
    page,
    i18n,
    'PZN;Name\r\n1234562;Folsäure 5 mg\r\n11111116;ASS 100 mg\r\n22222221;Concor 5 mg',
  );
  const download = page.waitForEvent('download');
  await chooseLibraryAction(page, i18n, 'backup');
  const backupBytes = await readFile(await (await download).path());
  await chooseLibraryAction(page, i18n, 'clear');
  await clickButton(page, i18n.t('library:menu.clear'));

  await fillEmptyLibrary(page, i18n, backupBytes);
  await page.reload();

  await expect(page.getByRole('button', { name: / mg/ })).toHaveText([
    'ASS 100 mg11111116',
    'Concor 5 mg22222221',
    'Folsäure 5 mg01234562',
  ]);
});

test('shows the first match after scrolling through all pages', async ({ page, i18n, openApp }) => {
  await openApp({ path: '/library' });
  await fillEmptyLibrary(page, i18n, buildBackupBytes(buildLibraryEntries(160)));
  await page.getByText('Lösung 000001').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Lösung 000159')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });

  await fillField(page, i18n.t('library:searchLabel'), 'losung');

  await expect(page.getByText('Lösung 000000')).toBeInViewport();
});
