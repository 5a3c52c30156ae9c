import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { layoutStyles } from './Layout';
import { Text } from './Text';
import { radii, sizes, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentSubtle' },
  plain: { foreground: 'accent', background: 'transparent' },
  destructive: { foreground: 'danger', background: 'dangerSubtle' },
  /** For use on a tinted or filled background. */
  surface: { foreground: 'accent', background: 'surface' },
  plainOnAccent: { foreground: 'onAccent', background: 'transparent' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where the visible text is ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, !isCompact && styles.regular, { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon source={icon} color={foreground} size={20} />}
      <Text
        variant={isCompact ? 'control' : 'body'}
        color={foreground}
        isBold
        isCentered
        style={layoutStyles.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.primaryButton, paddingHorizontal: spacing.lg, borderRadius: radii.button },
});
