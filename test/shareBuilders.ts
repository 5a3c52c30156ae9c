import { createCipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { DevRelay } from '../dev/relay/createDevRelay';

/** One share's credentials in each of their forms. */
export const TEST_SHARE = {
  shareCode: '7K2M9QXA',
  secret: '4HTD08PC3NVB16ZE5F',
  key: Uint8Array.from({ length: 32 }, (_, index) => index),
  spokenCode: '7K2M 9QXA 4HTD 08PC 3NVB 16ZE 5FG8',
  linkPath: '/share#7K2M9QXA.AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8',
};

function sealBytes(plaintext: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Buffer {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

/** Encrypts `content` for TEST_SHARE as docs/relay.md specifies, with none of the app's code. */
export function buildShareBlob(content: unknown): Buffer {
  const { shareCode, secret, key } = TEST_SHARE;
  const wrappingKey = new Uint8Array(
    hkdfSync('sha256', secret, shareCode, 'einsatzbericht share key v1', 32),
  );
  const version = Buffer.of(1);
  const header = Buffer.concat([version, sealBytes(key, wrappingKey, version)]);
  return Buffer.concat([header, sealBytes(Buffer.from(JSON.stringify(content)), key, header)]);
}

export async function storeTestShare({ store }: DevRelay, content: unknown): Promise<void> {
  await store.putShare(TEST_SHARE.shareCode, buildShareBlob(content));
}
