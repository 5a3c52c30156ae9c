import { roundDecimal } from './rounding';
import { findTableRow } from './tableLookup';

/** WHO classification for adults, for a BMI with one decimal. */
export const BMI_BANDS = [
  { min: 0, max: 18.4, band: 'underweight' },
  { min: 18.5, max: 24.9, band: 'normal' },
  { min: 25, max: 29.9, band: 'preObesity' },
  { min: 30, max: 34.9, band: 'obesityClass1' },
  { min: 35, max: 39.9, band: 'obesityClass2' },
  { min: 40, max: Infinity, band: 'obesityClass3' },
] as const;

export type BmiBand = (typeof BMI_BANDS)[number]['band'];

export interface BmiInputs {
  heightCm: number;
  weightKg: number;
}

export interface BmiResult {
  /** In kg/m², rounded to one decimal. */
  total: number;
  band: BmiBand;
}

export function calculateBmi({ heightCm, weightKg }: BmiInputs): BmiResult {
  const total = roundDecimal(weightKg / (heightCm / 100) ** 2, 1);
  return { total, band: findTableRow(BMI_BANDS, total).band };
}
