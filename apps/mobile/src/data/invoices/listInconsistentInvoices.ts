import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import { and, eq, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';
import { isOneOf, matchesIfSet } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { invoices, ledgerEntries, payments } from '../../database/tables/billing.ts';

/**
 * `totalMismatch`: the total differs from the sum of the entries that reference the invoice.
 * `duplicatePayment`: a manual payment and a card payment together exceed the total.
 */
export type Inconsistency = 'totalMismatch' | 'duplicatePayment';

export interface InconsistentInvoice extends Pick<Invoice, 'id' | 'number'> {
  inconsistency: Inconsistency;
}

const { id, number } = invoices;

export async function listMismatchedInvoices(reader: Reader, clientId?: string): Promise<InconsistentInvoice[]> {
  const entryTotalPence = reader
    .select({ totalPence: sql`coalesce(sum(${ledgerEntries.amountPence}), 0)` })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.invoiceId, id), isNull(ledgerEntries.deletedAt)));
  const rows = await reader
    .select({ id, number })
    .from(invoices)
    .where(
      and(
        isNull(invoices.voidedAt),
        matchesIfSet(invoices.clientId, clientId),
        ne(invoices.totalPence, entryTotalPence),
      ),
    );
  return rows.map((row) => ({ ...row, inconsistency: 'totalMismatch' }));
}

async function listDoublyPaidInvoices(reader: Reader, clientId?: string): Promise<InconsistentInvoice[]> {
  const mixedTotals = await reader
    .select({ invoiceId: sql<string>`${payments.invoiceId}`, paidPence: sql<number>`sum(${payments.amountPence})` })
    .from(payments)
    .where(and(isNotNull(payments.invoiceId), isNull(payments.deletedAt), matchesIfSet(payments.clientId, clientId)))
    .groupBy(payments.invoiceId)
    .having(sql`max(${eq(payments.method, 'card')}) and max(${ne(payments.method, 'card')})`);
  const paidPenceById = new Map(mixedTotals.map((total) => [total.invoiceId, total.paidPence]));
  const rows = await reader
    .select({ id, number, totalPence: invoices.totalPence, voidedAt: invoices.voidedAt })
    .from(invoices)
    .where(isOneOf(id, [...paidPenceById.keys()]));
  return rows
    .filter((row) => row.voidedAt === null && (paidPenceById.get(row.id) ?? 0) > row.totalPence)
    .map((row) => ({ id: row.id, number: row.number, inconsistency: 'duplicatePayment' }));
}

/** The invoices under "Needs attention", for all clients or for `clientId`. `totalMismatch` takes precedence. */
export async function listInconsistentInvoices(reader: Reader, clientId?: string): Promise<InconsistentInvoice[]> {
  const rows = [
    ...(await listMismatchedInvoices(reader, clientId)),
    ...(await listDoublyPaidInvoices(reader, clientId)),
  ];
  return sortBy(
    uniqBy(rows, (row) => row.id),
    ['number'],
  );
}
