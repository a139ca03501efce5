import type { Rejection, SyncOp } from '@dog-walker/domain/sync/syncOp.ts';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The upload queue. An operation is pending until the server accepts it (deleted) or rejects it (`rejection`). */
export const syncOps = sqliteTable('sync_ops', {
  /** Never reused, so a range of positions identifies a batch while more operations are queued. */
  position: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull(),
  entity: text().$type<SyncOp['entity']>().notNull(),
  recordId: text().notNull(),
  op: text().$type<SyncOp['op']>().notNull(),
  createdAt: integer().notNull(),
  /** Shared by the operations of one command, which the walker sees as one change. */
  changeId: text().notNull(),
  changeDescription: text().notNull(),
  rejection: text({ mode: 'json' }).$type<Rejection>(),
  payload: text({ mode: 'json' }).$type<SyncOp['payload']>().notNull(),
});

/** Has one row from the first sign-in attempt until the database is wiped. */
export const deviceIdentity = sqliteTable('device_identity', { deviceId: text().primaryKey() });

/** Has one row from sign-in until the database is wiped. */
export const syncState = sqliteTable('sync_state', {
  walkerId: text().primaryKey(),
  email: text().notNull(),
  invoiceNumberSuffix: text().notNull(),
  syncEpoch: text(),
  cursor: integer().notNull().default(0),
  /** The server's time minus the device's. */
  clockOffsetMs: integer().notNull().default(0),
  /** The next operation is stamped later than this. */
  latestSeenAt: integer().notNull().default(0),
  /** Null from sign-in until the first download completes. */
  lastSyncAt: integer(),
});

export type QueuedSyncOp = typeof syncOps.$inferSelect;
export type SyncState = typeof syncState.$inferSelect;
