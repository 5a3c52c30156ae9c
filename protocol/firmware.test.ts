import { encodeFirmwareHeader, parseFirmwareFile } from './firmware';

const SHA256 = new Uint8Array(32).fill(0xab);
const HEADER = encodeFirmwareHeader('1.2.300', 3, SHA256);
const FILE = Uint8Array.of(...HEADER, ...new Uint8Array(64), 7, 8, 9);

test('encodes the documented header layout', () => {
  expect(Buffer.from(HEADER).toString('hex')).toBe(
    ['45494246', '0001', '00010002012c', '00000003', 'ab'.repeat(32)].join(''),
  );
});

test('reads a file that is a view into a larger buffer', () => {
  const view = Uint8Array.of(0, ...FILE).subarray(1);

  expect(parseFirmwareFile(view)).toMatchObject({
    ok: true,
    firmware: { version: '1.2.300', payload: Uint8Array.of(7, 8, 9), payloadSha256: SHA256 },
  });
});

test.each([
  { defect: 'no content', file: new Uint8Array(), error: 'invalidHeader' },
  { defect: 'other magic bytes', file: FILE.with(0, 0), error: 'invalidHeader' },
  { defect: 'a newer format', file: FILE.with(5, 2), error: 'unsupportedFormat' },
  { defect: 'a missing byte', file: FILE.subarray(0, -1), error: 'lengthMismatch' },
  { defect: 'an extra byte', file: Uint8Array.of(...FILE, 0), error: 'lengthMismatch' },
  { defect: 'more than 16 MiB', file: new Uint8Array(16 * 1024 * 1024 + 1), error: 'tooLarge' },
])('refuses a file with $defect', ({ file, error }) => {
  expect(parseFirmwareFile(file)).toEqual({ ok: false, error });
});

test.each(['1.2', '1.2.3.4', '1.2.x', '1.2.65536', '1.-2.3', '01.2.3'])('refuses version %s', (version) => {
  expect(() => encodeFirmwareHeader(version, 3, SHA256)).toThrow('version must be major.minor.patch');
});
