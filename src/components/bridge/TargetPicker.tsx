import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TARGET_OS_VALUES } from '../../domain/settings';
import { useSaveSettings, useSettings } from '../../state/useSettings';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import { SaveErrorNotice } from '../StorageStates';

export function TargetPicker(): ReactNode {
  const { t } = useTranslation('bridge');
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <>
      <Card style={styles.card}>
        <SegmentedControl
          label={t('target.title')}
          options={TARGET_OS_VALUES.map((value) => ({ value, label: t(`target.names.${value}`) }))}
          value={settings.targetOs}
          onChange={(targetOs) => {
            // The key swap corrects one device, so it does not carry over to another.
            if (targetOs !== settings.targetOs) {
              saveSettings.mutate({ targetOs, swapIsoKeys: false });
            }
          }}
        />
      </Card>
      {saveSettings.isError && <SaveErrorNotice />}
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.sm } });
