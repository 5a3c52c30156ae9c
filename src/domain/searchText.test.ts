import { matchesSearch, normalizeSearchText } from './searchText';

test.each([
  ['ÜBELKEIT', 'uebelkeit'],
  ['U\u0308belkeit', 'uebelkeit'],
  ['Weißdorn', 'weissdorn'],
  ['Crème', 'creme'],
  ['SpO₂', 'spo2'],
  ['2,5 mg', '2.5 mg'],
])('normalises %s to %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test.each(['säure', 'SÄURE', 'saeure', 'saure'])('finds Folsäure by %s', (query) => {
  expect(matchesSearch('Folsäure', query)).toBe(true);
});

test('finds a text spelled with ae by its umlaut', () => {
  expect(matchesSearch('FOLSAEURE', 'säure')).toBe(true);
});

test('finds a word part that starts inside an oe', () => {
  expect(matchesSearch('Pseudoephedrin', 'ephedrin')).toBe(true);
});

test('treats the micro sign and the Greek mu as equal', () => {
  expect(matchesSearch('50 \u00b5g', '\u03bcg')).toBe(true);
});

test('matches words in any order', () => {
  expect(matchesSearch('Ramipril 5 mg', 'mg rami')).toBe(true);
});

test('requires every word', () => {
  expect(matchesSearch('Ramipril 5 mg', 'rami 10')).toBe(false);
});

test('matches a blank query', () => {
  expect(matchesSearch('Ramipril', '  ')).toBe(true);
});
