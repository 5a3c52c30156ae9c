import { webCrypto } from '../../../dev/fakes/webCrypto';
import { buildTemplate } from '../../../test/builders';
import { buildShareBlob, TEST_SHARE } from '../../../test/shareBuilders';
import { decryptTemplate, encryptTemplate } from './shareEncryption';

const CREDENTIAL_KINDS = ['link', 'spokenCode'] as const;
const DAMAGED = { kind: 'failed', failure: 'damaged' };
const template = buildTemplate({ name: 'Übergabe SpO₂ 🚑' });

describe.each(CREDENTIAL_KINDS)('with %s credentials', (kind) => {
  test('decrypts the template that was encrypted', async () => {
    const share = await encryptTemplate(webCrypto, template);

    expect(await decryptTemplate(webCrypto, share.blob, { ...share, kind })).toEqual({
      kind: 'received',
      template,
    });
  });

  test('decrypts a blob from an independent implementation of the format', async () => {
    const result = await decryptTemplate(webCrypto, buildShareBlob(template), { ...TEST_SHARE, kind });

    expect(result).toEqual({ kind: 'received', template });
  });

  test('rejects a change to any byte', async () => {
    const blob = buildShareBlob(template);
    const changedBlobs = Array.from(blob, (_, changedIndex) =>
      blob.map((byte, index) => (index === changedIndex ? byte ^ 1 : byte)),
    );

    const results = await Promise.all(
      changedBlobs.map((changedBlob) => decryptTemplate(webCrypto, changedBlob, { ...TEST_SHARE, kind })),
    );

    expect(results).toEqual(Array(blob.length).fill(DAMAGED));
  });

  test.each([0, 1, 61, 100])('rejects a blob truncated to %i bytes', async (byteCount) => {
    const blob = buildShareBlob(template).subarray(0, byteCount);

    expect(await decryptTemplate(webCrypto, blob, { ...TEST_SHARE, kind })).toEqual(DAMAGED);
  });

  test('cannot decrypt with only the share code correct', async () => {
    const { blob, shareCode } = await encryptTemplate(webCrypto, template);

    expect(await decryptTemplate(webCrypto, blob, { ...TEST_SHARE, shareCode, kind })).toEqual(DAMAGED);
  });
});

test.each(['shareCode', 'secret', 'key'] as const)('generates a new %s for each share', async (field) => {
  const first = await encryptTemplate(webCrypto, template);
  const second = await encryptTemplate(webCrypto, template);

  expect(second[field]).not.toEqual(first[field]);
});

test('reports a later blob version', async () => {
  const blob = buildShareBlob(template).fill(2, 0, 1);

  expect(await decryptTemplate(webCrypto, blob, { ...TEST_SHARE, kind: 'link' })).toEqual({
    kind: 'failed',
    failure: 'newerFormat',
  });
});

test('rejects a blob with more templates than the one that Receive shows', async () => {
  const blob = buildShareBlob([template, buildTemplate({ id: 'second' })]);

  expect(await decryptTemplate(webCrypto, blob, { ...TEST_SHARE, kind: 'link' })).toEqual(DAMAGED);
});
