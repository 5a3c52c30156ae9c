import { useIsFocused } from 'expo-router';
import { Fragment, type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useRunId } from '../../state/run/useRun';
import { Screen } from '../../ui/Screen';
import { navigateHome } from '../navigation';

/** Renders `children` for one run. When it ends they unmount, with all state that they hold, and Home opens. */
export function RunGate({ children }: PropsWithChildren): ReactNode {
  const runId = useRunId();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (runId === undefined && isFocused) {
      navigateHome();
    }
  }, [runId, isFocused]);

  return runId === undefined ? <Screen /> : <Fragment key={runId}>{children}</Fragment>;
}
