import type { PropsWithChildren, ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { useHasUncaughtError } from './useHasUncaughtError';

/**
 * Replaces `children` with the recovery screen after a rendering error or an uncaught exception. Mount it around
 * the root navigator and the sheets, and keep the run's expiry and the screen capture block outside it.
 */
export function RecoveryBoundary({ children }: PropsWithChildren): ReactNode {
  const hasUncaughtError = useHasUncaughtError();
  if (hasUncaughtError) {
    return <RecoveryScreen />;
  }
  return <RenderErrorBoundary fallback={<RecoveryScreen />}>{children}</RenderErrorBoundary>;
}
