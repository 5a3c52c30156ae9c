import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NumberField } from '../../../components/NumberField';
import type { News2Parameter } from '../../../domain/scores/news2';
import { type CalculatorProps, useCalculatorSelector } from '../../../state/calculators/calculator';
import { RowGroup } from '../../../ui/Card';
import { Hint } from '../../../ui/Hint';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { radii, useTheme } from '../../../ui/theme';
import { ConsciousnessRow } from './ConsciousnessRow';
import { News2Row, ParameterLabel, PointsTile } from './News2Row';
import { Spo2ScaleButton } from './Spo2ScaleButton';
import { type SequenceFieldProps, useFieldSequence } from './useFieldSequence';
import { useMeasurementField } from './useMeasurementField';

const VITAL_SIGN_IDS = ['respiratoryRate', 'spo2', 'systolicPressure', 'pulse', 'temperature'] as const;

export function News2Form({ calculator }: CalculatorProps): ReactNode {
  const { t } = useTranslation('tools');
  const getFieldProps = useFieldSequence(calculator, VITAL_SIGN_IDS);
  return (
    <>
      <RowGroup>
        {VITAL_SIGN_IDS.map((id) => (
          <VitalSignRow key={id} {...getFieldProps(id)} id={id} />
        ))}
        <OxygenRow calculator={calculator} />
        <ConsciousnessRow calculator={calculator} />
      </RowGroup>
      <Hint icon={Info}>{t('news2.scope')}</Hint>
    </>
  );
}

function VitalSignRow(sequenceProps: SequenceFieldProps & { id: News2Parameter }): ReactNode {
  const { colors } = useTheme();
  const { id, calculator } = sequenceProps;
  // The field is too narrow for its unit and its error, so the row shows both.
  const { unit = '', error, ...fieldProps } = useMeasurementField(sequenceProps);
  const name = fieldProps.label;
  return (
    <News2Row
      label={
        id === 'spo2' ? (
          <Spo2ScaleButton calculator={calculator} />
        ) : (
          <ParameterLabel name={name} caption={unit} />
        )
      }
      points={<PointsTile calculator={calculator} id={id} />}
      error={error}
    >
      <NumberField
        {...fieldProps}
        isLabelHidden
        inputStyle={[
          styles.input,
          error !== undefined && { color: colors.danger, backgroundColor: colors.dangerSubtle },
        ]}
      />
    </News2Row>
  );
}

function OxygenRow({ calculator }: CalculatorProps): ReactNode {
  const { t } = useTranslation('tools');
  const name = t('inputs.hasSupplementalOxygen');
  const selectedValue = useCalculatorSelector(calculator, ({ values }) => values.hasSupplementalOxygen);
  const options = [
    { value: false, label: t('news2.no') },
    { value: true, label: t('news2.yes') },
  ];
  return (
    <News2Row
      label={<Text isBold>{name}</Text>}
      points={<PointsTile calculator={calculator} id="hasSupplementalOxygen" />}
    >
      <SegmentedControl
        label={name}
        options={options.map((option) => ({ ...option, accessibilityLabel: `${name}: ${option.label}` }))}
        value={selectedValue}
        onChange={(hasSupplementalOxygen) => calculator.selectChoices({ hasSupplementalOxygen })}
      />
    </News2Row>
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'right', borderRadius: radii.control - 1 } });
