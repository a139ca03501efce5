import { groupBy, sumBy } from 'es-toolkit';
import type { InvoiceState } from './getInvoiceState.ts';

/** `owedPence` is the sum of the other three. */
export interface OwedTotals {
  owedPence: number;
  unsentPence: number;
  sentPence: number;
  overduePence: number;
}

interface AmountDue {
  clientId: string;
  state: InvoiceState;
  amountDuePence: number;
}

/**
 * Splits the positive balances by state: one client's credit does not reduce another's debt. Each client's parts are
 * capped at their balance, which an uninvoiced discount can bring below their amounts due.
 */
export function calculateOwedTotals(
  balancesPence: ReadonlyMap<string, number>,
  unpaidInvoices: readonly AmountDue[],
): OwedTotals {
  const invoicesByClientId = groupBy(unpaidInvoices, (invoice) => invoice.clientId);
  const sumAmountsDue = (clientId: string, state: InvoiceState): number =>
    sumBy(invoicesByClientId[clientId] ?? [], (invoice) => (invoice.state === state ? invoice.amountDuePence : 0));

  const totals = { owedPence: 0, unsentPence: 0, sentPence: 0, overduePence: 0 };
  for (const [clientId, balancePence] of balancesPence) {
    if (balancePence <= 0) continue;
    const overduePence = Math.min(sumAmountsDue(clientId, 'overdue'), balancePence);
    const sentPence = Math.min(sumAmountsDue(clientId, 'sent'), balancePence - overduePence);
    totals.owedPence += balancePence;
    totals.overduePence += overduePence;
    totals.sentPence += sentPence;
    totals.unsentPence += balancePence - overduePence - sentPence;
  }
  return totals;
}
