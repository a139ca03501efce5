import { compact, range, uniq } from 'es-toolkit';
import { MAX_TEXT_LENGTH } from '../limits.ts';
import type { DateOrder } from '../time/parseWrittenDate.ts';
import { cellTypes } from './cellTypes.ts';
import type { ImportedClient } from './ImportedClient.ts';
import type { ColumnMapping } from './importFields.ts';
import type { CsvRow } from './readCsvTable.ts';
import { readDogs } from './readDogs.ts';
import { RowReader } from './RowReader.ts';

const EMBEDDED_PHONE_PATTERN = /\(?\+?\d[\d\s()-]{8,20}\d\)?/;

function readName(reader: RowReader): string {
  const lastName = reader.readText('lastName');
  const fullName = reader.readText('name');
  // Beside a surname column, "Name" can be the whole name or only the first.
  const nameParts = fullName.endsWith(` ${lastName}`)
    ? [fullName]
    : [fullName || reader.readText('firstName'), lastName];
  return reader.readShortText('name', compact(nameParts).join(' '));
}

function readAddress(reader: RowReader): string {
  const parts = compact([...reader.listCells('address'), ...reader.listCells('town'), ...reader.listCells('postcode')]);
  // A cell with several lines can be the whole address: Google Contacts has it beside each of its parts.
  const isRepeatedIn = (part: string, otherPart: string): boolean =>
    otherPart.endsWith(`, ${part}`) || (otherPart !== part && otherPart.includes('\n') && otherPart.includes(part));
  const distinctParts = uniq(parts).filter((part) => !parts.some((otherPart) => isRepeatedIn(part, otherPart)));
  return reader.limitLength('address', distinctParts.join(', '), MAX_TEXT_LENGTH);
}

/** Without `separatePhone` from a column of its own, a number is taken from `text`: "Jo Clarke - 07700 900201". */
function resolveNameAndPhone(text: string, separatePhone: string | null): { name: string; phone: string | null } {
  if (separatePhone) return { name: text, phone: separatePhone };
  const phoneText = EMBEDDED_PHONE_PATTERN.exec(text)?.[0];
  const phone = phoneText ? cellTypes.phone.parseCell(phoneText) : null;
  if (!phone) return { name: text, phone: null };
  return { name: text.replace(EMBEDDED_PHONE_PATTERN, '').replace(/^[\s,:–-]+|[\s,:–-]+$/g, ''), phone };
}

function readEmergencyContacts(reader: RowReader): ImportedClient['emergencyContacts'] {
  const names = reader.listCells('emergencyName');
  const phones = reader.listCells('emergencyPhone');
  return range(Math.max(names.length, phones.length)).flatMap((index) => {
    const text = reader.readShortText('emergencyName', names[index] ?? '');
    const separatePhone = reader.readValue('emergencyPhone', cellTypes.phone, phones[index] ?? '');
    const { name, phone } = resolveNameAndPhone(text, separatePhone);
    const relation = reader.readShortText('emergencyRelation', reader.listCells('emergencyRelation')[index] ?? '');
    return name || phone ? [{ name: name || 'Emergency contact', phone, relation }] : [];
  });
}

function readVet(reader: RowReader): Pick<ImportedClient, 'vetName' | 'vetPhone'> {
  const text = reader.readShortText('vetName');
  const separatePhone = reader.readValue('vetPhone', cellTypes.phone);
  const { name, phone } = resolveNameAndPhone(text, separatePhone);
  return { vetName: name || null, vetPhone: phone };
}

function readOpeningBalancePence(reader: RowReader): number | null {
  const owedPence = reader.readValue('balance', cellTypes.signedAmount) ?? 0;
  const creditPence = reader.readValue('credit', cellTypes.amount) ?? 0;
  return owedPence === creditPence ? null : owedPence - creditPence;
}

/** With several columns, each value keeps its heading, which says what the code opens. */
function readEntryInstructions(reader: RowReader, headings: readonly string[]): string {
  if (headings.length <= 1) return reader.readText('entryInstructions');
  const lines = reader
    .listCells('entryInstructions')
    .map((cell, index) => cell && compact([headings[index], cell]).join(': '));
  return reader.limitLength('entryInstructions', compact(lines).join('\n'), MAX_TEXT_LENGTH);
}

export interface TableFormat {
  headings: readonly string[];
  mapping: ColumnMapping;
  dateOrder: DateOrder | null;
}

/** The result's `name` is empty if the row has none that can be used. */
export function readClientRow(row: CsvRow, { headings, mapping, dateOrder }: TableFormat): ImportedClient {
  const reader = new RowReader(row, mapping);
  const entryHeadings = headings.filter((_heading, index) => mapping[index] === 'entryInstructions');
  return {
    rowNumber: row.rowNumber,
    reference: reader.readText('clientReference') || null,
    name: readName(reader),
    email: reader.readValue('email', cellTypes.email),
    phone: reader.readValue('phone', cellTypes.phone),
    addressText: readAddress(reader),
    dogs: readDogs(reader, dateOrder),
    walkRatePence: reader.readValue('walkRate', cellTypes.amount),
    sitRatePence: reader.readValue('sitRate', cellTypes.amount),
    openingBalancePence: readOpeningBalancePence(reader),
    ...readVet(reader),
    emergencyContacts: readEmergencyContacts(reader),
    entryInstructions: readEntryInstructions(reader, entryHeadings),
    isInactive: /^(?:yes|y|true|1|x|inactive)$/i.test(reader.readText('isInactive')),
    problems: reader.problems,
  };
}
