import { MAX_BOOKING_DOG_COUNT } from '../limits.ts';
import { dateSchema } from '../model/fieldSchemas.ts';
import type { IsoDate } from '../time/calendarDate.ts';
import { formatDate } from '../time/formatDate.ts';
import { parseWrittenDate, type DateOrder } from '../time/parseWrittenDate.ts';
import { cellTypes } from './cellTypes.ts';
import type { ImportedDog } from './ImportedClient.ts';
import type { ImportField } from './importFields.ts';
import type { RowReader } from './RowReader.ts';

/** "Biscuit, Pepper & Rolo" has three items. A separator inside brackets does not count. */
function splitListCell(text: string): string[] {
  const items = text.replace(/ and /gi, ' & ').match(/(?:\([^()]*\)|[^,;&+/\n])+/g) ?? [];
  return items.map((item) => item.trim()).filter(Boolean);
}

/** `dateOrder` is null when no date in the file shows whether the day or the month comes first. */
function readBirthDate(reader: RowReader, text: string, dateOrder: DateOrder | null): IsoDate | null {
  const parseCell = (cell: string): IsoDate | null =>
    dateSchema.safeParse(parseWrittenDate(cell, dateOrder ?? 'dayFirst')).data ?? null;
  const birthDate = reader.readValue('dogBirthDate', { parseCell, expectation: 'a date like 25/03/2021' }, text);
  if (birthDate && !dateOrder && parseWrittenDate(text, 'monthFirst') !== birthDate) {
    reader.addProblem('dogBirthDate', `“${text}” is read day first, as ${formatDate(birthDate, 'longDayMonthYear')}.`);
  }
  return birthDate;
}

/** The dogs of the name column at `columnIndex`. With several name columns, the second breed is the second dog's. */
function readDogColumn(reader: RowReader, columnIndex: number, dateOrder: DateOrder | null): ImportedDog[] {
  const hasOneNameColumn = reader.listCells('dogName').length === 1;
  const getText = (field: ImportField): string =>
    hasOneNameColumn ? reader.readText(field) : (reader.listCells(field)[columnIndex] ?? '');

  // An id stands for one dog, whatever its name contains.
  const reference = getText('dogReference') || null;
  const names = reference ? [getText('dogName')] : splitListCell(getText('dogName'));
  if (names.length > MAX_BOOKING_DOG_COUNT) {
    reader.addProblem('dogName', `more than ${MAX_BOOKING_DOG_COUNT} in one cell, so they’re left out.`);
    return [];
  }
  if (names.length === 0 && (getText('dogBreed') || getText('dogMedicalNotes'))) {
    reader.addProblem('dogName', 'empty, so this dog is left out.');
  }

  /** The dog's own item if the cell lists one for each dog, and otherwise the whole cell. */
  function getItem(field: ImportField, dogIndex: number): string {
    const items = splitListCell(getText(field));
    return names.length > 1 && items.length === names.length ? (items[dogIndex] ?? '') : getText(field);
  }

  return names.map((name, dogIndex) => ({
    reference,
    name: reader.readShortText('dogName', name),
    breed: reader.readShortText('dogBreed', getItem('dogBreed', dogIndex)),
    birthDate: readBirthDate(reader, getText('dogBirthDate'), dateOrder),
    ageYears: reader.readValue('dogAge', cellTypes.age, getItem('dogAge', dogIndex)),
    temperament: getText('dogTemperament'),
    diet: getText('dogDiet'),
    medicalNotes: getText('dogMedicalNotes'),
  }));
}

export function readDogs(reader: RowReader, dateOrder: DateOrder | null): ImportedDog[] {
  return reader
    .listCells('dogName')
    .flatMap((_cell, columnIndex) => readDogColumn(reader, columnIndex, dateOrder))
    .filter((dog) => dog.name !== '');
}
