import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NumberField, useNumberError } from '../../../components/NumberField';
import { isIncompleteNumber } from '../../../domain/numberInput';
import { getMeasurementText } from '../../../domain/scores/calculatorInputs';
import {
  getMeasurementLimits,
  type MeasurementId,
  parseMeasurement,
} from '../../../domain/scores/measurements';
import { type Calculator, useCalculatorSelector } from '../../../state/calculators/calculator';
import type { SequenceFieldProps } from './useFieldSequence';

export function useMeasurementText(calculator: Calculator, id: MeasurementId): string {
  return useCalculatorSelector(calculator, ({ inputs, fields }) => getMeasurementText(id, inputs, fields));
}

/** Returns the props of the `NumberField` for one measurement. */
export function useMeasurementField({
  id,
  calculator,
  ...sequenceProps
}: SequenceFieldProps): ComponentProps<typeof NumberField> {
  const { t } = useTranslation('tools');
  const [isTyping, setIsTyping] = useState(false);
  const text = useMeasurementText(calculator, id);
  const linkedItem = useCalculatorSelector(calculator, ({ fields }) => fields[id]?.item);
  const limits = getMeasurementLimits(id, linkedItem);
  const numberError = useNumberError(text, limits);

  function getError(): string | undefined {
    const { status } = parseMeasurement(text, limits);
    if (status === 'empty' || (isTyping && isIncompleteNumber(text, limits))) {
      return undefined;
    }
    if (status === 'tooManyDecimals') {
      return limits.decimalCount === 0
        ? t('wholeNumberOnly')
        : t('maxDecimals', { count: limits.decimalCount });
    }
    return numberError;
  }

  return {
    ...sequenceProps,
    label: t(`inputs.${id}`),
    unit: t(`units.${id}`),
    value: text,
    error: getError(),
    onChangeText: (changedText) => {
      setIsTyping(true);
      calculator.setText(id, changedText);
    },
    onBlur: () => setIsTyping(false),
  };
}
