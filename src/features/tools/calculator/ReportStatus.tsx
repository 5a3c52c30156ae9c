import FileCheck from 'lucide-react-native/icons/file-check';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportLabels } from '../../../components/useReportLabels';
import type { Run } from '../../../domain/run/run';
import { countFilledFields, hasUnavailableLink } from '../../../domain/scores/calculatorInputs';
import { formatScoreInsert } from '../../../domain/scores/scoreInsert';
import type { ScoreTarget } from '../../../domain/scores/scoreTargets';
import { Hint } from '../../../ui/Hint';
import { Notice } from '../../../ui/Notice';
import type { CalculatorProps } from './useCalculator';

interface ReportStatusProps extends CalculatorProps {
  run: Run;
  target: ScoreTarget;
}

/** Says what the calculator shares with the report. */
export function ReportStatus({ calculator: { fields }, run, target }: ReportStatusProps): ReactNode {
  const { t } = useTranslation('tools');
  const labels = useReportLabels();
  // Counted on opening: a value that is typed here was not taken from the report.
  const [prefilledCount] = useState(countFilledFields(fields));

  if (hasUnavailableLink(run, target.links)) {
    return (
      <Notice
        tone="caution"
        icon={Unlink}
        title={t('status.blockOffTitle')}
        message={t('status.blockOffMessage')}
      />
    );
  }
  if (Object.keys(fields).length > 0) {
    const count = Math.min(prefilledCount, countFilledFields(fields));
    return <Hint icon={Link}>{count > 0 ? t('status.prefilled', { count }) : t('status.linked')}</Hint>;
  }
  const line = target.insert && formatScoreInsert(target.insert, run, labels);
  return line ? <Hint icon={FileCheck}>{t('status.inserted', { line })}</Hint> : null;
}
