import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../components/NumberField';
import { getFieldText } from '../../../domain/run/run';
import { formatLocalTime, parseTimeInput } from '../../../domain/run/timeInput';
import { useServices } from '../../../state/appContext';
import { Button } from '../../../ui/Button';
import { type InputFieldProps, useFieldNavigation } from './useFieldNavigation';
import { useItemLabel, useItemValue } from './useItem';

const TIME_DIGIT_COUNT = 4;

export function TimeItemField({ section, item, autoFocus }: InputFieldProps): ReactNode {
  const { t } = useTranslation('capture');
  const { clock } = useServices();
  const label = useItemLabel(item);
  const [itemValue, updateValue] = useItemValue(item);
  const text = getFieldText(itemValue);
  const time = parseTimeInput(text);

  function normalizeText(): void {
    if (time !== undefined && time !== text) {
      updateValue({ value: time });
    }
  }

  return (
    <NumberField
      {...useFieldNavigation(section, item)}
      autoFocus={autoFocus}
      label={label}
      textVariant="body"
      placeholder={t('timePlaceholder')}
      value={text}
      onChangeText={(value) => updateValue({ value })}
      onBlur={normalizeText}
      error={text.trim() !== '' && time === undefined ? t('timeError') : undefined}
      isIncomplete={text.replace(/\D/g, '').length < TIME_DIGIT_COUNT}
      accessory={
        <Button
          label={t('now')}
          accessibilityLabel={`${label}: ${t('now')}`}
          icon={Clock}
          variant="secondary"
          isCompact
          // A stray tap must not overwrite a recorded time.
          isDisabled={time !== undefined}
          onPress={() => updateValue({ value: formatLocalTime(clock.getTimestamp().wallClockMs) })}
        />
      }
    />
  );
}
