import { findTableRow } from './tableLookup';

/** ACVPU, in the order of its letters. */
export const CONSCIOUSNESS_LEVELS = ['alert', 'confusion', 'voice', 'pain', 'unresponsive'] as const;
export const SPO2_SCALES = [1, 2] as const;
export const DEFAULT_SPO2_SCALE = 1;

export type Spo2Scale = (typeof SPO2_SCALES)[number];

export interface News2Inputs {
  respiratoryRate: number;
  spo2: number;
  spo2Scale?: Spo2Scale;
  hasSupplementalOxygen: boolean;
  systolicPressure: number;
  pulse: number;
  consciousness: (typeof CONSCIOUSNESS_LEVELS)[number];
  /** In °C, with one decimal. The other measurements are integers. */
  temperature: number;
}

export type News2Parameter = Exclude<keyof News2Inputs, 'spo2Scale'>;
type News2Points = Record<News2Parameter, number>;
export type News2Band = 'low' | 'lowMedium' | 'medium' | 'high';

export interface News2Result {
  total: number;
  band: News2Band;
  /** Whether any parameter scores 3 on its own. */
  hasSingleParameterFlag: boolean;
  points: News2Points;
  spo2Scale: Spo2Scale;
}

/** Royal College of Physicians, National Early Warning Score 2 (2017), chart 1. */
const POINT_TABLES = {
  respiratoryRate: [
    { max: 8, points: 3 },
    { max: 11, points: 1 },
    { max: 20, points: 0 },
    { max: 24, points: 2 },
    { max: Infinity, points: 3 },
  ],
  spo2Scale1: [
    { max: 91, points: 3 },
    { max: 93, points: 2 },
    { max: 95, points: 1 },
    { max: Infinity, points: 0 },
  ],
  spo2Scale2OnAir: [
    { max: 83, points: 3 },
    { max: 85, points: 2 },
    { max: 87, points: 1 },
    { max: Infinity, points: 0 },
  ],
  spo2Scale2OnOxygen: [
    { max: 83, points: 3 },
    { max: 85, points: 2 },
    { max: 87, points: 1 },
    { max: 92, points: 0 },
    { max: 94, points: 1 },
    { max: 96, points: 2 },
    { max: Infinity, points: 3 },
  ],
  systolicPressure: [
    { max: 90, points: 3 },
    { max: 100, points: 2 },
    { max: 110, points: 1 },
    { max: 219, points: 0 },
    { max: Infinity, points: 3 },
  ],
  pulse: [
    { max: 40, points: 3 },
    { max: 50, points: 1 },
    { max: 90, points: 0 },
    { max: 110, points: 1 },
    { max: 130, points: 2 },
    { max: Infinity, points: 3 },
  ],
  temperature: [
    { max: 35.0, points: 3 },
    { max: 36.0, points: 1 },
    { max: 38.0, points: 0 },
    { max: 39.0, points: 1 },
    { max: Infinity, points: 2 },
  ],
};
const OXYGEN_POINTS = { air: 0, oxygen: 2 };
const CONSCIOUSNESS_POINTS = { alert: 0, confusion: 3, voice: 3, pain: 3, unresponsive: 3 };
const SINGLE_PARAMETER_FLAG_POINTS = 3;

const BANDS = [
  { max: 4, band: 'low', range: '0–4' },
  { max: 6, band: 'medium', range: '5–6' },
  { max: Infinity, band: 'high', range: '7–20' },
] as const;

function findPoints(tableName: keyof typeof POINT_TABLES, value: number | undefined): number | undefined {
  return value === undefined ? undefined : findTableRow(POINT_TABLES[tableName], value).points;
}

function findSpo2Points({
  spo2,
  spo2Scale = DEFAULT_SPO2_SCALE,
  hasSupplementalOxygen,
}: Partial<News2Inputs>): number | undefined {
  if (spo2Scale === 1) {
    return findPoints('spo2Scale1', spo2);
  }
  if (hasSupplementalOxygen === undefined) {
    return undefined;
  }
  return findPoints(hasSupplementalOxygen ? 'spo2Scale2OnOxygen' : 'spo2Scale2OnAir', spo2);
}

function findOxygenPoints(hasSupplementalOxygen: boolean | undefined): number | undefined {
  if (hasSupplementalOxygen === undefined) {
    return undefined;
  }
  return hasSupplementalOxygen ? OXYGEN_POINTS.oxygen : OXYGEN_POINTS.air;
}

/** Returns the points of each parameter that `inputs` determines. */
export function calculateNews2Points(inputs: News2Inputs): News2Points;
export function calculateNews2Points(inputs: Partial<News2Inputs>): Partial<News2Points>;
export function calculateNews2Points(inputs: Partial<News2Inputs>): Partial<News2Points> {
  return {
    respiratoryRate: findPoints('respiratoryRate', inputs.respiratoryRate),
    spo2: findSpo2Points(inputs),
    hasSupplementalOxygen: findOxygenPoints(inputs.hasSupplementalOxygen),
    systolicPressure: findPoints('systolicPressure', inputs.systolicPressure),
    pulse: findPoints('pulse', inputs.pulse),
    consciousness: inputs.consciousness && CONSCIOUSNESS_POINTS[inputs.consciousness],
    temperature: findPoints('temperature', inputs.temperature),
  };
}

export function calculateNews2(inputs: News2Inputs): News2Result {
  const points = calculateNews2Points(inputs);
  const total = Object.values(points).reduce((sum, parameterPoints) => sum + parameterPoints, 0);
  const hasSingleParameterFlag = Object.values(points).includes(SINGLE_PARAMETER_FLAG_POINTS);
  const totalBand = findTableRow(BANDS, total).band;
  const band = totalBand === 'low' && hasSingleParameterFlag ? 'lowMedium' : totalBand;
  return { total, band, hasSingleParameterFlag, points, spo2Scale: inputs.spo2Scale ?? DEFAULT_SPO2_SCALE };
}

/** Returns the span of totals that share a band with `total`, such as "5–6". */
export function getNews2BandRange(total: number): string {
  return findTableRow(BANDS, total).range;
}
