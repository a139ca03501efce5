import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import { CommandError } from '../CommandError.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';
import { getActiveInvoiceDetail } from './invoiceDetail.ts';

export async function markInvoiceSent(
  context: CommandContext,
  invoiceId: string,
  sentVia: Invoice['sentVia'],
): Promise<void> {
  const invoice = await getRow(context.transaction, 'invoice', invoiceId);
  context.describeChange(`${invoice.number} sent`);
  await context.writer.updateRows('invoice', [{ id: invoiceId, sentAt: context.currentTime, sentVia }]);
}

export async function markInvoiceUnsent(context: CommandContext, invoiceId: string): Promise<void> {
  const invoice = await getRow(context.transaction, 'invoice', invoiceId);
  context.describeChange(`${invoice.number} marked as not sent`);
  await context.writer.updateRows('invoice', [{ id: invoiceId, sentAt: null, sentVia: null }]);
}

/** The entries keep their `invoiceId`: an entry that references a void invoice is uninvoiced. */
export async function voidInvoice(context: CommandContext, invoiceId: string): Promise<void> {
  const { invoice, payments, isVoidable } = await getActiveInvoiceDetail(
    context.transaction,
    invoiceId,
    context.currentDate,
  );
  if (!isVoidable) throw new CommandError(`${invoice.number} has a payment, so it can’t be voided.`);
  context.describeChange(`${invoice.number} voided`);
  await context.writer.updateRows('invoice', [{ id: invoiceId, voidedAt: context.currentTime }]);
  // The payments of a void invoice are credit. A write-off is not money, so it must not become credit.
  const writeOffs = payments.filter((payment) => payment.method === 'writeOff');
  await context.writer.deleteRows('payment', writeOffs);
}
