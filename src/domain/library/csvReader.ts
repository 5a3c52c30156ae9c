import { parse } from 'papaparse';
import { padPzn } from '../medication/pzn';
import { type CsvHeader, findCsvHeader } from './csvHeader';
import { cleanEntryText } from './libraryEntry';
import { createRowError, MAX_ROW_LENGTH, type ParsedRow, type RowReader } from './libraryFile';

/** The header is searched once this many characters, or the whole file, have been read. */
const HEADER_SEARCH_LENGTH = 32_000;
/** A CR at the end of a chunk waits for the next chunk, which may start with its LF. */
const NON_LF_LINE_ENDINGS = /\r\n|\r(?!$)/g;
/** Spaces, the "PZN -" that a package prints, and the `'…` and `="…"` that protect leading zeros in a spreadsheet. */
const PZN_DECORATIONS = /^(?:'|="|PZN[ :-]*|-)|"$| /gi;
/** An integer that a spreadsheet has formatted with thousands separators or zero decimals. */
const FORMATTED_INTEGER = /^(\d+|\d{1,3}(?:[.,'’]\d{3})+)(?:[.,]00?)?$/;

interface CsvRecord {
  cells: string[];
  hasQuoteError: boolean;
  endOffset: number;
}

interface CsvReaderOptions {
  createId: () => string;
  updatedAt: string;
  /** Called once, before the first row is returned. */
  onHeader?: (header: CsvHeader) => void;
}

/** Undoes a spreadsheet's number formatting, including the removal of leading zeros. */
function restorePzn(cell: string): string {
  if (/^\d+$/.test(cell)) {
    return padPzn(cell);
  }
  const text = cleanEntryText(cell).replace(PZN_DECORATIONS, '');
  const digits = FORMATTED_INTEGER.exec(text)?.[1]?.replace(/\D/g, '');
  return digits === undefined ? text : padPzn(digits);
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

function readCell(cells: readonly string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : cleanEntryText(cells[columnIndex] ?? '');
}

/** Between commas, even a blank extra cell counts: an unquoted "2,5 mg" shifts a blank last cell out of the row. */
function hasExtraCells(cells: readonly string[], { cellCount, delimiter }: CsvHeader): boolean {
  return cells.length > cellCount && (delimiter === ',' || !cells.slice(cellCount).every(isBlank));
}

function splitRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) =>
      records.push({ cells: data, hasQuoteError: errors.length > 0, endOffset: meta.cursor }),
  });
  return records;
}

export function createCsvReader({ createId, updatedAt, onHeader }: CsvReaderOptions): RowReader {
  let pendingText = '';
  let header: CsvHeader | undefined;
  let recordCount = 0;

  function parseRecord({ cells, hasQuoteError }: CsvRecord, rowNumber: number, layout: CsvHeader): ParsedRow {
    if (hasQuoteError || hasExtraCells(cells, layout)) {
      return { rowNumber, problems: [{ code: hasQuoteError ? 'unclosedQuote' : 'extraCells' }] };
    }
    const { pzn, name, ingredient, category } = layout.columnIndexes;
    const entry = {
      id: createId(),
      pzn: restorePzn(cells[pzn] ?? ''),
      name: readCell(cells, name),
      ingredient: readCell(cells, ingredient),
      category: readCell(cells, category),
      updatedAt,
    };
    return { rowNumber, entry };
  }

  function readRows(text: string, isEnd: boolean): ParsedRow[] {
    // papaparse drops a leading U+FEFF, which would shift the record offsets.
    pendingText = (pendingText + text.replaceAll('\ufeff', '')).replace(NON_LF_LINE_ENDINGS, '\n');
    if (!header) {
      if (!isEnd && pendingText.length < HEADER_SEARCH_LENGTH) {
        return [];
      }
      header = findCsvHeader(pendingText);
      onHeader?.(header);
    }

    const records = splitRecords(pendingText, header.delimiter);
    const completeRecords = isEnd ? records : records.slice(0, -1);
    pendingText = pendingText.slice(completeRecords.at(-1)?.endOffset ?? 0);
    const rows: ParsedRow[] = [];
    for (const record of completeRecords) {
      recordCount++;
      if (recordCount > header.rowNumber && !record.cells.every(isBlank)) {
        rows.push(parseRecord(record, recordCount, header));
      }
    }
    if (pendingText.length > MAX_ROW_LENGTH) {
      throw createRowError(recordCount + 1, { code: 'rowTooLong' });
    }
    return rows;
  }

  return { readChunk: (text) => readRows(text, false), readEnd: () => readRows('\n', true) };
}
