import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { LibraryFilter } from '../../services/storage/librarySearch';
import { useAppContext } from '../appContext';
import { createLibrarySearchStore, type LibrarySearchResult } from './librarySearchStore';
import { useLibraryRevision } from './useLibrary';

interface LibrarySearch {
  result: LibrarySearchResult;
  loadNextPage: () => void;
}

/** The query and its result live only as long as the calling component, since they can reveal a patient's medication. */
export function useLibrarySearch({ query, category }: LibraryFilter): LibrarySearch {
  const { database } = useAppContext();
  const revision = useLibraryRevision();
  const [store] = useState(() => createLibrarySearchStore(database));
  const { result, loadEntries, loadNextPage } = useStore(store);
  useEffect(() => void loadEntries({ query, category }), [loadEntries, query, category, revision]);
  return { result, loadNextPage };
}
