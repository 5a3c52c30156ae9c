import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SaveErrorNotice } from '../../components/StorageStates';
import { usePairingQuery, useSavePairing } from '../../state/bridge/useBridge';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';

/** Names the paired bridge and lets the user forget it. */
export function StoredPairing(): ReactNode {
  const { t } = useTranslation('bridge');
  const { data: pairing, isError } = usePairingQuery();
  const savePairing = useSavePairing();
  const [isConfirming, setIsConfirming] = useState(false);
  if (isError) {
    return (
      <Notice
        tone="danger"
        icon={CircleAlert}
        title={t('pairing.loadError')}
        message={t('pairing.loadErrorMessage')}
      />
    );
  }
  if (!pairing) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('pairing.forget')}
          subtitle={t('otherBridge.pairedName', { name: pairing.ssid })}
          icon={Unlink}
          tone="danger"
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {savePairing.isError && <SaveErrorNotice />}
      {isConfirming && (
        <ConfirmSheet
          title={t('pairing.forgetTitle', { name: pairing.ssid })}
          message={t('pairing.forgetMessage')}
          confirmLabel={t('pairing.forgetConfirm')}
          isDestructive
          onConfirm={() => savePairing.mutate(null)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
