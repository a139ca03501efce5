import { deriveCardPaymentId } from '@dog-walker/domain/ids.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import type { CardRefund } from '../../../adapters/PaymentProvider.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { createServerRow, readVersionedRows, updateServerRow } from '../../sync/versionedRows.ts';
import { withWalkerLock } from '../../sync/withWalkerLock.ts';
import { recordCardPayment } from './recordCardPayment.ts';

/**
 * Stores `refund` as a negative payment of the refunded invoice. Repeating it is harmless. A failed refund is stored as
 * a deleted row, so that a concurrent call with its earlier state cannot add it afterwards.
 */
export async function recordCardRefund(
  dependencies: Pick<ServerDependencies, 'database' | 'clock'>,
  walkerId: string,
  refund: CardRefund,
): Promise<void> {
  // The callback of a refund can arrive before that of its payment.
  await recordCardPayment(dependencies, walkerId, refund.payment);

  const id = deriveCardPaymentId(refund.providerRefundId);
  await withWalkerLock(dependencies, walkerId, async (lock) => {
    const [storedRefund] = await readVersionedRows(lock, [{ entity: 'payment', recordId: id }]);
    if (!storedRefund) {
      await createServerRow(lock, 'payment', {
        id,
        clientId: refund.payment.clientId,
        invoiceId: refund.payment.invoiceId,
        amountPence: -refund.amountPence,
        method: 'card',
        paymentDate: getLondonDate(refund.refundedAt),
        createdAt: refund.refundedAt,
      });
    }
    if (refund.hasFailed) await updateServerRow(lock, 'payment', id, { deletedAt: lock.currentTime });
  });
}
