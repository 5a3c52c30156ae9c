import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, usePairingQuery } from '../../state/bridge/useBridge';
import { Button } from '../../ui/Button';
import { BridgeFailureNotice } from './BridgeFailureNotice';
import { JoinFailureNotice } from './JoinFailureNotice';
import { RejoinButton } from './RejoinButton';

/** Offers to join or to pair while no bridge answers. */
export function UnreachableNotice(): ReactNode {
  const { t } = useTranslation('bridge');
  const { link, activity, rejoin } = useConnection();
  const pairing = usePairingQuery().data;
  if (link.kind !== 'unreachable' || activity !== 'idle') {
    return null;
  }
  return (
    <>
      <BridgeFailureNotice failure="unreachable">
        {pairing ? (
          <RejoinButton label={t('join')} pairing={pairing} />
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
