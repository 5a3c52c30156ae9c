import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { Column, layoutStyles, Row } from '../../../ui/Layout';
import { radii, spacing, useTheme } from '../../../ui/theme';

const ROWS = [
  { icon: Check, tone: 'success', titleWidth: '54%', textWidth: '34%' },
  { icon: TriangleAlert, tone: 'warning', titleWidth: '42%', textWidth: '64%' },
  { icon: Minus, tone: 'neutral', titleWidth: '60%', textWidth: '28%' },
] as const;

export function FindingsIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <RowGroup>
        {ROWS.map(({ icon, tone, titleWidth, textWidth }) => (
          <Row key={tone} style={styles.row}>
            <Column gap="sm" style={layoutStyles.fill}>
              <View
                style={[styles.bar, styles.titleBar, { width: titleWidth, backgroundColor: colors.border }]}
              />
              <View style={[styles.bar, { width: textWidth, backgroundColor: colors.divider }]} />
            </Column>
            <IconTile icon={icon} tone={tone} size={36} />
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { marginHorizontal: spacing.xxl, marginBottom: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  bar: { height: 8, borderRadius: radii.pill },
  titleBar: { opacity: 0.55 },
});
