import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Why an upload would fail again: one of the server's error codes, or a local file that no longer exists. */
export type PhotoRejectionCode = 'not_found' | 'invalid_request' | 'payload_too_large' | 'file_missing';

/** The photo files on this device, and their upload queue. A `draft` has been picked, and has no Photo row yet. */
export const photoFiles = sqliteTable(
  'photo_files',
  {
    photoId: text().primaryKey(),
    status: text({ enum: ['draft', 'queued', 'uploaded', 'rejected'] }).notNull(),
    /** Null unless `status` is `rejected`. */
    rejectionCode: text().$type<PhotoRejectionCode>(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('photo_files_by_status').on(table.status)],
);
