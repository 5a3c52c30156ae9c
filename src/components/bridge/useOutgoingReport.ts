import { useMemo } from 'react';
import { useStore } from 'zustand';
import { renderReport } from '../../domain/report/renderReport';
import { getKeyboardTarget } from '../../domain/send/keyboardTarget';
import { type OutgoingReport, prepareOutgoingReport } from '../../domain/send/outgoingReport';
import { useAppContext } from '../../state/appContext';
import { useRun } from '../../state/run/useRun';
import { useSettings } from '../../state/useSettings';
import { useReportLabels } from '../useReportLabels';

/** Returns the report as the bridge will type it on the selected target. */
export function useOutgoingReport(): OutgoingReport {
  const run = useRun();
  const labels = useReportLabels();
  const settings = useSettings();
  const substitutes = useStore(useAppContext().bridgeStores.substituteStore).data;
  return useMemo(
    () =>
      prepareOutgoingReport(run ? renderReport(run, labels) : '', getKeyboardTarget(settings), substitutes),
    [run, labels, settings, substitutes],
  );
}
