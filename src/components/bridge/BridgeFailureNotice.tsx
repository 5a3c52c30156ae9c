import ArrowBigUpDash from 'lucide-react-native/icons/arrow-big-up-dash';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BridgeFailure } from '../../domain/bridge/bridgeFailure';
import type { IconSource } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';

export const FAILURE_ICONS: Record<BridgeFailure, IconSource> = {
  unreachable: WifiOff,
  timeout: WifiOff,
  connectionLost: WifiOff,
  restarted: RefreshCw,
  busy: Hourglass,
  usbDisconnected: Unplug,
  capsLockOn: ArrowBigUpDash,
  stopped: Pause,
  suspended: Pause,
  rejected: CircleAlert,
};

export function BridgeFailureNotice({
  failure,
  children,
}: PropsWithChildren<{ failure: BridgeFailure }>): ReactNode {
  const { t } = useTranslation('bridge');
  return (
    <Notice
      tone="warning"
      icon={FAILURE_ICONS[failure]}
      title={t(`failures.${failure}.title`)}
      message={t(`failures.${failure}.message`)}
    >
      {children}
    </Notice>
  );
}
