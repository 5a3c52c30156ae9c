import CheckCheck from 'lucide-react-native/icons/check-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { returnToRun } from '../../components/navigation';
import type { SendContent } from '../../domain/send/sendJob';
import { useRunActions } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SendFrame } from './SendFrame';
import { StartAgainButton } from './StartAgainButton';

export function DoneStep({ content }: { content: SendContent }): ReactNode {
  const { t } = useTranslation('send');
  const { clearRun } = useRunActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <>
      <Button label={t('done.keep')} variant="plain" isCompact onPress={returnToRun} />
      {/* Last, so that the second tap of a double tap hits the sheet's Cancel and not its Clear. */}
      <Button label={t('done.clear')} icon={Trash} onPress={() => setIsConfirming(true)} />
    </>
  );
  return (
    <SendFrame footer={footer}>
      <EmptyState icon={CheckCheck} tone="success" title={t('done.title')} message={t('done.message')}>
        <StartAgainButton label={t('done.sendAgain')} variant="plain" isCompact reviewedContent={content} />
      </EmptyState>
      {isConfirming && (
        <ConfirmSheet
          title={t('done.clearTitle')}
          message={t('done.clearMessage')}
          confirmLabel={t('done.clearConfirm')}
          isDestructive
          onConfirm={clearRun}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SendFrame>
  );
}
