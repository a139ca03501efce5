import { deriveCardPaymentId } from '@dog-walker/domain/ids.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import type { CardPayment } from '../../../adapters/PaymentProvider.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { createServerRow, readVersionedRows } from '../../sync/versionedRows.ts';
import { withWalkerLock } from '../../sync/withWalkerLock.ts';

/**
 * Stores `payment` unless it is already stored, and returns whether it was new. The money has moved, so it is stored
 * whatever the state of its invoice: on a paid, void or missing invoice it is credit.
 */
export function recordCardPayment(
  dependencies: Pick<ServerDependencies, 'database' | 'clock'>,
  walkerId: string,
  { providerPaymentId, invoiceId, clientId, amountPence, paidAt }: CardPayment,
): Promise<boolean> {
  const id = deriveCardPaymentId(providerPaymentId);
  return withWalkerLock(dependencies, walkerId, async (lock) => {
    const [storedPayment] = await readVersionedRows(lock, [{ entity: 'payment', recordId: id }]);
    if (storedPayment) return false;
    await createServerRow(lock, 'payment', {
      id,
      clientId,
      invoiceId,
      amountPence,
      method: 'card',
      paymentDate: getLondonDate(paidAt),
      createdAt: paidAt,
    });
    return true;
  });
}
