import { router } from 'expo-router';
import Cpu from 'lucide-react-native/icons/cpu';
import Type from 'lucide-react-native/icons/type';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConnectionNotices } from '../../components/bridge/ConnectionNotices';
import { TargetPicker } from '../../components/bridge/TargetPicker';
import { TabScreen } from '../../components/TabScreen';
import { useAppContext } from '../../state/appContext';
import { useBridgeStatus, usePairingQuery } from '../../state/bridge/useBridge';
import { useStatusPolling } from '../../state/bridge/useStatusPolling';
import { RowGroup } from '../../ui/Card';
import { InlineError } from '../../ui/InlineError';
import { ListRow } from '../../ui/ListRow';
import { ScreenContent } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { ConnectionCard } from './ConnectionCard';
import { StoredPairing } from './StoredPairing';

/** Also shows the failure of an update whose screen the user has left. */
function FirmwareRow(): ReactNode {
  const { t } = useTranslation('bridge');
  const status = useBridgeStatus();
  const { update } = useStore(useAppContext().bridgeStores.firmwareStore);
  return (
    <ListRow
      title={t('firmware.title')}
      subtitle={status ? t('firmware.installedVersion', { version: status.fw }) : t('firmware.requirement')}
      icon={Cpu}
      onPress={() => router.navigate('/firmware')}
    >
      {update.phase === 'failed' && <InlineError message={t(`firmware.failures.${update.failure}.title`)} />}
    </ListRow>
  );
}

function BridgeActions(): ReactNode {
  const { t } = useTranslation('bridge');
  const pairing = usePairingQuery().data;
  return (
    <RowGroup>
      <ListRow
        title={t('test.title')}
        subtitle={t('test.subtitle')}
        icon={Type}
        onPress={() => router.navigate('/test-type')}
      />
      <FirmwareRow />
      <ListRow
        title={pairing ? t('pairing.pairOther') : t('pairing.title')}
        subtitle={t('pairing.subtitle')}
        icon={Wifi}
        onPress={() => router.navigate('/pair-bridge')}
      />
    </RowGroup>
  );
}

export function BridgeScreen(): ReactNode {
  const { t } = useTranslation(['bridge', 'common']);
  useStatusPolling();
  return (
    <TabScreen title={t('common:tabs.bridge')}>
      <ScreenContent>
        <ConnectionCard />
        <ConnectionNotices />
        <SectionLabel>{t('target.sectionLabel')}</SectionLabel>
        <TargetPicker />
        <BridgeActions />
        <StoredPairing />
      </ScreenContent>
    </TabScreen>
  );
}
