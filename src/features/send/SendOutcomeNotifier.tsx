import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSendActive } from '../../domain/send/sendState';
import { useAppContext } from '../../state/appContext';
import { subscribeToRunChange } from '../../state/run/runStore';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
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
    return sendStore.subscribe((state, previousState) => {
      if (isSendActive(state) || !isSendActive(previousState)) {
        return;
      }
      if (state.progress.phase === 'interrupted' || state.preflight.kind !== 'none') {
        setHasUnseenFailure(true);
      } else if (state.progress.phase === 'done') {
        showToast(t('done.title'));
      }
    });
  }, [isSendScreenOpen, sendStore, showToast, t]);

  useEffect(() => subscribeToRunChange(runStore, () => setHasUnseenFailure(false)), [runStore]);

  if (!hasUnseenFailure) {
    return null;
  }
  const closeSheet = (): void => setHasUnseenFailure(false);
  const openSendScreen = (): void => {
    closeSheet();
    router.navigate('/send');
  };
  return (
    <Sheet
      title={t('interruption.title')}
      onClose={closeSheet}
      footer={<Button label={t('interruption.show')} onPress={openSendScreen} />}
    >
      <Text color="textSecondary">{t('interruption.elsewhereMessage')}</Text>
    </Sheet>
  );
}
