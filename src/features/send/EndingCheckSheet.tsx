import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTextBefore } from '../../domain/send/excerpts';
import { type Interruption, isUncertain } from '../../domain/send/sendOutcome';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useIsDoubleTapOver } from '../../ui/useIsDoubleTapOver';
import { TypedText } from './TypedText';

const ENDING_LINE_COUNT = 2;

interface EndingCardProps {
  text: string;
  offset: number;
  onConfirm: (offset: number) => void;
}

function EndingCard({ text, offset, onConfirm }: EndingCardProps): ReactNode {
  const { t } = useTranslation('send');
  const ending = getTextBefore(text, offset, ENDING_LINE_COUNT);
  const isDoubleTapOver = useIsDoubleTapOver();
  return (
    <Card>
      {offset === 0 ? <Text>{t('endingCheck.nothing')}</Text> : <TypedText typedText={ending} />}
      {ending.endsWith(' ') && <Hint>{t('endingCheck.endsWithSpace')}</Hint>}
      {ending.endsWith('\n') && <Hint>{t('endingCheck.endsWithLineBreak')}</Hint>}
      <Button
        label={offset === text.length ? t('endingCheck.complete') : t('endingCheck.continueHere')}
        variant="secondary"
        isCompact
        isDisabled={!isDoubleTapOver}
        onPress={() => onConfirm(offset)}
      />
    </Card>
  );
}

interface EndingCheckSheetProps extends Pick<EndingCardProps, 'onConfirm'> {
  interruption: Interruption;
  onClose: () => void;
}

/** Asks the user for the offset that the bridge cannot give. */
export function EndingCheckSheet({ interruption, onConfirm, onClose }: EndingCheckSheetProps): ReactNode {
  const { t } = useTranslation('send');
  const { job, minOffset, maxOffset } = interruption;
  return (
    <Sheet title={t('endingCheck.title')} onClose={onClose}>
      <Text color="textSecondary">{t('endingCheck.message')}</Text>
      <EndingCard text={job.text} offset={minOffset} onConfirm={onConfirm} />
      {isUncertain(interruption) && <EndingCard text={job.text} offset={maxOffset} onConfirm={onConfirm} />}
      {maxOffset - minOffset > 1 && <Hint>{t('endingCheck.partialHint')}</Hint>}
    </Sheet>
  );
}
