import type { CalculatorId } from '../template/template';
import { type BmiInputs, type BmiResult, calculateBmi } from './bmi';
import { calculateEcgAxis, type EcgAxisInputs, type EcgAxisResult } from './ecgAxis';
import { calculateGcs, type GcsInputs, type GcsResult } from './gcs';
import { calculateLams, type LamsInputs, type LamsResult } from './lams';
import { calculateNews2, type News2Inputs, type News2Result } from './news2';
import { calculatePackYears, type PackYearsInputs, type PackYearsResult } from './packYears';

type AllValues = News2Inputs & GcsInputs & LamsInputs & EcgAxisInputs & BmiInputs & PackYearsInputs;

/** The inputs that are present and valid. */
export type CalculatorValues = Partial<AllValues>;

/** The inputs that each calculator requires, in the order of its form. */
export const REQUIRED_INPUT_IDS = {
  news2: [
    'respiratoryRate',
    'spo2',
    'systolicPressure',
    'pulse',
    'temperature',
    'hasSupplementalOxygen',
    'consciousness',
  ],
  gcs: ['eyes', 'verbal', 'motor'],
  lams: ['facialDroop', 'armDrift', 'grip'],
  ecgAxis: ['netLeadI', 'netLeadAvf'],
  bmi: ['heightCm', 'weightKg'],
  packYears: ['cigarettesPerDay', 'smokingYears'],
} as const;

export type InputId = (typeof REQUIRED_INPUT_IDS)[CalculatorId][number];

export type ScoreResult =
  | ({ tool: 'news2' } & News2Result)
  | ({ tool: 'gcs' } & GcsResult)
  | ({ tool: 'lams' } & LamsResult)
  | ({ tool: 'ecgAxis' } & EcgAxisResult)
  | ({ tool: 'bmi' } & BmiResult)
  | ({ tool: 'packYears' } & PackYearsResult);

export function findMissingInputIds(tool: CalculatorId, values: CalculatorValues): InputId[] {
  return REQUIRED_INPUT_IDS[tool].filter((id) => values[id] === undefined);
}

function isComplete<Tool extends CalculatorId>(
  tool: Tool,
  values: CalculatorValues,
): values is CalculatorValues & Pick<AllValues, (typeof REQUIRED_INPUT_IDS)[Tool][number]> {
  return findMissingInputIds(tool, values).length === 0;
}

/** Returns undefined until `values` has every input that `tool` requires. */
export function calculateScore(tool: CalculatorId, values: CalculatorValues): ScoreResult | undefined {
  switch (tool) {
    case 'news2':
      return isComplete(tool, values) ? { tool, ...calculateNews2(values) } : undefined;
    case 'gcs':
      return isComplete(tool, values) ? { tool, ...calculateGcs(values) } : undefined;
    case 'lams':
      return isComplete(tool, values) ? { tool, ...calculateLams(values) } : undefined;
    case 'bmi':
      return isComplete(tool, values) ? { tool, ...calculateBmi(values) } : undefined;
    case 'packYears':
      return isComplete(tool, values) ? { tool, ...calculatePackYears(values) } : undefined;
    case 'ecgAxis': {
      const axis = isComplete(tool, values) ? calculateEcgAxis(values) : undefined;
      return axis && { tool, ...axis };
    }
  }
}
