import { useSyncExternalStore } from 'react';
import { getRemainingMinutes } from '../../domain/sharing/shareExpiry';
import { useServices } from '../../state/appContext';

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function useRemainingMinutes(expiryMs: number): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () =>
    getRemainingMinutes(expiryMs, clock.getTimestamp().wallClockMs),
  );
}
