import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { spacing, useTheme } from '../../../ui/theme';
import { FullReport } from './FullReport';

/** The preview beside the form on a tablet. */
export function ReportPane(): ReactNode {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  return (
    <View style={[styles.pane, { borderColor: colors.divider }]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {t('preview.title')}
      </Text>
      <ScrollView contentContainerStyle={styles.content}>
        <FullReport />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { width: '42%', paddingHorizontal: spacing.lg, borderLeftWidth: 1 },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.md, paddingBottom: 18 },
  content: { paddingBottom: spacing.xl },
});
