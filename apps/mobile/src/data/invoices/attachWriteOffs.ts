import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { invoices, payments } from '../../database/tables/billing.ts';
import type { CommandContext } from '../executeCommand.ts';

/**
 * One device can write off an invoice while another voids it. This moves such a write-off to its client's next invoice,
 * where it would otherwise read as credit.
 */
export async function attachWriteOffs(
  { transaction, writer }: CommandContext,
  newInvoices: readonly Pick<Invoice, 'id' | 'clientId'>[],
): Promise<void> {
  const writeOffs = await transaction
    .select({ id: payments.id, clientId: payments.clientId })
    .from(invoices)
    .innerJoin(payments, eq(payments.invoiceId, invoices.id))
    .where(and(isNotNull(invoices.voidedAt), eq(payments.method, 'writeOff'), isNull(payments.deletedAt)));
  const changes = newInvoices.flatMap((invoice) =>
    writeOffs.filter(({ clientId }) => clientId === invoice.clientId).map(({ id }) => ({ id, invoiceId: invoice.id })),
  );
  await writer.updateRows('payment', changes);
}
