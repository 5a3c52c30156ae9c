import fc from 'fast-check';
import type { KeyboardTarget } from '../../../protocol/keyboardLayouts';
import { getKeyboardTarget } from './keyboardTarget';
import { findBaseLetter } from './plainEquivalents';
import { isTextTypeable, prepareTypeableText } from './typeableText';

const WINDOWS: KeyboardTarget = { os: 'windows' };
const MACOS: KeyboardTarget = { os: 'macos' };

describe('plain equivalents', () => {
  test('keeps German text that the target can type', () => {
    expect(prepareTypeableText('Übergabe: 37,0 °C, 50 µg, 1,8 m²\nRené', WINDOWS)).toEqual({
      text: 'Übergabe: 37,0 °C, 50 µg, 1,8 m²\nRené',
      replacements: [],
      untypeableCharacters: [],
    });
  });

  test.each([
    ['„mir ist’s übel …“', '"mir ist\'s übel ..."'],
    ['2–3 Tage, BE −4', '2-3 Tage, BE -4'],
    ['5\u00A0mg\ti.v.', '5 mg i.v.'],
    ['50 \u03BCg', '50 \u00B5g'],
    ['≤ 90, ≥ 220, ≠ 0, ≈ 5', '<= 90, >= 220, =/= 0, ~ 5'],
    ['2×5 mg, ±5 min', '2x5 mg, +/-5 min'],
    ['RR 90→120', 'RR 90->120'],
    ['RR 90➡\uFE0F120', 'RR 90->120'],
    ['8←5', '8<- 5'],
    ['•5 mg', '*5 mg'],
    ['1,2‰', '1,2 o/oo'],
    ['38,5℃', '38,5°C'],
    ['β-Blocker', 'beta-Blocker'],
    ['NYHA Ⅲ, Insufﬁzienz', 'NYHA III, Insuffizienz'],
    ['a\r\nb\rc\u2028d', 'a\nb\nc\nd'],
    ['Meto\u00ADpro\u200Blol\uFEFF', 'Metoprolol'],
    ['\u202A0171 2345\u202C', '0171 2345'],
  ])('writes %j as %j', (text, expectedText) => {
    expect(prepareTypeableText(text, WINDOWS).text).toBe(expectedText);
  });

  test.each([
    ['1½', '1 1/2'],
    ['½-0-¼', '1/2-0-1/4'],
    ['½5 mg', '1/2 5 mg'],
    ['½½', '1/2 1/2'],
    ['1,½,1', '1, 1/2 ,1'],
    ['1\u200B½', '1 1/2'],
    ['1¹⁄₂', '1 1/2'],
    ['10³', '10^3'],
    ['10⁻³', '10^-3'],
    ['10⁻3', '10^-3'],
    ['10³5', '10^3 5'],
    ['kg/m²', 'kg/m^2'],
    ['80 min⁻¹', '80 min^-1'],
    ['SpO₂ 95', 'SpO2 95'],
    ['SpO₂95', 'SpO2 95'],
    ['10₂', '10_2'],
    ['Ca²⁺, HCO₃⁻, SO₄²⁻', 'Ca2+, HCO3-, SO4 2-'],
    ['Cl⁻100', 'Cl- 100'],
  ])('keeps the value of %j on macOS by writing %j', (text, expectedText) => {
    expect(prepareTypeableText(text, MACOS).text).toBe(expectedText);
  });

  test('rewrites a whole exponent when the target can type only part of it', () => {
    expect(prepareTypeableText('10⁻³ and 10¹²', WINDOWS).text).toBe('10^-3 and 10^12');
  });

  test('composes decomposed umlauts without listing a replacement', () => {
    expect(prepareTypeableText('U\u0308bergabe', WINDOWS)).toEqual({
      text: 'Übergabe',
      replacements: [],
      untypeableCharacters: [],
    });
  });

  test('writes each fraction, superscript and subscript with the value that Unicode gives it', () => {
    const numerals = [...'¼½¾⅐⅑⅒⅓⅔⅕⅖⅗⅘⅙⅚⅛⅜⅝⅞⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ⁿ₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎'].join(' ');
    const expectedText = numerals.normalize('NFKC').replaceAll('⁄', '/').replaceAll('−', '-');

    expect(prepareTypeableText(numerals, MACOS).text.replaceAll('^', '')).toBe(expectedText);
  });

  test('makes no native normalize call for German text with typography', () => {
    const normalize = jest.spyOn(String.prototype, 'normalize');

    prepareTypeableText('René: 37,0 °C, „1½ Tabletten“ – SpO₂ ≥ 95 % → 24 kg/m²', MACOS);
    const callCount = normalize.mock.calls.length;
    normalize.mockRestore();

    expect(callCount).toBe(0);
  });

  test('lists each replacement once', () => {
    expect(prepareTypeableText('SpO₂ – etCO₂ –', WINDOWS).replacements).toEqual([
      { original: '–', equivalent: '-' },
      { original: '₂', equivalent: '2' },
    ]);
  });
});

