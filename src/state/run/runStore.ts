import { createStore, type StoreApi } from 'zustand';
import { advanceIdleTime, getRemainingMs, type IdleTime, startIdleTime } from '../../domain/draftLifetime';
import type { Language } from '../../domain/language';
import { createRun, type Run } from '../../domain/run/run';
import type { Template } from '../../domain/template/template';
import type { Services } from '../../services/services';

export interface RunActions {
  startRun(template: Template, appLanguage: Language): void;
  /** Applies a pure update and restarts the countdown. Does nothing without a run. */
  editRun(update: (run: Run) => Run): void;
  restartCountdown(): void;
  clearRun(): void;
  /** Measures the idle time, and wipes the run once it exceeds `draftTtlMin`. */
  checkExpiry(draftTtlMin: number): void;
  /** Postpones expiry until the returned function is called. The countdown continues. */
  deferExpiry(): () => void;
}

interface RunState {
  run: Run | undefined;
  idleTime: IdleTime;
  /** Whether the last run ended by expiry, which the user is told. */
  hasExpired: boolean;
  /** Rises each time the lifetime passes without an edit, also while there is no run. */
  expiryCount: number;
  actions: RunActions;
}

export type RunStore = StoreApi<RunState>;

export function createRunStore({ clock, crypto }: Pick<Services, 'clock' | 'crypto'>): RunStore {
  const expiryDeferrals = new Set<symbol>();
  const resetIdleTime = (): IdleTime => startIdleTime(clock.getTimestamp());

  return createStore<RunState>((set, get) => ({
    run: undefined,
    idleTime: resetIdleTime(),
    hasExpired: false,
    expiryCount: 0,
    actions: {
      startRun(template, appLanguage) {
        const run = createRun(crypto.createUuid(), template, appLanguage);
        set({ run, idleTime: resetIdleTime(), hasExpired: false });
      },
      editRun(update) {
        const { run } = get();
        if (run) {
          set({ run: update(run), idleTime: resetIdleTime() });
        }
      },
      restartCountdown: () => set({ idleTime: resetIdleTime() }),
      clearRun: () => set({ run: undefined, hasExpired: false }),
      checkExpiry(draftTtlMin) {
        const { run, hasExpired, expiryCount } = get();
        const idleTime = advanceIdleTime(get().idleTime, clock.getTimestamp());
        if (getRemainingMs(idleTime, draftTtlMin) > 0 || expiryDeferrals.size > 0) {
          set({ idleTime });
          return;
        }
        set({
          run: undefined,
          idleTime: resetIdleTime(),
          hasExpired: hasExpired || run !== undefined,
          expiryCount: expiryCount + 1,
        });
      },
      deferExpiry() {
        const deferral = Symbol();
        expiryDeferrals.add(deferral);
        return () => expiryDeferrals.delete(deferral);
      },
    },
  }));
}

/** Calls `listener` when a run starts or ends, or the lifetime passes. All other patient data is wiped here. */
export function subscribeToRunChange(runStore: RunStore, listener: () => void): () => void {
  return runStore.subscribe((state, previousState) => {
    if (state.run?.id !== previousState.run?.id || state.expiryCount !== previousState.expiryCount) {
      listener();
    }
  });
}
