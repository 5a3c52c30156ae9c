import { useStore } from 'zustand';
import { EXPIRY_WARNING_MS, formatCountdown, getRemainingMs } from '../../domain/draftLifetime';
import { useAppContext } from '../appContext';
import { useSettings } from '../useSettings';

/** Re-renders every second, so call it only in the component that shows the time. */
export function useCountdownText(): string {
  const { draftTtlMin } = useSettings();
  return useStore(useAppContext().runStore, ({ idleTime }) =>
    formatCountdown(getRemainingMs(idleTime, draftTtlMin)),
  );
}

export function useIsExpiryNear(): boolean {
  const { draftTtlMin } = useSettings();
  return useStore(
    useAppContext().runStore,
    ({ run, idleTime }) => run !== undefined && getRemainingMs(idleTime, draftTtlMin) <= EXPIRY_WARNING_MS,
  );
}

export function useHasRunExpired(): boolean {
  return useStore(useAppContext().runStore, ({ hasExpired }) => hasExpired);
}
