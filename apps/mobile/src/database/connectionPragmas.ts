export const connectionPragmas: readonly string[] = [
  'pragma journal_mode = wal',
  // 16 MB holds the indexes that the Ledger scans.
  'pragma cache_size = -16000',
  // Ids are random, so one page of a download changes more than the default 1,000 database pages.
  'pragma wal_autocheckpoint = 8000',
  // A multi-row statement would otherwise write its statement journal to a temporary file.
  'pragma temp_store = memory',
];
