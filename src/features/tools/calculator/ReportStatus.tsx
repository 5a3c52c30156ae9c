import FileCheck from 'lucide-react-native/icons/file-check';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportLabels } from '../../../components/useReportLabels';
import { countFilledFields, hasUnavailableLink } from '../../../domain/scores/calculatorInputs';
import { formatScoreInsert } from '../../../domain/scores/scoreInsert';
import { type CalculatorProps, useCalculatorSelector } from '../../../state/calculators/calculator';
import { useRunSelector } from '../../../state/run/useRun';
import { Hint } from '../../../ui/Hint';
import { Notice } from '../../../ui/Notice';

/** Says what the calculator shares with the report. */
export function ReportStatus({ calculator }: CalculatorProps): ReactNode {
  const { t } = useTranslation('tools');
  const labels = useReportLabels();
  const { links, insert } = calculator.target;
  const isBlockOff = useRunSelector((run) => hasUnavailableLink(run, links));
  const line = useRunSelector((run) => insert && formatScoreInsert(insert, run, labels));
  const filledFieldCount = useCalculatorSelector(calculator, ({ fields }) => countFilledFields(fields));
  // Counted on opening: a value that is typed here was not taken from the report.
  const [prefilledCount] = useState(filledFieldCount);

  if (isBlockOff) {
    return (
      <Notice
        tone="caution"
        icon={Unlink}
        title={t('status.blockOffTitle')}
        message={t('status.blockOffMessage')}
      />
    );
  }
  if (Object.keys(links).length > 0) {
    const count = Math.min(prefilledCount, filledFieldCount);
    return <Hint icon={Link}>{count > 0 ? t('status.prefilled', { count }) : t('status.linked')}</Hint>;
  }
  return line ? <Hint icon={FileCheck}>{t('status.inserted', { line })}</Hint> : null;
}
