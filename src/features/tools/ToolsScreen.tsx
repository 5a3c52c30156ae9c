import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INSERT_SOURCE_ICONS } from '../../components/icons';
import { TabScreen } from '../../components/TabScreen';
import { CALCULATOR_IDS, type CalculatorId } from '../../domain/template/template';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ScreenContent } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radii, spacing, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Grid } from './Grid';

export function ToolsScreen(): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  return (
    <TabScreen title={t('common:tabs.tools')}>
      <ScreenContent>
        <Grid gap="md">
          {CALCULATOR_IDS.map((tool) => (
            <CalculatorTile key={tool} tool={tool} />
          ))}
        </Grid>
        <RowGroup>
          <ListRow
            icon={BookOpen}
            title={t('ecgReference.title')}
            subtitle={t('ecgReference.description')}
            onPress={() => router.navigate('/ecg-reference')}
          />
        </RowGroup>
      </ScreenContent>
    </TabScreen>
  );
}

function CalculatorTile({ tool }: { tool: CalculatorId }): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/calculator/[id]', params: { id: tool } })}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <IconTile icon={INSERT_SOURCE_ICONS[tool]} />
      <View>
        <Text variant="heading">{t(`common:insertSources.${tool}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`descriptions.${tool}`)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
});
