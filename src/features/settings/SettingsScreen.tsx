import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SpeedPicker } from '../../components/bridge/SpeedPicker';
import { StackHeader } from '../../components/StackHeader';
import { SaveErrorNotice } from '../../components/StorageStates';
import { useServices } from '../../state/appContext';
import { useSaveSettings } from '../../state/useSettings';
import { Card, RowGroup } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenContent } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { LifetimeCard } from './LifetimeCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'terms']);
  const { appVersion } = useServices();
  const saveSettings = useSaveSettings();
  return (
    <Screen
      header={<StackHeader title={t('common:settings')} />}
      footer={saveSettings.isError && <SaveErrorNotice />}
    >
      <ScreenContent>
        <SectionLabel>{t('lifetime.title')}</SectionLabel>
        <LifetimeCard onChange={(draftTtlMin) => saveSettings.mutate({ draftTtlMin })} />

        <SectionLabel>{t('speed.title')}</SectionLabel>
        <Card>
          <SpeedPicker onChange={(delayMs) => saveSettings.mutate({ typeDelayMs: delayMs })} />
          <Hint>{t('speed.explanation')}</Hint>
        </Card>

        <SectionLabel>{t('about')}</SectionLabel>
        <RowGroup>
          <ListRow
            icon={ScrollText}
            title={t('terms:title')}
            subtitle={t('terms:version', { version: appVersion })}
            onPress={() => router.navigate('/terms')}
          />
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
