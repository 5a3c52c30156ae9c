import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../ui/theme';
import { Drawing, DrawingLabel } from '../Drawing';

/** One horizontal unit is 2 ms, so the drawn intervals lie within the reference values. */
const WIDTH = 326;
const HEIGHT = 234;
const BASELINE_Y = 124;
const X = { pStart: 26, qrsStart: 108, qrsEnd: 154, tStart: 208, tEnd: 300 };

const TRACE_PATH = [
  `M2 ${BASELINE_Y} H${X.pStart}`,
  'c9 0 12 -17 23 -17 s14 17 23 17',
  `H${X.qrsStart}`,
  'l8 12 l14 -112 l14 128 l10 -28',
  `H${X.tStart}`,
  'c24 0 34 -36 53 -36 s22 36 39 36',
  `H${WIDTH - 2}`,
].join(' ');

const WAVE_LABELS = [
  { text: 'P', x: 49, y: 94 },
  { text: 'Q', x: 117, y: 150 },
  { text: 'R', x: 130, y: 10 },
  { text: 'S', x: 144, y: 165 },
  { text: 'T', x: 261, y: 75 },
];

const INTERVAL_HEIGHT = 24;
const INTERVALS = [
  { text: 'PQ', start: X.pStart, end: X.qrsStart, y: 180 },
  { text: 'QRS', start: X.qrsStart, end: X.qrsEnd, y: 180 },
  { text: 'ST', start: X.qrsEnd, end: X.tStart, y: 180 },
  { text: 'QT', start: X.qrsStart, end: X.tEnd, y: 208 },
];

export function EcgBeat(): ReactNode {
  const { t } = useTranslation('tools');
  const { colors } = useTheme();
  return (
    <Drawing label={t('ecgReference.drawing')} width={WIDTH} height={HEIGHT} maxScale={1.3}>
      {INTERVALS.map((interval) => (
        <IntervalBar key={interval.text} {...interval} />
      ))}
      <Path
        d={TRACE_PATH}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {WAVE_LABELS.map((label) => (
        <DrawingLabel key={label.text} {...label} color="text" isBold />
      ))}
    </Drawing>
  );
}

function IntervalBar({ text, start, end, y }: (typeof INTERVALS)[number]): ReactNode {
  const { colors } = useTheme();
  const guidePath = [start, end].map((x) => `M${x} ${BASELINE_Y} V${y + INTERVAL_HEIGHT}`).join(' ');
  return (
    <>
      <Rect
        x={start + 2}
        y={y}
        width={end - start - 4}
        height={INTERVAL_HEIGHT}
        rx={6}
        fill={colors.accentSubtle}
      />
      <Path d={guidePath} stroke={colors.border} strokeWidth={1} strokeDasharray="2 3" />
      <DrawingLabel x={(start + end) / 2} y={y + INTERVAL_HEIGHT / 2} text={text} color="accent" isBold />
    </>
  );
}
