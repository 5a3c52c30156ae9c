import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { SHARE_CODE_LENGTH } from '../../../protocol/shareApi';
import type { ShareCredentials } from '../../domain/sharing/shareInput';
import type { ShareLinkParts } from '../../domain/sharing/shareLink';
import {
  mapBytesToCodeCharacters,
  SECRET_LENGTH,
  type SpokenCodeParts,
} from '../../domain/sharing/spokenCode';
import type { Template } from '../../domain/template/template';
import { parseTemplateFile, serializeTemplateFile } from '../../domain/template/templateFile';
import type { TemplateFileError } from '../../domain/template/templateFileError';
import type { CryptoService } from '../crypto';

// A blob is: version, sealed key, sealed template. See docs/relay.md.
const BLOB_VERSION = 1;
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const HEADER_BYTES = 1 + NONCE_BYTES + KEY_BYTES + TAG_BYTES;
const KEY_WRAP_INFO = 'einsatzbericht share key v1';

export interface EncryptedShare extends ShareLinkParts, SpokenCodeParts {
  /** The only value besides `shareCode` that the relay may receive. */
  blob: Uint8Array;
}

export type DecryptionResult =
  | { kind: 'received'; template: Template }
  | { kind: 'rejected'; error: TemplateFileError }
  | { kind: 'failed'; failure: 'damaged' | 'newerFormat' };

function deriveWrappingKey({ shareCode, secret }: SpokenCodeParts): Uint8Array {
  return hkdf(sha256, utf8ToBytes(secret), utf8ToBytes(shareCode), utf8ToBytes(KEY_WRAP_INFO), KEY_BYTES);
}

/** Returns a random nonce, the ciphertext and the tag. */
async function sealBytes(
  crypto: CryptoService,
  plaintext: Uint8Array,
  key: Uint8Array,
  additionalData: Uint8Array,
): Promise<Uint8Array> {
  const nonce = crypto.getRandomBytes(NONCE_BYTES);
  return concatBytes(nonce, await crypto.encryptAesGcm(plaintext, { key, nonce, additionalData }));
}

function unsealBytes(
  crypto: CryptoService,
  sealedBytes: Uint8Array,
  key: Uint8Array,
  additionalData: Uint8Array,
): Promise<Uint8Array> {
  const nonce = sealedBytes.slice(0, NONCE_BYTES);
  return crypto.decryptAesGcm(sealedBytes.slice(NONCE_BYTES), { key, nonce, additionalData });
}

/** Encrypts `template` under a new share code, secret and key. Nothing but a template can be shared. */
export async function encryptTemplate(crypto: CryptoService, template: Template): Promise<EncryptedShare> {
  const shareCode = mapBytesToCodeCharacters(crypto.getRandomBytes(SHARE_CODE_LENGTH));
  const secret = mapBytesToCodeCharacters(crypto.getRandomBytes(SECRET_LENGTH));
  const key = crypto.getRandomBytes(KEY_BYTES);

  const version = Uint8Array.of(BLOB_VERSION);
  const header = concatBytes(
    version,
    await sealBytes(crypto, key, deriveWrappingKey({ shareCode, secret }), version),
  );
  const blob = concatBytes(header, await sealBytes(crypto, serializeTemplateFile([template]), key, header));
  return { shareCode, secret, key, blob };
}

/** Rejects when `credentials` do not match `blob`, or when any byte of it was changed. */
async function decryptBlob(
  crypto: CryptoService,
  blob: Uint8Array,
  credentials: ShareCredentials,
): Promise<Uint8Array> {
  const header = blob.slice(0, HEADER_BYTES);
  const key =
    credentials.kind === 'link'
      ? credentials.key
      : await unsealBytes(crypto, header.slice(1), deriveWrappingKey(credentials), header.slice(0, 1));
  return unsealBytes(crypto, blob.slice(HEADER_BYTES), key, header);
}

/** Decrypts `blob` and validates its content as an imported file is validated. Never rejects. */
export async function decryptTemplate(
  crypto: CryptoService,
  blob: Uint8Array,
  credentials: ShareCredentials,
): Promise<DecryptionResult> {
  if ((blob[0] ?? 0) > BLOB_VERSION) {
    return { kind: 'failed', failure: 'newerFormat' };
  }
  const file = await decryptBlob(crypto, blob, credentials)
    .then(parseTemplateFile)
    .catch(() => undefined);
  if (file?.status === 'rejected') {
    return { kind: 'rejected', error: file.error };
  }
  const template = file?.templates.length === 1 ? file.templates[0] : undefined;
  return template ? { kind: 'received', template } : { kind: 'failed', failure: 'damaged' };
}
