import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../state/appContext';
import { useHasRun } from '../state/run/useRun';
import { Button, type ButtonProps } from '../ui/Button';
import { ConfirmSheet } from './ConfirmSheet';

/** Opens the system settings. During a run it asks first, because iOS ends the app when a permission changes. */
export function OpenSettingsButton(props: Pick<ButtonProps, 'variant' | 'isCompact'>): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const hasRun = useHasRun();
  const [isConfirming, setIsConfirming] = useState(false);
  const openSettings = (): void => void system.openAppSettings();
  return (
    <>
      <Button
        {...props}
        label={t('openSettings')}
        icon={Settings}
        onPress={hasRun ? () => setIsConfirming(true) : openSettings}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('openSettingsWarning.title')}
          message={t('openSettingsWarning.message')}
          confirmLabel={t('openSettingsWarning.confirm')}
          isDestructive
          onConfirm={openSettings}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
