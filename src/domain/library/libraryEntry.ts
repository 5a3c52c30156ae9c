import { isValidPzn, parsePznInput } from '../medication/pzn';
import { buildSearchableText } from '../searchText';

export const MAX_LIBRARY_ENTRY_COUNT = 500_000;
export const MAX_TEXT_LENGTHS = { name: 120, ingredient: 500, category: 120 } as const;

/** The fields that the user fills in. */
export interface LibraryEntryValues {
  pzn: string;
  name: string;
  ingredient: string;
  category: string;
}

export interface LibraryEntry extends LibraryEntryValues {
  id: string;
  /** ISO 8601, in UTC. */
  updatedAt: string;
}

export type EntryField = keyof LibraryEntryValues;
type TextField = keyof typeof MAX_TEXT_LENGTHS;

export type EntryProblem =
  | { code: 'pznMissing' | 'pznMalformed' | 'pznCheckDigit'; field: 'pzn' }
  | { code: 'nameMissing'; field: 'name' }
  | { code: 'tooLong' | 'unreadableCharacter'; field: TextField };

const TEXT_FIELDS: readonly TextField[] = ['name', 'ingredient', 'category'];
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
/** Soft hyphens, zero-width spaces and direction marks, which come along with text copied from the web. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060]/g;
/** Control characters, and U+FFFD, which is left by an earlier decoding error. */
const UNREADABLE_CHARACTER = /[\u0000-\u001f\u007f-\u009f\ufffd]/;

/** Returns `text` as one trimmed line with single spaces. */
export function cleanEntryText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(IRREGULAR_WHITESPACE, ' ').trim();
}

/** Turns typed or pasted form input into the values to validate and store. */
export function cleanEntryValues({
  pzn = '',
  name = '',
  ingredient = '',
  category = '',
}: Partial<LibraryEntryValues>): LibraryEntryValues {
  const pznInput = parsePznInput(pzn);
  return {
    pzn: pznInput.status === 'valid' ? pznInput.pzn : pzn.trim(),
    name: cleanEntryText(name),
    ingredient: cleanEntryText(ingredient),
    category: cleanEntryText(category),
  };
}

function classifyInvalidPzn(pzn: string): EntryProblem {
  if (pzn === '') {
    return { code: 'pznMissing', field: 'pzn' };
  }
  return {
    code: parsePznInput(pzn).status === 'wrongCheckDigit' ? 'pznCheckDigit' : 'pznMalformed',
    field: 'pzn',
  };
}

/** The rules for an entry from the form, a backup or a CSV file. Returns at most one problem per field. */
export function findEntryProblems(values: LibraryEntryValues): EntryProblem[] {
  const problems: EntryProblem[] = [];
  if (!isValidPzn(values.pzn)) {
    problems.push(classifyInvalidPzn(values.pzn));
  }
  for (const field of TEXT_FIELDS) {
    if (field === 'name' && values.name.trim() === '') {
      problems.push({ code: 'nameMissing', field });
    } else if (values[field].length > MAX_TEXT_LENGTHS[field]) {
      problems.push({ code: 'tooLong', field });
    } else if (UNREADABLE_CHARACTER.test(values[field])) {
      problems.push({ code: 'unreadableCharacter', field });
    }
  }
  return problems;
}

/** Starts with the name, so it is also the sort key, and contains the PZN, so it is unique. */
export function buildEntrySearchText({ name, ingredient, pzn }: LibraryEntryValues): string {
  return buildSearchableText(`${name}\n${ingredient}\n${pzn}`);
}

export function formatEntryDetails({ ingredient, pzn }: LibraryEntryValues): string {
  return ingredient === '' ? pzn : `${ingredient} · ${pzn}`;
}

/** Prefills a new entry from a search `query` that had no match. */
export function toInitialValues(query: string): Partial<LibraryEntryValues> {
  return /^[\d\s-]+$/.test(query) ? { pzn: query } : { name: query };
}
