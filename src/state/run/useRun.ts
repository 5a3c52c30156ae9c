import { useStore } from 'zustand';
import type { Run } from '../../domain/run/run';
import { useAppContext } from '../appContext';
import type { RunActions } from './runStore';

/** Re-renders only when the selected value changes. Returns undefined without a run. */
export function useRunSelector<Selection>(selector: (run: Run) => Selection): Selection | undefined {
  return useStore(useAppContext().runStore, ({ run }) => run && selector(run));
}

/** Re-renders on every edit. */
export function useRun(): Run | undefined {
  return useRunSelector((run) => run);
}

export function useRunId(): string | undefined {
  return useRunSelector((run) => run.id);
}

export function useHasRun(): boolean {
  return useRunId() !== undefined;
}

export function useRunActions(): RunActions {
  return useAppContext().runStore.getState().actions;
}
