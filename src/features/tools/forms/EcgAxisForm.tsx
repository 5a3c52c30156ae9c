import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REQUIRED_INPUT_IDS } from '../../../domain/scores/calculateScore';
import { getSign, type MeasurementId, replaceSign, type Sign } from '../../../domain/scores/measurements';
import { type CalculatorProps, useCalculatorSelector } from '../../../state/calculators/calculator';
import { Card } from '../../../ui/Card';
import { Hint } from '../../../ui/Hint';
import { Column } from '../../../ui/Layout';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Grid } from '../Grid';
import { HexaxialCircle } from './HexaxialCircle';
import { MeasurementField } from './MeasurementField';
import { useFieldSequence } from './useFieldSequence';
import { useMeasurementText } from './useMeasurementField';

export function EcgAxisForm({ calculator }: CalculatorProps): ReactNode {
  const { t } = useTranslation('tools');
  const getFieldProps = useFieldSequence(calculator, REQUIRED_INPUT_IDS.ecgAxis);
  return (
    <>
      <Card>
        <Grid gap="md">
          {REQUIRED_INPUT_IDS.ecgAxis.map((id) => (
            <Column key={id} gap="sm">
              <MeasurementField {...getFieldProps(id)} />
              <SignControl calculator={calculator} id={id} />
            </Column>
          ))}
        </Grid>
      </Card>
      <AxisCard calculator={calculator} />
      <Hint icon={Info}>{t('ecgAxis.explanation')}</Hint>
    </>
  );
}

function AxisCard({ calculator }: CalculatorProps): ReactNode {
  const axis = useCalculatorSelector(calculator, ({ result }) =>
    result?.tool === 'ecgAxis' ? result : undefined,
  );
  return (
    <Card>
      <HexaxialCircle axis={axis} />
    </Card>
  );
}

/** The iOS number pad has no minus key. */
function SignControl({ calculator, id }: CalculatorProps & { id: MeasurementId }): ReactNode {
  const { t } = useTranslation('tools');
  const text = useMeasurementText(calculator, id);
  const name = t(`inputs.${id}`);
  return (
    <SegmentedControl<Sign>
      label={t('ecgAxis.sign')}
      options={[
        { value: '+', label: '+', accessibilityLabel: t('ecgAxis.positive', { name }) },
        { value: '-', label: '−', accessibilityLabel: t('ecgAxis.negative', { name }) },
      ]}
      value={getSign(text)}
      onChange={(sign) => calculator.setText(id, replaceSign(text, sign))}
    />
  );
}
