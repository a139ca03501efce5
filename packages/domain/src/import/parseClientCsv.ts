import { compact, uniq } from 'es-toolkit';
import { MAX_NAME_LENGTH } from '../limits.ts';
import { parseWrittenDate, type DateOrder } from '../time/parseWrittenDate.ts';
import { ClientIndex } from './ClientIndex.ts';
import type { ImportedClient, RowProblem } from './ImportedClient.ts';
import type { ColumnMapping, ImportField } from './importFields.ts';
import { mergeClientRow } from './mergeClientRow.ts';
import { readClientRow } from './readClientRow.ts';
import { readCsvTable, type CsvRow } from './readCsvTable.ts';
import { recognizeColumns } from './recognizeColumns.ts';

export interface ImportColumn {
  index: number;
  heading: string;
  /** The first value in the column, or empty. */
  example: string;
  field: ImportField | null;
}

export interface ParsedClientCsv {
  columns: ImportColumn[];
  clients: ImportedClient[];
  /** Every row that is part of no client, apart from empty rows, titles and headings. */
  skippedRows: RowProblem[];
}

const OWNER_FIELDS: ColumnMapping = ['name', 'firstName', 'lastName', 'email', 'phone', 'address'];
const MAX_TITLE_CELL_COUNT = 2;
const FOOTER_PATTERN = /^(?:(?:grand |sub-?)?totals?(?:$|:)|(?:exported|generated|printed) |#\s)/i;

/** The order under which more of the birth dates are valid, or null if they do not tell. */
function inferDateOrder(rows: readonly CsvRow[], mapping: ColumnMapping): DateOrder | null {
  const texts = uniq(rows.flatMap((row) => row.cells.filter((_cell, index) => mapping[index] === 'dogBirthDate')));
  const countValidDates = (order: DateOrder): number => texts.filter((text) => parseWrittenDate(text, order)).length;
  const dayFirstCount = countValidDates('dayFirst');
  const monthFirstCount = countValidDates('monthFirst');
  if (dayFirstCount === monthFirstCount) return null;
  return dayFirstCount > monthFirstCount ? 'dayFirst' : 'monthFirst';
}

function hasOwnerCells({ cells }: CsvRow, mapping: ColumnMapping): boolean {
  return mapping.some((field, index) => OWNER_FIELDS.includes(field) && cells[index]);
}

function findSkipReason({ cells }: CsvRow, client: ImportedClient, columnCount: number): string | null {
  if (cells.slice(columnCount).some(Boolean)) {
    return 'It has more cells than there are headings. Put quotation marks around any value with a comma in it.';
  }
  const isFooter =
    FOOTER_PATTERN.test(cells.find(Boolean) ?? '') && !(client.email ?? client.phone ?? client.reference);
  return isFooter ? 'It looks like a total or a note, not a client.' : null;
}

/**
 * Reads clients and their dogs from the text of a CSV file. Without `customMapping`, the headings decide what each
 * column means. Throws an ImportFileError if the file cannot be read at all.
 */
export function parseClientCsv(text: string, customMapping?: ColumnMapping): ParsedClientCsv {
  const { headings, rowsAboveHeader, dataRows } = readCsvTable(text);
  const mapping = customMapping ?? recognizeColumns(headings);
  const format = { headings, mapping, dateOrder: inferDateOrder(dataRows, mapping) };

  const clients: ImportedClient[] = [];
  const clientIndex = new ClientIndex<ImportedClient>();
  const skippedRows = rowsAboveHeader
    .filter((row) => compact(row.cells).length > MAX_TITLE_CELL_COUNT)
    .map(({ rowNumber }) => ({ rowNumber, message: 'It’s above the headings. Move it below them if it’s a client.' }));
  const clientsByRowNumber = new Map<number, ImportedClient>();

  for (const row of dataRows) {
    const { rowNumber } = row;
    const rowClient = readClientRow(row, format);
    // A sheet with a row for each dog often names the owner only on the first of them.
    const isContinuation = rowClient.dogs.length > 0 && !hasOwnerCells(row, mapping);
    const knownClient = isContinuation ? clientsByRowNumber.get(rowNumber - 1) : clientIndex.findMatch(rowClient);
    const skipReason = findSkipReason(row, rowClient, headings.length);

    if (skipReason) {
      skippedRows.push({ rowNumber, message: skipReason });
    } else if (knownClient) {
      mergeClientRow(knownClient, rowClient);
      clientsByRowNumber.set(rowNumber, knownClient);
    } else if (rowClient.name === '') {
      skippedRows.push({ rowNumber, message: `It needs an owner’s name, of up to ${MAX_NAME_LENGTH} characters.` });
    } else {
      clients.push(rowClient);
      clientIndex.addClient(rowClient);
      clientsByRowNumber.set(rowNumber, rowClient);
    }
  }

  const columns = headings.map((heading, index) => ({
    index,
    heading,
    example: dataRows.find((row) => row.cells[index])?.cells[index] ?? '',
    field: mapping[index] ?? null,
  }));
  return { columns, clients, skippedRows };
}
