import { roundDecimal } from './rounding';

const CIGARETTES_PER_PACK = 20;

export interface PackYearsInputs {
  cigarettesPerDay: number;
  smokingYears: number;
}

/** No bands are published. */
export interface PackYearsResult {
  /** Rounded to two decimals, which is exact for integer inputs. */
  total: number;
}

export function calculatePackYears({ cigarettesPerDay, smokingYears }: PackYearsInputs): PackYearsResult {
  return { total: roundDecimal((cigarettesPerDay / CIGARETTES_PER_PACK) * smokingYears, 2) };
}
