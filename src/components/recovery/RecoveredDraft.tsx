import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { renderReport } from '../../domain/report/renderReport';
import type { Run } from '../../domain/run/run';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { DiscardButton } from '../draft/DiscardButton';
import { useReportLabels } from '../useReportLabels';
import { RenderErrorBoundary } from './RenderErrorBoundary';

/** Keeps the report readable, and the app usable, even if the run makes every other screen fail. */
export function RecoveredDraft({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation(['recovery', 'draft']);
  return (
    <>
      <Notice
        tone="success"
        icon={ShieldCheck}
        title={t('draftKept.title')}
        message={t('draftKept.message')}
      />
      <RenderErrorBoundary fallback={null}>
        <ReportTextCard run={run} />
      </RenderErrorBoundary>
      <DiscardButton label={t('draft:discardConfirmation.confirm')} variant="plain" isCompact />
    </>
  );
}

function ReportTextCard({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation('recovery');
  const reportText = renderReport(run, useReportLabels());
  if (reportText === '') {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('reportText')}</SectionLabel>
      <Card>
        <Text variant="report">{reportText}</Text>
      </Card>
    </>
  );
}
