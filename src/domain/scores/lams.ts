import { findTableRow } from './tableLookup';

/** Los Angeles Motor Scale. */
export const LAMS_TABLE = {
  facialDroop: [
    { points: 0, response: 'absent' },
    { points: 1, response: 'present' },
  ],
  armDrift: [
    { points: 0, response: 'holds' },
    { points: 1, response: 'drifts' },
    { points: 2, response: 'fallsQuickly' },
  ],
  grip: [
    { points: 0, response: 'normal' },
    { points: 1, response: 'weak' },
    { points: 2, response: 'noGrip' },
  ],
} as const;

export const LAMS_MAX_TOTAL = 5;

/** The literature has a cut-off at 4 and no band labels. */
const BANDS = [
  { max: 3, band: '0–3' },
  { max: 5, band: '4–5' },
] as const;

/** The points of each component. */
export type LamsInputs = Record<keyof typeof LAMS_TABLE, number>;

export interface LamsResult {
  total: number;
  band: (typeof BANDS)[number]['band'];
}

export function calculateLams({ facialDroop, armDrift, grip }: LamsInputs): LamsResult {
  const total = facialDroop + armDrift + grip;
  return { total, band: findTableRow(BANDS, total).band };
}
