import { partition } from 'es-toolkit';
import type { Invoice, Payment } from '../model/billing.ts';
import { sumAmountsPence } from './calculateCharges.ts';
import type { Settlement } from './settleInvoices.ts';

export interface PaymentTotals {
  /** The money that references the invoice, less `refundedPence`. */
  receivedPence: number;
  refundedPence: number;
  writtenOffPence: number;
}

/** An invoice with the figures that a screen, a PDF, a page or a message prints. */
export type SettledInvoice = Invoice & Settlement & PaymentTotals;

export interface SubtotalRow {
  label: string;
  amountPence: number;
}

export function calculatePaymentTotals(payments: readonly Pick<Payment, 'method' | 'amountPence'>[]): PaymentTotals {
  const [writeOffs, transfers] = partition(payments, (payment) => payment.method === 'writeOff');
  const refunds = transfers.filter((payment) => payment.amountPence < 0);
  return {
    receivedPence: sumAmountsPence(transfers),
    refundedPence: Math.abs(sumAmountsPence(refunds)),
    writtenOffPence: sumAmountsPence(writeOffs),
  };
}

/** The rows that lead from the total to the amount due. Empty when nothing has been set against the total. */
export function listSubtotalRows(invoice: SettledInvoice): SubtotalRow[] {
  const { totalPence, receivedPence, refundedPence, writtenOffPence, creditAppliedPence } = invoice;
  const voidedPence = invoice.voidedAt === null ? 0 : totalPence;
  const adjustmentRows = [
    { label: 'Cancelled', amountPence: -voidedPence },
    { label: 'Paid', amountPence: -(receivedPence + refundedPence) },
    { label: 'Refunded', amountPence: refundedPence },
    { label: 'Written off', amountPence: -writtenOffPence },
    { label: creditAppliedPence < 0 ? 'Earlier refund' : 'Credit applied', amountPence: -creditAppliedPence },
    { label: 'Kept as credit', amountPence: Math.max(0, voidedPence + receivedPence + writtenOffPence - totalPence) },
  ].filter((row) => row.amountPence !== 0);
  if (adjustmentRows.length === 0) return [];
  return [{ label: 'Total', amountPence: totalPence }, ...adjustmentRows];
}
