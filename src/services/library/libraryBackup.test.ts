import { gunzipSync, gzipSync } from 'node:zlib';
import { array, assert, asyncProperty, constantFrom, integer, string } from 'fast-check';
import { createLibraryDatabase, saveLibraryEntries } from '../../../test/libraryDatabase';
import {
  AMLODIPINE,
  ASPIRIN,
  BISOPROLOL,
  buildBackupBytes,
  buildLibraryEntries,
  buildLibraryEntry,
  buildPzn,
  createBackupBytes,
  importContent,
  loadAllEntries,
} from '../../../test/libraryFixtures';
import { clearLibrary } from '../storage/libraryRepository';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

test('writes a gzip file with a header line and one line per entry', async () => {
  const { database } = await createLibraryDatabase([AMLODIPINE]);

  const text = gunzipSync(await createBackupBytes(database)).toString();

  expect(text).toBe(
    '{"format":"incident-report-library","version":1,"entryCount":1}\n' +
      '{"id":"00000000-0000-4000-8000-000001234562","pzn":"01234562","name":"Amlodipin 5 mg",' +
      '"ingredient":"Amlodipin","category":"Kreislauf","updatedAt":"2027-01-04T10:00:00.000Z"}\n',
  );
});

test('restores a library that spans many chunks and batches', async () => {
  const entries = buildLibraryEntries(10_500);
  const { database } = await createLibraryDatabase();
  await importContent(database, buildBackupBytes(entries));
  const backupBytes = await createBackupBytes(database);
  await clearLibrary(database);

  await importContent(database, backupBytes);

  expect(await loadAllEntries(database)).toEqual(entries);
});

test('restores any valid text unchanged', async () => {
  const { database } = await createLibraryDatabase();
  const unit = constantFrom('a', 'ß', 'µ', '"', "'", '\\', '%', '?', '💊', '{', 'x\u2028y');

  await assert(
    asyncProperty(array(string({ unit, minLength: 1 }), { minLength: 1 }), async (names) => {
      const entries = names.map((name, index) =>
        buildLibraryEntry({ pzn: buildPzn(index), name, category: name }),
      );
      await clearLibrary(database);
      await saveLibraryEntries(database, entries);

      await importContent(database, await createBackupBytes(database), 'replace');

      expect(new Set(await loadAllEntries(database))).toEqual(new Set(entries));
    }),
    PROPERTY_OPTIONS,
  );
});

test('refuses a backup that is truncated at any byte', async () => {
  const { database } = await createLibraryDatabase();
  const backupBytes = buildBackupBytes([ASPIRIN, BISOPROLOL]);

  for (let byteCount = 2; byteCount < backupBytes.length; byteCount++) {
    await expect(importContent(database, backupBytes.slice(0, byteCount))).rejects.toMatchObject({
      refusal: { code: 'damaged' },
    });
  }
});

test('leaves the library unchanged when a backup is truncated after its first batches', async () => {
  const { database } = await createLibraryDatabase([AMLODIPINE]);
  const truncatedBytes = buildBackupBytes(buildLibraryEntries(5000)).slice(0, -100);

  await expect(importContent(database, truncatedBytes, 'replace')).rejects.toThrow('damaged');

  expect(await loadAllEntries(database)).toEqual([AMLODIPINE]);
});

test('refuses a changed strength that only the checksum reveals', async () => {
  const { database } = await createLibraryDatabase();
  const uncompressedBackup = gzipSync(gunzipSync(buildBackupBytes([ASPIRIN])), { level: 0 });
  uncompressedBackup.write('ASS 500', uncompressedBackup.indexOf('ASS 100'));

  await expect(importContent(database, uncompressedBackup)).rejects.toMatchObject({
    refusal: { code: 'damaged' },
  });
});

test('never stores other values after a bit of the backup is flipped', async () => {
  const entries = [AMLODIPINE, ASPIRIN, BISOPROLOL];
  const { database } = await createLibraryDatabase(entries);
  const backupBytes = buildBackupBytes(entries);

  await assert(
    asyncProperty(
      integer({ min: 0, max: backupBytes.length - 1 }),
      integer({ min: 0, max: 7 }),
      async (offset, bit) => {
        const damagedBytes = backupBytes.map((byte, index) => (index === offset ? byte ^ (1 << bit) : byte));

        await importContent(database, damagedBytes, 'replace').catch((error) =>
          expect(error).toHaveProperty('refusal'),
        );

        expect(await loadAllEntries(database)).toEqual(entries);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

test.each([
  ['fewer entries than its header', buildBackupBytes([ASPIRIN], { entryCount: 2 }), 'damaged'],
  ['more entries than its header', buildBackupBytes([ASPIRIN], { entryCount: 0 }), 'damaged'],
  ['a newer version', buildBackupBytes([ASPIRIN], { version: 2 }), 'newerVersion'],
  ['another format', buildBackupBytes([ASPIRIN], { format: 'other' }), 'notBackup'],
  ['CSV content', gzipSync('PZN;Name\n01234562;ASS\n'), 'notBackup'],
  ['no entry', buildBackupBytes([]), 'empty'],
  [
    'a header that announces 500,001 entries',
    buildBackupBytes([], { entryCount: 500_001 }),
    'tooManyEntries',
  ],
])('refuses a gzip file with %s', async (_description, bytes, expectedCode) => {
  const { database } = await createLibraryDatabase();

  await expect(importContent(database, bytes)).rejects.toMatchObject({ refusal: { code: expectedCode } });
});

test.each([
  [{ name: 5 }, { code: 'invalidProperty', path: 'name' }],
  [{ id: 'x' }, { code: 'invalidProperty', path: 'id' }],
  [{ updatedAt: '2027-13-01T10:00:00Z' }, { code: 'invalidProperty', path: 'updatedAt' }],
  [{ pzn: '01234563' }, { code: 'pznCheckDigit', field: 'pzn' }],
])('names the line and the property of an entry with %j', async (overrides, expectedProblem) => {
  const { database } = await createLibraryDatabase();
  const backupBytes = buildBackupBytes([AMLODIPINE, { ...ASPIRIN, ...overrides }]);

  await expect(importContent(database, backupBytes)).rejects.toMatchObject({
    refusal: { rows: [{ rowNumber: 3, problems: [expectedProblem] }] },
  });
});

test('stops inflating at 150 MB, before the end of the file', async () => {
  const { database } = await createLibraryDatabase();
  const blankMegabyte = gzipSync(`${' '.repeat(9999)}\n`.repeat(100));
  const bytes = Buffer.concat([
    buildBackupBytes([ASPIRIN]),
    ...Array<Uint8Array>(10_000).fill(blankMegabyte),
  ]);

  await expect(importContent(database, bytes)).rejects.toMatchObject({ refusal: { code: 'tooLarge' } });
});
