import type { Language } from '../language';
import { formatDecimal, parseNumberInput } from '../numberInput';
import type { Item } from '../template/template';
import { getFieldText, getSelectedOptions, type ItemValue } from './run';
import { parseTimeInput } from './timeInput';

const GROUPED_THOUSANDS_PATTERNS: Record<Language, RegExp> = {
  de: /^[1-9]\d{0,2}\.\d{3}$/,
  en: /^[1-9]\d{0,2},\d{3}$/,
};

/** Returns whether `text` can mean either thousands or a decimal, as "5.000" does in German. */
export function isAmbiguousNumber(text: string, language: Language): boolean {
  return GROUPED_THOUSANDS_PATTERNS[language].test(text.trim());
}

function formatNumber(item: Item, text: string, language: Language): string | undefined {
  const input = parseNumberInput(text, item);
  if (input.status !== 'valid' || (input.decimalCount === 3 && isAmbiguousNumber(text, language))) {
    return undefined;
  }
  return formatDecimal(input.value, language, input.decimalCount);
}

/** Returns a field's value as printed, without label and unit: '' when empty and undefined when invalid. */
export function formatFieldValue(
  item: Item,
  itemValue: ItemValue | undefined,
  language: Language,
): string | undefined {
  if (item.type === 'choice') {
    return getSelectedOptions(itemValue).join(', ');
  }
  const text = getFieldText(itemValue).trim();
  if (text === '') {
    return '';
  }
  if (item.type === 'number') {
    return formatNumber(item, text, language);
  }
  return item.type === 'time' ? parseTimeInput(text) : text;
}
