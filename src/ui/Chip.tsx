import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { type PressableProps, ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { layoutStyles } from './Layout';
import { MaxFontScaleContext, Text } from './Text';
import { BAR_MAX_FONT_SCALE, type ColorName, sizes, spacing, type Tone, tones, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ChipPalette {
  foreground: ColorName;
  background: ColorName;
  border?: ColorName;
}

const OUTLINED: ChipPalette = { foreground: 'text', background: 'surface', border: 'border' };
const PLAIN: ChipPalette = { foreground: 'text', background: 'surface' };
const FILLED: ChipPalette = { foreground: 'onAccent', background: 'accent' };

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconSource;
  onPress: () => void;
}

interface BaseChipProps
  extends ChipProps, Pick<PressableProps, 'role' | 'aria-checked' | 'aria-selected' | 'onLayout'> {
  palette: ChipPalette;
  isBold?: boolean;
}

function BaseChip({
  label,
  accessibilityLabel,
  icon,
  onPress,
  palette,
  isBold,
  ...pressableProps
}: BaseChipProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background, border = background } = palette;
  return (
    <Touchable
      {...pressableProps}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      {icon && <Icon source={icon} color={foreground} size={16} />}
      <Text variant="control" color={foreground} isBold={isBold} style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Performs an action and has no state. */
export function ActionChip(props: ChipProps): ReactNode {
  return <BaseChip {...props} palette={OUTLINED} />;
}

interface OptionChipProps extends Omit<ChipProps, 'icon'> {
  isSelected: boolean;
  role?: 'checkbox' | 'radio';
  tone?: Tone;
}

/** Selects a value. */
export function OptionChip({
  isSelected,
  role = 'checkbox',
  tone = 'accent',
  ...chipProps
}: OptionChipProps): ReactNode {
  return (
    <BaseChip
      {...chipProps}
      role={role}
      aria-checked={isSelected}
      icon={isSelected ? Check : undefined}
      isBold={isSelected}
      palette={isSelected ? { ...tones[tone], border: tones[tone].foreground } : OUTLINED}
    />
  );
}

interface TabChipProps extends ChipProps, Pick<PressableProps, 'onLayout'> {
  isSelected: boolean;
  tone?: Tone;
}

/** Selects a view or a filter. Belongs in a `TabChipBar`. */
export function TabChip({ isSelected, tone, ...chipProps }: TabChipProps): ReactNode {
  const unselectedPalette = tone ? tones[tone] : PLAIN;
  return (
    <BaseChip
      {...chipProps}
      role="tab"
      aria-selected={isSelected}
      isBold={isSelected}
      palette={isSelected ? FILLED : unselectedPalette}
    />
  );
}

export const TAB_CHIP_BAR_HEIGHT = sizes.touchTarget + spacing.sm;

export function TabChipBar({ children, ref }: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  return (
    <ScrollView
      ref={ref}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
  },
  bar: { flexGrow: 0, flexShrink: 0, width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  barContent: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
