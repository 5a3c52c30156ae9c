import { formatMedicationInserts } from '../medication/medicationInsert';
import type { Insert, Run } from '../run/run';
import { formatScoreInsert } from '../scores/scoreInsert';
import type { ReportLabels } from './reportLabels';

/** Scores come first, so that none reads as part of the list under a medication heading. */
export function formatInsertLines(
  inserts: readonly Insert[] | undefined,
  run: Run,
  labels: ReportLabels,
): string[] {
  if (!inserts) {
    return [];
  }
  const scoreLines = inserts
    .filter((insert) => insert.kind === 'score')
    .flatMap((insert) => formatScoreInsert(insert, run, labels) ?? []);
  const medicationInserts = inserts.filter((insert) => insert.kind === 'med');
  return [...scoreLines, ...formatMedicationInserts(medicationInserts, labels)];
}
