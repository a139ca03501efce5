import {
  bigint,
  index,
  json,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { epochMs } from './columns.ts';
import { accounts } from './tables/accounts.ts';

/** A child row can arrive before its parent, so synced tables have no foreign keys between them. */
export const syncedColumns = {
  walkerId: uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
  syncVersion: bigint({ mode: 'number' }).notNull(),
  /** Only ever read whole. `jsonb` would convert each of its numbers at every write. */
  fieldTimes: json().$type<Record<string, number>>().notNull(),
  updatedAt: epochMs().notNull(),
  deletedAt: epochMs(),
};

export function buildSyncedKeys(
  table: Record<'walkerId' | 'id' | 'syncVersion', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [table.walkerId, table.id] }), index().on(table.walkerId, table.syncVersion)];
}
