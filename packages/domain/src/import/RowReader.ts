import { compact, uniq } from 'es-toolkit';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../limits.ts';
import { formatCount } from '../text.ts';
import type { CellType } from './cellTypes.ts';
import type { RowProblem } from './ImportedClient.ts';
import { importFields, type ColumnMapping, type ImportField } from './importFields.ts';
import type { CsvRow } from './readCsvTable.ts';

const PLACEHOLDER_PATTERN = /^(?:#?n\/a|none|null|tbc|£?\s*[-–—?]+)$/i;
const MAX_QUOTED_LENGTH = 40;

/** Reads the cells of one row by field, and collects a problem for each value that it has to leave out. */
export class RowReader {
  readonly problems: RowProblem[] = [];
  readonly #rowNumber: number;
  readonly #cellsByField = new Map<ImportField, string[]>();

  constructor({ rowNumber, cells }: CsvRow, mapping: ColumnMapping) {
    this.#rowNumber = rowNumber;
    // A file with dog ids was exported by an app, and "TBC" in it is a stored name.
    const hasPlaceholders = !mapping.includes('dogReference');
    for (const [index, field] of mapping.entries()) {
      if (!field) continue;
      const cell = this.limitLength(field, cells[index] ?? '', MAX_TEXT_LENGTH);
      this.#cellsByField.set(field, [
        ...this.listCells(field),
        hasPlaceholders && PLACEHOLDER_PATTERN.test(cell) ? '' : cell,
      ]);
    }
  }

  addProblem(field: ImportField, cause: string): void {
    const message = `${importFields[field].label}: ${cause}`;
    // A cell that several dogs share is read once for each.
    if (this.problems.some((problem) => problem.message === message)) return;
    this.problems.push({ rowNumber: this.#rowNumber, message });
  }

  /** One cell for each column of `field`, empty ones included. */
  listCells(field: ImportField): string[] {
    return this.#cellsByField.get(field) ?? [];
  }

  /** The values of every column of `field`, one on each line. */
  readText(field: ImportField): string {
    return this.limitLength(field, uniq(compact(this.listCells(field))).join('\n'), MAX_TEXT_LENGTH);
  }

  readShortText(field: ImportField, text = this.readText(field)): string {
    return this.limitLength(field, text.replace(/\s+/g, ' '), MAX_NAME_LENGTH);
  }

  /** By default, parses the first column of `field` that has a value. */
  readValue<Value>(
    field: ImportField,
    { parseCell, expectation }: CellType<Value>,
    text = this.listCells(field).find(Boolean) ?? '',
  ): Value | null {
    if (text === '') return null;
    const value = parseCell(text);
    if (value === null) {
      const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
      this.addProblem(field, `“${excerpt}” isn’t ${expectation}, so it’s left out.`);
    }
    return value;
  }

  limitLength(field: ImportField, text: string, maxLength: number): string {
    if (text.length <= maxLength) return text;
    this.addProblem(field, `longer than ${formatCount(maxLength, 'character')}, so it’s left out.`);
    return '';
  }
}
