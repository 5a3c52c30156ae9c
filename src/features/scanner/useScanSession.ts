import { useStore } from 'zustand';
import { useReportLabels } from '../../components/useReportLabels';
import { getMedicationInserts } from '../../domain/medication/insertEdits';
import type { MedicationPlanPage } from '../../domain/medication/medicationPlan';
import {
  addPackage,
  addPlanPage,
  type PackageRefusal,
  type PlanRefusal,
  type ScanContext,
  type ScanResult,
  type ScanSession,
} from '../../domain/medication/scanSession';
import { useAppContext } from '../../state/appContext';

export function useScanSession(): ScanSession {
  return useStore(useAppContext().scanStore, (state) => state.data);
}

export function useIsLineChecked(lineId: string): boolean {
  return useStore(useAppContext().scanStore, ({ data }) => !data.uncheckedLineIds.includes(lineId));
}

interface ScanActions {
  editSession(update: (session: ScanSession) => ScanSession): void;
  collectPlanPage(page: MedicationPlanPage): 'added' | PlanRefusal;
  collectPackage(pzn: string): 'added' | PackageRefusal;
}

/** The actions read the stores when called, because the camera can report several codes between two renders. */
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
    collectPlanPage: (page) => applyScan((session, context) => addPlanPage(session, page, context)),
    collectPackage: (pzn) => applyScan((session, context) => addPackage(session, pzn, context)),
  };
}
