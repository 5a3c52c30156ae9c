import type { ReportLabels } from '../report/reportLabels';
import type { InsertBase, Run } from '../run/run';
import type { CalculatorId } from '../template/template';
import type { BmiBand } from './bmi';
import { calculateScore, type CalculatorValues } from './calculateScore';
import {
  type CalculatorInputs,
  type ItemLinks,
  parseCalculatorValues,
  readLinkedFields,
} from './calculatorInputs';
import type { EcgAxisBand } from './ecgAxis';
import { formatScoreLine } from './formatScore';
import type { News2Band } from './news2';

/** Holds neither a result nor a copy of a report field: the line is derived from the run each time. */
export interface ScoreInsert extends InsertBase {
  kind: 'score';
  tool: CalculatorId;
  inputs: CalculatorInputs;
  links: ItemLinks;
}

export interface ScoreLabels {
  names: Record<CalculatorId, string>;
  news2Bands: Record<News2Band, string>;
  bmiBands: Record<BmiBand, string>;
  ecgAxisBands: Record<EcgAxisBand, string>;
  spo2Scale2: string;
  notTestable: string;
}

export function readInsertValues(insert: ScoreInsert, run: Run): CalculatorValues {
  return parseCalculatorValues(insert.inputs, readLinkedFields(run, insert.links));
}

/** Returns the report line, or undefined while a value that the score takes from the run is missing or invalid. */
export function formatScoreInsert(insert: ScoreInsert, run: Run, labels: ReportLabels): string | undefined {
  const result = calculateScore(insert.tool, readInsertValues(insert, run));
  return result && formatScoreLine(result, labels);
}
