import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LibraryEntry, LibraryEntryValues } from '../../domain/library/libraryEntry';
import {
  clearLibrary,
  deleteLibraryEntry,
  type LibrarySummary,
  loadLibrarySummary,
  type SaveEntryResult,
  saveLibraryEntry,
} from '../../services/storage/libraryRepository';
import { useAppContext } from '../appContext';

const SUMMARY_QUERY_KEY = ['librarySummary'];
const REVISION_QUERY_KEY = ['libraryRevision'];

export function useLibrarySummaryQuery(): UseQueryResult<LibrarySummary> {
  const { database } = useAppContext();
  return useQuery({ queryKey: SUMMARY_QUERY_KEY, queryFn: () => loadLibrarySummary(database) });
}

/**
 * Returns a number that changes with each write to the library. Searches and PZN look-ups reveal a patient's
 * medication, so they stay out of the query cache and depend on this number instead.
 */
export function useLibraryRevision(): number {
  return useQuery({ queryKey: REVISION_QUERY_KEY, queryFn: () => 0, initialData: 0 }).data;
}

/** Returns the function to call after each write to the library. */
export function useInvalidateLibrary(): () => void {
  const { queryClient } = useAppContext();
  return () => {
    queryClient.setQueryData<number>(REVISION_QUERY_KEY, (revision = 0) => revision + 1);
    void queryClient.invalidateQueries({ queryKey: SUMMARY_QUERY_KEY });
  };
}

interface EntryChange {
  values: LibraryEntryValues;
  /** Undefined for a new entry. */
  storedEntry: LibraryEntry | undefined;
}

export function useSaveLibraryEntry(): UseMutationResult<SaveEntryResult, Error, EntryChange> {
  const { database, services } = useAppContext();
  return useMutation({
    mutationFn: ({ values, storedEntry }) => {
      // Another PZN gets another id. Otherwise merging an older backup would store the id twice.
      const id = storedEntry?.pzn === values.pzn ? storedEntry.id : services.crypto.createUuid();
      const updatedAt = new Date(services.clock.getTimestamp().wallClockMs).toISOString();
      return saveLibraryEntry(database, { ...values, id, updatedAt }, storedEntry?.pzn);
    },
    onSuccess: useInvalidateLibrary(),
    // The values of a refused save can come from a patient's plan.
    gcTime: 0,
  });
}

export function useDeleteLibraryEntry(): UseMutationResult<void, Error, string> {
  const { database } = useAppContext();
  return useMutation({
    mutationFn: (pzn) => deleteLibraryEntry(database, pzn),
    onSuccess: useInvalidateLibrary(),
  });
}

export function useClearLibrary(): UseMutationResult<void, Error, void> {
  const { database } = useAppContext();
  return useMutation({ mutationFn: () => clearLibrary(database), onSuccess: useInvalidateLibrary() });
}
