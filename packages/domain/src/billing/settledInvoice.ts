import { partition } from 'es-toolkit';
import type { Invoice, Payment } from '../model/billing.ts';
import { sumAmountsPence } from './calculateCharges.ts';
import type { Settlement } from './settleInvoices.ts';

interface PaymentTotals {
  /** The money that references the invoice, without write-offs. */
  receivedPence: number;
  writtenOffPence: number;
}

/** An invoice with the figures that a screen, a PDF, a page or a message prints. */
export type SettledInvoice = Invoice & Settlement & PaymentTotals;

export interface SubtotalRow {
  label: string;
  amountPence: number;
}

export function calculatePaymentTotals(payments: readonly Pick<Payment, 'method' | 'amountPence'>[]): PaymentTotals {
  const [writeOffs, receipts] = partition(payments, (payment) => payment.method === 'writeOff');
  return { receivedPence: sumAmountsPence(receipts), writtenOffPence: sumAmountsPence(writeOffs) };
}

/** The rows that lead from the total to the amount due. Empty when nothing has been set against the total. */
export function listSubtotalRows(invoice: SettledInvoice): SubtotalRow[] {
  const { totalPence, receivedPence, writtenOffPence, creditAppliedPence } = invoice;
  const adjustmentRows = [
    { label: 'Paid', amountPence: -receivedPence },
    { label: 'Written off', amountPence: -writtenOffPence },
    { label: creditAppliedPence < 0 ? 'Earlier refund' : 'Credit applied', amountPence: -creditAppliedPence },
    { label: 'Kept as credit', amountPence: Math.max(0, receivedPence + writtenOffPence - totalPence) },
  ].filter((row) => row.amountPence !== 0);
  if (adjustmentRows.length === 0 || invoice.voidedAt !== null) return [];
  return [{ label: 'Total', amountPence: totalPence }, ...adjustmentRows];
}
