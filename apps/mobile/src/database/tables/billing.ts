import type { Invoice, LedgerEntry, Payment } from '@dog-walker/domain/model/billing.ts';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from '../syncedColumns.ts';

export const ledgerEntries = sqliteTable(
  'ledger_entries',
  {
    ...syncedColumns,
    clientId: text().notNull(),
    visitId: text(),
    bookingId: text(),
    dogId: text(),
    kind: text().$type<LedgerEntry['kind']>().notNull(),
    description: text().notNull(),
    serviceDate: text().notNull(),
    quantity: integer().notNull(),
    amountPence: integer().notNull(),
    invoiceId: text(),
  },
  (table) => [
    index('ledger_entries_by_client_id').on(table.clientId, table.deletedAt, table.amountPence),
    index('ledger_entries_by_invoice_id').on(table.invoiceId, table.deletedAt, table.amountPence),
    index('ledger_entries_by_visit_id').on(table.visitId),
    index('ledger_entries_by_booking_id').on(table.bookingId),
  ],
);

export const invoices = sqliteTable(
  'invoices',
  {
    ...syncedColumns,
    clientId: text().notNull(),
    number: text().notNull(),
    sequenceNumber: integer().notNull(),
    issueDate: text().notNull(),
    dueDate: text().notNull(),
    totalPence: integer().notNull(),
    createdAt: integer().notNull(),
    sentAt: integer(),
    sentVia: text().$type<Invoice['sentVia']>(),
    voidedAt: integer(),
    payLinkUrl: text(),
    lastReminderAt: integer(),
    emailStatus: text().$type<Invoice['emailStatus']>(),
    issuer: text({ mode: 'json' }).$type<Invoice['issuer']>().notNull(),
    recipient: text({ mode: 'json' }).$type<Invoice['recipient']>().notNull(),
    lines: text({ mode: 'json' }).$type<Invoice['lines']>().notNull(),
  },
  (table) => [
    index('invoices_by_client_id').on(table.clientId),
    index('invoices_by_sequence_number').on(table.sequenceNumber),
    index('invoices_by_voided_at').on(table.voidedAt, table.clientId, table.totalPence, table.id),
    index('invoices_with_line_count').on(
      table.voidedAt,
      table.id,
      table.totalPence,
      sql`json_array_length(${table.lines})`,
    ),
    index('invoices_by_sent_at').on(table.sentAt, table.voidedAt),
  ],
);

export const payments = sqliteTable(
  'payments',
  {
    ...syncedColumns,
    clientId: text().notNull(),
    invoiceId: text(),
    amountPence: integer().notNull(),
    paymentDate: text().notNull(),
    method: text().$type<Payment['method']>().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('payments_by_client_id').on(table.clientId, table.deletedAt, table.amountPence),
    index('payments_by_payment_date').on(table.paymentDate),
    index('payments_by_invoice_id').on(table.invoiceId, table.deletedAt, table.amountPence, table.method),
  ],
);
