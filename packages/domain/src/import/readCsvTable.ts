import { compact, isEqual, maxBy, range, uniq } from 'es-toolkit';
import Papa from 'papaparse';
import { unescapeCsvCell } from '../export/formatCsv.ts';
import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '../limits.ts';
import { cleanText, formatCount } from '../text.ts';
import { createWrongFormatError, ImportFileError } from './ImportFileError.ts';
import { recognizeHeading } from './recognizeColumns.ts';

export interface CsvRow {
  /** As a spreadsheet shows it: from 1, empty rows included. */
  rowNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

export interface CsvTable {
  /** One for each column. All are empty when no row was recognised as the header. */
  headings: string[];
  rowsAboveHeader: CsvRow[];
  dataRows: CsvRow[];
}

/** The empty string makes Papa Parse guess. */
const DELIMITERS = ['', ',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 50_000;
const HEADER_SEARCH_ROW_COUNT = 20;
const OTHER_FORMAT_PATTERN = /\0|^\s*(?:%PDF|BEGIN:VCARD|<[?!a-z]|\{|\[\s*\{)/i;
const CONTACT_DETAIL_PATTERN = /@|\d{5}/;
const GROUP_LABEL_PATTERN = /^(?:primary contact|address|emergency contact|other)$/i;
const ALPHANUMERIC_PATTERN = /[\p{L}\d]/u;

/** The first `maxRowCount` rows that have a letter or a digit. */
function readRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data, errors }, parser) => {
      rowNumber++;
      if (!data.some((cell) => ALPHANUMERIC_PATTERN.test(cell))) return;
      const cells = data.map((cell) => unescapeCsvCell(cleanText(cell)));
      rows.push({ rowNumber, cells, hasQuoteError: errors.some((error) => error.type === 'Quotes') });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

function countRecognizedFields({ cells }: CsvRow): number {
  const headings = cells.slice(0, MAX_IMPORT_COLUMN_COUNT);
  if (headings.some((heading) => CONTACT_DETAIL_PATTERN.test(heading))) return 0;
  return uniq(compact(headings.map(recognizeHeading))).length;
}

/** The delimiter that reveals the most headings. A title row, or commas in addresses, would mislead a plain guess. */
function chooseDelimiter(text: string): string {
  const countHeadings = (delimiter: string): number =>
    Math.max(...readRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).map(countRecognizedFields));
  return maxBy(DELIMITERS, countHeadings) ?? '';
}

function splitAtHeader(rows: CsvRow[]): CsvTable {
  const header = maxBy(rows.slice(0, HEADER_SEARCH_ROW_COUNT), countRecognizedFields);
  if (!header || countRecognizedFields(header) === 0) {
    const columnCount = Math.max(0, ...rows.map((row) => row.cells.length));
    return { headings: range(columnCount).map(() => ''), rowsAboveHeader: [], dataRows: rows };
  }

  const headerIndex = rows.indexOf(header);
  const rowsAboveHeader = rows.slice(0, headerIndex);
  const dataRows = rows.slice(headerIndex).filter((row) => !isEqual(row.cells, header.cells));

  // Time To Pet repeats headings for the emergency contact, and tells them apart by a second row of group labels.
  const groupLabels = dataRows[0]?.cells ?? [];
  if (groupLabels.filter((label) => GROUP_LABEL_PATTERN.test(label)).length <= compact(groupLabels).length / 2) {
    return { headings: header.cells, rowsAboveHeader, dataRows };
  }
  const headings = header.cells.map((heading, index) =>
    /^emergency/i.test(groupLabels[index] ?? '') ? `Emergency contact: ${heading}` : heading,
  );
  return { headings, rowsAboveHeader, dataRows: dataRows.slice(1) };
}

/** Throws an ImportFileError if `text` is not CSV, has no data, or exceeds a limit. */
export function readCsvTable(text: string): CsvTable {
  if (OTHER_FORMAT_PATTERN.test(text)) throw createWrongFormatError();

  const csv = text.normalize().replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ');
  const maxRowCount = MAX_IMPORT_ROW_COUNT + 2 * HEADER_SEARCH_ROW_COUNT;
  const rows = readRows(csv, chooseDelimiter(csv.slice(0, DELIMITER_SAMPLE_LENGTH)), maxRowCount);
  const malformedRow = rows.find((row) => row.hasQuoteError);
  if (malformedRow) {
    throw new ImportFileError(
      `Row ${malformedRow.rowNumber} has a quotation mark (") out of place, so the rows after it can’t be read. Remove it and save the file again.`,
    );
  }
  if (rows.some((row) => row.cells.length > MAX_IMPORT_COLUMN_COUNT)) {
    throw new ImportFileError(
      `This file is over the limit of ${formatCount(MAX_IMPORT_COLUMN_COUNT, 'column')}. Delete the ones you don’t need.`,
    );
  }

  const table = splitAtHeader(rows);
  if (table.dataRows.length > MAX_IMPORT_ROW_COUNT || rows.length === maxRowCount) {
    throw new ImportFileError(
      `This file is over the limit of ${formatCount(MAX_IMPORT_ROW_COUNT, 'row')}. Split it into smaller files.`,
    );
  }
  if (table.dataRows.length === 0) {
    throw new ImportFileError('This file has no clients in it. Check that you saved the right sheet.');
  }
  return table;
}
