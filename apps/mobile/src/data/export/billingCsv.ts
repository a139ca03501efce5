import { formatInvoiceState } from '@dog-walker/domain/billing/formatInvoiceState.ts';
import { getInvoiceState } from '@dog-walker/domain/billing/getInvoiceState.ts';
import { formatCsv } from '@dog-walker/domain/export/formatCsv.ts';
import { paymentMethodLabels } from '@dog-walker/domain/income/paymentMethodLabels.ts';
import type { LedgerEntry } from '@dog-walker/domain/model/billing.ts';
import { formatPoundsInput } from '@dog-walker/domain/money.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { invoices, ledgerEntries, payments } from '../../database/tables/billing.ts';
import { clients } from '../../database/tables/client.ts';
import { listUnpaidInvoices } from '../invoices/listUnpaidInvoices.ts';

const entryKindLabels: Record<LedgerEntry['kind'], string> = {
  walk: 'Walk',
  sit: 'Sit',
  cancellation: 'Cancellation',
  charge: 'Charge',
  discount: 'Discount',
  openingBalance: 'Opening balance',
};

export async function buildPaymentsCsv(reader: Reader, filter?: SQL): Promise<string> {
  const { paymentDate, method, amountPence } = payments;
  const rows = await reader
    .select({ paymentDate, method, amountPence, clientName: clients.name, invoiceNumber: invoices.number })
    .from(payments)
    .leftJoin(clients, eq(clients.id, payments.clientId))
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .where(and(isNull(payments.deletedAt), filter))
    .orderBy(paymentDate, payments.createdAt);
  return formatCsv(rows, {
    Date: (row) => row.paymentDate,
    Client: (row) => row.clientName,
    Invoice: (row) => row.invoiceNumber,
    Method: (row) => paymentMethodLabels[row.method],
    'Amount (£)': (row) => formatPoundsInput(row.amountPence),
  });
}

/** Void invoices are listed, so that the numbers have no gaps. Their amount has its own column, so that totals add up. */
export async function buildInvoicesCsv(reader: Reader, currentDate: IsoDate, filter?: SQL): Promise<string> {
  const { id, number, issueDate, dueDate, totalPence, sentAt, voidedAt, recipient } = invoices;
  const writtenOffPence = sql<number | null>`sum(${payments.amountPence})`;
  const rows = await reader
    .select({ id, number, issueDate, dueDate, totalPence, sentAt, voidedAt, recipient, writtenOffPence })
    .from(invoices)
    .leftJoin(payments, and(eq(payments.invoiceId, id), eq(payments.method, 'writeOff'), isNull(payments.deletedAt)))
    .where(and(isNull(invoices.deletedAt), filter))
    .groupBy(id)
    .orderBy(invoices.sequenceNumber, number);
  const unpaidInvoices = await listUnpaidInvoices(reader, currentDate);
  const amountsDuePence = new Map(unpaidInvoices.map((invoice) => [invoice.id, invoice.amountDuePence]));
  return formatCsv(rows, {
    Invoice: (row) => row.number,
    'Issue date': (row) => row.issueDate,
    'Due date': (row) => row.dueDate,
    Client: (row) => row.recipient.name,
    Address: (row) => row.recipient.addressText,
    Status: (row) => {
      const state = getInvoiceState(row, amountsDuePence.get(row.id) ?? 0, currentDate);
      return formatInvoiceState(state, { totalPence: row.totalPence, writtenOffPence: row.writtenOffPence ?? 0 });
    },
    'Total (£)': (row) => formatPoundsInput(row.voidedAt === null ? row.totalPence : 0),
    'Still due (£)': (row) => formatPoundsInput(amountsDuePence.get(row.id) ?? 0),
    'Written off (£)': (row) => formatPoundsInput(row.writtenOffPence),
    'Voided (£)': (row) => formatPoundsInput(row.voidedAt === null ? null : row.totalPence),
  });
}

export async function buildLedgerEntriesCsv(reader: Reader): Promise<string> {
  const { serviceDate, kind, description, quantity, amountPence } = ledgerEntries;
  const rows = await reader
    .select({
      serviceDate,
      kind,
      description,
      quantity,
      amountPence,
      clientName: clients.name,
      invoiceNumber: invoices.number,
    })
    .from(ledgerEntries)
    .leftJoin(clients, eq(clients.id, ledgerEntries.clientId))
    .leftJoin(invoices, and(eq(invoices.id, ledgerEntries.invoiceId), isNull(invoices.voidedAt)))
    .where(isNull(ledgerEntries.deletedAt))
    .orderBy(serviceDate, clients.name);
  return formatCsv(rows, {
    Date: (row) => row.serviceDate,
    Client: (row) => row.clientName,
    Type: (row) => entryKindLabels[row.kind],
    Description: (row) => row.description,
    Quantity: (row) => row.quantity,
    'Amount (£)': (row) => formatPoundsInput(row.amountPence),
    Invoice: (row) => row.invoiceNumber,
  });
}
