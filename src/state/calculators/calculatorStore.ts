import type { StoreDependencies } from '../storeDependencies';

export type CalculatorStore = object;

export function createCalculatorStore(_dependencies: StoreDependencies): CalculatorStore {
  return {};
}
