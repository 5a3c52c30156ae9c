import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useReportLabels } from '../../components/useReportLabels';
import { getMedicationInserts, insertCheckedLines } from '../../domain/medication/insertEdits';
import type {
  MedicationLine,
  MedicationLineChanges,
  NamedMedication,
} from '../../domain/medication/medicationLine';
import type { MedicationPlanPage } from '../../domain/medication/medicationPlan';
import {
  addPackage,
  addPlanPage,
  applyLibraryName,
  clearScanResults,
  type PackageRefusal,
  type PlanRefusal,
  type ScanContext,
  type ScanMode,
  type ScanResult,
  type ScanSession,
  updateLine,
} from '../../domain/medication/scanSession';
import { useAppContext } from '../../state/appContext';

/** Re-renders only when the selection changes, compared shallowly. */
export function useScanSelector<Selection>(selector: (session: ScanSession) => Selection): Selection {
  return useStore(
    useAppContext().scanStore,
    useShallow(({ data }) => selector(data)),
  );
}

export function useScannedLine(lineId: string): MedicationLine | undefined {
  return useScanSelector((session) => session.lines.find(({ id }) => id === lineId));
}

interface ScanActions {
  editSession(update: (session: ScanSession) => ScanSession): void;
  changeLine(lineId: string, changes: MedicationLineChanges): void;
  collectPlanPage(page: MedicationPlanPage): 'added' | PlanRefusal;
  collectPackage(pzn: string): 'added' | PackageRefusal;
  /** Inserts the checked lines of `mode` into the run and clears that list. */
  moveLinesToRun(target: { mode: ScanMode; sectionId?: string }, entries: readonly NamedMedication[]): void;
}

/** The actions read the stores when called, because several scans or taps can arrive between two renders. */
export function useScanActions(): ScanActions {
  const { scanStore, runStore, services } = useAppContext();
  const labels = useReportLabels().medication;
  const editSession = scanStore.getState().editData;

  function applyScan<Refusal>(
    addScan: (session: ScanSession, context: ScanContext) => ScanResult<Refusal>,
  ): 'added' | Refusal {
    const result = addScan(scanStore.getState().data, {
      insertedLines: getMedicationInserts(runStore.getState().run),
      labels,
      createId: () => services.crypto.createUuid(),
    });
    if (result.status === 'refused') {
      return result.reason;
    }
    editSession(() => result.session);
    services.haptics.playEffect('success');
    return 'added';
  }

  return {
    editSession,
    changeLine: (lineId, changes) => editSession((session) => updateLine(session, lineId, changes)),
    collectPlanPage: (page) => applyScan((session, context) => addPlanPage(session, page, context)),
    collectPackage: (pzn) => applyScan((session, context) => addPackage(session, pzn, context)),
    moveLinesToRun(target, entries) {
      const session = scanStore.getState().data;
      const lines = session.lines.map((line) => applyLibraryName(line, entries));
      runStore.getState().actions.editRun((run) => insertCheckedLines(run, { ...session, lines }, target));
      editSession(() => clearScanResults(session, target.mode));
    },
  };
}
