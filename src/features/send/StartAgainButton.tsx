import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { SendContent } from '../../domain/send/sendJob';
import { useSettings } from '../../state/useSettings';
import { Button, type ButtonProps } from '../../ui/Button';
import { useSend } from './useSend';

interface StartAgainButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Is sent at once. Without it, the user returns to the review of the changed report. */
  reviewedContent?: SendContent;
}

/** Starts a new job, once the user has confirmed that the typed text is deleted. */
export function StartAgainButton({ reviewedContent, ...buttonProps }: StartAgainButtonProps): ReactNode {
  const { t } = useTranslation('send');
  const { actions } = useSend();
  const delayMs = useSettings().typeDelayMs;
  const [isConfirming, setIsConfirming] = useState(false);

  function startAgain(): void {
    actions.discardJob();
    if (reviewedContent) {
      void actions.sendReport({ kind: 'whole', content: reviewedContent, delayMs });
    }
  }

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('restart.title')}
          message={t('restart.message')}
          confirmLabel={t('restart.confirm')}
          onConfirm={startAgain}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
