import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { renderReport } from '../../domain/report/renderReport';
import type { Run } from '../../domain/run/run';
import { useRunActions } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { ConfirmSheet } from '../ConfirmSheet';
import { useReportLabels } from '../useReportLabels';
import { RenderErrorBoundary } from './RenderErrorBoundary';

/** Keeps the report readable, and the app usable, even if the run makes every other screen fail. */
export function RecoveredDraft({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation('recovery');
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
      <DiscardDraftButton />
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

function DiscardDraftButton(): ReactNode {
  const { t } = useTranslation('draft');
  const { clearRun } = useRunActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('discardConfirmation.confirm')}
        variant="plain"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('discardConfirmation.title')}
          message={t('discardConfirmation.message')}
          confirmLabel={t('discardConfirmation.confirm')}
          isDestructive
          onConfirm={clearRun}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
