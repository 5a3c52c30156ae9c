import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';
import { layoutStyles } from './Layout';
import { Text } from './Text';
import { spacing } from './theme';
import { Touchable } from './Touchable';

interface RowLabelProps {
  title: string;
  subtitle?: string;
  /** Shown below the subtitle, inside the pressable area, so it must hold no control. */
  children?: ReactNode;
}

export function RowLabel({ title, subtitle, children }: RowLabelProps): ReactNode {
  return (
    <View style={layoutStyles.fill}>
      <Text isBold>{title}</Text>
      {subtitle ? (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export interface RowContentProps extends RowLabelProps {
  isDisabled?: boolean;
  /** A control beside the pressable area. */
  accessory?: ReactNode;
}

interface PressableRowProps
  extends RowContentProps, Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'> {
  leading: ReactNode;
  trailing?: ReactNode;
}

/** The layout that `ListRow` and `CheckboxRow` share. */
export function PressableRow({
  title,
  subtitle,
  children,
  isDisabled,
  accessory,
  leading,
  trailing,
  ...pressableProps
}: PressableRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable {...pressableProps} disabled={isDisabled} style={styles.pressableArea}>
        {leading}
        <RowLabel title={title} subtitle={subtitle}>
          {children}
        </RowLabel>
        {trailing}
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
});
