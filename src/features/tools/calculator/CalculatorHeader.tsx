import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { StackHeader } from '../../../components/StackHeader';
import { getRunSections } from '../../../domain/run/run';
import { countFilledFields } from '../../../domain/scores/calculatorInputs';
import { type CalculatorProps, useCalculatorSelector } from '../../../state/calculators/calculator';
import { useRunSelector } from '../../../state/run/useRun';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';

export function CalculatorHeader({ calculator }: CalculatorProps): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const { sectionId } = calculator.target;
  const sectionTitle = useRunSelector((run) => getRunSections(run).find(({ id }) => id === sectionId)?.title);
  const filledFieldCount = useCalculatorSelector(calculator, ({ fields }) => countFilledFields(fields));
  const subtitle = sectionTitle ? (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {sectionTitle}
    </Text>
  ) : null;
  return (
    <StackHeader title={t(`common:insertSources.${calculator.tool}`)} subtitle={subtitle} exitAction="close">
      <Button
        label={t('clear')}
        variant="plain"
        isCompact
        onPress={filledFieldCount > 0 ? () => setIsConfirming(true) : calculator.clearInputs}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('clearWarning.title')}
          message={t('clearWarning.message', { count: filledFieldCount })}
          confirmLabel={t('clearWarning.confirm')}
          isDestructive
          onConfirm={calculator.clearInputs}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StackHeader>
  );
}
