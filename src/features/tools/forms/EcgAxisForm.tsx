import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REQUIRED_INPUT_IDS } from '../../../domain/scores/calculateScore';
import { getSign, type MeasurementId, replaceSign, type Sign } from '../../../domain/scores/measurements';
import { Card } from '../../../ui/Card';
import { Hint } from '../../../ui/Hint';
import { Column } from '../../../ui/Layout';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import type { CalculatorProps } from '../calculator/useCalculator';
import { Grid } from '../Grid';
import { HexaxialCircle } from './HexaxialCircle';
import { MeasurementField } from './MeasurementField';
import { useFieldSequence } from './useFieldSequence';

export function EcgAxisForm({ calculator }: CalculatorProps): ReactNode {
  const { t } = useTranslation('tools');
  const getFieldProps = useFieldSequence(calculator, REQUIRED_INPUT_IDS.ecgAxis);
  const { result } = calculator;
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
      <Card>
        <HexaxialCircle axis={result?.tool === 'ecgAxis' ? result : undefined} />
      </Card>
      <Hint icon={Info}>{t('ecgAxis.explanation')}</Hint>
    </>
  );
}

/** The iOS number pad has no minus key. */
function SignControl({ calculator, id }: CalculatorProps & { id: MeasurementId }): ReactNode {
  const { t } = useTranslation('tools');
  const text = calculator.getText(id);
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
