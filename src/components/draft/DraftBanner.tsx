import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasRun } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { layoutStyles, Row } from '../../ui/Layout';
import { radii, spacing, useTheme } from '../../ui/theme';
import { CountdownButton } from './CountdownButton';
import { DiscardButton } from './DiscardButton';

/** The active draft in one line. */
export function DraftBanner(): ReactNode {
  const { t } = useTranslation('draft');
  const { colors } = useTheme();
  if (!useHasRun()) {
    return null;
  }
  return (
    <View style={layoutStyles.page}>
      <Row gap="xs" wraps style={[styles.banner, { backgroundColor: colors.accent }]}>
        <View style={styles.countdown}>
          <CountdownButton variant="banner" />
        </View>
        <DiscardButton isCompact />
        <Button
          label={t('resume')}
          variant="surface"
          isCompact
          onPress={() => router.navigate('/run')}
          style={layoutStyles.grow}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm, padding: spacing.xs, borderRadius: radii.card },
  countdown: { flexGrow: 20, paddingLeft: spacing.sm },
});
