import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunActions } from '../../state/run/useRun';
import { Button, type ButtonProps } from '../../ui/Button';
import { ConfirmSheet } from '../ConfirmSheet';

export function DiscardButton(
  props: Partial<Pick<ButtonProps, 'label' | 'variant' | 'isCompact' | 'style'>>,
): ReactNode {
  const { t } = useTranslation('draft');
  const { clearRun } = useRunActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={t('discard')} variant="plainOnAccent" {...props} onPress={() => setIsConfirming(true)} />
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