describe('characters with no equivalent', () => {
  test.each(['↑', 'Ø', 'ş', '👩🏽‍⚕️', 'V\u0307', '5\u0336', 'Μαρία', '\u0007', '\u202E'])(
    'keeps and lists %j as one character',
    (character) => {
      expect(prepareTypeableText(`a ${character} b`, WINDOWS)).toEqual({
        text: `a ${character} b`,
        replacements: [],
        untypeableCharacters: [character],
      });
    },
  );

  test.each([
    ['Ayşe', 'ş', 's', 'Ayse'],
    ['RR↑, HF↑120', '↑', 'erhöht', 'RR erhöht, HF erhöht 120'],
    ['ØAllergien', 'Ø', 'keine', 'keine Allergien'],
    ['GCS 1↑3', '↑', '', 'GCS 1 3'],
    ['1,↑5', '↑', '', '1, 5'],
    ['2Ø5', 'Ø', '', '2 5'],
    ['gut👍.', '👍', '', 'gut.'],
  ])(
    'in %j, substitutes %j with %j and keeps its neighbours apart',
    (text, character, substitute, expectedText) => {
      expect(prepareTypeableText(text, WINDOWS, { [character]: substitute }).text).toBe(expectedText);
    },
  );

  test.each([
    ['ş', 's'],
    ['Ł', 'L'],
    ['↑', undefined],
    ['Ø', undefined],
  ])('offers for %j the base letter %j', (character, expectedLetter) => {
    expect(findBaseLetter(character)).toBe(expectedLetter);
  });

  test('leaves only typeable text once every listed character has a substitute', () => {
    const symbol = fc.integer({ min: 0, max: 0x22ff }).map((codePoint) => String.fromCodePoint(codePoint));
    const anyText = fc.oneof(fc.string({ unit: symbol }), fc.string({ unit: 'grapheme' }));
    const anyTarget = fc.constantFrom<KeyboardTarget>(WINDOWS, MACOS, { os: 'linux' });

    fc.assert(
      fc.property(anyText, anyTarget, (text, target) => {
        const { untypeableCharacters } = prepareTypeableText(text, target);
        const substitutes = Object.fromEntries(untypeableCharacters.map((character) => [character, '?']));

        expect(isTextTypeable(prepareTypeableText(text, target, substitutes).text, target)).toBe(true);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});

test.each([
  ['windows', true, { os: 'windows' }],
  ['macos', false, { os: 'macos' }],
  ['macos', true, { os: 'macos', swapIsoKeys: true }],
  ['ipados', false, { os: 'macos', swapIsoKeys: true }],
  ['ipados', true, { os: 'macos' }],
] as const)('maps %s with swapIsoKeys %s to %j', (targetOs, swapIsoKeys, expectedTarget) => {
  expect(getKeyboardTarget({ targetOs, swapIsoKeys })).toEqual(expectedTarget);
});
