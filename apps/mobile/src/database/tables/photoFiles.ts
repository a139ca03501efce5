import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The photo files on this device, and their upload queue. A `draft` has been picked, and has no Photo row yet. */
export const photoFiles = sqliteTable(
  'photo_files',
  {
    photoId: text().primaryKey(),
    status: text({ enum: ['draft', 'queued', 'uploaded'] }).notNull(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('photo_files_by_status').on(table.status)],
);
