import { analyse } from 'chardet';
import { createWrongFormatError, ImportFileError } from './ImportFileError.ts';
import { MAX_IMPORT_MEGABYTES } from './importLimits.ts';

export interface ImportFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

const WORKBOOK_NAME_PATTERN = /\.(?:xls[xmb]?|numbers|ods|gsheet)$/i;
const OTHER_EXTENSION_PATTERN = /\.(?!csv$|tsv$|tab$|txt$)[a-z]{2,5}$/i;

/** What spreadsheets write in the UK. Among all of chardet's encodings, a short list can rank as Polish, where £ is Ł. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'ISO-8859-1'];

function decodeText(bytes: Uint8Array): string {
  return new TextDecoder(analyse(bytes).find(({ name }) => ENCODINGS.includes(name))?.name).decode(bytes);
}

/** Throws an ImportFileError, without reading `file`, if its name or size rules it out. */
export async function readImportText(file: ImportFile): Promise<string> {
  if (WORKBOOK_NAME_PATTERN.test(file.name)) {
    throw createWrongFormatError('This is a workbook.');
  }
  if (OTHER_EXTENSION_PATTERN.test(file.name)) throw createWrongFormatError();
  if (file.byteCount > MAX_IMPORT_MEGABYTES * 1_000_000) {
    throw new ImportFileError(`This file is over the ${MAX_IMPORT_MEGABYTES} MB limit. Split it into smaller files.`);
  }
  return decodeText(await file.readBytes());
}
