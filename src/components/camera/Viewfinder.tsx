import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { darkTheme } from '../../ui/theme';

const HEIGHT = 100;
const WIDTHS = { square: 100, wide: 190 };
const STROKE_MARGIN = 3;

function createCornerPath(width: number): string {
  return [
    'M0 20 v-12 q0 -8 8 -8 h12',
    `M${width} 20 v-12 q0 -8 -8 -8 h-12`,
    `M0 ${HEIGHT - 20} v12 q0 8 8 8 h12`,
    `M${width} ${HEIGHT - 20} v12 q0 8 -8 8 h-12`,
  ].join(' ');
}

/** Four corners that fill the parent. They are light with a dark outline, to show on any camera image. */
export function Viewfinder({ shape }: { shape: keyof typeof WIDTHS }): ReactNode {
  const width = WIDTHS[shape];
  const path = createCornerPath(width);
  const viewBox = [-STROKE_MARGIN, -STROKE_MARGIN, width + 2 * STROKE_MARGIN, HEIGHT + 2 * STROKE_MARGIN];
  return (
    <Svg width="100%" height="100%" viewBox={viewBox.join(' ')} fill="none" strokeLinecap="round">
      <Path d={path} stroke={darkTheme.colors.scrim} strokeWidth={6} vectorEffect="non-scaling-stroke" />
      <Path d={path} stroke={darkTheme.colors.text} strokeWidth={4} vectorEffect="non-scaling-stroke" />
    </Svg>
  );
}
