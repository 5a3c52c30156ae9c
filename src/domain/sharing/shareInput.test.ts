import * as fc from 'fast-check';
import { CODE_ALPHABET } from '../../../protocol/shareApi';
import { parseShareInput } from './shareInput';
import { formatShareLink } from './shareLink';
import { formatSpokenCode, mapBytesToCodeCharacters, separateTypedGroup } from './spokenCode';

const RELAY_URL = 'https://relay.example';
const KEY = Uint8Array.from({ length: 32 }, (_, index) => index);
const FRAGMENT = '7K2M9QXA.AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8';
const LINK = `https://relay.example/share#${FRAGMENT}`;
const CODE_PARTS = { shareCode: '7K2M9QXA', secret: '4HTD08PC3NVB16ZE5F' };

fc.configureGlobal({ seed: 1021, numRuns: 500 });

const generateBytes = (length: number) => fc.uint8Array({ minLength: length, maxLength: length });
const anyCodeParts = fc.record({
  shareCode: generateBytes(8).map(mapBytesToCodeCharacters),
  secret: generateBytes(18).map(mapBytesToCodeCharacters),
});
const anyCode = anyCodeParts.map((parts) => formatSpokenCode(parts).replaceAll(' ', ''));

describe('spoken code', () => {
  test('has seven groups of four and ends with its value modulo 1021', () => {
    expect(formatSpokenCode(CODE_PARTS)).toBe('7K2M 9QXA 4HTD 08PC 3NVB 16ZE 5FG8');
  });

  test.each([
    ['lower case', '7k2m 9qxa 4htd 08pc 3nvb 16ze 5fG8'],
    ['no spaces', '7K2M9QXA4HTD08PC3NVB16ZE5FG8'],
    ['dashes and line breaks', ' 7K2M-9QXA–4HTD—08PC\n3NVB\u00A016ZE 5FG8\n'],
    ['O for 0', '7K2M 9QXA 4HTD O8PC 3NVB 16ZE 5FG8'],
    ['I for 1', '7K2M 9QXA 4HTD 08PC 3NVB I6ZE 5FG8'],
    ['l for 1', '7K2M 9QXA 4HTD 08PC 3NVB l6ZE 5FG8'],
  ])('is read with %s', (_name, text) => {
    expect(parseShareInput(text, RELAY_URL)).toEqual({
      kind: 'valid',
      credentials: { kind: 'spokenCode', ...CODE_PARTS },
    });
  });

  test.each([
    ['7K2M', '7K2M9', '7K2M 9'],
    ['7K2M 9QXA', '7K2M 9QXA4', '7K2M 9QXA 4'],
    ['7K2M', '7K2M-', '7K2M-'],
    ['7K2M', '7KX2M', '7KX2M'],
    ['http', 'https', 'https'],
  ])('edited from "%s" to "%s" is shown as "%s"', (previousText, text, expectedText) => {
    expect(separateTypedGroup(previousText, text)).toBe(expectedText);
  });

  test('is read back as it was formatted', () => {
    fc.assert(
      fc.property(anyCodeParts, (parts) => {
        expect(parseShareInput(formatSpokenCode(parts), RELAY_URL)).toMatchObject({
          credentials: { ...parts },
        });
      }),
    );
  });

  test('is rejected with any one wrong character', () => {
    fc.assert(
      fc.property(anyCode, fc.nat(27), fc.constantFrom(...CODE_ALPHABET, 'U'), (code, index, character) => {
        fc.pre(code[index] !== character);
        const text = code.slice(0, index) + character + code.slice(index + 1);

        expect(parseShareInput(text, RELAY_URL)).toEqual({ kind: 'invalid', problem: 'codeMistyped' });
      }),
    );
  });

  test('is rejected with any two adjacent characters swapped', () => {
    fc.assert(
      fc.property(anyCode, fc.nat(26), (code, index) => {
        fc.pre(code[index] !== code[index + 1]);
        const text = code.slice(0, index) + code[index + 1] + code[index] + code.slice(index + 2);

        expect(parseShareInput(text, RELAY_URL)).toEqual({ kind: 'invalid', problem: 'codeMistyped' });
      }),
    );
  });
});

describe('link', () => {
  test.each(['https://relay.example', 'https://relay.example/'])(
    'has code and key in the fragment for %s',
    (relayUrl) => {
      expect(formatShareLink(relayUrl, { shareCode: '7K2M9QXA', key: KEY })).toBe(LINK);
    },
  );

  test.each([
    ['alone', LINK],
    ['inside a message', `Vorlage „#1 İzmir“:\n${LINK}\nBis morgen`],
    ['before punctuation', `(${LINK}).`],
    ['with a capitalised scheme', `Https://relay.example/share#${FRAGMENT}`],
    ['with the scheme of the app', `einsatzbericht://share#${FRAGMENT}`],
  ])('is read %s', (_name, text) => {
    expect(parseShareInput(text, RELAY_URL)).toEqual({
      kind: 'valid',
      credentials: { kind: 'link', shareCode: '7K2M9QXA', key: KEY },
    });
  });

  test('is read back with any key', () => {
    fc.assert(
      fc.property(generateBytes(32), (key) => {
        const link = formatShareLink(RELAY_URL, { shareCode: '7K2M9QXA', key });

        expect(parseShareInput(link, RELAY_URL)).toMatchObject({ credentials: { key } });
      }),
    );
  });

  test('causes no exception when its end is replaced', () => {
    fc.assert(
      fc.property(fc.nat(LINK.length), fc.string(), (length, suffix) => {
        expect(() => parseShareInput(LINK.slice(0, length) + suffix, RELAY_URL)).not.toThrow();
      }),
    );
  });
});

test.each([
  ['empty', ' '],
  ['codeTooShort', '7K2M 9QXA'],
  ['codeTooLong', '7K2M 9QXA 4HTD 08PC 3NVB 16ZE 5FG8 0'],
  ['linkIncomplete', LINK.slice(0, -1)],
  ['linkIncomplete', `${LINK.slice(0, -1)}9`],
  ['linkIncomplete', `${LINK}A`],
  ['otherRelay', `https://other.example/share#${FRAGMENT}`],
  ['otherRelay', `https://relay.example.test/share#${FRAGMENT}`],
  ['unrecognized', 'https://example.org'],
])('reports %s for "%s"', (problem, text) => {
  expect(parseShareInput(text, RELAY_URL)).toEqual({ kind: 'invalid', problem });
});
