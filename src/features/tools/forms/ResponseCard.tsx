import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GCS_TABLE } from '../../../domain/scores/gcs';
import type { LAMS_TABLE } from '../../../domain/scores/lams';
import { type CalculatorProps, useCalculatorSelector } from '../../../state/calculators/calculator';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { layoutStyles, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { radii, spacing, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { Grid } from '../Grid';

type ResponseTable = typeof GCS_TABLE & typeof LAMS_TABLE;

/** Up to this many responses share one row. */
const MAX_SINGLE_ROW_COUNT = 3;

interface ResponseCardProps extends CalculatorProps {
  id: keyof ResponseTable;
  responses: ResponseTable[keyof ResponseTable];
}

/** One component of a scale, with every response and its points one tap away. */
export function ResponseCard({ calculator, id, responses }: ResponseCardProps): ReactNode {
  const { t } = useTranslation('tools');
  const { colors } = useTheme();
  const name = t(`inputs.${id}`);
  const selectedPoints = useCalculatorSelector(calculator, ({ values }) => values[id]);
  const isSingleRow = responses.length <= MAX_SINGLE_ROW_COUNT;
  return (
    <Card role="radiogroup" aria-label={name} style={styles.card}>
      <Row style={styles.heading}>
        <Text isBold style={layoutStyles.fill}>
          {name}
        </Text>
        {selectedPoints !== undefined && <Icon source={Check} size={20} />}
      </Row>
      <Grid gap="xs" columnCount={isSingleRow ? MAX_SINGLE_ROW_COUNT : 2}>
        {responses.map(({ points, response }) => {
          const isSelected = points === selectedPoints;
          const label = t(`responses.${response}`);
          return (
            <Touchable
              key={response}
              role="radio"
              aria-label={`${name}: ${label} (${points})`}
              aria-checked={isSelected}
              onPress={() => calculator.selectChoices({ [id]: points })}
              style={[
                styles.response,
                isSingleRow ? styles.stackedResponse : styles.inlineResponse,
                { backgroundColor: isSelected ? colors.accent : colors.background },
              ]}
            >
              <Text
                variant={isSingleRow ? 'heading' : 'body'}
                color={isSelected ? 'onAccent' : 'accent'}
                isBold
              >
                {points}
              </Text>
              <Text
                variant="control"
                color={isSelected ? 'onAccent' : 'text'}
                isCentered={isSingleRow}
                style={layoutStyles.shrink}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  heading: { paddingHorizontal: spacing.xs },
  response: { flexGrow: 1, alignItems: 'center', borderRadius: radii.control },
  stackedResponse: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  inlineResponse: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
