import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressCard } from '../../components/bridge/ProgressCard';
import { getTextAfter, getTextBefore } from '../../domain/send/excerpts';
import type { Typing } from '../../domain/send/sendState';
import { estimateOffset, type TypingPosition } from '../../domain/send/typingProgress';
import { useServices } from '../../state/appContext';
import { useBridgeStatus } from '../../state/bridge/useBridge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layoutStyles } from '../../ui/Layout';
import { useIsDoubleTapOver } from '../../ui/useIsDoubleTapOver';
import { SendFrame } from './SendFrame';
import { TypedText } from './TypedText';
import { useDurationLabel } from './useDurationLabel';
import { useSend } from './useSend';

const TICK_INTERVAL_MS = 100;
const TYPED_LINE_COUNT = 6;
const PENDING_LINE_COUNT = 12;

/** Advances between the bridge's answers, and never moves back. */
function useEstimatedOffset(position: TypingPosition, isAdvancing: boolean): number {
  const { clock } = useServices();
  const [offset, setOffset] = useState(position.offset);
  useEffect(() => {
    if (!isAdvancing) {
      return;
    }
    const timer = setInterval(() => {
      const estimate = estimateOffset(position, clock.getTimestamp().monotonicMs);
      setOffset((current) => Math.max(current, estimate));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, position, isAdvancing]);
  return Math.max(offset, position.offset);
}

function TypingProgress({ typing: { job, position } }: { typing: Typing }): ReactNode {
  const { t } = useTranslation('send');
  const isReachable = useBridgeStatus() !== undefined;
  const offset = useEstimatedOffset(position, isReachable);
  const total = job.text.length;
  const duration = useDurationLabel((total - offset) * position.msPerCharacter);
  return (
    <>
      <ProgressCard
        fraction={offset / total}
        caption={t('typedCount', { offset, total })}
        detail={isReachable ? t('timeLeft', { duration }) : t('waiting')}
      />
      <Card style={layoutStyles.grow}>
        <TypedText
          typedText={getTextBefore(job.text, offset, TYPED_LINE_COUNT)}
          pendingText={getTextAfter(job.text, offset, PENDING_LINE_COUNT)}
        />
      </Card>
    </>
  );
}

export function TypingStep({ typing }: { typing: Typing }): ReactNode {
  const { t } = useTranslation('send');
  const { actions } = useSend();
  const isDoubleTapOver = useIsDoubleTapOver();
  const footer = (
    <Button
      label={typing.isStopping ? t('stopping') : t('stop')}
      icon={Square}
      variant="secondary"
      isDisabled={!isDoubleTapOver}
      isLoading={typing.isStopping}
      onPress={actions.stopSend}
    />
  );
  return (
    <SendFrame footer={footer}>
      <TypingProgress typing={typing} />
    </SendFrame>
  );
}
