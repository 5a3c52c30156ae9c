import { useTranslation } from 'react-i18next';
import { useBridgeStatus, usePairingQuery } from '../../state/bridge/useBridge';

/** Returns the name of the bridge that answers or, while none does, of the paired one. */
export function useBridgeName(): string {
  const { t } = useTranslation('bridge');
  const status = useBridgeStatus();
  const pairing = usePairingQuery().data;
  return (status ? status.bridgeName : pairing?.ssid) ?? t('defaultName');
}
