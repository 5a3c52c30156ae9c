import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cpu from 'lucide-react-native/icons/cpu';
import FileCheck from 'lucide-react-native/icons/file-check';
import Info from 'lucide-react-native/icons/info';
import Plug from 'lucide-react-native/icons/plug';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressCard } from '../../components/bridge/ProgressCard';
import { useBridgeName } from '../../components/bridge/useBridgeName';
import { LoadingState } from '../../components/StorageStates';
import type { FirmwareFile, FirmwareUpdate } from '../../services/bridge/firmwareUpdate';
import { useBridgeStatus } from '../../state/bridge/useBridge';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Hint } from '../../ui/Hint';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

function VersionComparison({ file }: { file: FirmwareFile }): ReactNode {
  const { t } = useTranslation('bridge');
  const installedVersion = useBridgeStatus()?.fw;
  return (
    <>
      <Card>
        <Text role="heading" variant="heading">
          {t('firmware.question', { name: useBridgeName() })}
        </Text>
        <Row wraps gap="xl">
          <View>
            <Hint>{t('firmware.installed')}</Hint>
            <Text variant="title" color="textSecondary">
              {installedVersion ?? '–'}
            </Text>
          </View>
          <Icon source={ArrowRight} color="textSecondary" />
          <View>
            <Hint>{t('firmware.inFile')}</Hint>
            <Text variant="title" color="accent">
              {file.version}
            </Text>
          </View>
        </Row>
        <Hint icon={FileCheck}>{file.name}</Hint>
      </Card>
      {file.version === installedVersion ? (
        <Notice tone="accent" icon={Info} title={t('firmware.alreadyInstalled')} />
      ) : (
        <Hint icon={Plug}>{t('firmware.keepPowered')}</Hint>
      )}
    </>
  );
}

export function FirmwareProgress({ update }: { update: FirmwareUpdate }): ReactNode {
  const { t } = useTranslation('bridge');
  switch (update.phase) {
    case 'idle':
    case 'checking':
      return <EmptyState icon={Cpu} title={t('firmware.introTitle')} message={t('firmware.intro')} />;
    case 'selected':
      return <VersionComparison file={update.file} />;
    case 'uploading':
      return (
        <>
          <ProgressCard
            fraction={update.fraction}
            caption={t('firmware.uploading', { version: update.version })}
          />
          <Hint icon={Plug}>{t('firmware.keepPowered')}</Hint>
        </>
      );
    case 'restarting':
      return (
        <EmptyState
          icon={RefreshCw}
          title={t('firmware.restarting')}
          message={t('firmware.restartingMessage', { version: update.version })}
        >
          <LoadingState />
        </EmptyState>
      );
    case 'done':
      return (
        <EmptyState
          icon={Check}
          tone="success"
          title={t('firmware.done', { version: update.version })}
          message={t('firmware.doneMessage')}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={t(`firmware.failures.${update.failure}.title`)}
          message={t(`firmware.failures.${update.failure}.message`)}
        />
      );
  }
}
