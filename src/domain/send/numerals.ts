const FRACTIONS = '¼-¾⅐-⅞';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴-⁹';
const SUPERSCRIPTS = `${SUPERSCRIPT_DIGITS}⁺-ⁿ`;
const SUBSCRIPT_DIGITS = '₀-₉';
const SUBSCRIPTS = `${SUBSCRIPT_DIGITS}₊-₎`;

/** The content of a regular expression's character class for digits in any form. */
export const DIGIT_CLASS = `0-9${FRACTIONS}${SUPERSCRIPT_DIGITS}${SUBSCRIPT_DIGITS}`;

const FRACTION_SOURCE = `[${FRACTIONS}]|[${SUPERSCRIPT_DIGITS}]+/[${SUBSCRIPT_DIGITS}]+`;

/** Matches a fraction, or a whole superscript or subscript. */
export const NUMERAL_PATTERN = new RegExp(
  `${FRACTION_SOURCE}|[${SUPERSCRIPTS}]+(?:[.,][${SUPERSCRIPT_DIGITS}]+)?|[${SUBSCRIPTS}]+`,
  'g',
);

const FRACTION_PATTERN = new RegExp(FRACTION_SOURCE);
const SUBSCRIPT_PATTERN = new RegExp(`[${SUBSCRIPTS}]`);
const NUMBER_END_PATTERN = new RegExp(`[${DIGIT_CLASS}][.,/]?$`);
const CHEMICAL_FORMULA_END_PATTERN = new RegExp(`[A-Z][a-z]?[${SUBSCRIPT_DIGITS}]?$`);

/** A table instead of `normalize('NFKC')`, which is a native call on Hermes. */
// prettier-ignore
const PLAIN_NUMERALS: Partial<Record<string, string>> = {
  '¼': '1/4', '½': '1/2', '¾': '3/4', '⅐': '1/7', '⅑': '1/9', '⅒': '1/10',
  '⅓': '1/3', '⅔': '2/3', '⅕': '1/5', '⅖': '2/5', '⅗': '3/5', '⅘': '4/5',
  '⅙': '1/6', '⅚': '5/6', '⅛': '1/8', '⅜': '3/8', '⅝': '5/8', '⅞': '7/8',
  '⁰': '0', '¹': '1', '²': '2', '³': '3', '⁴': '4', '⁵': '5', '⁶': '6', '⁷': '7', '⁸': '8', '⁹': '9',
  '₀': '0', '₁': '1', '₂': '2', '₃': '3', '₄': '4', '₅': '5', '₆': '6', '₇': '7', '₈': '8', '₉': '9',
  '⁺': '+', '⁻': '-', '⁼': '=', '⁽': '(', '⁾': ')', 'ⁿ': 'n',
  '₊': '+', '₋': '-', '₌': '=', '₍': '(', '₎': ')',
};

/** The characters on each side of a match. */
export interface MatchContext {
  before: string;
  after: string;
}

export function isNumeralCharacter(character: string): boolean {
  return character in PLAIN_NUMERALS;
}

/** Returns a match of `NUMERAL_PATTERN` in ASCII, separated from any number that its digits would extend. */
export function formatNumeral(numeral: string, { before, after }: MatchContext): string {
  const plainText = Array.from(numeral, (character) => PLAIN_NUMERALS[character] ?? character).join('');
  const extendsNumber = /^\d/.test(plainText) && NUMBER_END_PATTERN.test(before);
  const trailingSpace = /^[.,/]?\d/.test(after) ? ' ' : '';
  const isIonCharge = /^\d?[+-]+$/.test(plainText) && CHEMICAL_FORMULA_END_PATTERN.test(before);

  if (FRACTION_PATTERN.test(numeral) || isIonCharge) {
    return `${extendsNumber ? ' ' : ''}${plainText}${trailingSpace}`;
  }
  if (SUBSCRIPT_PATTERN.test(numeral)) {
    return `${extendsNumber ? '_' : ''}${plainText}${trailingSpace}`;
  }
  // A superscript sign alone belongs to the digits after it, as in "10⁻3".
  return /^[+-]$/.test(plainText) ? `^${plainText}` : `^${plainText}${trailingSpace}`;
}
