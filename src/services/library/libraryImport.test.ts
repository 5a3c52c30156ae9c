import { createLibraryDatabase } from '../../../test/libraryDatabase';
import {
  AMLODIPINE,
  ASPIRIN,
  BISOPROLOL,
  buildBackupBytes,
  buildLibraryEntries,
  buildPickedFile,
  importContent,
  loadAllEntries,
  stageFile,
} from '../../../test/libraryFixtures';
import { planImport } from '../../domain/library/importPlan';
import { searchLibrary } from '../storage/librarySearch';
import { applyStagedImport, discardStagedImport } from './libraryImport';

const OLDER_ASPIRIN = { ...ASPIRIN, name: 'ASS older', updatedAt: '2026-01-01T00:00:00.000Z' };
const NEWER_ASPIRIN = { ...ASPIRIN, name: 'ASS newer', updatedAt: '2030-01-01T00:00:00.000Z' };
const NO_CHANGE = { addedCount: 0, updatedCount: 0, keptNewerCount: 0, unchangedCount: 0, deletedCount: 0 };

describe.each([
  {
    description: 'merging a new entry',
    mode: 'merge',
    fileEntries: [ASPIRIN, BISOPROLOL],
    expectedPlan: { addedCount: 1, unchangedCount: 2, resultCount: 3 },
    expectedEntries: [AMLODIPINE, ASPIRIN, BISOPROLOL],
  },
  {
    description: 'merging a newer version',
    mode: 'merge',
    fileEntries: [NEWER_ASPIRIN],
    expectedPlan: { updatedCount: 1, unchangedCount: 1, resultCount: 2 },
    expectedEntries: [AMLODIPINE, NEWER_ASPIRIN],
  },
  {
    description: 'merging an older version',
    mode: 'merge',
    fileEntries: [OLDER_ASPIRIN],
    expectedPlan: { keptNewerCount: 1, unchangedCount: 1, resultCount: 2 },
    expectedEntries: [AMLODIPINE, ASPIRIN],
  },
  {
    description: 'replacing',
    mode: 'replace',
    fileEntries: [OLDER_ASPIRIN, BISOPROLOL],
    expectedPlan: { addedCount: 1, updatedCount: 1, deletedCount: 1, resultCount: 2 },
    expectedEntries: [OLDER_ASPIRIN, BISOPROLOL],
  },
] as const)('$description', ({ mode, fileEntries, expectedPlan, expectedEntries }) => {
  test('predicts the counts', async () => {
    const { database } = await createLibraryDatabase([AMLODIPINE, ASPIRIN]);

    const { comparison } = await stageFile(database, buildPickedFile(buildBackupBytes(fileEntries)));

    expect(planImport(comparison, mode)).toEqual({ ...NO_CHANGE, ...expectedPlan });
  });

  test('stores the predicted entries', async () => {
    const { database } = await createLibraryDatabase([AMLODIPINE, ASPIRIN]);

    await importContent(database, buildBackupBytes(fileEntries), mode);

    expect(await loadAllEntries(database)).toEqual(expectedEntries);
  });
});

test.each(['merge', 'replace'] as const)(
  'leaves the library unchanged when a %s fails halfway',
  async (mode) => {
    const { database, sqlite } = await createLibraryDatabase([AMLODIPINE]);
    const stagedImport = await stageFile(
      database,
      buildPickedFile(buildBackupBytes(buildLibraryEntries(10_001))),
    );
    let batchCount = 0;
    sqlite.shouldFail = (sql) => sql.startsWith('INSERT INTO library_entries') && ++batchCount === 2;

    await expect(applyStagedImport(database, stagedImport, mode)).rejects.toThrow('SQLITE_IOERR');

    expect(await loadAllEntries(database)).toEqual([AMLODIPINE]);
  },
);

test('leaves the library unchanged when the progress listener cancels', async () => {
  const { database } = await createLibraryDatabase([AMLODIPINE]);
  const stagedImport = await stageFile(database, buildPickedFile(buildBackupBytes([ASPIRIN])));
  const cancelImport = () => Promise.reject(new Error('Cancelled'));

  await expect(applyStagedImport(database, stagedImport, 'replace', cancelImport)).rejects.toThrow(
    'Cancelled',
  );

  expect(await loadAllEntries(database)).toEqual([AMLODIPINE]);
});

