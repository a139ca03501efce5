import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import { and, eq, isNull } from 'drizzle-orm';
import { payments } from '../../database/tables/billing.ts';
import type { CommandContext } from '../executeCommand.ts';

/** Moves the write-offs of uninvoiced work to the invoice that now lists it, where they would otherwise read as credit. */
export async function attachWriteOffs(
  { transaction, writer }: CommandContext,
  newInvoices: readonly Pick<Invoice, 'id' | 'clientId'>[],
): Promise<void> {
  const writeOffs = await transaction
    .select({ id: payments.id, clientId: payments.clientId })
    .from(payments)
    .where(and(isNull(payments.invoiceId), eq(payments.method, 'writeOff'), isNull(payments.deletedAt)));
  const changes = newInvoices.flatMap((invoice) =>
    writeOffs.filter(({ clientId }) => clientId === invoice.clientId).map(({ id }) => ({ id, invoiceId: invoice.id })),
  );
  await writer.updateRows('payment', changes);
}
