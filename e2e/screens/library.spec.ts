import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';
import {
  buildBackupBytes,
  buildLibraryEntries,
  buildLibraryEntry,
  buildPzn,
} from '../../test/libraryFixtures';
import { startStarterRun } from '../support/capture';
import { clickButton, clickControl, expect, fillField, setStorageFailure, test } from '../support/fixtures';
import { chooseLibraryAction, fillEmptyLibrary, pickLibraryFile } from '../support/library';

const ENTRIES = [
  ['Amlodipin 5 mg', 'Amlodipin', 'Kreislauf'],
  ['Apixaban 5 mg', 'Apixaban', 'Gerinnung'],
  ['ASS 100 mg', 'Acetylsalicylsäure', 'Gerinnung'],
  ['Bisoprolol 2,5 mg', 'Bisoprolol', 'Kreislauf'],
  [
    'Candesartan/Hydrochlorothiazid 16 mg/12,5 mg Tabletten',
    'Candesartancilexetil, Hydrochlorothiazid',
    'Kreislauf',
  ],
  ['Dapagliflozin 10 mg', 'Dapagliflozin', 'Diabetes'],
  ['Folsäure 5 mg', '', ''],
  ['Ibuprofen 600 mg', 'Ibuprofen', 'Schmerz'],
  ['L-Thyroxin 50 µg', 'Levothyroxin', 'Schilddrüse'],
  ['Levetiracetam 500 mg', 'Levetiracetam', 'Neurologie'],
  ['Methotrexat 10 mg', 'Methotrexat', 'Rheuma'],
  ['Pantoprazol 40 mg', 'Pantoprazol', 'Magen'],
  ['Salbutamol Spray', 'Salbutamol', 'Atemwege'],
  ['Sertralin 50 mg', 'Sertralin', 'Psyche'],
  ['Tamsulosin 0,4 mg', 'Tamsulosin', 'Urologie'],
].map(([name, ingredient, category], index) =>
  buildLibraryEntry({ pzn: buildPzn(index * 7919), name, ingredient, category }),
);

async function addSampleEntries(page: Page, i18n: i18n): Promise<void> {
  await fillEmptyLibrary(page, i18n, buildBackupBytes(ENTRIES));
  await expect(page.getByText(i18n.t('library:import.done', { count: ENTRIES.length }))).toBeHidden();
}

test.beforeEach(({ openApp }) => openApp({ path: '/library' }));

test('library list and form', async ({ page, i18n, checkScreen }) => {
  const t = i18n.getFixedT(null, ['library', 'common']);
  await expect(page.getByText(t('empty.title'))).toBeVisible();
  await checkScreen('library-empty');
  await addSampleEntries(page, i18n);
  await checkScreen('library-list');

  await clickButton(page, /^ASS 100 mg/);
  await checkScreen('library-edit');
  await clickButton(page, t('form.delete'));
  await checkScreen('library-delete');
  await clickButton(page, t('common:cancel'));
  await clickButton(page, t('common:close'));

  await clickControl(page, 'tab', t('categories.more'));
  await checkScreen('library-categories');
  await clickButton(page, 'Urologie');
  await fillField(page, t('searchLabel'), 'Ramipril');
  await expect(page.getByText(t('noMatch.title'))).toBeVisible();
  await checkScreen('library-no-match-in-category');
  await clickButton(page, t('noMatch.searchAll'));
  await expect(page.getByText(t('noMatch.message'))).toBeVisible();
  await checkScreen('library-no-match');

  await clickButton(page, t('form.addTitle'));
  await fillField(page, t('fields.pzn'), '01234563');
  await checkScreen('library-add-invalid');
  await fillField(page, t('fields.pzn'), buildPzn(0));
  await expect(page.getByText(t('form.duplicateTitle'))).toBeVisible();
  await checkScreen('library-add-duplicate');
  await clickButton(page, t('common:close'));
  await checkScreen('library-discard');
  await clickButton(page, t('form.discard'));

  await setStorageFailure(page, true);
  await clickButton(page, t('common:clearSearch'));
  await expect(page.getByText(t('common:loadError.title'))).toBeVisible();
  await checkScreen('library-load-error');
});

