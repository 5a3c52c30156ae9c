import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasRun } from '../../state/run/useRun';
import { Button, type ButtonProps } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Hint } from '../../ui/Hint';
import { Column } from '../../ui/Layout';
import { OpenSettingsButton } from '../OpenSettingsButton';
import type { CameraStatus } from './useCameraAccess';

export type ManualAlternative = Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;

interface CameraUnavailableStateProps {
  status: Exclude<CameraStatus, 'granted' | 'checking'>;
  manualAlternative?: ManualAlternative;
  isCompact?: boolean;
  onRequestAccess: () => void;
}

function CameraActions({
  status,
  manualAlternative,
  isCompact,
  onRequestAccess,
}: CameraUnavailableStateProps): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  // iOS ends the app when a permission changes, which would wipe the run.
  const isManualFirst = useHasRun() && manualAlternative !== undefined;
  const firstVariant = isCompact ? 'secondary' : 'primary';
  const recoveryVariant = isManualFirst ? 'secondary' : firstVariant;
  const manualButton = manualAlternative && (
    <Button
      icon={Keyboard}
      variant={isManualFirst ? firstVariant : 'secondary'}
      isCompact={isCompact}
      {...manualAlternative}
    />
  );
  return (
    <>
      {isManualFirst && manualButton}
      {status !== 'blocked' && (
        <Button
          label={t(status === 'failed' ? 'common:retry' : 'camera.allow')}
          icon={Camera}
          variant={recoveryVariant}
          isCompact={isCompact}
          onPress={onRequestAccess}
        />
      )}
      {status !== 'failed' && (
        <OpenSettingsButton
          variant={status === 'blocked' ? recoveryVariant : 'secondary'}
          isCompact={isCompact}
        />
      )}
      {!isManualFirst && manualButton}
    </>
  );
}

export function CameraUnavailableState(props: CameraUnavailableStateProps): ReactNode {
  const { t } = useTranslation('scanner');
  const reason = props.status === 'failed' ? 'failure' : 'noPermission';
  const title = t(`camera.${reason}.title`);
  return props.isCompact ? (
    <Card>
      <Hint icon={CameraOff}>{title}</Hint>
      <Column gap="sm">
        <CameraActions {...props} />
      </Column>
    </Card>
  ) : (
    <EmptyState icon={CameraOff} tone="caution" title={title} message={t(`camera.${reason}.message`)}>
      <CameraActions {...props} />
    </EmptyState>
  );
}
