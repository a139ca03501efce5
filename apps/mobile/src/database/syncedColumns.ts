import { integer, text } from 'drizzle-orm/sqlite-core';

/** The database holds one walker's rows, so no table has a `walkerId`. */
export const syncedColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  deletedAt: integer(),
};
