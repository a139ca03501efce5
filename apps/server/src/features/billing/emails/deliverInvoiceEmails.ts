import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import { DAY_MS, MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { invoiceEmails } from '../../../database/tables/billing.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { updateServerRow } from '../../sync/versionedRows.ts';
import { withWalkerLock } from '../../sync/withWalkerLock.ts';
import { findInvoiceContext, matchInvoice, type InvoiceContext } from '../findInvoiceContext.ts';
import { buildInvoiceEmail } from './buildInvoiceEmail.ts';

export const INVOICE_EMAIL_JOB = 'deliver-invoice-emails';

const MAX_ATTEMPT_COUNT = 5;
const SENDER_COUNT = 4;

type OutboxRow = typeof invoiceEmails.$inferSelect;

/** Null when the server must not email the invoice: it is sent, void or mismatched, or the client has no address. */
export function findRecipientAddress({ invoice, isMismatched, clientEmail }: InvoiceContext): string | null {
  return invoice.sentAt === null && invoice.voidedAt === null && !isMismatched ? clientEmail : null;
}

/**
 * Takes the next due row and schedules its retry (after 1, 2, 4 and 8 minutes) before the attempt is made. No other
 * sender takes the row meanwhile, and a crash loses nothing.
 */
function claimNextRow({ database, clock }: ServerDependencies): Promise<OutboxRow | undefined> {
  return database.transaction(async (transaction) => {
    const [row] = await transaction
      .select()
      .from(invoiceEmails)
      .where(lte(invoiceEmails.nextAttemptAt, clock.getTime()))
      .orderBy(invoiceEmails.nextAttemptAt)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!row) return undefined;
    const changes = {
      attemptCount: row.attemptCount + 1,
      nextAttemptAt: clock.getTime() + MINUTE_MS * 2 ** row.attemptCount,
    };
    await transaction.update(invoiceEmails).set(changes).where(eq(invoiceEmails.id, row.id));
    return { ...row, ...changes };
  });
}

function finishRow(dependencies: ServerDependencies, row: OutboxRow, changes: Partial<Invoice>): Promise<void> {
  return withWalkerLock(dependencies, row.walkerId, async (lock) => {
    await updateServerRow(lock, 'invoice', row.invoiceId, changes);
    await lock.transaction.update(invoiceEmails).set({ nextAttemptAt: null }).where(eq(invoiceEmails.id, row.id));
  });
}

async function deliverRow(dependencies: ServerDependencies, row: OutboxRow): Promise<void> {
  const { database, mailer, clock, publicUrl } = dependencies;
  const context = await findInvoiceContext(database, matchInvoice(row.walkerId, row.invoiceId));
  const to = context && findRecipientAddress(context);
  if (!to) return finishRow(dependencies, row, { emailStatus: null });

  const email = buildInvoiceEmail(context, 'invoice', getLondonDate(clock.getTime()));
  await mailer.sendEmail({ ...email, to, messageId: `<${row.id}@${new URL(publicUrl).hostname}>` });
  await finishRow(dependencies, row, { emailStatus: null, sentAt: clock.getTime(), sentVia: 'email' });
}

async function runSender(dependencies: ServerDependencies): Promise<void> {
  for (let row = await claimNextRow(dependencies); row; row = await claimNextRow(dependencies)) {
    try {
      await deliverRow(dependencies, row);
    } catch (error) {
      const { invoiceId, attemptCount } = row;
      dependencies.logger.warn({ err: error, invoiceId, attemptCount }, 'Invoice email failed');
      if (attemptCount >= MAX_ATTEMPT_COUNT) await finishRow(dependencies, row, { emailStatus: 'failed' });
    }
  }
}

/** Attempts every email of the outbox that is due. Several instances can run it at once. */
export async function deliverInvoiceEmails(dependencies: ServerDependencies): Promise<void> {
  const { database, clock } = dependencies;
  await Promise.all(Array.from({ length: SENDER_COUNT }, () => runSender(dependencies)));
  await database
    .delete(invoiceEmails)
    .where(and(isNull(invoiceEmails.nextAttemptAt), lte(invoiceEmails.queuedAt, clock.getTime() - DAY_MS)));
}
