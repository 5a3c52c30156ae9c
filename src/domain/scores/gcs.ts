import { findTableRow } from './tableLookup';

/** The scale's notation for a component that is not testable. */
export const NOT_TESTABLE = 'NT';

/** Glasgow Coma Scale. */
export const GCS_TABLE = {
  eyes: [
    { points: 4, response: 'spontaneous' },
    { points: 3, response: 'toSound' },
    { points: 2, response: 'toPressure' },
    { points: 1, response: 'none' },
    { points: NOT_TESTABLE, response: 'notTestable' },
  ],
  verbal: [
    { points: 5, response: 'oriented' },
    { points: 4, response: 'confused' },
    { points: 3, response: 'words' },
    { points: 2, response: 'sounds' },
    { points: 1, response: 'none' },
    { points: NOT_TESTABLE, response: 'notTestable' },
  ],
  motor: [
    { points: 6, response: 'obeys' },
    { points: 5, response: 'localises' },
    { points: 4, response: 'normalFlexion' },
    { points: 3, response: 'abnormalFlexion' },
    { points: 2, response: 'extension' },
    { points: 1, response: 'none' },
    { points: NOT_TESTABLE, response: 'notTestable' },
  ],
} as const;

/** The usual labels of these bands grade brain injury, which is a diagnosis, so a band is its range. */
const BANDS = [
  { max: 8, band: '3–8' },
  { max: 12, band: '9–12' },
  { max: 15, band: '13–15' },
] as const;

/** The points of each component. */
export type GcsInputs = Record<keyof typeof GCS_TABLE, number | typeof NOT_TESTABLE>;

/** `total` and `band` are absent when a component is not testable. */
export interface GcsResult {
  total?: number;
  band?: (typeof BANDS)[number]['band'];
  points: GcsInputs;
}

export function calculateGcs({ eyes, verbal, motor }: GcsInputs): GcsResult {
  const points = { eyes, verbal, motor };
  if (eyes === NOT_TESTABLE || verbal === NOT_TESTABLE || motor === NOT_TESTABLE) {
    return { points };
  }
  const total = eyes + verbal + motor;
  return { total, band: findTableRow(BANDS, total).band, points };
}
