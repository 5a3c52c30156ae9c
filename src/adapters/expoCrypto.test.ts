import { hex } from '@scure/base';
import { expoCrypto } from './expoCrypto';

jest.mock('expo-crypto', () => jest.requireActual('../../test/native/fakeExpoCrypto'));

// Test case 16 of the GCM specification by McGrew and Viega.
const PARAMETERS = {
  key: hex.decode('feffe9928665731c6d6a8f9467308308feffe9928665731c6d6a8f9467308308'),
  nonce: hex.decode('cafebabefacedbaddecaf888'),
  additionalData: hex.decode('feedfacedeadbeeffeedfacedeadbeefabaddad2'),
};
const PLAINTEXT_HEX =
  'd9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a72' +
  '1c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39';
const CIPHERTEXT_HEX =
  '522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa' +
  '8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662';
const TAG_HEX = '76fc6ece0f4e1768cddf8853bb2d551b';

test('encrypts to the ciphertext followed by the tag', async () => {
  const ciphertext = await expoCrypto.encryptAesGcm(hex.decode(PLAINTEXT_HEX), PARAMETERS);

  expect(hex.encode(new Uint8Array(ciphertext))).toBe(CIPHERTEXT_HEX + TAG_HEX);
});

test('decrypts a ciphertext followed by its tag', async () => {
  const plaintext = await expoCrypto.decryptAesGcm(hex.decode(CIPHERTEXT_HEX + TAG_HEX), PARAMETERS);

  expect(hex.encode(new Uint8Array(plaintext))).toBe(PLAINTEXT_HEX);
});

test('rejects a ciphertext with a wrong tag', async () => {
  const ciphertext = hex.decode(CIPHERTEXT_HEX + '00'.repeat(16));

  await expect(expoCrypto.decryptAesGcm(ciphertext, PARAMETERS)).rejects.toThrow('unable to authenticate');
});

test('hashes only the bytes of a view into a larger buffer', async () => {
  const view = new TextEncoder().encode('-abc-').subarray(1, 4);

  expect(hex.encode(await expoCrypto.calculateSha256(view))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('returns the requested number of random bytes', () => {
  expect(expoCrypto.getRandomBytes(32)).toHaveLength(32);
  expect(expoCrypto.getRandomBytes(32)).not.toEqual(expoCrypto.getRandomBytes(32));
});

test('creates a version 4 UUID', () => {
  expect(expoCrypto.createUuid()).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f-]{21}$/);
});
