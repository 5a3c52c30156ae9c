import { createLibraryDatabase } from '../../../test/libraryDatabase';
import { AMLODIPINE, ASPIRIN, BISOPROLOL, loadAllEntries } from '../../../test/libraryFixtures';
import {
  deleteLibraryEntry,
  findLibraryEntriesByPzn,
  loadLibrarySummary,
  saveLibraryEntry,
} from './libraryRepository';

test('finds the stored entries among several PZNs', async () => {
  const { database } = await createLibraryDatabase([AMLODIPINE, ASPIRIN]);

  expect(await findLibraryEntriesByPzn(database, ['01234562', '22222221', 'x'])).toEqual([AMLODIPINE]);
});

test('returns the existing entry for a duplicate PZN', async () => {
  const { database } = await createLibraryDatabase([AMLODIPINE]);

  const result = await saveLibraryEntry(database, { ...AMLODIPINE, name: 'Other' });

  expect(result).toEqual({ status: 'duplicate', existingEntry: AMLODIPINE });
});

test('changes neither entry when an edit takes the PZN of another', async () => {
  const { database } = await createLibraryDatabase([AMLODIPINE, ASPIRIN]);

  await saveLibraryEntry(database, { ...ASPIRIN, pzn: '01234562' }, '11111116');

  expect(await loadAllEntries(database)).toEqual([AMLODIPINE, ASPIRIN]);
});

test('removes the old PZN when an edit changes it', async () => {
  const { database } = await createLibraryDatabase([AMLODIPINE]);

  await saveLibraryEntry(database, { ...AMLODIPINE, pzn: '22222221' }, '01234562');

  expect(await loadAllEntries(database)).toMatchObject([{ pzn: '22222221' }]);
});

test('keeps the entry when its edit cannot be written', async () => {
  const { database, sqlite } = await createLibraryDatabase([AMLODIPINE]);
  sqlite.shouldFail = (sql) => sql.startsWith('INSERT');

  await expect(saveLibraryEntry(database, { ...AMLODIPINE, name: 'Other' }, '01234562')).rejects.toThrow();

  expect(await loadAllEntries(database)).toEqual([AMLODIPINE]);
});

test('refuses entry 500,001', async () => {
  const { database } = await createLibraryDatabase();
  await database.queryRows(
    `WITH RECURSIVE numbers (value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM numbers LIMIT 500000)
     INSERT INTO library_entries SELECT value, '', '', '', '', '', '' FROM numbers`,
  );

  expect(await saveLibraryEntry(database, AMLODIPINE)).toEqual({ status: 'libraryFull' });
});

test('deletes only the given entry', async () => {
  const { database } = await createLibraryDatabase([AMLODIPINE, ASPIRIN]);

  await deleteLibraryEntry(database, '01234562');

  expect(await loadAllEntries(database)).toEqual([ASPIRIN]);
});

test('summarises the entries with the most used category first', async () => {
  const uncategorizedEntry = { ...ASPIRIN, pzn: '33333337', category: '' };
  const { database } = await createLibraryDatabase([AMLODIPINE, ASPIRIN, BISOPROLOL, uncategorizedEntry]);

  expect(await loadLibrarySummary(database)).toEqual({
    entryCount: 4,
    categories: ['Kreislauf', 'Gerinnung'],
  });
});

test('lists a category once whatever its case', async () => {
  const { database } = await createLibraryDatabase([AMLODIPINE, { ...BISOPROLOL, category: 'kreislauf' }]);

  expect((await loadLibrarySummary(database)).categories).toEqual(['Kreislauf']);
});
