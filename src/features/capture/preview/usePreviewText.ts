import { useMemo } from 'react';
import { renderReport } from '../../../domain/report/renderReport';
import { getKeyboardTarget } from '../../../domain/send/keyboardTarget';
import { prepareTypeableText } from '../../../domain/send/typeableText';
import { REPORT_LABELS } from '../../../i18n/reportLabels';
import { useRun } from '../../../state/run/useRun';
import { useSettings } from '../../../state/useSettings';

/** Returns the report as the bridge will type it on the selected target. */
export function usePreviewText(): string {
  const run = useRun();
  const settings = useSettings();
  return useMemo(
    () =>
      run
        ? prepareTypeableText(renderReport(run, REPORT_LABELS[run.language]), getKeyboardTarget(settings))
            .text
        : '',
    [run, settings],
  );
}
