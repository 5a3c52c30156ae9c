import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { ECG_AXIS_BANDS, type EcgAxisResult } from '../../../domain/scores/ecgAxis';
import { formatScoreTotal } from '../../../domain/scores/formatScore';
import { useLanguage } from '../../../state/useLanguage';
import { useTheme } from '../../../ui/theme';
import { Drawing, DrawingLabel } from '../Drawing';

const WIDTH = 326;
const HEIGHT = 290;
const CENTER = { x: WIDTH / 2, y: 137 };
const RING_RADIUS = 104;
const RING_WIDTH = 18;
const INNER_RADIUS = 90;
const LABEL_RADIUS = { x: 141, y: 128 };
const LABEL_LINE_HEIGHT = 16;
const BAND_GAP_DEGREES = 1;

/** The direction of each lead's positive pole, and the band limits that no lead marks. */
const DIRECTIONS = [
  { degrees: -150, angle: '−150°', lead: 'aVR' },
  { degrees: -90, angle: '−90°' },
  { degrees: -30, angle: '−30°', lead: 'aVL' },
  { degrees: 0, angle: '0°', lead: 'I' },
  { degrees: 60, angle: '+60°', lead: 'II' },
  { degrees: 90, angle: '+90°', lead: 'aVF' },
  { degrees: 120, angle: '+120°', lead: 'III' },
  { degrees: 180, angle: '180°' },
];

/** 0° points right and positive angles turn clockwise, in the hexaxial system as in SVG. */
function getPoint(degrees: number, radiusX: number, radiusY = radiusX): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return { x: CENTER.x + radiusX * Math.cos(radians), y: CENTER.y + radiusY * Math.sin(radians) };
}

function createArcPath(minDegrees: number, maxDegrees: number): string {
  const start = getPoint(minDegrees + BAND_GAP_DEGREES, RING_RADIUS);
  const end = getPoint(maxDegrees - BAND_GAP_DEGREES, RING_RADIUS);
  return `M${start.x} ${start.y} A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

function createDiameterPath(degrees: number): string {
  const start = getPoint(degrees, INNER_RADIUS);
  const end = getPoint(degrees + 180, INNER_RADIUS);
  return `M${start.x} ${start.y} L${end.x} ${end.y}`;
}

export function HexaxialCircle({ axis }: { axis: EcgAxisResult | undefined }): ReactNode {
  const { t } = useTranslation('tools');
  const { colors } = useTheme();
  const language = useLanguage();
  const label = axis
    ? t('ecgAxis.circleWithAxis', { angle: formatScoreTotal({ tool: 'ecgAxis', ...axis }, language) })
    : t('ecgAxis.circle');
  return (
    <Drawing label={label} width={WIDTH} height={HEIGHT} maxScale={1.1}>
      {ECG_AXIS_BANDS.map(({ band, min, max }) => (
        <Path
          key={band}
          d={createArcPath(min, max)}
          fill="none"
          stroke={band === axis?.band ? colors.accent : colors.divider}
          strokeWidth={RING_WIDTH}
        />
      ))}
      <Directions />
      {axis && <AxisArrow degrees={axis.total} />}
      <Circle cx={CENTER.x} cy={CENTER.y} r={6} fill={axis ? colors.text : colors.border} />
    </Drawing>
  );
}

function Directions(): ReactNode {
  const { colors } = useTheme();
  return DIRECTIONS.map(({ degrees, angle, lead }) => {
    const { x, y } = getPoint(degrees, LABEL_RADIUS.x, LABEL_RADIUS.y);
    if (!lead) {
      return <DrawingLabel key={degrees} x={x} y={y} text={angle} />;
    }
    // The two lines extend away from the ring: upwards above it and downwards below it.
    const leadY = y + ((Math.sign(degrees) - 1) * LABEL_LINE_HEIGHT) / 2;
    return (
      <Fragment key={degrees}>
        <Path d={createDiameterPath(degrees)} stroke={colors.divider} strokeWidth={1.5} />
        <DrawingLabel x={x} y={leadY} text={lead} color="text" isBold />
        <DrawingLabel x={x} y={leadY + LABEL_LINE_HEIGHT} text={angle} />
      </Fragment>
    );
  });
}

function AxisArrow({ degrees }: { degrees: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${CENTER.x} ${CENTER.y}) rotate(${degrees})`}>
      <Path d={`M0 0 H${INNER_RADIUS - 12}`} stroke={colors.text} strokeWidth={4} />
      <Path d={`M${INNER_RADIUS + 2} 0 l-17 -8 v16 z`} fill={colors.text} />
    </G>
  );
}
