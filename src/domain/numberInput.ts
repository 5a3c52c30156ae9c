import type { Language } from './language';

export interface NumberRange {
  min?: number;
  max?: number;
}

export type NumberInput =
  | { status: 'empty' }
  | { status: 'malformed' }
  | { status: 'outOfRange' }
  | { status: 'valid'; value: number; decimalCount: number };

/**
 * A separator at either end is accepted, so that "37," is not flagged on the way to "37,5". At most 15
 * digits are accepted, which a double holds exactly.
 */
const DECIMAL_PATTERN = /^[+-]?\d{0,9}(?:\.(\d{0,6}))?$/;

/** Parses a number as typed, with a comma or a point as its decimal separator. */
export function parseNumberInput(
  text: string,
  { min = -Infinity, max = Infinity }: NumberRange = {},
): NumberInput {
  const normalizedText = text.trim().replace(',', '.');
  if (normalizedText === '') {
    return { status: 'empty' };
  }
  const match = DECIMAL_PATTERN.exec(normalizedText);
  const value = Number(normalizedText);
  if (!match || Number.isNaN(value)) {
    return { status: 'malformed' };
  }
  if (value < min || value > max) {
    return { status: 'outOfRange' };
  }
  return { status: 'valid', value, decimalCount: match[1]?.length ?? 0 };
}

/** Formats without digit grouping. Without `decimalCount`, prints as many decimals as `value` has. */
export function formatDecimal(value: number, language: Language, decimalCount?: number): string {
  const text = decimalCount === undefined ? String(value) : value.toFixed(decimalCount);
  return language === 'de' ? text.replace('.', ',') : text;
}

/** Returns whether more digits can bring `text` into range, as "3" on the way to a temperature of 37. */
export function isIncompleteNumber(text: string, { min = -Infinity }: NumberRange): boolean {
  const input = parseNumberInput(text);
  return text === '-' || (input.status === 'valid' && /^\d+$/.test(text) && input.value < min);
}

export function toggleSign(text: string): string {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}
