import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { CountdownButton } from '../../components/draft/CountdownButton';
import { StackHeader } from '../../components/StackHeader';
import { useTemplateName } from '../../components/templates/useTemplateName';
import { useRunActions, useRunSelector } from '../../state/run/useRun';
import { IconButton } from '../../ui/IconButton';

export function RunHeader(): ReactNode {
  const { t } = useTranslation(['capture', 'draft']);
  const getName = useTemplateName();
  const title = useRunSelector((run) => getName(run.template)) ?? '';
  const { clearRun } = useRunActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <StackHeader title={title}>
      <CountdownButton />
      <IconButton icon={Trash} label={t('clear.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('clear.title')}
          message={t('draft:discardConfirmation.message')}
          confirmLabel={t('clear.confirm')}
          isDestructive
          onConfirm={clearRun}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StackHeader>
  );
}
