import { isValidPzn, parsePznInput } from './pzn';

test.each(['01234562', '07654325', '09870010'])('accepts the PZN %s', (pzn) => {
  expect(isValidPzn(pzn)).toBe(true);
});

test.each([
  ['a wrong check digit', '01234563'],
  ['a remainder of 10', '00000030'],
  ['only zeros', '00000000'],
  ['7 digits', '1234562'],
  ['a letter', '0123456x'],
])('rejects a PZN with %s', (_description, pzn) => {
  expect(isValidPzn(pzn)).toBe(false);
});

test.each(['01234562', ' 0123 4562 ', '-01234562', 'PZN - 01234562', 'pzn: 01234562'])(
  'reads the input "%s"',
  (text) => {
    expect(parsePznInput(text)).toEqual({ status: 'valid', pzn: '01234562' });
  },
);

test('names a wrong check digit in the input', () => {
  expect(parsePznInput('01234563')).toEqual({ status: 'wrongCheckDigit' });
});

test('does not pad unfinished input', () => {
  expect(parsePznInput('1234562')).toEqual({ status: 'malformed' });
});
