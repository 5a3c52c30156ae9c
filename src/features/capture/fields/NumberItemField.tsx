import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField, useNumberError } from '../../../components/NumberField';
import { isIncompleteNumber, toggleSign } from '../../../domain/numberInput';
import { isAmbiguousNumber } from '../../../domain/run/fieldValue';
import { getFieldText } from '../../../domain/run/run';
import { useRunSelector } from '../../../state/run/useRun';
import { IconButton } from '../../../ui/IconButton';
import { type InputFieldProps, useFieldNavigation } from './useFieldNavigation';
import { useItemLabel, useItemValue } from './useItem';

export function NumberItemField({ section, item, autoFocus }: InputFieldProps): ReactNode {
  const { t } = useTranslation('capture');
  const label = useItemLabel(item);
  const [itemValue, updateValue] = useItemValue(item);
  const text = getFieldText(itemValue);
  const rangeError = useNumberError(text, item);
  const isAmbiguous = useRunSelector((run) => isAmbiguousNumber(text, run.language));

  // The iOS number pad has no minus key.
  const signButton = item.min !== undefined && item.min < 0 && (
    <IconButton
      icon={Diff}
      label={`${label}: ${t('changeSign')}`}
      onPress={() => updateValue({ value: toggleSign(text) })}
    />
  );
  return (
    <NumberField
      {...useFieldNavigation(section, item)}
      autoFocus={autoFocus}
      label={label}
      unit={item.unit}
      value={text}
      onChangeText={(value) => updateValue({ value })}
      error={isAmbiguous ? t('ambiguousNumber') : rangeError}
      isIncomplete={isIncompleteNumber(text, item)}
      accessory={signButton}
    />
  );
}
