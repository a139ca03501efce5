import { formatPence } from '@dog-walker/domain/money.ts';
import { eq } from 'drizzle-orm';
import type { CardPayment, ProviderEvent } from '../../../adapters/PaymentProvider.ts';
import { invoices, paymentAccounts } from '../../../database/tables/billing.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { notifyWalker } from '../../push/notifyWalker.ts';
import { matchInvoice } from '../findInvoiceContext.ts';
import { getPaymentProvider, refreshCardPaymentsStatus } from './paymentAccounts.ts';
import { recordCardPayment } from './recordCardPayment.ts';
import { recordCardRefund } from './recordCardRefund.ts';

async function notifyOfPayment(
  dependencies: ServerDependencies,
  walkerId: string,
  { invoiceId, amountPence }: CardPayment,
): Promise<void> {
  const [invoice] = await dependencies.database
    .select({ number: invoices.number, recipient: invoices.recipient })
    .from(invoices)
    .where(matchInvoice(walkerId, invoiceId));
  if (!invoice) return;
  await notifyWalker(dependencies, walkerId, {
    title: `${invoice.recipient.name} paid ${formatPence(amountPence)}`,
    body: `By card, for invoice ${invoice.number}.`,
    data: { type: 'invoice_paid', invoiceId, amountPence },
  });
}

/** The event's account identifies the walker. Its metadata does not, because an account holder can write their own. */
export async function handleProviderEvent(dependencies: ServerDependencies, event: ProviderEvent): Promise<void> {
  const { database } = dependencies;
  const isEventAccount = eq(paymentAccounts.providerAccountId, event.providerAccountId);
  const [account] = await database.select().from(paymentAccounts).where(isEventAccount);
  if (!account) return;

  const { walkerId, providerAccountId } = account;
  switch (event.type) {
    case 'paymentCompleted': {
      const isNew = await recordCardPayment(dependencies, walkerId, event.payment);
      if (isNew) await notifyOfPayment(dependencies, walkerId, event.payment);
      break;
    }
    case 'refundUpdated': {
      const refund = await getPaymentProvider(dependencies).findRefund(providerAccountId, event.providerRefundId);
      if (refund) await recordCardRefund(dependencies, walkerId, refund);
      break;
    }
    case 'accountUpdated':
      await refreshCardPaymentsStatus(dependencies, walkerId);
      break;
    case 'accountDisconnected':
      await database.delete(paymentAccounts).where(isEventAccount);
      await refreshCardPaymentsStatus(dependencies, walkerId);
      break;
  }
}
