import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SaveErrorNotice } from '../../components/StorageStates';
import { useDeferredShareLink } from '../../components/useDeferredShareLink';
import { useServices } from '../../state/appContext';
import { useSaveSettings, useSettings } from '../../state/useSettings';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Hint';
import { IconTile } from '../../ui/IconTile';
import { Column } from '../../ui/Layout';
import { Screen, ScreenContent } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { TermsClauses } from './TermsClauses';

/** Renders `children`, and with them any route, only once the terms of the installed version are accepted. */
export function TermsGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation(['terms', 'common']);
  const { appVersion } = useServices();
  const { acceptedTermsVersion } = useSettings();
  const saveSettings = useSaveSettings();
  const isAccepted = acceptedTermsVersion === appVersion;
  useDeferredShareLink(isAccepted);

  if (isAccepted) {
    return children;
  }

  const footer = (
    <>
      {saveSettings.isError && <SaveErrorNotice />}
      <Button
        label={t('accept')}
        isLoading={saveSettings.isPending}
        onPress={() => saveSettings.mutate({ acceptedTermsVersion: appVersion })}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenContent>
        <Column gap="sm" style={styles.introduction}>
          <IconTile icon={ClipboardPen} size={56} />
          <Text role="heading" variant="title">
            {t('common:appName')}
          </Text>
          <Text color="textSecondary">{t('tagline')}</Text>
          <Hint>{t('version', { version: appVersion })}</Hint>
        </Column>
        <SectionLabel>{t('title')}</SectionLabel>
        <TermsClauses />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingTop: spacing.xl, paddingHorizontal: spacing.xs } });
