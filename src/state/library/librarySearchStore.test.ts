import { createLibraryDatabase } from '../../../test/libraryDatabase';
import { buildLibraryEntries } from '../../../test/libraryFixtures';
import { createLibrarySearchStore } from './librarySearchStore';

const ENTRIES = buildLibraryEntries(120);

async function createLoadedStore() {
  const { database, sqlite } = await createLibraryDatabase(ENTRIES);
  const store = createLibrarySearchStore(database);
  await store.getState().loadEntries({ query: '' });
  return { ...store.getState(), store, sqlite };
}

test('loads 50 entries first', async () => {
  const { result } = await createLoadedStore();

  expect(result).toMatchObject({ entries: ENTRIES.slice(0, 50), hasNextPage: true });
});

test('appends each page once when page requests overlap', async () => {
  const { store, loadNextPage } = await createLoadedStore();

  await Promise.all([loadNextPage(), loadNextPage(), loadNextPage()]);

  expect(store.getState().result).toMatchObject({ entries: ENTRIES, hasNextPage: false });
});

test('keeps the loaded pages when the same filter is reloaded', async () => {
  const { store, loadEntries, loadNextPage } = await createLoadedStore();
  await loadNextPage();

  await loadEntries({ query: '' });

  expect(store.getState().result).toMatchObject({ entries: ENTRIES.slice(0, 100) });
});

test('returns to one page for another filter', async () => {
  const { store, loadEntries, loadNextPage } = await createLoadedStore();
  await loadNextPage();

  await loadEntries({ query: 'lösung' });

  expect(store.getState().result).toMatchObject({ entries: ENTRIES.slice(0, 50) });
});

test('searches only the last of several waiting queries', async () => {
  const { store, loadEntries } = await createLoadedStore();
  const results: unknown[] = [];
  store.subscribe(({ result }) => results.push(result));

  await Promise.all(['l', 'lö', 'lös'].map((query) => loadEntries({ query })));

  expect(results).toMatchObject([{ filter: { query: 'lös' } }]);
});

test('reports a failed page instead of ending the list', async () => {
  const { store, sqlite, loadNextPage } = await createLoadedStore();
  sqlite.shouldFail = () => true;

  await loadNextPage();

  expect(store.getState().result).toEqual({ status: 'error' });
});
