import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppContext } from '../../state/appContext';
import { subscribeToRunChange } from '../../state/run/runStore';
import { useToast } from '../../ui/Toast';

/** Tells a user who has left the Send screen how the send ended. */
export function SendOutcomeNotifier(): ReactNode {
  const { t } = useTranslation('send');
  const { runStore, bridgeStores } = useAppContext();
  const { sendStore } = bridgeStores;
  const showToast = useToast();
  const isSendScreenOpen = usePathname() === '/send';
  const [hasUnseenFailure, setHasUnseenFailure] = useState(false);

  useEffect(() => {
    if (isSendScreenOpen) {
      return;
    }
    return sendStore.subscribe(({ progress, preflight }, previousState) => {
      if (previousState.progress.phase !== 'typing') {
        return;
      }
      if (progress.phase === 'done') {
        showToast(t('done.title'));
      }
      setHasUnseenFailure(progress.phase === 'interrupted' || preflight.kind === 'failed');
    });
  }, [isSendScreenOpen, sendStore, showToast, t]);

  useEffect(() => subscribeToRunChange(runStore, () => setHasUnseenFailure(false)), [runStore]);

  if (!hasUnseenFailure) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t('interruption.title')}
      message={t('interruption.elsewhereMessage')}
      confirmLabel={t('interruption.show')}
      onConfirm={() => router.navigate('/send')}
      onClose={() => setHasUnseenFailure(false)}
    />
  );
}
