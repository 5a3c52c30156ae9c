import { base64urlnopad } from '@scure/base';
import { APP_SHARE_URL, SHARE_FRAGMENT_PATTERN, SHARE_LINK_PATH } from '../../../protocol/shareApi';

export interface ShareLinkParts {
  shareCode: string;
  key: Uint8Array;
}

const LEADING_FRAGMENT = new RegExp(`^${SHARE_FRAGMENT_PATTERN}(?![\\w-])`);
const APP_LINK_PREFIX = new RegExp(`^${APP_SHARE_URL}/?#`);

export function joinRelayUrl(relayUrl: string, path: string): string {
  return relayUrl.replace(/\/$/, '') + path;
}

export function formatShareLink(relayUrl: string, { shareCode, key }: ShareLinkParts): string {
  return `${joinRelayUrl(relayUrl, SHARE_LINK_PATH)}#${shareCode}.${base64urlnopad.encode(key)}`;
}

/** Reads the text after a link's `#`. The rest of a message may follow the key. */
export function parseShareFragment(text: string): ShareLinkParts | undefined {
  const [, shareCode, encodedKey] = LEADING_FRAGMENT.exec(text) ?? [];
  return shareCode && encodedKey ? { shareCode, key: base64urlnopad.decode(encodedKey) } : undefined;
}

/** Returns the route, with its fragment, for a `url` that the relay's link page opened. */
export function getShareRoutePath(url: string): string | undefined {
  return APP_LINK_PREFIX.test(url) ? url.replace(APP_LINK_PREFIX, `${SHARE_LINK_PATH}#`) : undefined;
}
