import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMissingPageNumbers, type ScannedPlan } from '../../domain/medication/scannedPlan';
import { Button } from '../../ui/Button';
import { layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { radii, spacing, useTheme } from '../../ui/theme';

interface MedicationPagesBannerProps {
  plan: ScannedPlan;
  onScan: () => void;
}

/** Names the missing pages of `plan`. Renders nothing for a complete plan. */
export function MedicationPagesBanner({ plan, onScan }: MedicationPagesBannerProps): ReactNode {
  const { t } = useTranslation('scanner');
  const backgroundColor = useTheme().colors.cautionSubtle;
  const missingPageNumbers = getMissingPageNumbers(plan);
  if (missingPageNumbers.length === 0) {
    return null;
  }
  const { pages, pageCount } = plan;
  return (
    <Row wraps role="alert" style={[styles.banner, { backgroundColor }]}>
      <View style={styles.text}>
        <Text color="caution" isBold>
          {t('plan.pagesRead', { count: pages.length, pageNumber: pages[0]?.pageNumber, pageCount })}
        </Text>
        <Text variant="caption" color="caution">
          {t('plan.pagesMissing', {
            count: missingPageNumbers.length,
            pageNumbers: missingPageNumbers.join(', '),
          })}
        </Text>
      </View>
      <Button
        label={t('plan.scan')}
        icon={ScanLine}
        variant="surface"
        isCompact
        onPress={onScan}
        style={layoutStyles.grow}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.sm, borderRadius: radii.card },
  // The text takes nearly all free width, so the button widens only when it wraps to its own line.
  text: { flexGrow: 1000, flexShrink: 1, paddingLeft: spacing.sm },
});
