import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BridgeFailure } from '../../domain/bridge/bridgeFailure';
import { isOtherBridge } from '../../domain/bridge/pairing';
import { useBridgeStatus, useConnection, usePairingQuery } from '../../state/bridge/useBridge';
import { Notice } from '../../ui/Notice';
import { BridgeFailureNotice } from './BridgeFailureNotice';
import { JoinFailureNotice } from './JoinFailureNotice';
import { RejoinButton } from './RejoinButton';
import { UnreachableNotice } from './UnreachableNotice';

function OtherBridgeNotice(): ReactNode {
  const { t } = useTranslation('bridge');
  const { activity, rejoin } = useConnection();
  const status = useBridgeStatus();
  const pairing = usePairingQuery().data;
  if (activity !== 'idle' || !status || !pairing || !isOtherBridge(status, pairing)) {
    return null;
  }
  const name = pairing.ssid;
  return (
    <>
      <Notice
        tone="caution"
        icon={TriangleAlert}
        title={t('otherBridge.title')}
        message={t('otherBridge.pairedName', { name })}
      >
        <RejoinButton label={t('otherBridge.joinPaired', { name })} pairing={pairing} />
      </Notice>
      {rejoin.kind === 'failed' && <JoinFailureNotice failure={rejoin.failure} />}
    </>
  );
}

interface ConnectionNoticesProps {
  /** Why the last attempt typed nothing. */
  failure?: BridgeFailure;
  /** Whether the screen already explains a lost link, so that only a failed attempt repeats it. */
  isLinkLossExplained?: boolean;
}

/** Whatever keeps the bridge from typing, with its remedy. */
export function ConnectionNotices({ failure, isLinkLossExplained }: ConnectionNoticesProps): ReactNode {
  const status = useBridgeStatus();
  // These two follow the current status, so that they disappear once they are fixed.
  const isShownByStatus =
    failure === 'unreachable' || (failure === 'usbDisconnected' && status?.usbConnected !== undefined);
  return (
    <>
      {(!isLinkLossExplained || failure === 'unreachable') && <UnreachableNotice />}
      {status?.usbConnected === false && <BridgeFailureNotice failure="usbDisconnected" />}
      {status?.state === 'error' && failure !== 'rejected' && <BridgeFailureNotice failure="rejected" />}
      {failure && !isShownByStatus && <BridgeFailureNotice failure={failure} />}
      <OtherBridgeNotice />
    </>
  );
}
