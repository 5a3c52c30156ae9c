import { roundDecimal } from './rounding';
import { findTableRow } from './tableLookup';

/** Hexaxial reference system, for an angle in degrees with one decimal. */
export const ECG_AXIS_BANDS = [
  { min: -179.9, max: -90.1, band: 'extreme' },
  { min: -90, max: -30.1, band: 'left' },
  { min: -30, max: 90, band: 'normal' },
  { min: 90.1, max: 180, band: 'right' },
] as const;

export type EcgAxisBand = (typeof ECG_AXIS_BANDS)[number]['band'];

/** Net QRS amplitudes, both in the same unit. */
export interface EcgAxisInputs {
  netLeadI: number;
  netLeadAvf: number;
}

export interface EcgAxisResult {
  /** In degrees, above -180 and up to 180, rounded to one decimal. */
  total: number;
  band: EcgAxisBand;
}

/** Returns undefined when both amplitudes are zero, since a zero vector has no direction. */
export function calculateEcgAxis({ netLeadI, netLeadAvf }: EcgAxisInputs): EcgAxisResult | undefined {
  if (netLeadI === 0 && netLeadAvf === 0) {
    return undefined;
  }
  const degrees = roundDecimal((Math.atan2(netLeadAvf, netLeadI) * 180) / Math.PI, 1);
  const total = degrees === -180 ? 180 : degrees;
  return { total, band: findTableRow(ECG_AXIS_BANDS, total).band };
}
