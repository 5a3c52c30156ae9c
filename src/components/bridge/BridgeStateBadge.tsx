import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type BridgeState, getBridgeState } from '../../domain/bridge/bridgeState';
import { useConnection } from '../../state/bridge/useBridge';
import { Badge } from '../../ui/Badge';
import type { IconSource } from '../../ui/Icon';
import type { Tone } from '../../ui/theme';

const STATE_APPEARANCES: Record<BridgeState, { tone: Tone; icon: IconSource }> = {
  disconnected: { tone: 'neutral', icon: WifiOff },
  connected: { tone: 'success', icon: Check },
  sending: { tone: 'accent', icon: SendHorizontal },
  updating: { tone: 'accent', icon: RefreshCw },
  error: { tone: 'danger', icon: CircleAlert },
};

export function BridgeStateBadge(): ReactNode {
  const { t } = useTranslation('bridge');
  const { link, activity } = useConnection();
  if (link.kind === 'checking') {
    return <Badge label={t('checking')} icon={Wifi} />;
  }
  const state = getBridgeState(link, activity);
  return <Badge label={t(`states.${state}`)} {...STATE_APPEARANCES[state]} />;
}
