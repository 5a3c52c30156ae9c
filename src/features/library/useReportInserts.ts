import type { LibraryEntry } from '../../domain/library/libraryEntry';
import { createLibraryMedicationInsert } from '../../domain/medication/medicationInsert';
import { upsertInsert } from '../../domain/run/inserts';
import { useServices } from '../../state/appContext';
import { useRunActions, useRunSelector } from '../../state/run/useRun';

export function useIsInReport({ pzn }: LibraryEntry): boolean {
  return (
    useRunSelector((run) => run.inserts.some((insert) => insert.kind === 'med' && insert.pzn === pzn)) ??
    false
  );
}

/** The returned function appends `entries` to the run and returns the ids of their inserts. */
export function useInsertEntries(sectionId?: string): (entries: readonly LibraryEntry[]) => string[] {
  const { crypto, haptics } = useServices();
  const { editRun } = useRunActions();
  return (entries) => {
    const inserts = entries.map((entry) =>
      createLibraryMedicationInsert({ id: crypto.createUuid(), sectionId, entry }),
    );
    editRun((run) => inserts.reduce(upsertInsert, run));
    haptics.playEffect('success');
    return inserts.map(({ id }) => id);
  };
}
