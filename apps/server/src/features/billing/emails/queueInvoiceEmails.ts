import { MAX_DAILY_INVOICE_EMAIL_COUNT, type InvoiceEmailsResponse } from '@dog-walker/domain/api/billing.ts';
import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { and, eq, gt } from 'drizzle-orm';
import { invoiceEmails } from '../../../database/tables/billing.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { updateServerRow } from '../../sync/versionedRows.ts';
import { withWalkerLock } from '../../sync/withWalkerLock.ts';
import { findInvoiceContext, matchInvoice } from '../findInvoiceContext.ts';
import { findRecipientAddress, INVOICE_EMAIL_JOB } from './deliverInvoiceEmails.ts';

/** Adds the unsent invoices among `invoiceIds` to the outbox, up to the daily limit. Repeating a call adds nothing. */
export async function queueInvoiceEmails(
  dependencies: ServerDependencies,
  walkerId: string,
  invoiceIds: readonly string[],
): Promise<InvoiceEmailsResponse> {
  const response = await withWalkerLock(dependencies, walkerId, async (lock) => {
    const { transaction, currentTime } = lock;
    const isRecent = and(eq(invoiceEmails.walkerId, walkerId), gt(invoiceEmails.queuedAt, currentTime - DAY_MS));
    const allowedCount = MAX_DAILY_INVOICE_EMAIL_COUNT - (await transaction.$count(invoiceEmails, isRecent));

    let queuedCount = 0;
    for (const invoiceId of invoiceIds) {
      if (queuedCount >= allowedCount) break;
      const context = await findInvoiceContext(transaction, matchInvoice(walkerId, invoiceId));
      if (!context || !findRecipientAddress(context) || context.invoice.emailStatus === 'queued') continue;
      await transaction
        .insert(invoiceEmails)
        .values({ walkerId, invoiceId, queuedAt: currentTime, nextAttemptAt: currentTime });
      await updateServerRow(lock, 'invoice', invoiceId, { emailStatus: 'queued' });
      queuedCount++;
    }
    return { queuedCount, isLimitReached: queuedCount >= allowedCount };
  });
  // The job also runs every minute, so an email is not lost if the process ends before this line.
  await dependencies.jobQueue.send(INVOICE_EMAIL_JOB);
  return response;
}
