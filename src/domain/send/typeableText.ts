import { isTypeable, type KeyboardTarget } from '../../../protocol/keyboardLayouts';
import {
  DIGIT_CLASS,
  formatNumeral,
  isNumeralCharacter,
  type MatchContext,
  NUMERAL_PATTERN,
} from './numerals';
import { findPlainEquivalent } from './plainEquivalents';

export interface Replacement {
  original: string;
  equivalent: string;
}

export interface TypeableText {
  /** Has LF line endings. A character with neither an equivalent nor a substitute is still in it. */
  text: string;
  replacements: Replacement[];
  /** The distinct characters with no equivalent, including those that have a substitute. */
  untypeableCharacters: string[];
}

/** The user's text for each character with no equivalent. An empty string leaves the character out. */
export type Substitutes = Readonly<Partial<Record<string, string>>>;

/** Characters that every target types. */
const COMMON_CLASS = '\\n -~äöüÄÖÜß°µ§€';
/** Combining marks, variation selectors and skin tones, which belong to the character before them. */
const MODIFIER_SOURCE = '[\\u0300-\\u036F\\u20D0-\\u20FF\\uFE0E\\uFE0F\\u{1F3FB}-\\u{1F3FF}]';
const JOINED_EMOJI_SOURCE = '\\u200D[\\u2600-\\u27BF\\u{1F300}-\\u{1FAFF}]';
/** A Greek word stays whole, so that its α is not spelled out as a symbol. */
const GREEK_WORD_SOURCE = '[\\u0370-\\u03FF]{2,}';

const UNCOMMON_PATTERN = new RegExp(`[^${COMMON_CLASS}]`);
/** NFC changes no text that has only Latin letters, punctuation, numerals, arrows and operators. */
const COMPOSABLE_PATTERN = /[^\t -\u02FF\u2002-\u20CF\u2150-\u22FF]/;
/** Matches one character as the user sees it, unless it is a common one. */
const CHARACTER_PATTERN = new RegExp(
  `${GREEK_WORD_SOURCE}|.(?:${MODIFIER_SOURCE}|${JOINED_EMOJI_SOURCE})+|[^${COMMON_CLASS}]`,
  'gu',
);
const WORD_END_PATTERN = new RegExp(`(?:[a-zäöüß]|[${DIGIT_CLASS}][.,]?)$`, 'i');
const WORD_START_PATTERN = new RegExp(`^(?:[a-zäöüß]|[.,]?[${DIGIT_CLASS}])`, 'i');
const CONTEXT_LENGTH = 3;
/** "sch" for "ş" is part of a word; "keine" for "Ø" is a word of its own. */
const MAX_TRANSLITERATION_LENGTH = 3;

export function isTextTypeable(text: string, target: KeyboardTarget): boolean {
  return Array.from(text).every((character) => isTypeable(character, target));
}

function replaceMatches(
  text: string,
  pattern: RegExp,
  replaceMatch: (match: string, context: MatchContext) => string,
): string {
  return text.replace(pattern, (match, index: number) => {
    const endIndex = index + match.length;
    return replaceMatch(match, {
      before: text.slice(Math.max(0, index - CONTEXT_LENGTH), index),
      after: text.slice(endIndex, endIndex + CONTEXT_LENGTH),
    });
  });
}

/** Adds a space where an equivalent would read as part of a number: "<-5" and "2o/oo". */
function separateEquivalent(equivalent: string, { before, after }: MatchContext): string {
  if (equivalent === '<-' && /^\d/.test(after)) {
    return `${equivalent} `;
  }
  return equivalent === 'o/oo' && /\d$/.test(before) ? ` ${equivalent}` : equivalent;
}

/** Adds spaces where the substitute for a symbol, or its absence, would join two words or numbers. */
function separateSubstitute(character: string, substitute: string, { before, after }: MatchContext): string {
  const isLetter = character.toLowerCase() !== character.toUpperCase();
  const isTransliteration = isLetter && substitute.length <= MAX_TRANSLITERATION_LENGTH;
  const isBetweenDigits = /\d[.,]?$/.test(before) && /^[.,]?\d/.test(after);
  if (isTransliteration && !isBetweenDigits) {
    return substitute;
  }
  if (substitute === '') {
    return /\S$/.test(before) && WORD_START_PATTERN.test(after) ? ' ' : '';
  }
  const leadingSpace = WORD_END_PATTERN.test(before) && WORD_START_PATTERN.test(substitute) ? ' ' : '';
  const trailingSpace = WORD_END_PATTERN.test(substitute) && WORD_START_PATTERN.test(after) ? ' ' : '';
  return `${leadingSpace}${substitute}${trailingSpace}`;
}

/** Replaces what `target` cannot type with plain text of the same meaning, or with the user's substitute. */
export function prepareTypeableText(
  text: string,
  target: KeyboardTarget,
  substitutes: Substitutes = {},
): TypeableText {
  if (!UNCOMMON_PATTERN.test(text)) {
    return { text, replacements: [], untypeableCharacters: [] };
  }
  const equivalentsByOriginal = new Map<string, string>();
  const untypeableCharacters = new Set<string>();

  function replaceCharacter(character: string, context: MatchContext): string {
    if (isNumeralCharacter(character) || isTextTypeable(character, target)) {
      return character;
    }
    const equivalent = findPlainEquivalent(character);
    if (equivalent !== undefined) {
      equivalentsByOriginal.set(character, equivalent);
      return separateEquivalent(equivalent, context);
    }
    untypeableCharacters.add(character);
    const substitute = substitutes[character];
    return substitute === undefined ? character : separateSubstitute(character, substitute, context);
  }

  function replaceNumeral(numeral: string, context: MatchContext): string {
    if (isTextTypeable(numeral, target)) {
      return numeral;
    }
    const equivalent = formatNumeral(numeral, context);
    equivalentsByOriginal.set(numeral, equivalent.trim());
    return equivalent;
  }

  function replaceInLine(line: string): string {
    // This runs on every keystroke, and on Hermes `normalize` calls into Java or Foundation.
    const composedLine = COMPOSABLE_PATTERN.test(line) ? line.normalize('NFC') : line;
    // Numerals come second, because their form depends on the neighbours that the first pass leaves.
    const plainLine = replaceMatches(composedLine, CHARACTER_PATTERN, replaceCharacter);
    return replaceMatches(plainLine, NUMERAL_PATTERN, replaceNumeral);
  }

  const lines = text.replace(/\r\n?/g, '\n').split('\n');
  return {
    text: lines.map((line) => (UNCOMMON_PATTERN.test(line) ? replaceInLine(line) : line)).join('\n'),
    replacements: Array.from(equivalentsByOriginal, ([original, equivalent]) => ({ original, equivalent })),
    untypeableCharacters: Array.from(untypeableCharacters),
  };
}
