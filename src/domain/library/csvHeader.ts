import { parse } from 'papaparse';
import { normalizeSearchText } from '../searchText';
import { cleanEntryText, type EntryField } from './libraryEntry';
import { createRowError, LibraryFileError } from './libraryFile';

const DELIMITERS = [';', ',', '\t'];
const MAX_HEADER_ROW_NUMBER = 100;

/** The headings of each field, as `normalizeHeading` returns them. An earlier heading takes precedence. */
const HEADINGS: Record<EntryField, readonly string[]> = {
  pzn: [
    'pzn',
    'pznnr',
    'pznnummer',
    'pznno',
    'pznnumber',
    'pzncode',
    'pharmazentralnummer',
    'pharmazentralnr',
  ],
  name: [
    'name',
    'handelsname',
    'medikament',
    'medikamentenname',
    'arzneimittel',
    'arzneimittelname',
    'praeparat',
    'produktname',
    'artikelname',
    'artikelbezeichnung',
    'bezeichnung',
    'tradename',
    'brandname',
    'medication',
    'medicationname',
    'medicine',
    'drug',
    'drugname',
    'productname',
    'produkt',
    'product',
  ],
  ingredient: [
    'wirkstoff',
    'wirkstoffe',
    'wirkstoffname',
    'arzneistoff',
    'ingredient',
    'ingredients',
    'activeingredient',
    'activeingredients',
    'activesubstance',
    'substanz',
    'substance',
  ],
  category: [
    'kategorie',
    'category',
    'gruppe',
    'wirkstoffgruppe',
    'medikamentengruppe',
    'group',
    'drugclass',
  ],
};

export interface CsvHeader {
  delimiter: string;
  rowNumber: number;
  cellCount: number;
  columnIndexes: { pzn: number; name: number; ingredient?: number; category?: number };
  ignoredColumnNames: string[];
}

/** Keeps the letters outside parentheses, so "PZN-Nr. (8-stellig)" becomes "pznnr". */
function normalizeHeading(cell: string): string {
  return normalizeSearchText(cell).replace(/\([^()]*\)|[^a-z]/g, '');
}

function findColumnIndex(headings: readonly string[], field: EntryField): number | undefined {
  return HEADINGS[field].map((heading) => headings.indexOf(heading)).find((index) => index !== -1);
}

function parseHeaderRow(
  cells: readonly string[],
  rowNumber: number,
  delimiter: string,
): CsvHeader | undefined {
  const headings = cells.map(normalizeHeading);
  const pzn = findColumnIndex(headings, 'pzn');
  const name = findColumnIndex(headings, 'name');
  if (pzn === undefined || name === undefined) {
    return undefined;
  }
  const columnIndexes = {
    pzn,
    name,
    ingredient: findColumnIndex(headings, 'ingredient'),
    category: findColumnIndex(headings, 'category'),
  };
  const usedIndexes = Object.values(columnIndexes);
  const usedHeadings = headings.filter((_, index) => usedIndexes.includes(index));
  const ignoredColumnNames = cells
    .map(cleanEntryText)
    .filter((cell, index) => cell !== '' && !usedIndexes.includes(index));
  const columnName = ignoredColumnNames.find((cell) => usedHeadings.includes(normalizeHeading(cell)));
  if (columnName !== undefined) {
    throw createRowError(rowNumber, { code: 'duplicateColumn', columnName });
  }
  return { delimiter, rowNumber, cellCount: cells.length, columnIndexes, ignoredColumnNames };
}

/** Finds the first row with a PZN and a name heading. That row decides the delimiter, since a title row cannot. */
export function findCsvHeader(text: string): CsvHeader {
  for (const delimiter of DELIMITERS) {
    const { data: rows } = parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_ROW_NUMBER,
    });
    for (const [index, cells] of rows.entries()) {
      const header = parseHeaderRow(cells, index + 1, delimiter);
      if (header) {
        return header;
      }
    }
  }
  throw new LibraryFileError({ code: text.trim() === '' ? 'empty' : 'missingHeader' });
}
