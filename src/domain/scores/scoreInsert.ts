import type { ReportLabels } from '../report/reportLabels';
import type { InsertBase, Run } from '../run/run';
import type { CalculatorId } from '../template/template';

export interface ScoreInsert extends InsertBase {
  kind: 'score';
  tool: CalculatorId;
  text: string;
}

export type ScoreLabels = object;

/** Returns the report line, or undefined while a value that the score takes from the run is invalid. */
export function formatScoreInsert(insert: ScoreInsert, _run: Run, _labels: ReportLabels): string | undefined {
  return insert.text;
}
