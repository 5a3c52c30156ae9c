import { createPatientDataStore, type PatientDataStore } from '../run/patientDataStore';
import type { StoreDependencies } from '../storeDependencies';

export type ScanStore = PatientDataStore<object>;

export function createScanStore(dependencies: StoreDependencies): ScanStore {
  return createPatientDataStore(dependencies, {});
}
