import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BridgeFailure } from '../../domain/bridge/bridgeFailure';
import { isOtherBridge } from '../../domain/bridge/pairing';
import { useBridgeStatus, useConnection, usePairingQuery } from '../../state/bridge/useBridge';
import { Notice } from '../../ui/Notice';
import { BridgeFailureNotice } from './BridgeFailureNotice';
import { UnreachableNotice } from './UnreachableNotice';

interface ConnectionNoticesProps {
  /** Why the last attempt typed nothing. */
  failure?: BridgeFailure;
}

/** Whatever keeps the bridge from typing, with its remedy. */
export function ConnectionNotices({ failure }: ConnectionNoticesProps): ReactNode {
  const { t } = useTranslation('bridge');
  const status = useBridgeStatus();
  const isIdle = useConnection().activity === 'idle';
  const pairing = usePairingQuery().data;
  // These two follow the current status, so that they disappear once they are fixed.
  const isShownByStatus =
    failure === 'unreachable' || (failure === 'usbDisconnected' && status?.usbConnected !== undefined);
  return (
    <>
      <UnreachableNotice />
      {status?.usbConnected === false && <BridgeFailureNotice failure="usbDisconnected" />}
      {status?.state === 'error' && failure !== 'rejected' && <BridgeFailureNotice failure="rejected" />}
      {failure && !isShownByStatus && <BridgeFailureNotice failure={failure} />}
      {isIdle && status && pairing && isOtherBridge(status, pairing) && (
        <Notice
          tone="caution"
          icon={TriangleAlert}
          title={t('otherBridge.title')}
          message={t('otherBridge.pairedName', { name: pairing.ssid })}
        />
      )}
    </>
  );
}
