import { buildLibraryEntry } from '../../../test/libraryFixtures';
import { cleanEntryValues, findEntryProblems, toInitialValues } from './libraryEntry';

test.each([
  [{ pzn: '' }, { code: 'pznMissing', field: 'pzn' }],
  [{ pzn: '1234562' }, { code: 'pznMalformed', field: 'pzn' }],
  [{ pzn: '01234563' }, { code: 'pznCheckDigit', field: 'pzn' }],
  [{ name: ' ' }, { code: 'nameMissing', field: 'name' }],
  [{ ingredient: 'Fols\ufffdure' }, { code: 'unreadableCharacter', field: 'ingredient' }],
  [{ category: 'a\u0000b' }, { code: 'unreadableCharacter', field: 'category' }],
])('reports %j as %j', (values, expectedProblem) => {
  expect(findEntryProblems(buildLibraryEntry(values))).toEqual([expectedProblem]);
});

describe.each([
  ['name', 120],
  ['ingredient', 500],
  ['category', 120],
])('%s', (field, maxLength) => {
  test(`accepts ${maxLength} characters`, () => {
    expect(findEntryProblems(buildLibraryEntry({ [field]: 'x'.repeat(maxLength) }))).toEqual([]);
  });

  test('refuses one character more', () => {
    const entry = buildLibraryEntry({ [field]: 'x'.repeat(maxLength + 1) });

    expect(findEntryProblems(entry)).toEqual([{ code: 'tooLong', field }]);
  });
});

test('accepts an entry with only a PZN and a one-letter name', () => {
  expect(findEntryProblems({ pzn: '01234562', name: 'A', ingredient: '', category: '' })).toEqual([]);
});

test('turns a pasted name into one line without invisible characters', () => {
  expect(cleanEntryValues({ name: ' Rami\u00adpril\n 5\u00a0mg ' }).name).toBe('Ramipril 5 mg');
});

test('reads a PZN as a package prints it', () => {
  expect(cleanEntryValues({ pzn: 'PZN - 01234562' }).pzn).toBe('01234562');
});

test.each([
  ['01234562', { pzn: '01234562' }],
  ['ASS 100', { name: 'ASS 100' }],
])('prefills the search %s as %j', (query, expectedValues) => {
  expect(toInitialValues(query)).toEqual(expectedValues);
});
