import type { ReactNode } from 'react';
import Svg, { Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

const MODULE_COUNT = 22;

/** A fixed pattern that looks random. */
function isModuleDark(column: number, row: number): boolean {
  return Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43758.5453) % 1 > 0.5;
}

const MATRIX_PATH = Array.from({ length: MODULE_COUNT ** 2 }, (_, index) => {
  const column = index % MODULE_COUNT;
  const row = Math.floor(index / MODULE_COUNT);
  const isFinderEdge = column === 0 || row === MODULE_COUNT - 1;
  return isFinderEdge || isModuleDark(column, row) ? `M${column * 3 - 33} ${row * 3 - 33}h3v3h-3z` : '';
}).join('');

const BARS_PATH = Array.from({ length: 26 }, (_, index) => {
  const width = isModuleDark(index, 1) ? 3.2 : 1.3;
  return `M${index * 5 - 64} -22h${width}v44h-${width}z`;
}).join('');

export function TableSurface({ isLit }: { isLit: boolean }): ReactNode {
  return (
    <Svg width="100%" height="100%" aria-hidden>
      <Defs>
        <RadialGradient id="tableLight" cx="50%" cy="40%" r="75%">
          <Stop offset="0" stopColor={isLit ? '#A39682' : '#5C564D'} />
          <Stop offset="1" stopColor="#1B1A18" />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#tableLight)" />
    </Svg>
  );
}

/** A tilted paper label whose code is decorative. */
export function PrintedCode({ isBarcode, isLit }: { isBarcode: boolean; isLit: boolean }): ReactNode {
  const width = isBarcode ? 196 : 106;
  const paperWidth = isBarcode ? 160 : 82;
  const paperHeight = isBarcode ? 72 : 82;
  return (
    <Svg width="100%" height="100%" viewBox={`${-width / 2} -53 ${width} 106`} aria-hidden>
      <G transform="rotate(-3)">
        <Rect
          x={-paperWidth / 2}
          y={-paperHeight / 2}
          width={paperWidth}
          height={paperHeight}
          rx={2}
          fill={isLit ? '#FFFDF6' : '#CFCBC0'}
        />
        <Path d={isBarcode ? BARS_PATH : MATRIX_PATH} fill="#26241F" />
      </G>
    </Svg>
  );
}
