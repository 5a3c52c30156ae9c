import { type NumberInput, type NumberRange, parseNumberInput } from '../numberInput';
import { SCORE_INPUTS } from '../template/template';
import { roundDecimal } from './rounding';

/** The calculator inputs that are typed as numbers. */
export const MEASUREMENT_IDS = [...SCORE_INPUTS, 'netLeadI', 'netLeadAvf'] as const;

export type MeasurementId = (typeof MEASUREMENT_IDS)[number];

export interface MeasurementLimits extends Required<NumberRange> {
  /** A value with more decimals could fall between two rows of a table. */
  decimalCount: number;
}

/** Wide enough for real extremes, and narrow enough to catch a doubled digit or a missing separator. */
const MEASUREMENT_LIMITS: Record<MeasurementId, MeasurementLimits> = {
  respiratoryRate: { min: 0, max: 100, decimalCount: 0 },
  spo2: { min: 0, max: 100, decimalCount: 0 },
  systolicPressure: { min: 0, max: 350, decimalCount: 0 },
  pulse: { min: 0, max: 350, decimalCount: 0 },
  temperature: { min: 10, max: 47, decimalCount: 1 },
  heightCm: { min: 50, max: 250, decimalCount: 2 },
  weightKg: { min: 1, max: 400, decimalCount: 2 },
  cigarettesPerDay: { min: 0, max: 200, decimalCount: 2 },
  smokingYears: { min: 0, max: 100, decimalCount: 2 },
  netLeadI: { min: -100, max: 100, decimalCount: 2 },
  netLeadAvf: { min: -100, max: 100, decimalCount: 2 },
};

/** Returns the calculator's own limits, narrowed by the range of the report field that feeds it. */
export function getMeasurementLimits(id: MeasurementId, fieldRange: NumberRange = {}): MeasurementLimits {
  const { min, max, decimalCount } = MEASUREMENT_LIMITS[id];
  return {
    min: Math.max(min, fieldRange.min ?? min),
    max: Math.min(max, fieldRange.max ?? max),
    decimalCount,
  };
}

export type Sign = '+' | '-';

const SIGN_PATTERN = /^\s*[+-]?/;

export function getSign(text: string): Sign | undefined {
  if (text.trim() === '') {
    return undefined;
  }
  return text.trim().startsWith('-') ? '-' : '+';
}

export function replaceSign(text: string, sign: Sign): string {
  return text.replace(SIGN_PATTERN, sign);
}

/** Trailing zeros are accepted up to here. The report rejects "70.000", which can mean thousands. */
const MAX_TYPED_DECIMAL_COUNT = 2;

/** A sign without digits counts as empty, because the sign can be chosen first. */
export function parseMeasurement(
  text: string,
  limits: MeasurementLimits,
): NumberInput | { status: 'tooManyDecimals' } {
  if (text.replace(SIGN_PATTERN, '') === '') {
    return { status: 'empty' };
  }
  const input = parseNumberInput(text, limits);
  if (input.status !== 'valid') {
    return input;
  }
  const isExact = roundDecimal(input.value, limits.decimalCount) === input.value;
  return isExact && input.decimalCount <= MAX_TYPED_DECIMAL_COUNT ? input : { status: 'tooManyDecimals' };
}
