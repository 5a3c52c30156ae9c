import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, usePairingQuery } from '../../state/bridge/useBridge';
import { Button } from '../../ui/Button';
import { BridgeFailureNotice } from './BridgeFailureNotice';
import { JoinFailureNotice } from './JoinFailureNotice';

/** Offers to join or to pair while no bridge answers. */
export function UnreachableNotice(): ReactNode {
  const { t } = useTranslation('bridge');
  const { link, activity, rejoin, actions } = useConnection();
  const pairing = usePairingQuery().data;
  const isJoining = rejoin.kind === 'joining';
  if (link.kind !== 'unreachable' || activity !== 'idle') {
    return null;
  }
  return (
    <>
      <BridgeFailureNotice failure="unreachable">
        {pairing ? (
          <Button
            label={isJoining ? t('pairing.joining') : t('join')}
            icon={Wifi}
            variant="surface"
            isCompact
            isLoading={isJoining}
            onPress={() => void actions.rejoinBridge(pairing)}
          />
        ) : (
          <Button
            label={t('pairing.title')}
            icon={QrCode}
            variant="surface"
            isCompact
            onPress={() => router.navigate('/pair-bridge')}
          />
        )}
      </BridgeFailureNotice>
      {rejoin.kind === 'failed' && <JoinFailureNotice failure={rejoin.failure} />}
    </>
  );
}
