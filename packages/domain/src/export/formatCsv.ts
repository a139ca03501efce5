import Papa from 'papaparse';

/** The function that gives each cell of a column, by heading. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | null | undefined>;

/** Without it, Excel reads a UTF-8 file as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that is written after an apostrophe, because a spreadsheet would otherwise evaluate it: a formula (but not a
 * negative amount), or digits that would lose a leading zero or precision.
 */
const EVALUATED_TEXT_PATTERN = /^(?!-\d+\.\d\d$)'*(?:[=+\-@\t\r]|0\d+$|\d{12,}$)/;

export function formatCsv<Row>(rows: readonly Row[], columns: CsvColumns<Row>): string {
  const cellGetters = Object.values(columns);
  const records = rows.map((row) => cellGetters.map((getCell) => getCell(row)));
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(columns), ...records], { escapeFormulae: EVALUATED_TEXT_PATTERN });
}

/** Removes the apostrophe that `formatCsv` adds. */
export function unescapeCsvCell(cell: string): string {
  return cell.startsWith("'") && EVALUATED_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}
