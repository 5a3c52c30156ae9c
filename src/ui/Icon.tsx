import { type ComponentType, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useTheme } from './theme';

/** A Lucide icon, imported by path. */
export type IconSource = ComponentType<{ size?: number; color?: string }>;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

/** Memoised, because an icon is a tree of SVG elements that most renders of its parent leave unchanged. */
export const Icon = memo(function Icon({
  source: Source,
  color = 'accent',
  size = 22,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} />
    </View>
  );
});
