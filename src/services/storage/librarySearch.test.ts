import { array, assert, asyncProperty, constantFrom, integer, string } from 'fast-check';
import { createLibraryDatabase, saveLibraryEntries } from '../../../test/libraryDatabase';
import { AMLODIPINE, ASPIRIN, BISOPROLOL, buildLibraryEntry, buildPzn } from '../../../test/libraryFixtures';
import type { LibraryEntry } from '../../domain/library/libraryEntry';
import { clearLibrary } from './libraryRepository';
import { searchLibrary } from './librarySearch';

function buildNamedEntries(names: readonly string[]): LibraryEntry[] {
  return names.map((name, index) => buildLibraryEntry({ pzn: buildPzn(index), name, ingredient: '' }));
}

test.each([
  [{ query: '' }, ['Amlodipin 5 mg', 'ASS 100 mg', 'Concor 2,5 mg']],
  [{ query: 'NCOR' }, ['Concor 2,5 mg']],
  [{ query: '0123' }, ['Amlodipin 5 mg']],
  [{ query: 'salicylsaeure' }, ['ASS 100 mg']],
  [{ query: 'salicylsaure' }, ['ASS 100 mg']],
  [{ query: 'biso 2.5 concor' }, ['Concor 2,5 mg']],
  [{ query: 'mg', category: 'Gerinnung' }, ['ASS 100 mg']],
  [{ query: '', category: 'GERINNUNG' }, ['ASS 100 mg']],
  [{ query: '%' }, []],
  [{ query: "' OR 1=1 --" }, []],
])('finds by %j the names %j', async (filter, expectedNames) => {
  const { database } = await createLibraryDatabase([BISOPROLOL, ASPIRIN, AMLODIPINE]);

  const entries = await searchLibrary(database, filter, { limit: 50 });

  expect(entries.map((entry) => entry.name)).toEqual(expectedNames);
});

test('lists names that start with the first word before other matches', async () => {
  const { database } = await createLibraryDatabase(
    buildNamedEntries(['Acemetacin', 'Promethazin', 'Metoprolol']),
  );

  const entries = await searchLibrary(database, { query: 'met' }, { limit: 50 });

  expect(entries.map((entry) => entry.name)).toEqual(['Metoprolol', 'Acemetacin', 'Promethazin']);
});

test('sorts an umlaut among its base letter', async () => {
  const { database } = await createLibraryDatabase(buildNamedEntries(['Zopiclon', 'Östriol', 'naloxon']));

  const entries = await searchLibrary(database, { query: '' }, { limit: 50 });

  expect(entries.map((entry) => entry.name)).toEqual(['naloxon', 'Östriol', 'Zopiclon']);
});

test('accepts a pasted query of 2,000 words', async () => {
  const { database } = await createLibraryDatabase([AMLODIPINE]);

  expect(await searchLibrary(database, { query: 'mg '.repeat(2000) }, { limit: 50 })).toEqual([AMLODIPINE]);
});

test('returns the same entries in pages of any size', async () => {
  const { database } = await createLibraryDatabase();
  const unit = constantFrom('a', 'B', 'ä', 'e', 'z z');
  const names = array(string({ unit, minLength: 1, maxLength: 4 }), { minLength: 5 });

  await assert(
    asyncProperty(
      names,
      string({ unit, maxLength: 1 }),
      integer({ min: 1, max: 3 }),
      async (entryNames, query, limit) => {
        await clearLibrary(database);
        await saveLibraryEntries(database, buildNamedEntries(entryNames));
        const pagedEntries: LibraryEntry[] = [];
        for (let pageIndex = 0; pageIndex <= entryNames.length; pageIndex++) {
          pagedEntries.push(
            ...(await searchLibrary(database, { query }, { limit, afterEntry: pagedEntries.at(-1) })),
          );
        }

        expect(pagedEntries).toEqual(await searchLibrary(database, { query }, { limit: 100 }));
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

test.each([undefined, 'Kreislauf'])(
  'reads pages of category %s from an index, without sorting',
  async (category) => {
    const { database } = await createLibraryDatabase();
    const queryRows = jest.spyOn(database, 'queryRows');
    await searchLibrary(database, { query: 'mg', category }, { limit: 50 });
    const [sql, parameters] = queryRows.mock.calls[0] ?? [];

    const queryPlan = await database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);

    expect(queryPlan).toMatchObject([{ detail: expect.stringContaining('USING INDEX') }]);
  },
);
