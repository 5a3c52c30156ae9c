import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useOutgoingReport } from '../../components/bridge/useOutgoingReport';
import { RunGate } from '../../components/draft/RunGate';
import { isSameContent } from '../../domain/send/sendJob';
import { useAutomaticJoin } from '../../state/bridge/useBridge';
import { useStatusPolling } from '../../state/bridge/useStatusPolling';
import { useKeepAwake } from '../../state/useKeepAwake';
import { DoneStep } from './DoneStep';
import { InterruptedStep } from './InterruptedStep';
import { ReviewStep } from './ReviewStep';
import { TypingStep } from './TypingStep';
import { useSend } from './useSend';

function CurrentStep(): ReactNode {
  const { progress, actions } = useSend();
  const report = useOutgoingReport();
  useKeepAwake();
  useStatusPolling();
  useAutomaticJoin();
  // A question from an earlier visit concerns the text of that time.
  useLayoutEffect(() => actions.dismissQuestion(), [actions]);
  // A failure stays until the user has seen it here.
  useEffect(() => actions.dismissFailure, [actions]);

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
