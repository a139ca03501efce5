import { getInvoiceState } from '@dog-walker/domain/billing/getInvoiceState.ts';
import { settleInvoices, type Settlement } from '@dog-walker/domain/billing/settleInvoices.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';
import { isOneOf, matchesIfSet } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { invoices, payments } from '../../database/tables/billing.ts';
import { selectClientTotalPence } from '../ledger/balances.ts';
import { summaryColumns, type InvoiceSummary } from './invoiceSummaries.ts';

export type UnpaidInvoice = InvoiceSummary & Settlement;

const isNotVoid = isNull(invoices.voidedAt);

/** The sum of the amounts due by client id, for the clients whose invoices exceed their payments. */
async function getTotalsDuePence(reader: Reader, clientId: string | undefined): Promise<Map<string, number>> {
  const paidPence = selectClientTotalPence(reader, payments, invoices.clientId);
  const rows = await reader
    .select({ clientId: invoices.clientId, duePence: sql<number>`sum(${invoices.totalPence}) - ${paidPence}` })
    .from(invoices)
    .where(and(isNotVoid, matchesIfSet(invoices.clientId, clientId)))
    .groupBy(invoices.clientId);
  return new Map(rows.filter((row) => row.duePence > 0).map((row) => [row.clientId, row.duePence]));
}

/**
 * The invoices with an amount due, for all clients or for `clientId`, each client's in the order in which credit settles
 * them. It does not read the invoices that their own payments settle, which is nearly all of the history.
 */
export async function listUnpaidInvoices(
  reader: Reader,
  currentDate: IsoDate,
  clientId?: string,
): Promise<UnpaidInvoice[]> {
  const totalsDuePence = await getTotalsDuePence(reader, clientId);
  const paidPence = sql<number>`${reader
    .select({ paidPence: sql`coalesce(sum(${payments.amountPence}), 0)` })
    .from(payments)
    .where(and(eq(payments.invoiceId, invoices.id), isNull(payments.deletedAt)))}`;
  const openInvoices = await reader
    .select({ ...summaryColumns, paidPence })
    .from(invoices)
    .where(and(isOneOf(invoices.clientId, [...totalsDuePence.keys()]), isNotVoid, gt(invoices.totalPence, paidPence)));

  return Object.entries(groupBy(openInvoices, (invoice) => invoice.clientId))
    .flatMap(([payerId, clientInvoices]) => {
      // The part of the client's payments that the unread invoices have not used.
      const remainingPaidPence =
        sumBy(clientInvoices, (invoice) => invoice.totalPence) - (totalsDuePence.get(payerId) ?? 0);
      return settleInvoices(clientInvoices, remainingPaidPence).invoices;
    })
    .filter((invoice) => invoice.amountDuePence > 0)
    .map((invoice) => ({ ...invoice, state: getInvoiceState(invoice, invoice.amountDuePence, currentDate) }));
}
