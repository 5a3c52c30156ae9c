import { array, assert, constantFrom, integer, property, string } from 'fast-check';
import { unparse } from 'papaparse';
import { createCsvReader } from './csvReader';
import type { ParsedRow } from './libraryFile';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const ASPIRIN_VALUES = { pzn: '01234562', name: 'ASS', ingredient: 'Säure', category: 'Herz' };

function readCsv(...chunks: string[]): ParsedRow[] {
  const reader = createCsvReader({ createId: () => 'id', updatedAt: '2027-01-04T10:00:00.000Z' });
  return [...chunks.flatMap((chunk) => reader.readChunk(chunk)), ...reader.readEnd()];
}

test.each([
  ['semicolons', 'PZN;Name;Wirkstoff;Kategorie\n01234562;ASS;Säure;Herz'],
  ['commas and English headings', 'pzn,name,Active ingredient,category\n01234562,ASS,Säure,Herz\n'],
  ['tabs', 'PZN\tName\tWirkstoff\tKategorie\n01234562\tASS\tSäure\tHerz\n'],
  ['another column order', 'KATEGORIE;WIRKSTOFF;NAME;PZN\nHerz;Säure;ASS;01234562\n'],
  ['synonyms', 'PZN-Nr.;Präparat;Wirkstoff(e);Gruppe\n01234562;ASS;Säure;Herz\n'],
  ['a byte order mark and CRLF', '\ufeff"PZN";Name;Wirkstoff;Kategorie\r\n01234562;ASS;Säure;"Herz"\r\n'],
  ['CR line endings', 'PZN;Name;Wirkstoff;Kategorie\r01234562;ASS;Säure;"Herz"\r'],
  [
    'title and empty rows',
    'Wache 1, 2, 3\n\nPZN;Name;Wirkstoff;Kategorie\n;;;\n01234562;ASS;Säure;Herz\n;;;\n',
  ],
  ['an empty first column', ';PZN;Name;Wirkstoff;Kategorie\n;01234562;ASS;Säure;Herz\n'],
  ['padded cells', ' PZN ; Name ; Wirkstoff ; Kategorie \n 01234562 ; ASS ; Säure ; Herz \n'],
  ['a trailing semicolon', 'PZN;Name;Wirkstoff;Kategorie\n01234562;ASS;Säure;Herz;\n'],
])('reads a file with %s', (_description, text) => {
  expect(readCsv(text)).toMatchObject([{ entry: ASPIRIN_VALUES }]);
});

test.each([
  '1234562',
  '1234562.0',
  '1234562,00',
  '1.234.562',
  '1 234 562',
  "'01234562",
  '="01234562"',
  'PZN-01234562',
])('reads the cell %s as PZN 01234562', (cell) => {
  expect(readCsv(`PZN;Name\n${cell};ASS`)).toMatchObject([{ entry: { pzn: '01234562' } }]);
});

test.each(['1,23E+06', '123456,2'])('does not guess the digits of the PZN cell %s', (cell) => {
  expect(readCsv(`PZN;Name\n${cell};ASS`)).toMatchObject([{ entry: { pzn: cell } }]);
});

test('prefers the Name column to a synonym', () => {
  expect(readCsv('PZN;Bezeichnung;Name\n01234562;Tabletten;ASS')).toMatchObject([{ entry: { name: 'ASS' } }]);
});

test('numbers rows as a spreadsheet does', () => {
  const rows = readCsv('Liste\n\nPZN;Name\n01234562;"two\nlines"\n\n11111116;ASS');

  expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
});

test.each([
  ['a further value', 'PZN;Name\n01234562;ASS;100 mg'],
  ['an unquoted decimal comma before a blank cell', 'PZN,Name,Ingredient\n01234562,Concor 2,5 mg,'],
])('reports a row with %s', (_description, text) => {
  expect(readCsv(text)).toEqual([{ rowNumber: 2, problems: [{ code: 'extraCells' }] }]);
});

test('reports an unclosed quote instead of joining the following rows', () => {
  const rows = readCsv('PZN;Name\n01234562;"ASS\n11111116;Concor\n');

  expect(rows).toEqual([{ rowNumber: 2, problems: [{ code: 'unclosedQuote' }] }]);
});

test.each([
  ['no heading', '01234562;ASS', { code: 'missingHeader' }],
  ['no name heading', 'PZN;Preis\n01234562;3', { code: 'missingHeader' }],
  ['only blank lines', '\n\n', { code: 'empty' }],
  [
    'two name columns',
    'PZN;Name;NAME',
    { rows: [{ rowNumber: 1, problems: [{ code: 'duplicateColumn', columnName: 'NAME' }] }] },
  ],
  [
    'an endless row',
    `PZN;Name\n"${'x'.repeat(100_001)}`,
    { rows: [{ rowNumber: 2, problems: [{ code: 'rowTooLong' }] }] },
  ],
])('refuses a file with %s', (_description, text, expectedRefusal) => {
  expect(() => readCsv(text)).toThrow(
    expect.objectContaining({ refusal: expect.objectContaining(expectedRefusal) }),
  );
});

test('returns the names that were written, wherever the chunks end', () => {
  const names = array(string({ unit: constantFrom('a', 'ü', '"', ';', ',', 'x y'), minLength: 1 }), {
    minLength: 1,
  });
  // The long title row makes the reader parse the entries chunk by chunk.
  const titleRow = ['T'.repeat(32_000)];
  const dialects = [constantFrom(';', ',', '\t'), constantFrom('\n', '\r\n', '\r')] as const;

  assert(
    property(
      names,
      ...dialects,
      integer({ min: 1, max: 9 }),
      (expectedNames, delimiter, newline, chunkLength) => {
        const headerText = unparse([titleRow, ['PZN', 'Name']], { delimiter, newline }) + newline;
        const text = unparse(
          expectedNames.map((name) => ['01234562', name]),
          { delimiter, newline },
        );
        const chunks = text.match(new RegExp(`.{1,${chunkLength}}`, 'gs')) ?? [];

        expect(readCsv(headerText, ...chunks)).toMatchObject(
          expectedNames.map((name, index) => ({ rowNumber: index + 3, entry: { name } })),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('returns ascending row numbers for any text below a header', () => {
  assert(
    property(string({ unit: constantFrom(';', '"', '\n', '\r', '1', 'a', ' '), size: 'medium' }), (text) => {
      const rowNumbers = readCsv(`PZN;Name\n${text}`).map((row) => row.rowNumber);

      expect(rowNumbers).toEqual([...new Set(rowNumbers)].sort((first, second) => first - second));
    }),
    PROPERTY_OPTIONS,
  );
});
