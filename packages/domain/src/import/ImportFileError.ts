/** A file was refused as a whole. `message` is shown to the walker, so it is in their words. */
export class ImportFileError extends Error {}

export function createWrongFormatError(cause = 'This isn’t a CSV file.'): ImportFileError {
  return new ImportFileError(`${cause} Save your list as CSV, then choose that file.`);
}
