import type { PendingInputs } from '../../domain/scores/scoreTargets';
import { createPatientDataStore, type PatientDataStore } from '../run/patientDataStore';
import type { StoreDependencies } from '../storeDependencies';

export type CalculatorStore = PatientDataStore<PendingInputs>;

export function createCalculatorStore(dependencies: StoreDependencies): CalculatorStore {
  return createPatientDataStore<PendingInputs>(dependencies, {});
}
