import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONSCIOUSNESS_LEVELS } from '../../../domain/scores/news2';
import { type CalculatorProps, useCalculatorSelector } from '../../../state/calculators/calculator';
import { Column, layoutStyles, Row } from '../../../ui/Layout';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/theme';
import { ParameterLabel, PointsTile } from './News2Row';

const ACVPU_LETTERS = { alert: 'A', confusion: 'C', voice: 'V', pain: 'P', unresponsive: 'U' };

/** Five touch targets need the full width of a small phone, so the points sit beside the name. */
export function ConsciousnessRow({ calculator }: CalculatorProps): ReactNode {
  const { t } = useTranslation('tools');
  const name = t('inputs.consciousness');
  const selectedLevel = useCalculatorSelector(calculator, ({ values }) => values.consciousness);
  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <View style={layoutStyles.fill}>
          <ParameterLabel
            name={name}
            caption={selectedLevel ? t(`news2.consciousness.${selectedLevel}`) : 'ACVPU'}
          />
        </View>
        <PointsTile calculator={calculator} id="consciousness" />
      </Row>
      <SegmentedControl
        label={name}
        options={CONSCIOUSNESS_LEVELS.map((level) => ({
          value: level,
          label: ACVPU_LETTERS[level],
          accessibilityLabel: t(`news2.consciousness.${level}`),
        }))}
        value={selectedLevel}
        onChange={(consciousness) => calculator.selectChoices({ consciousness })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, paddingTop: spacing.sm },
});
