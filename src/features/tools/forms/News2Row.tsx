import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScoreTile } from '../../../components/inserts/ScoreTile';
import { calculateNews2Points, type News2Parameter } from '../../../domain/scores/news2';
import { type CalculatorProps, useCalculatorSelector } from '../../../state/calculators/calculator';
import { InlineError } from '../../../ui/InlineError';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { sizes, spacing, type Tone } from '../../../ui/theme';

/** By points, from 0 to 3. */
const POINT_TONES: readonly Tone[] = ['neutral', 'caution', 'warning', 'danger'];

/** At the normal text size. */
const LABEL_MIN_WIDTH = 112;
const CONTROL_WIDTH = 2 * sizes.touchTarget;

interface News2RowProps extends PropsWithChildren {
  label: ReactNode;
  points: ReactNode;
  error?: string;
}

/** One parameter: its label, its control and its points. With large text the control moves below the label. */
export function News2Row({ label, points, error, children }: News2RowProps): ReactNode {
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
  return (
    <Column gap="xs" style={styles.row}>
      <Row wraps gap="xs">
        <View style={{ flexGrow: 1, flexBasis: LABEL_MIN_WIDTH * scale }}>{label}</View>
        <Row gap="xs" style={styles.control}>
          <View style={{ width: CONTROL_WIDTH * scale }}>{children}</View>
          {points}
        </Row>
      </Row>
      {error ? <InlineError message={error} /> : null}
    </Column>
  );
}

export function ParameterLabel({ name, caption }: { name: string; caption: string }): ReactNode {
  return (
    <>
      <Text isBold>{name}</Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </>
  );
}

export function PointsTile({ calculator, id }: CalculatorProps & { id: News2Parameter }): ReactNode {
  const { t } = useTranslation('tools');
  const points = useCalculatorSelector(calculator, ({ values }) => calculateNews2Points(values)[id]);
  if (points === undefined) {
    return <ScoreTile aria-hidden text="" tone="neutral" />;
  }
  return (
    <ScoreTile
      accessible
      role="img"
      aria-label={t('points', { name: t(`inputs.${id}`), count: points })}
      text={String(points)}
      tone={POINT_TONES[points] ?? 'danger'}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  control: { marginLeft: 'auto' },
});
