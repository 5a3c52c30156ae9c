import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionChip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';

const PRESET_MINUTES = [5, 15, 30, 60, 120, 240];

interface LifetimeChipsProps {
  selectedMinutes: number;
  minimumMinutes?: number;
  onSelect: (minutes: number) => void;
}

export function LifetimeChips({
  selectedMinutes,
  minimumMinutes = 0,
  onSelect,
}: LifetimeChipsProps): ReactNode {
  const { t } = useTranslation('draft');
  return (
    <Row role="radiogroup" wraps>
      {PRESET_MINUTES.filter((minutes) => minutes >= minimumMinutes).map((minutes) => (
        <OptionChip
          key={minutes}
          role="radio"
          label={t('lifetime.minutes', { count: minutes })}
          isSelected={minutes === selectedMinutes}
          onPress={() => onSelect(minutes)}
        />
      ))}
    </Row>
  );
}
