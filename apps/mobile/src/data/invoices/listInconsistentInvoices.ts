import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import { and, count, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';
import { matchesIfSet } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { invoices, ledgerEntries, payments } from '../../database/tables/billing.ts';

/**
 * `entryMismatch`: the entries that reference the invoice differ from its lines in count or in total.
 * `duplicatePayment`: a manual payment and a card payment together exceed the total.
 */
export type Inconsistency = 'entryMismatch' | 'duplicatePayment';

export interface InconsistentInvoice extends Pick<Invoice, 'id' | 'number'> {
  inconsistency: Inconsistency;
}

const { id, number, totalPence } = invoices;

export async function listMismatchedInvoices(reader: Reader, clientId?: string): Promise<InconsistentInvoice[]> {
  // An index stores this expression, so SQLite does not read `lines`.
  const lineCount = sql`json_array_length(${invoices.lines})`;
  const isMismatched = reader
    .select({ isMismatched: sql`count(*) <> ${lineCount} or sum(${ledgerEntries.amountPence}) <> ${totalPence}` })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.invoiceId, id), isNull(ledgerEntries.deletedAt)));
  const rows = await reader
    .select({ id, number })
    .from(invoices)
    .where(and(isNull(invoices.voidedAt), matchesIfSet(invoices.clientId, clientId), isMismatched));
  return rows.map((row) => ({ ...row, inconsistency: 'entryMismatch' }));
}

async function listDoublyPaidInvoices(reader: Reader, clientId?: string): Promise<InconsistentInvoice[]> {
  const { invoiceId, method, amountPence } = payments;
  const isNotDeleted = isNull(payments.deletedAt);
  // Nearly every invoice has one payment, and counting is the cheapest way to exclude those.
  const candidateIds = reader
    .select({ invoiceId })
    .from(payments)
    .where(and(isNotDeleted, matchesIfSet(payments.clientId, clientId)))
    .groupBy(invoiceId)
    .having(gt(count(), 1));
  const netCardPence = sql`sum(${amountPence}) filter (where ${method} = 'card')`;
  const rows = await reader
    .select({ id, number, voidedAt: invoices.voidedAt })
    .from(invoices)
    .innerJoin(payments, and(eq(invoiceId, id), isNotDeleted))
    .where(inArray(id, candidateIds))
    .groupBy(id)
    .having(sql`sum(${amountPence}) > ${totalPence} and ${netCardPence} > 0 and max(${method} <> 'card')`);
  // As a condition in SQL, this would make SQLite scan every invoice by its `voidedAt` index.
  return rows
    .filter((row) => row.voidedAt === null)
    .map((row) => ({ id: row.id, number: row.number, inconsistency: 'duplicatePayment' }));
}

/** The invoices under "Needs attention", for all clients or for `clientId`. `entryMismatch` takes precedence. */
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
