import { APP_SHARE_URL, SHARE_LINK_PATH } from '../../../protocol/shareApi';
import { joinRelayUrl, parseShareFragment, type ShareLinkParts } from './shareLink';
import {
  normalizeCodeCharacters,
  splitSpokenCode,
  SPOKEN_CODE_LENGTH,
  type SpokenCodeParts,
} from './spokenCode';

/** What a recipient needs to download and decrypt one share. */
export type ShareCredentials =
  ({ kind: 'link' } & ShareLinkParts) | ({ kind: 'spokenCode' } & SpokenCodeParts);

export type ShareInputProblem =
  | 'empty'
  | 'codeTooShort'
  | 'codeTooLong'
  | 'codeMistyped'
  | 'linkIncomplete'
  | 'otherRelay'
  | 'unrecognized';

export type ShareInputResult =
  { kind: 'valid'; credentials: ShareCredentials } | { kind: 'invalid'; problem: ShareInputProblem };

const LINK_MARKER = `${SHARE_LINK_PATH}#`;

/** Reads the text after a link's `#`. */
export function parseFragmentInput(text: string): ShareInputResult {
  const parts = parseShareFragment(text);
  return parts
    ? { kind: 'valid', credentials: { kind: 'link', ...parts } }
    : { kind: 'invalid', problem: 'linkIncomplete' };
}

function parseLinkInput(text: string, relayUrl: string): ShareInputResult {
  const pageUrls = [joinRelayUrl(relayUrl, SHARE_LINK_PATH).toLowerCase(), APP_SHARE_URL];
  const segments = text.split('#');
  const linkIndex = segments.findIndex((segment) =>
    pageUrls.some((url) => segment.toLowerCase().endsWith(url)),
  );
  return linkIndex === -1
    ? { kind: 'invalid', problem: 'otherRelay' }
    : parseFragmentInput(segments[linkIndex + 1] ?? '');
}

function parseCodeInput(text: string): ShareInputResult {
  const characters = normalizeCodeCharacters(text);
  if (characters === undefined) {
    return { kind: 'invalid', problem: 'unrecognized' };
  }
  if (characters.length < SPOKEN_CODE_LENGTH) {
    return { kind: 'invalid', problem: characters === '' ? 'empty' : 'codeTooShort' };
  }
  if (characters.length > SPOKEN_CODE_LENGTH) {
    return { kind: 'invalid', problem: 'codeTooLong' };
  }
  const parts = splitSpokenCode(characters);
  return parts
    ? { kind: 'valid', credentials: { kind: 'spokenCode', ...parts } }
    : { kind: 'invalid', problem: 'codeMistyped' };
}

/** Reads a spoken code, or the first share link in `text`. A link must point to `relayUrl`. */
export function parseShareInput(text: string, relayUrl: string): ShareInputResult {
  return text.includes(LINK_MARKER) ? parseLinkInput(text, relayUrl) : parseCodeInput(text);
}
