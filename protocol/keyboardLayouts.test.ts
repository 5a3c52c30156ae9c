import { countHidReports, getKeyboardLayout, isTypeable, type KeyboardTarget } from './keyboardLayouts';

const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(0x20 + index));

describe.each<KeyboardTarget>([
  { os: 'windows' },
  { os: 'linux' },
  { os: 'macos' },
  { os: 'macos', swapIsoKeys: true },
])('the layout for %j', (target) => {
  test('types all of printable ASCII and German', () => {
    const characters = [...PRINTABLE_ASCII, ...'äöüÄÖÜß§°µ€éèê'];

    expect(characters.filter((character) => !isTypeable(character, target))).toEqual([]);
  });

  test('types no control character except LF and CR', () => {
    const controlCharacters = Array.from({ length: 32 }, (_, code) => String.fromCharCode(code));

    expect(controlCharacters.filter((character) => isTypeable(character, target))).toEqual(['\n', '\r']);
  });

  test('gives no two characters the same keystrokes', () => {
    const sequences = [...getKeyboardLayout(target).values()].map((keystrokes) => JSON.stringify(keystrokes));

    expect(new Set(sequences).size).toBe(sequences.length);
  });
});

test.each([
  ['²', 'windows', true],
  ['²', 'macos', false],
  ['\u03BC', 'windows', false],
  ['🚑', 'linux', false],
] as const)('isTypeable for %s on %s is %s', (character, os, expected) => {
  expect(isTypeable(character, { os })).toBe(expected);
});

test.each([
  ['a', 2],
  ['A', 4],
  ['RR', 6],
  ['é', 4],
  ['\r\n', 2],
])('%j takes %i HID reports', (text, expectedCount) => {
  expect(countHidReports(text, { os: 'windows' })).toBe(expectedCount);
});
