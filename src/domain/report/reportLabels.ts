import type { Language } from '../language';
import type { MedicationLabels } from '../medication/medicationLabels';
import type { ScoreLabels } from '../scores/scoreInsert';

/** The generated words of a report, in the report's language. */
export interface ReportLabels {
  language: Language;
  finding: { normal: string; deviant: string };
  scores: ScoreLabels;
  medication: MedicationLabels;
}
