import type { Payment } from '../model/billing.ts';

const methodPhrases = { bankTransfer: 'by bank transfer', cash: 'in cash', card: 'by card' };

/** "Paid by card", "Refunded in cash" or "Written off". */
export function describePayment({ method, amountPence }: Pick<Payment, 'method' | 'amountPence'>): string {
  if (method === 'writeOff') return 'Written off';
  return `${amountPence < 0 ? 'Refunded' : 'Paid'} ${methodPhrases[method]}`;
}
