import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { LibraryEntry } from '../../domain/library/libraryEntry';
import type { Database } from '../../services/storage/database';
import { type LibraryFilter, searchLibrary } from '../../services/storage/librarySearch';

const PAGE_SIZE = 50;

export type LibrarySearchResult =
  | { status: 'pending' | 'error' }
  | { status: 'success'; filter: LibraryFilter; entries: LibraryEntry[]; hasNextPage: boolean };

interface LibrarySearchState {
  /** The previous result stays until the next one has loaded. */
  result: LibrarySearchResult;
  /** Loads the first page. For an unchanged filter it reloads all loaded pages, which keeps the scroll position. */
  loadEntries: (filter: LibraryFilter) => Promise<void>;
  loadNextPage: () => Promise<void>;
}

export function createLibrarySearchStore(database: Database): StoreApi<LibrarySearchState> {
  let latestFilter: LibraryFilter | undefined;
  let queueTail = Promise.resolve();

  return createStore<LibrarySearchState>((set, get) => {
    function enqueueLoad(load: () => Promise<void>): Promise<void> {
      queueTail = queueTail.then(load).catch(() => set({ result: { status: 'error' } }));
      return queueTail;
    }

    async function appendEntries(
      filter: LibraryFilter,
      entries: LibraryEntry[],
      limit: number,
    ): Promise<void> {
      const page = await searchLibrary(database, filter, { limit, afterEntry: entries.at(-1) });
      set({
        result: {
          status: 'success',
          filter,
          entries: entries.concat(page),
          hasNextPage: page.length === limit,
        },
      });
    }

    return {
      result: { status: 'pending' },
      loadEntries(filter) {
        latestFilter = filter;
        return enqueueLoad(async () => {
          // Of the keystrokes that arrive during a search, only the last is searched.
          if (filter !== latestFilter) {
            return;
          }
          const { result } = get();
          const loadedCount =
            result.status === 'success' && shallow(result.filter, filter) ? result.entries.length : 0;
          const pageCount = Math.max(1, Math.ceil(loadedCount / PAGE_SIZE));
          await appendEntries(filter, [], pageCount * PAGE_SIZE);
        });
      },
      loadNextPage: () =>
        enqueueLoad(async () => {
          const { result } = get();
          if (result.status === 'success' && result.hasNextPage) {
            await appendEntries(result.filter, result.entries, PAGE_SIZE);
          }
        }),
    };
  });
}
