import type { Invoice, LedgerEntry, Payment } from '@dog-walker/domain/model/billing.ts';
import { date, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMs } from '../columns.ts';
import { buildSyncedKeys, syncedColumns } from '../syncedColumns.ts';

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
  buildSyncedKeys,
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
    issuer: jsonb().$type<Invoice['issuer']>().notNull(),
    recipient: jsonb().$type<Invoice['recipient']>().notNull(),
    lines: jsonb().$type<Invoice['lines']>().notNull(),
  },
  buildSyncedKeys,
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
  buildSyncedKeys,
);
