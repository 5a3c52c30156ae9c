import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { radii, spacing, type Tone, tones, useTheme } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { foreground, background } = tones[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    // The outer row keeps the badge at its content's width inside a column.
    <Row style={layoutStyles.shrink}>
      <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon source={icon} color={foreground} size={16} />}
        <Text variant="caption" color={foreground} isBold style={layoutStyles.shrink}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.badge },
});
