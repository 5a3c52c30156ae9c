import { createStore, type StoreApi } from 'zustand';
import type { StoreDependencies } from '../storeDependencies';
import { subscribeToRunChange } from './runStore';

interface PatientDataState<Data> {
  data: Data;
  /** Applies a pure update. It counts as an edit, so the countdown restarts. */
  editData(update: (data: Data) => Data): void;
  clearData(): void;
}

export type PatientDataStore<Data> = StoreApi<PatientDataState<Data>>;

/** Holds patient data outside the run. It is wiped when a run starts or ends, and after the draft lifetime. */
export function createPatientDataStore<Data>(
  { runStore }: StoreDependencies,
  initialData: Data,
): PatientDataStore<Data> {
  const store = createStore<PatientDataState<Data>>((set) => ({
    data: initialData,
    editData(update) {
      set(({ data }) => ({ data: update(data) }));
      runStore.getState().actions.restartCountdown();
    },
    clearData: () => set({ data: initialData }),
  }));
  subscribeToRunChange(runStore, store.getState().clearData);
  return store;
}
