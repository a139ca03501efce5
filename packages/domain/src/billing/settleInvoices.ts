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
  creditAppliedPence: number;
  amountDuePence: number;
}

interface SettledAccount<Payable> {
  /** In the order in which credit settles them. */
  invoices: (Payable & Settlement)[];
  /** What no invoice has used. Negative when refunds exceed the credit. */
  creditPence: number;
}

function getPayablePence(invoice: PayableInvoice): number {
  return invoice.voidedAt === null ? invoice.totalPence : 0;
}

function getDirectlySettledPence(invoice: PayableInvoice): number {
  return clamp(invoice.paidPence, 0, getPayablePence(invoice));
}

/**
 * Allocates `totalPaidPence`, the sum of one client's payments, to that client's `invoices`. Payments settle their own
 * invoice first. The rest is credit, which settles sent invoices, oldest first, and then drafts.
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

  const settledInvoices = orderedInvoices.map((invoice) => {
    const unpaidPence = getPayablePence(invoice) - getDirectlySettledPence(invoice);
    const creditAppliedPence = clamp(creditPence, 0, unpaidPence);
    creditPence -= creditAppliedPence;
    return { ...invoice, creditAppliedPence, amountDuePence: unpaidPence - creditAppliedPence };
  });
  return { invoices: settledInvoices, creditPence };
}
