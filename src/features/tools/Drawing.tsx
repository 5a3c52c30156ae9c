import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg, Text } from 'react-native-svg';
import { type ColorName, fontFamilies, typography, useTheme } from '../../ui/theme';

interface DrawingProps extends PropsWithChildren {
  /** Describes the drawing to screen readers. */
  label: string;
  width: number;
  height: number;
  maxScale: number;
}

/** An SVG canvas of `width` by `height` units that scales with the available width. */
export function Drawing({ label, width, height, maxScale, children }: DrawingProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { maxWidth: width * maxScale }]}>
      <View aria-hidden style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

interface DrawingLabelProps {
  x: number;
  y: number;
  text: string;
  color?: ColorName;
  isBold?: boolean;
}

/** Half the height of a capital letter. */
const BASELINE_OFFSET = 5;

/** Text that is centred on `x` and `y`. */
export function DrawingLabel({ x, y, text, color = 'textSecondary', isBold }: DrawingLabelProps): ReactNode {
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor="middle"
      fill={useTheme().colors[color]}
      fontSize={typography.caption.fontSize}
      fontFamily={isBold ? fontFamilies.bold : fontFamilies.regular}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', alignSelf: 'center' } });
