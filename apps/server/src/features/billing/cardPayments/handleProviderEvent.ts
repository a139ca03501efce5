import { formatPence } from '@dog-walker/domain/money.ts';
import { eq } from 'drizzle-orm';
import type { CardPayment, ProviderEvent } from '../../../adapters/PaymentProvider.ts';
import { invoices, paymentAccounts } from '../../../database/tables/billing.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { notifyWalker } from '../../push/notifyWalker.ts';
import { matchInvoice } from '../findInvoiceContext.ts';
import { refreshCardPaymentsStatus } from './paymentAccounts.ts';
import { recordCardPayment } from './recordCardPayment.ts';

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

  if (event.type === 'paymentCompleted') {
    const isNew = await recordCardPayment(dependencies, account.walkerId, event.payment);
    if (isNew) await notifyOfPayment(dependencies, account.walkerId, event.payment);
    return;
  }
  if (event.type === 'accountDisconnected') await database.delete(paymentAccounts).where(isEventAccount);
  await refreshCardPaymentsStatus(dependencies, account.walkerId);
}
