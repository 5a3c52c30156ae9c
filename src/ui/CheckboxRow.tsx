import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { layoutStyles } from './Layout';
import { Text } from './Text';
import { radii, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  /** Shown below the subtitle, inside the pressable area, so it must hold no control. */
  children?: ReactNode;
  /** A control beside the pressable area. */
  accessory?: ReactNode;
}

export function CheckboxRow({
  title,
  subtitle,
  isChecked,
  onChange,
  isDisabled,
  children,
  accessory,
}: CheckboxRowProps): ReactNode {
  const { colors } = useTheme();
  const boxColors = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.border };
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={() => onChange(!isChecked)}
        style={styles.pressableArea}
      >
        <View style={[styles.box, boxColors]}>
          {isChecked && <Icon source={Check} color="onAccent" size={20} />}
        </View>
        <View style={layoutStyles.fill}>
          <Text isBold>{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  pressableArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.badge,
  },
});