test('does not replace the library with a discarded import', async () => {
  const { database } = await createLibraryDatabase([AMLODIPINE]);
  const stagedImport = await stageFile(database, buildPickedFile(buildBackupBytes([ASPIRIN])));
  await discardStagedImport(database);

  await expect(applyStagedImport(database, stagedImport, 'replace')).rejects.toThrow(
    'Expected 1 staged entries',
  );

  expect(await loadAllEntries(database)).toEqual([AMLODIPINE]);
});

test('keeps the indexes through a replace', async () => {
  const { database } = await createLibraryDatabase([AMLODIPINE]);

  await importContent(database, buildBackupBytes([ASPIRIN]), 'replace');

  expect(
    await database.queryRows("SELECT name FROM pragma_index_list('library_entries') ORDER BY name"),
  ).toEqual([{ name: 'library_entries_by_category' }, { name: 'library_entries_by_search_text' }]);
});

describe('CSV', () => {
  test('updates an entry whatever its date', async () => {
    const { database } = await createLibraryDatabase([NEWER_ASPIRIN]);

    await importContent(database, 'PZN;Name\n11111116;Aspirin');

    expect(await loadAllEntries(database)).toMatchObject([{ id: ASPIRIN.id, name: 'Aspirin' }]);
  });

  test('keeps the stored values of missing columns searchable', async () => {
    const { database } = await createLibraryDatabase([ASPIRIN]);

    await importContent(database, 'PZN;Name\n11111116;Aspirin');

    expect(await searchLibrary(database, { query: 'aspirin acetyl' }, { limit: 9 })).toMatchObject([
      { name: 'Aspirin', ingredient: 'Acetylsalicylsäure', category: 'Gerinnung' },
    ]);
  });

  test('names the columns that it leaves out', async () => {
    const { database } = await createLibraryDatabase();

    const stagedImport = await stageFile(
      database,
      buildPickedFile('PZN;Preis;Name;;Lager\n11111116;3;ASS;;1'),
    );

    expect(stagedImport.ignoredColumnNames).toEqual(['Preis', 'Lager']);
  });

  test('lists every invalid row with its reasons', async () => {
    const { database } = await createLibraryDatabase();

    await expect(importContent(database, 'PZN;Name\n1234562;A\n01234563;\n01234562;C')).rejects.toMatchObject(
      {
        refusal: {
          isCheckComplete: true,
          rows: [
            { rowNumber: 3, problems: [{ code: 'pznCheckDigit' }, { code: 'nameMissing' }] },
            { rowNumber: 4, problems: [{ code: 'duplicatePzn', firstRowNumber: 2 }] },
          ],
        },
      },
    );
  });

  test('stops after 50 invalid rows', async () => {
    const { database } = await createLibraryDatabase();

    const result = importContent(database, `PZN;Name\n${'x;A\n'.repeat(1000)}`);

    await expect(result).rejects.toHaveProperty('refusal.rows.length', 50);
  });

  test.each([
    ['Latin-1', Buffer.from('PZN;Name\n01234562;Folsäure\n', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffPZN;Name\n01234562;ASS\n', 'utf16le')],
    ['UTF-8 that ends inside a character', Buffer.from('PZN;Name\n01234562;Lö').subarray(0, -1)],
  ])('refuses %s', async (_description, bytes) => {
    const { database } = await createLibraryDatabase();

    await expect(importContent(database, bytes)).rejects.toMatchObject({ refusal: { code: 'notUtf8' } });
  });

  test('refuses a file of more than 150 MB by its size', async () => {
    const { database } = await createLibraryDatabase();
    const file = { ...buildPickedFile('PZN;Name\n01234562;ASS'), byteCount: 150_000_001 };

    await expect(stageFile(database, file)).rejects.toMatchObject({ refusal: { code: 'tooLarge' } });
  });
});

test('refuses a merge that would exceed 500,000 entries', async () => {
  const { database } = await createLibraryDatabase();
  const stagedImport = await stageFile(database, buildPickedFile(buildBackupBytes([ASPIRIN])));
  stagedImport.comparison.storedCount = 500_000;

  await expect(applyStagedImport(database, stagedImport, 'merge')).rejects.toThrow('tooManyEntries');
});
