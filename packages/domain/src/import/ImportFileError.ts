/** A file was refused as a whole. `message` is shown to the walker, so it is in their words. */
export class ImportFileError extends Error {}

const SAVE_AS_CSV_STEPS = [
  'Excel: File, Save As, CSV UTF-8',
  'Numbers: Export, CSV',
  'Google Sheets: File, Download, CSV',
];

export function createWrongFormatError(cause = 'This isn’t a CSV file.'): ImportFileError {
  return new ImportFileError(
    `${cause} Save your list as CSV, then choose that file.\n\n${SAVE_AS_CSV_STEPS.join('\n')}`,
  );
}
