import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REQUIRED_INPUT_IDS } from '../../../domain/scores/calculateScore';
import type { CalculatorProps } from '../../../state/calculators/calculator';
import { Card } from '../../../ui/Card';
import { Hint } from '../../../ui/Hint';
import { SectionLabel } from '../../../ui/SectionLabel';
import { Text } from '../../../ui/Text';
import { MeasurementsCard } from './MeasurementsCard';

export function PackYearsForm({ calculator }: CalculatorProps): ReactNode {
  const { t } = useTranslation('tools');
  return (
    <>
      <MeasurementsCard calculator={calculator} ids={REQUIRED_INPUT_IDS.packYears} />
      <SectionLabel>{t('packYears.formulaTitle')}</SectionLabel>
      <Card>
        <Text>{t('packYears.formula')}</Text>
      </Card>
      <Hint icon={Info}>{t('packYears.noBands')}</Hint>
    </>
  );
}
