import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { layoutStyles, Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { DraftBanner } from './draft/DraftBanner';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** Controls before the settings button. */
  actions?: ReactNode;
  /** False on the tab that shows the draft in its own content. */
  hasDraftBanner?: boolean;
}

/** The frame of a tab: its title, the settings button and the draft banner. */
export function TabScreen({ title, actions, hasDraftBanner = true, children }: TabScreenProps): ReactNode {
  const { t } = useTranslation();
  const header = (
    <>
      <Row gap="xs" style={[layoutStyles.page, styles.header]}>
        <Text role="heading" variant="title" numberOfLines={1} style={layoutStyles.fill}>
          {title}
        </Text>
        {actions}
        <IconButton icon={Settings} label={t('settings')} onPress={() => router.navigate('/settings')} />
      </Row>
      {hasDraftBanner && <DraftBanner />}
    </>
  );
  return <Screen header={header}>{children}</Screen>;
}

const styles = StyleSheet.create({
  header: { paddingRight: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
