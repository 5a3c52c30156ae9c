import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_SPO2_SCALE, SPO2_SCALES, type Spo2Scale } from '../../../domain/scores/news2';
import { type CalculatorProps, useCalculatorSelector } from '../../../state/calculators/calculator';
import { RowGroup } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { layoutStyles, Row } from '../../../ui/Layout';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** The label of the SpO2 row. The choice is in a sheet, so that a stray tap cannot change the scale. */
export function Spo2ScaleButton({ calculator }: CalculatorProps): ReactNode {
  const { t } = useTranslation('tools');
  const [isOpen, setIsOpen] = useState(false);
  const selectedScale =
    useCalculatorSelector(calculator, ({ values }) => values.spo2Scale) ?? DEFAULT_SPO2_SCALE;
  const scaleColor = selectedScale === DEFAULT_SPO2_SCALE ? 'accent' : 'warning';

  function selectScale(spo2Scale: Spo2Scale): void {
    calculator.selectChoices({ spo2Scale });
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t('news2.changeScale', { scale: selectedScale })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text isBold>{t('inputs.spo2')}</Text>
        <Row gap="xs">
          <Text variant="caption" color="textSecondary">{`${t('units.spo2')} ·`}</Text>
          <Text variant="caption" color={scaleColor} isBold>
            {t('news2.scale', { scale: selectedScale })}
          </Text>
          <Icon source={ChevronDown} color={scaleColor} size={16} />
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet title={t('news2.scaleTitle')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {SPO2_SCALES.map((scale) => (
              <Touchable
                key={scale}
                role="radio"
                aria-checked={scale === selectedScale}
                onPress={() => selectScale(scale)}
                style={styles.option}
              >
                <Icon source={scale === selectedScale ? CircleCheck : Circle} size={24} />
                <View style={layoutStyles.fill}>
                  <Text isBold>{t('news2.scale', { scale })}</Text>
                  <Text variant="caption" color="textSecondary">
                    {t(`news2.scaleDescriptions.scale${scale}`)}
                  </Text>
                </View>
              </Touchable>
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
