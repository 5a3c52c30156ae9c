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

const NUMERAL_CHARACTER_PATTERN = new RegExp(`^[${FRACTIONS}${SUPERSCRIPTS}${SUBSCRIPTS}]$`);
const FRACTION_PATTERN = new RegExp(FRACTION_SOURCE);
const SUBSCRIPT_PATTERN = new RegExp(`[${SUBSCRIPTS}]`);
const NUMBER_END_PATTERN = new RegExp(`[${DIGIT_CLASS}][.,/]?$`);
const CHEMICAL_FORMULA_END_PATTERN = new RegExp(`[A-Z][a-z]?[${SUBSCRIPT_DIGITS}]?$`);

/** The characters on each side of a match. */
export interface MatchContext {
  before: string;
  after: string;
}

export function isNumeralCharacter(character: string): boolean {
  return NUMERAL_CHARACTER_PATTERN.test(character);
}

/** Returns a match of `NUMERAL_PATTERN` in ASCII, separated from any number that its digits would extend. */
export function formatNumeral(numeral: string, { before, after }: MatchContext): string {
  const plainText = numeral.normalize('NFKC').replace('⁄', '/').replace(/−/g, '-');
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
