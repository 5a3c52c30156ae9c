import type { ReportLabels } from '../report/reportLabels';
import type { InsertBase } from '../run/run';

export interface MedicationInsert extends InsertBase {
  kind: 'med';
  text: string;
}

export type MedicationLabels = object;

/** Returns the report lines for all medication inserts of one section. */
export function formatMedicationInserts(
  inserts: readonly MedicationInsert[],
  _labels: ReportLabels,
): string[] {
  return inserts.map((insert) => insert.text);
}
