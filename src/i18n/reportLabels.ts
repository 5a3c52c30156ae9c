import { medicationLabels as germanMedicationLabels } from './de/medicationLabels';
import { scoreLabels as germanScoreLabels } from './de/scoreLabels';
import { medicationLabels as englishMedicationLabels } from './en/medicationLabels';
import { scoreLabels as englishScoreLabels } from './en/scoreLabels';

/** The generated words of a report, by the report's language, which can differ from the app's. */
export const REPORT_LABELS = {
  de: {
    language: 'de',
    finding: { normal: 'unauffällig', deviant: 'abweichend' },
    scores: germanScoreLabels,
    medication: germanMedicationLabels,
  },
  en: {
    language: 'en',
    finding: { normal: 'normal', deviant: 'deviant' },
    scores: englishScoreLabels,
    medication: englishMedicationLabels,
  },
} as const;
