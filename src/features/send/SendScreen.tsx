import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { RunGate } from '../../components/draft/RunGate';
import { useReportLabels } from '../../components/useReportLabels';
import { renderReport } from '../../domain/report/renderReport';
import { getKeyboardTarget } from '../../domain/send/keyboardTarget';
import { type OutgoingReport, prepareOutgoingReport } from '../../domain/send/outgoingReport';
import { isSameContent } from '../../domain/send/sendJob';
import { useAppContext } from '../../state/appContext';
import { useStatusPolling } from '../../state/bridge/useStatusPolling';
import { useAutomaticJoin } from '../../state/bridge/useBridge';
import { useRun } from '../../state/run/useRun';
import { useKeepAwake } from '../../state/useKeepAwake';
import { useSettings } from '../../state/useSettings';
import { DoneStep } from './DoneStep';
import { InterruptedStep } from './InterruptedStep';
import { ReviewStep } from './ReviewStep';
import { TypingStep } from './TypingStep';
import { useSend } from './useSend';

function useOutgoingReport(): OutgoingReport {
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

function CurrentStep(): ReactNode {
  const { progress, actions } = useSend();
  const report = useOutgoingReport();
  useKeepAwake();
  useStatusPolling();
  useAutomaticJoin();
  // A question from an earlier visit concerns the text of that time.
  useLayoutEffect(() => actions.dismissPreflight(), [actions]);

  switch (progress.phase) {
    case 'ready':
      return <ReviewStep report={report} />;
    case 'typing':
      return <TypingStep typing={progress} />;
    case 'interrupted':
      return <InterruptedStep interruption={progress} content={report.content} />;
    case 'done':
      return isSameContent(progress.job, report.content) ? (
        <DoneStep content={report.content} />
      ) : (
        <ReviewStep report={report} hasEarlierVersion />
      );
  }
}

export function SendScreen(): ReactNode {
  return (
    <RunGate>
      <CurrentStep />
    </RunGate>
  );
}
