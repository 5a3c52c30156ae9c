import { useEffect, useMemo, useState } from 'react';
import type { NamedMedication } from '../../domain/medication/medicationLine';
import { findLibraryEntriesByPzn } from '../../services/storage/libraryRepository';
import { useAppContext } from '../../state/appContext';
import { useScanSelector } from './useScanSession';

interface LookupResult {
  status: 'success' | 'error';
  requestedPzns: readonly string[];
  entries: readonly NamedMedication[];
}

export interface LibraryLookup {
  /** While `pending` and after an `error`, `entries` holds the previous result. */
  status: 'pending' | LookupResult['status'];
  entries: readonly NamedMedication[];
  unknownPzns: readonly string[];
  reload: () => void;
}

/** Looks up the scanned PZNs. They are patient data, so the query cache is not used. */
export function useLibraryLookup(): LibraryLookup {
  const { database } = useAppContext();
  const pzns = useScanSelector((session) => session.lines.flatMap((line) => line.pzn ?? []));
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState<LookupResult>({ status: 'success', requestedPzns: [], entries: [] });

  useEffect(() => {
    let isCurrent = true;
    findLibraryEntriesByPzn(database, pzns).then(
      (entries) => isCurrent && setResult({ status: 'success', requestedPzns: pzns, entries }),
      () => isCurrent && setResult(({ entries }) => ({ status: 'error', requestedPzns: pzns, entries })),
    );
    return () => {
      isCurrent = false;
    };
  }, [database, pzns, reloadCount]);

  return useMemo(() => {
    const { status, requestedPzns, entries } = result;
    const isUnknown = (pzn: string): boolean => !entries.some((entry) => entry.pzn === pzn);
    return {
      status: requestedPzns === pzns ? status : 'pending',
      entries,
      unknownPzns: status === 'success' ? requestedPzns.filter(isUnknown) : [],
      reload: () => setReloadCount((count) => count + 1),
    };
  }, [result, pzns]);
}
