import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasRun } from '../../state/run/useRun';
import { Button, type ButtonProps } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { OpenSettingsButton } from '../OpenSettingsButton';
import type { CameraStatus } from './useCameraAccess';

export type ManualAlternative = Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;

interface CameraUnavailableStateProps {
  status: Exclude<CameraStatus, 'granted' | 'checking'>;
  manualAlternative?: ManualAlternative;
  onRequestAccess: () => void;
}

function RecoveryButtons({
  status,
  variant,
  onRequestAccess,
}: Omit<CameraUnavailableStateProps, 'manualAlternative'> & Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  switch (status) {
    case 'failed':
      return <Button label={t('common:retry')} variant={variant} onPress={onRequestAccess} />;
    case 'blocked':
      return <OpenSettingsButton variant={variant} />;
    case 'denied':
    case 'undetermined':
      return (
        <>
          <Button label={t('camera.allow')} icon={Camera} variant={variant} onPress={onRequestAccess} />
          <OpenSettingsButton variant="secondary" />
        </>
      );
  }
}

/** During a run the manual alternative comes first, because iOS ends the app when a permission changes. */
export function CameraUnavailableState({
  manualAlternative,
  ...recoveryProps
}: CameraUnavailableStateProps): ReactNode {
  const { t } = useTranslation('scanner');
  const hasRun = useHasRun();
  const reason = recoveryProps.status === 'failed' ? 'failure' : 'noPermission';
  return (
    <EmptyState
      icon={CameraOff}
      tone="caution"
      title={t(`camera.${reason}.title`)}
      message={t(`camera.${reason}.message`)}
    >
      {manualAlternative && hasRun && <Button icon={Keyboard} {...manualAlternative} />}
      <RecoveryButtons {...recoveryProps} variant={manualAlternative && hasRun ? 'secondary' : 'primary'} />
      {manualAlternative && !hasRun && <Button icon={Keyboard} variant="secondary" {...manualAlternative} />}
    </EmptyState>
  );
}
