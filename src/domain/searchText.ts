const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const UMLAUTS = /[äöüÄÖÜ]|[aouAOU]\u0308/g;
const UMLAUT_BASE_LETTERS: Record<string, string> = { ä: 'a', ö: 'o', ü: 'u', Ä: 'A', Ö: 'O', Ü: 'U' };

function getBaseLetter(umlaut: string): string {
  return UMLAUT_BASE_LETTERS[umlaut] ?? umlaut.charAt(0);
}

function foldDiacritics(text: string): string {
  const germanText = text.replace(UMLAUTS, (umlaut) => `${getBaseLetter(umlaut)}e`).replace(/[ßẞ]/g, 'ss');
  // On Hermes, `normalize` calls into the platform, which is too slow for every row of an import.
  return NON_ASCII_CHARACTER.test(germanText)
    ? germanText.normalize('NFKD').replace(COMBINING_MARKS, '')
    : germanText;
}

function foldCaseAndComma(text: string): string {
  return text.toLowerCase().replaceAll(',', '.');
}

/** Folds case and accents, spells umlauts and ß as ae, oe, ue and ss, and makes a comma equal to a point. */
export function normalizeSearchText(text: string): string {
  return foldCaseAndComma(foldDiacritics(text));
}

/**
 * Returns the normalised `text`, followed by its umlaut words without their dots, so that "säure", "saeure"
 * and "saure" all match. Folding "oe" to "o" instead would hide "Pseudoephedrin" from "ephedrin".
 */
export function buildSearchableText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return foldCaseAndComma(text);
  }
  const umlautWords = text.split(/\s/).filter((word) => word.search(UMLAUTS) !== -1);
  return normalizeSearchText(`${text}\n${umlautWords.join(' ').replace(UMLAUTS, getBaseLetter)}`);
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}

/** Returns whether `text` contains every word of `query`, in any order. An empty `query` matches. */
export function matchesSearch(text: string, query: string): boolean {
  const searchableText = buildSearchableText(text);
  return splitSearchWords(query).every((word) => searchableText.includes(word));
}
