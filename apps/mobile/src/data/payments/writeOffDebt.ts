import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { CommandError } from '../CommandError.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getActiveInvoiceDetail } from '../invoices/invoiceDetail.ts';
import { listUnpaidInvoices } from '../invoices/listUnpaidInvoices.ts';
import { getBalancesPence } from '../ledger/balances.ts';
import { listUninvoicedEntries } from '../ledger/uninvoicedEntries.ts';
import { recordPayment, type NewPayment } from './paymentCommands.ts';

type WriteOff = Omit<NewPayment, 'method'>;

/**
 * The amount due on `invoiceId`, or without one the client's balance less their uninvoiced work. That work can still be
 * edited or deleted, which would turn its write-off into credit.
 */
async function getMaxWriteOffPence(
  { transaction, currentDate }: CommandContext,
  { clientId, invoiceId }: WriteOff,
): Promise<number> {
  if (invoiceId) return (await getActiveInvoiceDetail(transaction, invoiceId, currentDate)).invoice.amountDuePence;
  const balancePence = (await getBalancesPence(transaction, clientId)).get(clientId) ?? 0;
  const uninvoicedPence = sumAmountsPence(await listUninvoicedEntries(transaction, clientId));
  return balancePence - Math.max(0, uninvoicedPence);
}

/** One part for each unpaid invoice, oldest first, and a part without an invoice for a refund that is owed again. */
async function splitByInvoice({ transaction, currentDate }: CommandContext, writeOff: WriteOff): Promise<WriteOff[]> {
  const parts: WriteOff[] = [];
  let remainingPence = writeOff.amountPence;
  for (const invoice of await listUnpaidInvoices(transaction, currentDate, writeOff.clientId)) {
    const amountPence = Math.min(remainingPence, invoice.amountDuePence);
    parts.push({ ...writeOff, invoiceId: invoice.id, amountPence });
    remainingPence -= amountPence;
  }
  parts.push({ ...writeOff, amountPence: remainingPence });
  return parts.filter((part) => part.amountPence > 0);
}

/** Settles debt without income. Without `invoiceId`, it references each invoice that it settles, so that none reads as paid. */
export async function writeOffDebt(context: CommandContext, writeOff: WriteOff): Promise<void> {
  const maxAmountPence = await getMaxWriteOffPence(context, writeOff);
  if (maxAmountPence <= 0) {
    throw new CommandError('No invoice is unpaid. To waive work you haven’t invoiced, add a discount instead.');
  }
  if (writeOff.amountPence > maxAmountPence) {
    throw new CommandError(
      `You can’t write off more than the ${formatPence(maxAmountPence)} that’s invoiced and unpaid.`,
    );
  }

  context.describeChange(`Written off: ${formatPence(writeOff.amountPence)}`);
  const parts = writeOff.invoiceId ? [writeOff] : await splitByInvoice(context, writeOff);
  for (const part of parts) await recordPayment(context, { ...part, method: 'writeOff' });
}
