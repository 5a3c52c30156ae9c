import { CODE_ALPHABET, SHARE_CODE_LENGTH } from '../../../protocol/shareApi';

/** 90 bits. */
export const SECRET_LENGTH = 18;
const CHECKED_LENGTH = SHARE_CODE_LENGTH + SECRET_LENGTH;
export const SPOKEN_CODE_LENGTH = CHECKED_LENGTH + 2;

const RADIX = CODE_ALPHABET.length;
/** The largest prime that fits two characters. It detects any one wrong character and any swap of neighbours. */
const CHECK_MODULUS = 1021;

export interface SpokenCodeParts {
  shareCode: string;
  /** Never sent to the relay. */
  secret: string;
}

/** Returns one character per byte. Uniform bytes give uniform characters, because 32 divides 256. */
export function mapBytesToCodeCharacters(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => CODE_ALPHABET.charAt(byte % RADIX)).join('');
}

function calculateCheckCharacters(characters: string): string {
  const remainder = [...characters].reduce(
    (value, character) => (value * RADIX + CODE_ALPHABET.indexOf(character)) % CHECK_MODULUS,
    0,
  );
  return CODE_ALPHABET.charAt(Math.floor(remainder / RADIX)) + CODE_ALPHABET.charAt(remainder % RADIX);
}

/** Returns the code to read aloud: share code, secret and check characters in seven groups of four. */
export function formatSpokenCode({ shareCode, secret }: SpokenCodeParts): string {
  const characters = shareCode + secret;
  return (characters + calculateCheckCharacters(characters)).replace(/.{4}(?=.)/g, '$& ');
}

/** Returns the canonical characters of a whole or partial code, or undefined if `text` is not alphanumeric. */
export function normalizeCodeCharacters(text: string): string | undefined {
  const characters = text
    .toUpperCase()
    // Phone keyboards replace a hyphen with a typographic dash.
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return /^[0-9A-Z]*$/.test(characters) ? characters : undefined;
}

/** Splits normalised `characters`. Returns undefined unless they end with the matching check characters. */
export function splitSpokenCode(characters: string): SpokenCodeParts | undefined {
  const checkedCharacters = characters.slice(0, CHECKED_LENGTH);
  const isInAlphabet = [...characters].every((character) => CODE_ALPHABET.includes(character));
  if (!isInAlphabet || characters.slice(CHECKED_LENGTH) !== calculateCheckCharacters(checkedCharacters)) {
    return undefined;
  }
  return {
    shareCode: checkedCharacters.slice(0, SHARE_CODE_LENGTH),
    secret: checkedCharacters.slice(SHARE_CODE_LENGTH),
  };
}

/** Puts a space before a character typed after a full group. Other edits stay as they are, so the cursor does too. */
export function separateTypedGroup(previousText: string, text: string): string {
  const isAppend = text.slice(0, -1) === previousText;
  const startsGroup = /(^|\s)(?!http)[0-9a-z]{5}$/i.test(text);
  return isAppend && startsGroup ? `${previousText} ${text.slice(-1)}` : text;
}
