import type { ReportLabels } from '../domain/report/reportLabels';
import { REPORT_LABELS } from '../i18n/reportLabels';
import { useRunSelector } from '../state/run/useRun';
import { useLanguage } from '../state/useLanguage';

/** Returns the labels in the run's language or, without a run, in the app's. */
export function useReportLabels(): ReportLabels {
  const appLanguage = useLanguage();
  return REPORT_LABELS[useRunSelector((run) => run.language) ?? appLanguage];
}
