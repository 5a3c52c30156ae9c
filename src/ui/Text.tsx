import { createContext, type ReactNode, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, fontFamilies, typography, useTheme } from './theme';

/** The largest system text scale that applies below the provider. */
export const MaxFontScaleContext = createContext(2);

/** Titles and scores are large already and stop growing at this size, in points. */
const MAX_FONT_SIZE = 40;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_FONT_SIZE / typography[variant].fontSize,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, maxFontScale)}
      // Report text is never hyphenated, because the preview must show exactly what is typed.
      android_hyphenationFrequency={variant === 'report' ? 'none' : 'normal'}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isBold && { fontFamily: fontFamilies.bold },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
