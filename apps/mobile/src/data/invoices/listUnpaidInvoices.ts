import { getInvoiceState, type InvoiceState } from '@dog-walker/domain/billing/getInvoiceState.ts';
import { settleInvoices, type Settlement } from '@dog-walker/domain/billing/settleInvoices.ts';
import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { invoices, payments } from '../../database/tables/billing.ts';
import { sumAmountsByClient } from '../ledger/balances.ts';

const { id, clientId, number, sequenceNumber, issueDate, dueDate, totalPence, sentAt, voidedAt } = invoices;
const summaryColumns = { id, clientId, number, sequenceNumber, issueDate, dueDate, totalPence, sentAt, voidedAt };

export type UnpaidInvoice = Pick<Invoice, keyof typeof summaryColumns> & Settlement & { state: InvoiceState };

/** The invoices with an amount due. SQL sums up those that their own payments settle, which is nearly all of the history. */
export async function listUnpaidInvoices(reader: Reader, currentDate: IsoDate): Promise<UnpaidInvoice[]> {
  const paidPence = sql<number>`${reader
    .select({ paidPence: sql`coalesce(sum(${payments.amountPence}), 0)` })
    .from(payments)
    .where(and(eq(payments.invoiceId, id), isNull(payments.deletedAt)))}`;

  const openInvoices = await reader
    .select({ ...summaryColumns, paidPence })
    .from(invoices)
    .where(and(isNull(voidedAt), gt(totalPence, paidPence)));
  const settledTotals = await reader
    .select({ clientId, settledPence: sql<number>`sum(${totalPence})` })
    .from(invoices)
    .where(and(isNull(voidedAt), lte(totalPence, paidPence)))
    .groupBy(clientId);
  const settledPenceByClientId = new Map(settledTotals.map((total) => [total.clientId, total.settledPence]));
  const paidPenceByClientId = await sumAmountsByClient(reader, payments);

  return Object.entries(groupBy(openInvoices, (invoice) => invoice.clientId))
    .flatMap(([payerId, clientInvoices]) => {
      const unallocatedPence = (paidPenceByClientId.get(payerId) ?? 0) - (settledPenceByClientId.get(payerId) ?? 0);
      return settleInvoices(clientInvoices, unallocatedPence).invoices;
    })
    .filter((invoice) => invoice.amountDuePence > 0)
    .map((invoice) => ({ ...invoice, state: getInvoiceState(invoice, invoice.amountDuePence, currentDate) }));
}
