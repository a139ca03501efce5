import type { PurchaseKey } from '@dog-walker/domain/api/subscription.ts';
import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { epochMs } from '../columns.ts';
import { accounts } from './accounts.ts';

const ownerColumn = {
  walkerId: uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
};

/** Each store subscription, as the store last described it. The primary key binds it to one walker. */
export const purchases = pgTable(
  'purchases',
  {
    ...ownerColumn,
    store: text().$type<PurchaseKey['store']>().notNull(),
    reference: text().notNull(),
    isActive: boolean().notNull(),
    willRenew: boolean().notNull(),
    /** Null until the first payment. */
    expiresAt: epochMs(),
    /** Null once the store can no longer reactivate the purchase. */
    nextCheckAt: epochMs(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.reference] }),
    index().on(table.walkerId),
    index().on(table.nextCheckAt),
  ],
);

export const calendarFeeds = pgTable(
  'calendar_feeds',
  { ...ownerColumn, tokenHash: text().notNull().unique() },
  (table) => [primaryKey({ columns: [table.walkerId] })],
);

/** The delivery state of the answer to each booking page request. A Booking without a row here causes no email. */
export const requestEmails = pgTable(
  'request_emails',
  {
    ...ownerColumn,
    bookingId: uuid().notNull(),
    /** The `requestState` that the requester last received. */
    emailedState: text().$type<Booking['requestState']>().notNull().default('pending'),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: epochMs().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.walkerId, table.bookingId] })],
);
