import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../../domain/language';
import { formatDecimal } from '../../../domain/numberInput';
import { BMI_BANDS } from '../../../domain/scores/bmi';
import { REQUIRED_INPUT_IDS } from '../../../domain/scores/calculateScore';
import { REPORT_LABELS } from '../../../i18n/reportLabels';
import { type CalculatorProps, useCalculatorSelector } from '../../../state/calculators/calculator';
import { useLanguage } from '../../../state/useLanguage';
import { RowGroup } from '../../../ui/Card';
import { SectionLabel } from '../../../ui/SectionLabel';
import { capitalizeText } from '../capitalizeText';
import { TableRow } from '../TableRow';
import { MeasurementsCard } from './MeasurementsCard';

function formatBandRange(min: number, max: number, language: Language): string {
  const [minText, maxText] = [min, max].map((bound) => formatDecimal(bound, language, 1));
  if (min === 0) {
    return `≤ ${maxText}`;
  }
  return max === Infinity ? `≥ ${minText}` : `${minText}–${maxText}`;
}

export function BmiForm({ calculator }: CalculatorProps): ReactNode {
  const { t } = useTranslation('tools');
  return (
    <>
      <MeasurementsCard calculator={calculator} ids={REQUIRED_INPUT_IDS.bmi} />
      <SectionLabel>{t('bmi.tableTitle')}</SectionLabel>
      <BandTable calculator={calculator} />
    </>
  );
}

function BandTable({ calculator }: CalculatorProps): ReactNode {
  const language = useLanguage();
  const currentBand = useCalculatorSelector(calculator, ({ result }) =>
    result?.tool === 'bmi' ? result.band : undefined,
  );
  return (
    <RowGroup>
      {BMI_BANDS.map(({ band, min, max }) => (
        <TableRow
          key={band}
          name={capitalizeText(REPORT_LABELS[language].scores.bmiBands[band])}
          value={formatBandRange(min, max, language)}
          isCurrent={band === currentBand}
        />
      ))}
    </RowGroup>
  );
}
