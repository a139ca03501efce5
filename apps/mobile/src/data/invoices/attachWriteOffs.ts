import type { Invoice, Payment } from '@dog-walker/domain/model/billing.ts';
import { and, desc, eq, getTableColumns, isNotNull, isNull, or } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { invoices, payments } from '../../database/tables/billing.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getBalancesPence } from '../ledger/balances.ts';

/** The write-offs without an invoice or with one that another device has voided, newest first. */
function listUnattachedWriteOffs(reader: Reader): Promise<Payment[]> {
  const isUnattached = or(isNull(payments.invoiceId), isNotNull(invoices.voidedAt));
  return reader
    .select(getTableColumns(payments))
    .from(payments)
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .where(and(eq(payments.method, 'writeOff'), isNull(payments.deletedAt), isUnattached))
    .orderBy(desc(payments.createdAt));
}

/**
 * Moves the write-offs of uninvoiced work to the invoice that now lists it, where they would otherwise read as credit.
 * No amount due changes: a write-off that exceeds the client's credit has settled a refund, and is not moved.
 */
export async function attachWriteOffs(
  { transaction, writer }: CommandContext,
  newInvoices: readonly Pick<Invoice, 'id' | 'clientId' | 'totalPence'>[],
): Promise<void> {
  const writeOffs = await listUnattachedWriteOffs(transaction);
  if (writeOffs.length === 0) return;
  const balancesPence = await getBalancesPence(transaction);

  for (const invoice of newInvoices) {
    let creditPence = invoice.totalPence - (balancesPence.get(invoice.clientId) ?? 0);
    for (const { id, clientId, amountPence } of writeOffs) {
      if (clientId !== invoice.clientId || amountPence > creditPence) continue;
      await writer.updateRows('payment', [{ id, invoiceId: invoice.id }]);
      creditPence -= amountPence;
    }
  }
}
