import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { describePayment } from '@dog-walker/domain/billing/describePayment.ts';
import type { Payment } from '@dog-walker/domain/model/billing.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import type { NewRow } from '../../sync/SyncedWriter.ts';
import { CommandError } from '../CommandError.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';
import { getActiveInvoiceDetail } from '../invoices/invoiceDetail.ts';

export interface NewPayment extends Pick<NewRow<'payment'>, 'clientId' | 'amountPence' | 'method'> {
  /** Without it, the payment is credit, which settles the client's oldest invoices. */
  invoiceId?: Payment['invoiceId'];
  /** By default the current date. */
  paymentDate?: IsoDate;
}

/** Records a part payment, a prepayment or a refund (negative `amountPence`). Returns its id. */
export async function recordPayment(context: CommandContext, newPayment: NewPayment): Promise<string> {
  const { clientId, amountPence, method, invoiceId = null, paymentDate = context.currentDate } = newPayment;
  // Another device can have voided the invoice, in which case this throws.
  if (invoiceId !== null) await getActiveInvoiceDetail(context.transaction, invoiceId, context.currentDate);

  context.describeChange(`${describePayment(newPayment)}: ${formatPence(Math.abs(amountPence))}`);
  const id = context.createId();
  await context.writer.createRows('payment', [
    { id, clientId, invoiceId, amountPence, method, paymentDate, createdAt: context.currentTime },
  ]);
  return id;
}

export async function deletePayment(context: CommandContext, paymentId: string): Promise<void> {
  const payment = await getRow(context.transaction, 'payment', paymentId);
  if (payment.method === 'card') throw new CommandError('A card payment can’t be undone. Refund it in Stripe instead.');
  context.describeChange(`Payment of ${formatPence(payment.amountPence)} undone`);
  await context.writer.deleteRows('payment', [payment]);
}

/** Turns the manual payments of an overpaid invoice into prepayments, newest first, until it is no longer overpaid. */
export async function detachExcessPayments(context: CommandContext, invoiceId: string): Promise<void> {
  const { invoice, payments } = await getActiveInvoiceDetail(context.transaction, invoiceId, context.currentDate);
  context.describeChange(`Extra payment on ${invoice.number} kept as credit`);
  let excessPence = sumAmountsPence(payments) - invoice.totalPence;
  // A write-off is not money, so it must not become credit.
  for (const payment of payments.filter(({ method }) => method !== 'card' && method !== 'writeOff').reverse()) {
    if (excessPence <= 0) return;
    await context.writer.updateRows('payment', [{ id: payment.id, invoiceId: null }]);
    excessPence -= payment.amountPence;
  }
}
