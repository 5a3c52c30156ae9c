import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pairing } from '../../domain/bridge/pairing';
import { useConnection } from '../../state/bridge/useBridge';
import { Button } from '../../ui/Button';

export function RejoinButton({ label, pairing }: { label: string; pairing: Pairing }): ReactNode {
  const { t } = useTranslation('bridge');
  const { rejoin, actions } = useConnection();
  const isJoining = rejoin.kind === 'joining';
  return (
    <Button
      label={isJoining ? t('pairing.joining') : label}
      icon={Wifi}
      variant="surface"
      isCompact
      isLoading={isJoining}
      onPress={() => void actions.rejoinBridge(pairing)}
    />
  );
}
