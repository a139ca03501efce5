import { getInvoiceState } from '@dog-walker/domain/billing/getInvoiceState.ts';
import { settleInvoices, type Settlement } from '@dog-walker/domain/billing/settleInvoices.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';
import { matchesIfSet } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { invoices, payments } from '../../database/tables/billing.ts';
import { sumAmountsByClient } from '../ledger/balances.ts';
import { isNotVoid, summaryColumns, type InvoiceSummary } from './invoiceSummaries.ts';

export type UnpaidInvoice = InvoiceSummary & Settlement;

/**
 * The invoices with an amount due, for all clients or for `clientId`. SQL sums up those that their own payments settle,
 * which is nearly all of the history.
 */
export async function listUnpaidInvoices(
  reader: Reader,
  currentDate: IsoDate,
  clientId?: string,
): Promise<UnpaidInvoice[]> {
  const matchesClient = matchesIfSet(invoices.clientId, clientId);
  const paidPence = sql<number>`${reader
    .select({ paidPence: sql`coalesce(sum(${payments.amountPence}), 0)` })
    .from(payments)
    .where(and(eq(payments.invoiceId, invoices.id), isNull(payments.deletedAt)))}`;

  const openInvoices = await reader
    .select({ ...summaryColumns, paidPence })
    .from(invoices)
    .where(and(isNull(invoices.voidedAt), matchesClient, gt(invoices.totalPence, paidPence)));
  const invoicedTotals = await reader
    .select({ clientId: invoices.clientId, totalPence: sql<number>`sum(${invoices.totalPence})` })
    .from(invoices)
    .where(and(isNotVoid, matchesClient))
    .groupBy(invoices.clientId);
  const openInvoicesByClientId = groupBy(openInvoices, (invoice) => invoice.clientId);
  const paidPenceByClientId = await sumAmountsByClient(reader, payments, clientId);

  return invoicedTotals
    .flatMap((invoicedTotal) => {
      const clientInvoices = openInvoicesByClientId[invoicedTotal.clientId] ?? [];
      const settledPence = invoicedTotal.totalPence - sumBy(clientInvoices, (invoice) => invoice.totalPence);
      const unallocatedPence = (paidPenceByClientId.get(invoicedTotal.clientId) ?? 0) - settledPence;
      return settleInvoices(clientInvoices, unallocatedPence).invoices;
    })
    .filter((invoice) => invoice.amountDuePence > 0)
    .map((invoice) => ({ ...invoice, state: getInvoiceState(invoice, invoice.amountDuePence, currentDate) }));
}
