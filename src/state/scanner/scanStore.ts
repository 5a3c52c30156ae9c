import { EMPTY_SCAN_SESSION, type ScanSession } from '../../domain/medication/scanSession';
import { createPatientDataStore, type PatientDataStore } from '../run/patientDataStore';
import type { StoreDependencies } from '../storeDependencies';

export type ScanStore = PatientDataStore<ScanSession>;

export function createScanStore(dependencies: StoreDependencies): ScanStore {
  return createPatientDataStore(dependencies, EMPTY_SCAN_SESSION);
}
