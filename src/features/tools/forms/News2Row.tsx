import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScoreTile } from '../../../components/inserts/ScoreTile';
import { InlineError } from '../../../ui/InlineError';
import { Column, layoutStyles, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { spacing, type Tone } from '../../../ui/theme';

/** By points, from 0 to 3. */
const POINT_TONES: readonly Tone[] = ['neutral', 'caution', 'warning', 'danger'];

/** The width of the control and the points together, at the normal text size. */
const CONTROL_WIDTHS = { number: 140, toggle: 190 };

interface News2RowProps extends PropsWithChildren {
  name: string;
  caption?: string;
  /** A control beside the name. */
  accessory?: ReactNode;
  controlSize: keyof typeof CONTROL_WIDTHS;
  points: number | undefined;
  error?: string;
}

/** One parameter: its name, its control and its points. The control moves below a name that needs the room. */
export function News2Row({
  name,
  caption,
  accessory,
  controlSize,
  points,
  error,
  children,
}: News2RowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="xs" style={styles.row}>
      <Row wraps gap="xs">
        <Row style={styles.label}>
          <View style={layoutStyles.shrink}>
            <Text isBold>{name}</Text>
            {caption ? (
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            ) : null}
          </View>
          {accessory}
        </Row>
        <Row style={[styles.control, { width: CONTROL_WIDTHS[controlSize] * Math.max(1, fontScale) }]}>
          <View style={layoutStyles.fill}>{children}</View>
          <PointsTile name={name} points={points} />
        </Row>
      </Row>
      {error ? <InlineError message={error} /> : null}
    </Column>
  );
}

export function PointsTile({ name, points }: Pick<News2RowProps, 'name' | 'points'>): ReactNode {
  const { t } = useTranslation('tools');
  if (points === undefined) {
    return <ScoreTile aria-hidden text="–" tone="neutral" />;
  }
  return (
    <ScoreTile
      accessible
      role="img"
      aria-label={t('points', { name, count: points })}
      text={String(points)}
      tone={POINT_TONES[points] ?? 'danger'}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: 6 },
  label: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
  control: { maxWidth: '100%', marginLeft: 'auto' },
});
