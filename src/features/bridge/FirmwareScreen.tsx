import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BridgeRow } from '../../components/bridge/BridgeSummary';
import { UnreachableNotice } from '../../components/bridge/UnreachableNotice';
import { navigateBack } from '../../components/navigation';
import { StackHeader } from '../../components/StackHeader';
import { canUpdateFirmware } from '../../domain/bridge/bridgeState';
import { useAppContext } from '../../state/appContext';
import type { FirmwareState } from '../../state/bridge/firmwareStore';
import { useBridgeStatus, useConnection } from '../../state/bridge/useBridge';
import { useStatusPolling } from '../../state/bridge/useStatusPolling';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { Screen, ScreenContent } from '../../ui/Screen';
import { FirmwareProgress } from './FirmwareProgress';

function FirmwareButtons({ update, actions }: FirmwareState): ReactNode {
  const { t } = useTranslation(['bridge', 'common']);
  const { link, activity } = useConnection();
  const status = useBridgeStatus();
  const canUpdate = canUpdateFirmware(link, activity);
  const pickFile = (): void => void actions.pickFile();
  if (update.phase === 'done') {
    return <Button label={t('common:done')} onPress={navigateBack} />;
  }
  return (
    <>
      {!canUpdate && <Hint>{t('firmware.requirement')}</Hint>}
      {update.phase === 'selected' ? (
        <>
          <Button
            label={t('firmware.install')}
            // With equal versions, the status could not tell an update from a rollback.
            isDisabled={!canUpdate || update.file.version === status?.fw}
            onPress={() => void actions.installFile({ bridgeName: status?.bridgeName })}
          />
          <Button label={t('firmware.pickOther')} variant="plain" isCompact onPress={pickFile} />
        </>
      ) : (
        <Button
          label={t('firmware.pick')}
          icon={FileUp}
          isDisabled={!canUpdate}
          isLoading={update.phase === 'checking'}
          onPress={pickFile}
        />
      )}
    </>
  );
}

export function FirmwareScreen(): ReactNode {
  const { t } = useTranslation('bridge');
  const { update, actions } = useStore(useAppContext().bridgeStores.firmwareStore);
  const status = useBridgeStatus();
  const isInstalling = update.phase === 'uploading' || update.phase === 'restarting';
  useStatusPolling();
  useEffect(() => () => actions.resetUpdate(), [actions]);
  return (
    <Screen
      header={<StackHeader title={t('firmware.title')} />}
      footer={!isInstalling && <FirmwareButtons update={update} actions={actions} />}
    >
      <ScreenContent>
        <RowGroup>
          <BridgeRow subtitle={status && t('firmware.installedVersion', { version: status.fw })} />
        </RowGroup>
        <UnreachableNotice />
        <FirmwareProgress update={update} />
      </ScreenContent>
    </Screen>
  );
}
