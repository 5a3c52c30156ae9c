import { useEffect, useState } from 'react';
import type { LibraryEntry } from '../../domain/library/libraryEntry';
import { isValidPzn } from '../../domain/medication/pzn';
import { findLibraryEntriesByPzn } from '../../services/storage/libraryRepository';
import { useAppContext } from '../../state/appContext';

/** Returns the other stored entry that has `pzn`, so that the form reports it before the name is typed. */
export function useDuplicateEntry(pzn: string, editedPzn: string | undefined): LibraryEntry | undefined {
  const { database } = useAppContext();
  const [foundEntry, setFoundEntry] = useState<LibraryEntry>();
  useEffect(() => {
    if (isValidPzn(pzn) && pzn !== editedPzn) {
      findLibraryEntriesByPzn(database, [pzn]).then(
        ([entry]) => setFoundEntry(entry),
        // Saving repeats the check and reports a storage failure.
        () => setFoundEntry(undefined),
      );
    }
  }, [database, pzn, editedPzn]);
  return foundEntry?.pzn === pzn ? foundEntry : undefined;
}