test('library backup and import', async ({ page, i18n, checkScreen }) => {
  const t = i18n.getFixedT(null, ['library', 'common']);
  async function checkSheet(text: string, name: string): Promise<void> {
    await expect(page.getByText(text)).toBeVisible();
    await checkScreen(name);
    await clickButton(page, t('common:close'));
  }

  await pickLibraryFile(page, i18n, 'PZN;Name;Preis;Lagerort\n1234562;Ramipril;3;A');
  await checkSheet(t('import.confirm.intoEmpty'), 'library-import-csv');
  await addSampleEntries(page, i18n);
  await clickButton(page, t('common:moreActions'));
  await checkSheet(t('menu.backupDescription'), 'library-menu');
  await chooseLibraryAction(page, i18n, 'clear');
  await checkSheet(t('clear.message'), 'library-clear');
  await pickLibraryFile(page, i18n, 'PZN;Name\n1234562;Ramipril\n1234563;\n01234562;Delix\n11111116;ASS;100');
  await checkSheet(t('refusal.invalidRows.title'), 'library-import-invalid-rows');
  await pickLibraryFile(page, i18n, buildBackupBytes(ENTRIES).slice(0, -20));
  await checkSheet(t('refusal.damaged.title'), 'library-import-damaged');

  const changedEntries = [
    { ...ENTRIES[0], name: 'Newer', updatedAt: '2030-01-01T00:00:00Z' },
    { ...ENTRIES[1], name: 'Older', updatedAt: '2020-01-01T00:00:00Z' },
    buildLibraryEntry(),
  ];
  await pickLibraryFile(page, i18n, buildBackupBytes(changedEntries));
  await expect(page.getByText(t('import.confirm.merge'))).toBeVisible();
  await checkScreen('library-restore-merge');
  await clickControl(page, 'radio', t('import.modes.replace'));
  await checkScreen('library-restore-replace');
  await setStorageFailure(page, true);
  await clickButton(page, t('import.confirm.replaceAndDelete', { deletedCount: 13 }));
  await checkSheet(t('common:saveError.title'), 'library-restore-failed');
  await chooseLibraryAction(page, i18n, 'backup');
  await checkSheet(t('backup.failedTitle'), 'library-backup-failed');
  await chooseLibraryAction(page, i18n, 'clear');
  await clickButton(page, t('menu.clear'));
  await checkSheet(t('clear.failedTitle'), 'library-clear-failed');
});

test('library import progress', async ({ page, i18n, checkScreen }) => {
  // A slow file whose third read never ends holds the import after its first chunk.
  await page.evaluate(() => {
    const readBlob = Blob.prototype.arrayBuffer;
    let readCount = 0;
    Blob.prototype.arrayBuffer = async function () {
      await new Promise((resolve) => ++readCount < 3 && setTimeout(resolve, 150));
      return readBlob.call(this);
    };
  });
  await pickLibraryFile(page, i18n, buildBackupBytes(buildLibraryEntries(3000)));
  await expect(page.getByRole('progressbar', { name: i18n.t('library:progress.reading') })).toBeVisible();
  await checkScreen('library-progress');
  await clickButton(page, i18n.t('close'));
  await checkScreen('library-progress-stop');
});

test('library during a run', async ({ page, i18n, checkScreen }) => {
  const t = i18n.getFixedT(null, ['library', 'common', 'capture', 'draft']);
  async function openPicker(): Promise<void> {
    await clickButton(page, t('capture:insert.title'));
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('capture:insert.fromLibrary') })
      .click();
  }

  await clickControl(page, 'tab', t('common:tabs.capture'));
  await startStarterRun(page, i18n);
  await openPicker();
  await expect(page.getByRole('heading', { name: t('empty.title') })).toBeVisible();
  await checkScreen('library-picker-empty');
  await clickButton(page, t('common:close'));

  await clickButton(page, t('common:back'));
  await clickControl(page, 'tab', t('common:tabs.library'));
  await fillEmptyLibrary(page, i18n, buildBackupBytes(ENTRIES));
  await clickButton(page, t('picker.insertEntry', { name: 'Amlodipin 5 mg' }));
  await expect(page.getByText(t('picker.inserted'))).toBeHidden();
  await checkScreen('library-list-during-run');

  await clickButton(page, t('draft:resume'));
  await openPicker();
  await clickControl(page, 'checkbox', /^Apixaban/);
  await clickControl(page, 'checkbox', /^ASS/);
  await checkScreen('library-picker');
  await clickButton(page, t('picker.insert', { count: 2 }));
  await expect(page.getByText(i18n.t('scanner:inReport', { count: 3 }))).toBeInViewport();
});
