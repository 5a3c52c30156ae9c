/** Crockford's base32, which leaves out I, L, O and U. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SHARE_CODE_LENGTH = 8;
export const SHARE_CODE_PATTERN = `[${CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}`;

/** 32 bytes in unpadded base64url. The last character carries 4 bits, so it has 16 values. */
const KEY_PATTERN = '[\\w-]{42}[AEIMQUYcgkosw048]';

/** The fragment of a share link. It captures the share code and the key. */
export const SHARE_FRAGMENT_PATTERN = `(${SHARE_CODE_PATTERN})\\.(${KEY_PATTERN})`;

/** The path of the relay's link page, and of the app's route for a link. */
export const SHARE_LINK_PATH = '/share';
export const APP_SHARE_URL = 'einsatzbericht://share';

export const SHARE_CONTENT_TYPE = 'application/octet-stream';
export const MAX_SHARE_BYTES = 512 * 1024;
export const SHARE_LIFETIME_MS = 24 * 60 * 60 * 1000;
