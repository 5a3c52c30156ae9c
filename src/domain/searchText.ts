const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const DECOMPOSED_UMLAUTS = /([aou])\u0308/g;

/** Folds case and accents, spells umlauts and ß as ae, oe, ue and ss, and makes a comma equal to a point. */
export function normalizeSearchText(text: string): string {
  const foldedText = NON_ASCII_CHARACTER.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(DECOMPOSED_UMLAUTS, '$1e')
        .replace(COMBINING_MARKS, '')
        .replaceAll('ß', 'ss')
    : text.toLowerCase();
  return foldedText.replaceAll(',', '.');
}

/**
 * Returns the normalised `text`, followed by its umlaut words without their dots, so that "säure", "saeure"
 * and "saure" all match. Folding "oe" to "o" instead would hide "Pseudoephedrin" from "ephedrin".
 */
export function buildSearchableText(text: string): string {
  const normalizedText = normalizeSearchText(text);
  if (!NON_ASCII_CHARACTER.test(text)) {
    return normalizedText;
  }
  const umlautWords = text
    .normalize('NFD')
    .split(/\s/)
    .filter((word) => word.includes('\u0308'));
  return `${normalizedText}\n${normalizeSearchText(umlautWords.join(' ').replace(COMBINING_MARKS, ''))}`;
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}

/** Returns whether `text` contains every word of `query`, in any order. An empty `query` matches. */
export function matchesSearch(text: string, query: string): boolean {
  const searchableText = buildSearchableText(text);
  return splitSearchWords(query).every((word) => searchableText.includes(word));
}
