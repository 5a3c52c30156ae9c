import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { IconTile } from './IconTile';
import { layoutStyles } from './Layout';
import { Text } from './Text';
import { spacing, type Tone } from './theme';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

/** With large text the title needs the icon's room. */
const ICON_MIN_WIDTH = 270;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  tone?: Tone;
  onPress: () => void;
  isDisabled?: boolean;
  /** Shown below the subtitle, such as a badge. */
  children?: ReactNode;
  /** A control beside the pressable area. It replaces the chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  isDisabled,
  children,
  accessory,
}: ListRowProps): ReactNode {
  const hasRoomForIcon = !useIsNarrow(ICON_MIN_WIDTH);
  return (
    <View style={styles.row}>
      <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.pressableArea}>
        {icon && hasRoomForIcon && <IconTile icon={icon} tone={tone} />}
        <View style={layoutStyles.fill}>
          <Text isBold>{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {!accessory && <Icon source={ChevronRight} color="textSecondary" />}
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
