import { bigint, index, integer, jsonb, pgTable, primaryKey, text, unique, uuid, varchar } from 'drizzle-orm/pg-core';
import { epochMs } from '../columns.ts';

export interface PushRange {
  firstOpId: string;
  lastOpId: string;
}

/** The part of a walker that never syncs. `id` is also the id and the `authSubject` of the Walker row. */
export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  syncEpoch: uuid().notNull().defaultRandom(),
  latestSyncVersion: bigint({ mode: 'number' }).notNull().default(0),
  /** Set after a restore, until devices have had time to upload the payments that it lost. */
  remindersPausedUntil: epochMs(),
  createdAt: epochMs().notNull(),
});

export const devices = pgTable(
  'devices',
  {
    walkerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    name: text().notNull(),
    /** Reserved for as long as the row exists, because the device may have issued invoices that it never pushed. */
    invoiceNumberSuffix: text().notNull(),
    /** Both hashes are null once the device is revoked. */
    refreshTokenHash: text().unique(),
    sessionTokenHash: text().unique(),
    sessionIssuedAt: epochMs().notNull(),
    pushToken: text(),
    /** Identifies a push that is repeated, or that arrives after its retry. */
    recentPushes: jsonb().$type<PushRange[]>().notNull().default([]),
    createdAt: epochMs().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.walkerId, table.id] }),
    unique().on(table.walkerId, table.invoiceNumberSuffix),
  ],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    emailDigest: text().primaryKey(),
    codeDigest: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: epochMs().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

/** The layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: epochMs(),
});
