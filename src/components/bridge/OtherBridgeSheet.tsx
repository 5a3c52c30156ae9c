import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BridgeIdentity } from '../../domain/bridge/pairing';
import { ConfirmSheet } from '../ConfirmSheet';

interface OtherBridgeSheetProps {
  bridge: BridgeIdentity;
  onConfirm: () => void;
  onClose: () => void;
}

export function OtherBridgeSheet({ bridge, ...handlers }: OtherBridgeSheetProps): ReactNode {
  const { t } = useTranslation('bridge');
  const name = bridge.bridgeName ?? t('defaultName');
  return (
    <ConfirmSheet
      title={t('otherBridge.title')}
      message={t('otherBridge.message', { name })}
      confirmLabel={t('otherBridge.confirm', { name })}
      isDestructive
      {...handlers}
    />
  );
}
