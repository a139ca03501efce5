/** A file was refused as a whole. `message` is shown to the walker, so it is in their words. */
export class ImportFileError extends Error {}

export const SAVE_AS_CSV_ADVICE =
  'In Excel, choose File, Save As, then CSV UTF-8. In Numbers, choose Export, then CSV. In Google Sheets, choose File, Download, then CSV.';
