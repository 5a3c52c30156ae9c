import * as fc from 'fast-check';
import { formatDecimal, isIncompleteNumber, parseNumberInput } from './numberInput';

test.each([
  ['37,5', 37.5],
  ['37.5', 37.5],
  [' 80 ', 80],
  [',5', 0.5],
  ['-3', -3],
  ['+3', 3],
])('parses %j as %d', (text, value) => {
  expect(parseNumberInput(text)).toMatchObject({ status: 'valid', value });
});

test.each(['37a', '1e3', '0x10', '1,2,3', '1.000,5', '-', ',', '1 2', 'Infinity', '12345678901234567890'])(
  'rejects %j',
  (text) => {
    expect(parseNumberInput(text)).toEqual({ status: 'malformed' });
  },
);

test.each([
  ['3', true],
  ['370', false],
  ['3,7', false],
  ['3a', false],
])('isIncompleteNumber(%j) is %j for the range 10 to 47', (text, expected) => {
  expect(isIncompleteNumber(text, { min: 10, max: 47 })).toBe(expected);
});

test('parses every formatted number back to its value', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -999_999, max: 999_999 }),
      fc.constantFrom('de', 'en'),
      (hundredths, language) => {
        const value = hundredths / 100;
        expect(parseNumberInput(formatDecimal(value, language, 2))).toEqual({
          status: 'valid',
          value,
          decimalCount: 2,
        });
      },
    ),
    { seed: 1 },
  );
});
