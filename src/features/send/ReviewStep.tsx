import FileText from 'lucide-react-native/icons/file-text';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { returnToRun } from '../../components/navigation';
import type { OutgoingReport } from '../../domain/send/outgoingReport';
import { calculateTypingMs, type SendContent } from '../../domain/send/sendJob';
import { useSettings } from '../../state/useSettings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Hint } from '../../ui/Hint';
import { layoutStyles, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { ProblemList } from './ProblemList';
import { ReplacementList } from './ReplacementList';
import { SendFrame } from './SendFrame';
import { SubstituteList } from './SubstituteList';
import { useDurationLabel } from './useDurationLabel';
import { useSend } from './useSend';

function LengthCard({ content }: { content: SendContent }): ReactNode {
  const { t } = useTranslation('send');
  const duration = useDurationLabel(calculateTypingMs(content, useSettings().typeDelayMs));
  return (
    <Card>
      <Row wraps>
        <Text variant="heading" style={[layoutStyles.grow, layoutStyles.shrink]}>
          {t('characterCount', { count: content.text.length })}
        </Text>
        <Text color="textSecondary">{t('duration', { duration })}</Text>
      </Row>
      <Hint icon={TextCursorInput}>{t('cursorHint')}</Hint>
    </Card>
  );
}

function SendButton({ report }: { report: OutgoingReport }): ReactNode {
  const { t } = useTranslation('send');
  const { preflight, actions } = useSend();
  const delayMs = useSettings().typeDelayMs;
  const undecidedCount = report.undecidedCharacters.length;
  return (
    <>
      {undecidedCount > 0 && (
        <Hint icon={TriangleAlert}>{t('untypeable.undecided', { count: undecidedCount })}</Hint>
      )}
      <Button
        label={t('send')}
        icon={SendHorizontal}
        isDisabled={undecidedCount > 0}
        isLoading={preflight.kind === 'connecting'}
        onPress={() => void actions.sendReport({ kind: 'whole', content: report.content, delayMs })}
      />
    </>
  );
}

interface ReviewStepProps {
  report: OutgoingReport;
  /** Whether this run was typed before its last edit. */
  hasEarlierVersion?: boolean;
}

export function ReviewStep({ report, hasEarlierVersion }: ReviewStepProps): ReactNode {
  const { t } = useTranslation('send');
  if (report.originalText === '') {
    return (
      <SendFrame footer={<Button label={t('empty.action')} onPress={returnToRun} />}>
        <EmptyState icon={FileText} title={t('empty.title')} message={t('empty.message')} />
        <ProblemList />
      </SendFrame>
    );
  }
  return (
    <SendFrame footer={<SendButton report={report} />}>
      {hasEarlierVersion && (
        <Notice
          tone="caution"
          icon={TriangleAlert}
          title={t('done.outdatedTitle')}
          message={t('done.outdatedMessage')}
        />
      )}
      <LengthCard content={report.content} />
      <SubstituteList report={report} />
      <ProblemList />
      <ReplacementList replacements={report.replacements} />
      <SectionLabel>{t('report')}</SectionLabel>
      <Card>
        <Text variant="report">{report.text}</Text>
      </Card>
    </SendFrame>
  );
}
