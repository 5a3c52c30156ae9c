import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDecimal, type NumberRange, parseNumberInput } from '../domain/numberInput';
import { useLanguage } from '../state/useLanguage';
import { getReturnKeyProps, TextField, type TextFieldProps } from '../ui/TextField';

interface NumberFieldProps extends TextFieldProps {
  /**
   * Moves the focus to the following field. Without it the key reads Done and closes the keypad. iOS labels
   * the key once, so pass it either on every render or on none.
   */
  onNext?: () => void;
}

/** A field with the number pad. The iOS pad has no return key, so React Native adds a bar with that button. */
export function NumberField({ onNext, ...fieldProps }: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="decimal"
      textVariant="heading"
      inputAccessoryViewButtonLabel={t(onNext ? 'next' : 'done')}
      {...getReturnKeyProps(onNext)}
      {...fieldProps}
    />
  );
}

/** Returns the message for a malformed or out-of-range `text`, or undefined. */
export function useNumberError(text: string, range: NumberRange): string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  const { status } = parseNumberInput(text, range);
  if (status === 'empty' || status === 'valid') {
    return undefined;
  }
  if (status === 'malformed') {
    return t('numberError.malformed');
  }
  const min = range.min === undefined ? undefined : formatDecimal(range.min, language);
  const max = range.max === undefined ? undefined : formatDecimal(range.max, language);
  if (min === undefined) {
    return t('numberError.atMost', { max });
  }
  return max === undefined ? t('numberError.atLeast', { min }) : t('numberError.between', { min, max });
}
