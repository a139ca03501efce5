import { isInReminderWindow, isReminderDue } from '@dog-walker/domain/billing/reminderSchedule.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { and, eq, gt, isNotNull, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { accounts } from '../../../database/tables/accounts.ts';
import { invoices, payments } from '../../../database/tables/billing.ts';
import { clients } from '../../../database/tables/client.ts';
import { walkers } from '../../../database/tables/walker.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { updateServerRow } from '../../sync/versionedRows.ts';
import { withWalkerLock } from '../../sync/withWalkerLock.ts';
import { findInvoiceContext, matchInvoice } from '../findInvoiceContext.ts';
import { buildInvoiceEmail } from './buildInvoiceEmail.ts';

async function listRemindingWalkerIds({ database, clock }: ServerDependencies): Promise<string[]> {
  const isNotPaused = or(isNull(accounts.remindersPausedUntil), lte(accounts.remindersPausedUntil, clock.getTime()));
  const rows = await database
    .select({ id: accounts.id })
    .from(accounts)
    .innerJoin(walkers, eq(walkers.walkerId, accounts.id))
    .where(and(eq(walkers.isSubscribed, true), isNotPaused));
  return rows.map((row) => row.id);
}

/** The invoices that are due a reminder, unless credit has settled them or their client's reminders are suspended. */
async function listCandidateInvoiceIds({ database, clock }: ServerDependencies, walkerId: string): Promise<string[]> {
  const { id, clientId, dueDate, sentAt, lastReminderAt } = invoices;
  const paidPence = database
    .select({ paidPence: sql`coalesce(sum(${payments.amountPence}), 0)` })
    .from(payments)
    .where(
      and(
        eq(payments.walkerId, walkerId),
        eq(payments.clientId, clientId),
        eq(payments.invoiceId, id),
        isNull(payments.deletedAt),
      ),
    );
  const isPastDue = and(isNull(invoices.voidedAt), lt(dueDate, getLondonDate(clock.getTime())));
  const isRemindable = and(eq(clients.areRemindersEnabled, true), isNotNull(clients.email), isNull(clients.deletedAt));
  const rows = await database
    .select({ id, dueDate, sentAt, lastReminderAt })
    .from(invoices)
    .innerJoin(clients, and(eq(clients.walkerId, walkerId), eq(clients.id, clientId)))
    .where(and(eq(invoices.walkerId, walkerId), isPastDue, isRemindable, gt(invoices.totalPence, paidPence)));
  return rows.filter((row) => isReminderDue(row, clock.getTime())).map((row) => row.id);
}

/** Runs `processInvoice` unless another instance is processing `invoiceId`. It does not block the walker's sync. */
function withInvoiceLock(
  { database }: ServerDependencies,
  invoiceId: string,
  processInvoice: () => Promise<void>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const { rows } = await transaction.execute<{ isAcquired: boolean }>(
      sql`select pg_try_advisory_xact_lock(hashtextextended(${invoiceId}, 0)) as "isAcquired"`,
    );
    if (rows[0]?.isAcquired) await processInvoice();
  });
}

async function sendReminder(dependencies: ServerDependencies, walkerId: string, invoiceId: string): Promise<void> {
  const { database, mailer, clock } = dependencies;
  const currentTime = clock.getTime();
  // Read under the lock: another instance may have sent this reminder since the candidates were listed.
  const context = await findInvoiceContext(database, matchInvoice(walkerId, invoiceId));
  if (!context?.clientEmail || context.hasMismatchedInvoice) return;
  // Only the walker knows whether a refunded amount is owed again.
  if (context.invoice.refundedPence > 0) return;
  if (context.invoice.amountDuePence === 0 || !isReminderDue(context.invoice, currentTime)) return;

  const email = buildInvoiceEmail(context, 'reminder', getLondonDate(currentTime));
  await mailer.sendEmail({ ...email, to: context.clientEmail });
  await withWalkerLock(dependencies, walkerId, (lock) =>
    updateServerRow(lock, 'invoice', invoiceId, { lastReminderAt: currentTime }),
  );
}

/** Emails every reminder that is due. A failed one is logged, and the next run attempts it again. */
export async function sendReminders(dependencies: ServerDependencies): Promise<void> {
  if (!isInReminderWindow(dependencies.clock.getTime())) return;
  for (const walkerId of await listRemindingWalkerIds(dependencies)) {
    for (const invoiceId of await listCandidateInvoiceIds(dependencies, walkerId)) {
      try {
        await withInvoiceLock(dependencies, invoiceId, () => sendReminder(dependencies, walkerId, invoiceId));
      } catch (error) {
        dependencies.logger.warn({ err: error, invoiceId }, 'Reminder failed');
      }
    }
  }
}
