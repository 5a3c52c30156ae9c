/**
 * Each row gives characters and the plain text with the same meaning. A character with several meanings has
 * no row, so that the user decides: ↑ is "raised" or "rising", Ø is "none" or "average".
 */
const EQUIVALENT_ROWS: readonly (readonly [characters: string, equivalent: string])[] = [
  ['„“”‟«»″', '"'],
  ['‚‘’‛ʼ′', "'"],
  ['‐‑‒–—―−', '-'],
  ['…', '...'],
  // A hyphen would turn "•5" into a negative number.
  ['•◦▪‣·∙⋅∗', '*'],
  ['×', 'x'],
  ['÷⁄∕', '/'],
  ['∶', ':'],
  ['±', '+/-'],
  ['≤≦⩽', '<='],
  ['≥≧⩾', '>='],
  ['≪', '<<'],
  ['≫', '>>'],
  ['≠', '=/='],
  ['≈∼', '~'],
  ['→⟶➔➜➝➞➡', '->'],
  ['←⟵⬅', '<-'],
  ['↔⟷', '<->'],
  // "=>" would read as "greater than or equal".
  ['⇒⟹', '==>'],
  ['‰', 'o/oo'],
  ['º˚', '°'],
  ['℃', '°C'],
  ['℉', '°F'],
  ['ℓ', 'l'],
  // Greek mu becomes the micro sign.
  ['\u03BC', '\u00B5'],
  ['α', 'alpha'],
  ['β', 'beta'],
  ['γ', 'gamma'],
  ['®', '(R)'],
  ['©', '(C)'],
  ['™', '(TM)'],
  ['ẞ', 'SS'],
  // Tab, non-breaking spaces and spaces of other widths.
  ['\t\u00A0\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200A\u202F\u205F\u3000', ' '],
  // Vertical tab, form feed, next line, line separator and paragraph separator.
  ['\v\f\u0085\u2028\u2029', '\n'],
  // Soft hyphen, zero-width characters and variation selectors.
  ['\u00AD\u200B\u200C\u200D\u2060\uFEFF\uFE0E\uFE0F', ''],
  // Direction marks. U+202E has no row, because it reverses the displayed order of digits.
  ['\u200E\u200F\u202A\u202B\u202C\u202D\u2066\u2067\u2068\u2069', ''],
];

const EQUIVALENTS = new Map(
  EQUIVALENT_ROWS.flatMap(([characters, equivalent]) =>
    Array.from(characters, (character) => [character, equivalent] as const),
  ),
);

/** Roman numerals, Latin ligatures and full-width ASCII, whose compatibility form is exact. */
const COMPATIBILITY_PATTERN = /^[\u2160-\u217F\uFB00-\uFB06\uFF01-\uFF5E]$/;

/** A variation selector after a symbol only chooses between its text style and its emoji style. */
const STYLED_SYMBOL_PATTERN = /^(.)[\uFE0E\uFE0F]$/;

export function findPlainEquivalent(character: string): string | undefined {
  if (COMPATIBILITY_PATTERN.test(character)) {
    return character.normalize('NFKC');
  }
  return EQUIVALENTS.get(character.replace(STYLED_SYMBOL_PATTERN, '$1'));
}

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Partial<Record<string, string>> = {
  ı: 'i',
  ł: 'l',
  Ł: 'L',
  đ: 'd',
  Đ: 'D',
  æ: 'ae',
  œ: 'oe',
};

/** Returns the letter without its accent, such as "s" for "ş". That changes a name, so it is only offered. */
export function findBaseLetter(character: string): string | undefined {
  return BASE_LETTERS[character] ?? /^[a-z]/i.exec(character.normalize('NFD'))?.[0];
}
