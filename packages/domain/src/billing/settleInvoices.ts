import { clamp, sortBy, sumBy } from 'es-toolkit';
import type { Invoice } from '../model/billing.ts';

interface PayableInvoice extends Pick<
  Invoice,
  'number' | 'sequenceNumber' | 'issueDate' | 'totalPence' | 'sentAt' | 'voidedAt'
> {
  /** The sum of the payments that reference the invoice. */
  paidPence: number;
}

export interface Settlement {
  /** Negative on the invoice that recovers a refund which exceeded the credit. */
  creditAppliedPence: number;
  amountDuePence: number;
}

interface SettledAccount<Payable> {
  /** In the order in which credit settles them. */
  invoices: (Payable & Settlement)[];
  /** What no invoice has used. Negative when refunds exceed the credit and no invoice is unpaid. */
  creditPence: number;
}

function getPayablePence(invoice: PayableInvoice): number {
  return invoice.voidedAt === null ? invoice.totalPence : 0;
}

function getDirectlySettledPence(invoice: PayableInvoice): number {
  return clamp(invoice.paidPence, 0, getPayablePence(invoice));
}

function getUnpaidPence(invoice: PayableInvoice): number {
  return getPayablePence(invoice) - getDirectlySettledPence(invoice);
}

/**
 * Allocates `totalPaidPence`, the sum of one client's payments, to that client's `invoices`. Payments settle their own
 * invoice first. The rest is credit, which settles sent invoices, oldest first, and then drafts. Refunds in excess of
 * the credit are added to the last unpaid invoice, because no ledger entry would ever bill them.
 */
export function settleInvoices<Payable extends PayableInvoice>(
  invoices: readonly Payable[],
  totalPaidPence: number,
): SettledAccount<Payable> {
  const orderedInvoices = sortBy(invoices, [
    (invoice) => (invoice.sentAt === null ? 1 : 0),
    'issueDate',
    'sequenceNumber',
    'number',
  ]);
  let creditPence = totalPaidPence - sumBy(invoices, getDirectlySettledPence);
  const lastUnpaidInvoice = orderedInvoices.findLast((invoice) => getUnpaidPence(invoice) > 0);

  const settledInvoices = orderedInvoices.map((invoice) => {
    const unpaidPence = getUnpaidPence(invoice);
    const applicablePence = invoice === lastUnpaidInvoice ? creditPence : Math.max(0, creditPence);
    const creditAppliedPence = Math.min(applicablePence, unpaidPence);
    creditPence -= creditAppliedPence;
    return { ...invoice, creditAppliedPence, amountDuePence: unpaidPence - creditAppliedPence };
  });
  return { invoices: settledInvoices, creditPence };
}
