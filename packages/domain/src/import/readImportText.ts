import { analyse } from 'chardet';
import { MAX_IMPORT_MEGABYTES } from '../limits.ts';
import { createWrongFormatError, ImportFileError } from './ImportFileError.ts';

export interface ImportFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

const WORKBOOK_NAME_PATTERN = /\.(?:xls[xmb]?|numbers|ods|gsheet)$/i;
const OTHER_EXTENSION_PATTERN = /\.(?!csv$|tsv$|tab$|txt$)[a-z]{2,5}$/i;

/** UK spreadsheets write Unicode or Windows-1252. chardet's first choice for a short file can turn £ into Ł or Â£. */
function decodeText(bytes: Uint8Array): string {
  const unicodeMatch = analyse(bytes).find(({ name }) => /^UTF-(?:8|16)/.test(name));
  return new TextDecoder(unicodeMatch?.name ?? 'windows-1252').decode(bytes);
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
