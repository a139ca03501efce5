import type { Invoice, LedgerEntry, Payment } from '@dog-walker/domain/model/billing.ts';
import { isNotNull, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMs } from '../columns.ts';
import { buildSyncedKeys, syncedColumns } from '../syncedColumns.ts';
import { accounts } from './accounts.ts';

/** 128 bits in hexadecimal. */
export const PAY_TOKEN_LENGTH = 32;

/** The pay token is the end of `payLinkUrl`. A query must use this expression to match the index. */
export function extractPayToken(payLinkUrl: Column): SQL {
  return sql`right(${payLinkUrl}, ${sql.raw(String(PAY_TOKEN_LENGTH))})`;
}

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    ...syncedColumns,
    clientId: uuid().notNull(),
    visitId: uuid(),
    bookingId: uuid(),
    dogId: uuid(),
    kind: text().$type<LedgerEntry['kind']>().notNull(),
    description: text().notNull(),
    serviceDate: date().notNull(),
    quantity: integer().notNull(),
    amountPence: integer().notNull(),
    invoiceId: uuid(),
  },
  (table) => [
    ...buildSyncedKeys(table),
    index().on(table.walkerId, table.invoiceId).where(isNotNull(table.invoiceId)),
    index().on(table.walkerId, table.visitId),
    index().on(table.walkerId, table.bookingId).where(isNull(table.visitId)),
  ],
);

export const invoices = pgTable(
  'invoices',
  {
    ...syncedColumns,
    clientId: uuid().notNull(),
    number: text().notNull(),
    sequenceNumber: integer().notNull(),
    issueDate: date().notNull(),
    dueDate: date().notNull(),
    totalPence: integer().notNull(),
    createdAt: epochMs().notNull(),
    sentAt: epochMs(),
    sentVia: text().$type<Invoice['sentVia']>(),
    voidedAt: epochMs(),
    payLinkUrl: text(),
    lastReminderAt: epochMs(),
    emailStatus: text().$type<Invoice['emailStatus']>(),
    issuer: jsonb().$type<Invoice['issuer']>().notNull(),
    recipient: jsonb().$type<Invoice['recipient']>().notNull(),
    lines: jsonb().$type<Invoice['lines']>().notNull(),
  },
  (table) => [
    ...buildSyncedKeys(table),
    index().on(table.walkerId, table.clientId),
    index('invoices_pay_token_index').on(extractPayToken(table.payLinkUrl)),
  ],
);

export const payments = pgTable(
  'payments',
  {
    ...syncedColumns,
    clientId: uuid().notNull(),
    invoiceId: uuid(),
    amountPence: integer().notNull(),
    paymentDate: date().notNull(),
    method: text().$type<Payment['method']>().notNull(),
    createdAt: epochMs().notNull(),
  },
  (table) => [...buildSyncedKeys(table), index().on(table.walkerId, table.clientId, table.invoiceId)],
);

/** The outbox of "Send all". A finished row is kept for a day, because it counts towards the daily limit. */
export const invoiceEmails = pgTable(
  'invoice_emails',
  {
    id: uuid().primaryKey().defaultRandom(),
    walkerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    invoiceId: uuid().notNull(),
    queuedAt: epochMs().notNull(),
    attemptCount: integer().notNull().default(0),
    /** Null once the email has been sent, cancelled or has failed for the last time. */
    nextAttemptAt: epochMs(),
  },
  (table) => [index().on(table.walkerId, table.queuedAt), index().on(table.nextAttemptAt)],
);

/** A walker's own account with the payment provider, which receives their card payments. */
export const paymentAccounts = pgTable('payment_accounts', {
  walkerId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  providerAccountId: text().notNull().unique(),
  /** The walker's switch in Settings. */
  isEnabled: boolean().notNull().default(true),
});
