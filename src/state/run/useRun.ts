import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Run, RunStructure } from '../../domain/run/run';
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

/** Does not re-render when a value is recorded. */
export function useRunStructure(): RunStructure | undefined {
  return useRunSelector(useShallow(({ values: _values, ...structure }) => structure));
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
