import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FAILURE_ICONS } from '../../components/bridge/BridgeFailureNotice';
import { getTextBefore, removeCarriageReturns } from '../../domain/send/excerpts';
import { isSameContent, type SendContent } from '../../domain/send/sendJob';
import { type Interruption, isUncertain } from '../../domain/send/sendOutcome';
import { useSettings } from '../../state/useSettings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { IconTile } from '../../ui/IconTile';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { EndingCheckSheet } from './EndingCheckSheet';
import { SendFrame } from './SendFrame';
import { StartAgainButton } from './StartAgainButton';
import { MarkedText, TypedText } from './TypedText';
import { useSend } from './useSend';

const LAST_LINE_COUNT = 2;
const LINE_BREAK_SYMBOL = '¶';

function InterruptionCard({ interruption }: { interruption: Interruption }): ReactNode {
  const { t } = useTranslation('send');
  const { job, cause, minOffset } = interruption;
  const isStopped = cause === 'stopped';
  const counts = { offset: minOffset, total: job.text.length };
  const caption = isUncertain(interruption)
    ? t('interruption.uncertainCount', counts)
    : t('typedCount', counts);
  return (
    <Card>
      <Column gap="sm" role="alert" aria-live="polite">
        <Row gap="md">
          <IconTile icon={FAILURE_ICONS[cause]} tone={isStopped ? 'accent' : 'warning'} />
          <Text role="heading" variant="heading" style={layoutStyles.fill}>
            {isStopped ? t('interruption.stoppedTitle') : t('interruption.title')}
          </Text>
        </Row>
        {!isStopped && <Text color="textSecondary">{t(`interruption.causes.${cause}`)}</Text>}
      </Column>
      <ProgressBar label={caption} fraction={counts.offset / counts.total} />
      <Hint>{caption}</Hint>
    </Card>
  );
}

function LastTypedWords({ interruption: { job, minOffset } }: { interruption: Interruption }): ReactNode {
  const { t } = useTranslation('send');
  return (
    <>
      <SectionLabel>{t('interruption.lastTyped')}</SectionLabel>
      <Card>
        <TypedText typedText={getTextBefore(job.text, minOffset, LAST_LINE_COUNT)} />
      </Card>
      <Hint>{t('interruption.cursorHint')}</Hint>
    </>
  );
}

function UncertainPassage({ interruption }: { interruption: Interruption }): ReactNode {
  const { t } = useTranslation('send');
  const { job, minOffset, maxOffset, awaitsBridge } = interruption;
  const kind = awaitsBridge && job.bootId !== undefined ? 'unconfirmed' : 'uncertain';
  const passage = removeCarriageReturns(job.text.slice(minOffset, maxOffset));
  return (
    <>
      <SectionLabel>{t(`interruption.${kind}Passage`)}</SectionLabel>
      <Card>
        <Hint>{t(`interruption.${kind}Hint`)}</Hint>
        <Text variant="report" color="textSecondary">
          {getTextBefore(job.text, minOffset, LAST_LINE_COUNT)}
          <MarkedText tone="caution">{passage === '\n' ? LINE_BREAK_SYMBOL : passage}</MarkedText>
        </Text>
      </Card>
    </>
  );
}

interface InterruptedStepProps {
  interruption: Interruption;
  /** What a new send would type now. */
  content: SendContent;
}

export function InterruptedStep({ interruption, content }: InterruptedStepProps): ReactNode {
  const { t } = useTranslation('send');
  const { preflight, actions } = useSend();
  const delayMs = useSettings().typeDelayMs;

  if (!isSameContent(interruption.job, content)) {
    return (
      <SendFrame footer={<StartAgainButton label={t('interruption.startAgain')} />}>
        <Notice
          tone="caution"
          icon={TriangleAlert}
          title={t('interruption.outdatedTitle')}
          message={t('interruption.outdatedMessage')}
        />
        <InterruptionCard interruption={interruption} />
      </SendFrame>
    );
  }
  const footer = (
    <>
      <Button
        label={t('interruption.sendRest')}
        icon={SendHorizontal}
        isLoading={preflight.kind === 'connecting'}
        onPress={() => void actions.sendReport({ kind: 'rest', content, delayMs }, interruption.job)}
      />
      <StartAgainButton
        label={t('interruption.startAgain')}
        variant="plain"
        isCompact
        reviewedContent={content}
      />
    </>
  );
  return (
    <SendFrame footer={footer}>
      <InterruptionCard interruption={interruption} />
      {isUncertain(interruption) ? (
        <UncertainPassage interruption={interruption} />
      ) : (
        <LastTypedWords interruption={interruption} />
      )}
      {preflight.kind === 'endingCheck' && (
        <EndingCheckSheet
          interruption={interruption}
          onConfirm={(confirmedOffset) =>
            void actions.sendReport({ kind: 'rest', content, confirmedOffset, delayMs }, preflight.bridge)
          }
          onClose={actions.dismissQuestion}
        />
      )}
    </SendFrame>
  );
}
