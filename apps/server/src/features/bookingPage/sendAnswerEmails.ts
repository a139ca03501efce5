import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { and, eq, inArray, lt, lte, ne } from 'drizzle-orm';
import { requestEmails } from '../../database/tables/autopilot.ts';
import { bookings } from '../../database/tables/schedule.ts';
import { walkers } from '../../database/tables/walker.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { buildAnswerEmail } from './buildAnswerEmail.ts';

export const ANSWER_EMAIL_JOB = 'send-answer-emails';
export const ANSWERED_STATES = ['accepted', 'declined'] as const;

/** The delay doubles from one minute, so the attempts span nearly three days. */
const MAX_ATTEMPT_COUNT = 13;

interface DueEmail {
  delivery: typeof requestEmails.$inferSelect;
  booking: Booking;
  walker: Walker;
}

export const isRequestOfEmail = and(
  eq(bookings.walkerId, requestEmails.walkerId),
  eq(bookings.id, requestEmails.bookingId),
);

async function sendAnswerEmail(
  { database, mailer, clock, publicUrl }: ServerDependencies,
  { delivery, booking, walker }: DueEmail,
): Promise<void> {
  const { attemptCount, emailedState } = delivery;
  const isDelivery = and(eq(requestEmails.walkerId, walker.id), eq(requestEmails.bookingId, booking.id));
  // Claims the attempt, so that of two concurrent runs only one sends. It also schedules the retry after a failure.
  const claimedRows = await database
    .update(requestEmails)
    .set({ attemptCount: attemptCount + 1, nextAttemptAt: clock.getTime() + 2 ** attemptCount * MINUTE_MS })
    .where(and(isDelivery, eq(requestEmails.attemptCount, attemptCount), eq(requestEmails.emailedState, emailedState)))
    .returning();
  if (claimedRows.length === 0) return;

  const { requester } = booking;
  if (requester) await mailer.sendEmail(buildAnswerEmail({ walker, booking, requester }, publicUrl));
  await database
    .update(requestEmails)
    .set({ emailedState: booking.requestState, attemptCount: 0, nextAttemptAt: 0 })
    .where(isDelivery);
}

/** Emails each answer that its requester has not received, including one that another device has since reversed. */
export async function sendAnswerEmails(dependencies: ServerDependencies): Promise<void> {
  const { database, clock, logger } = dependencies;
  const dueEmails = await database
    .select({ delivery: requestEmails, booking: bookings, walker: walkers })
    .from(requestEmails)
    .innerJoin(bookings, isRequestOfEmail)
    .innerJoin(walkers, eq(walkers.walkerId, requestEmails.walkerId))
    .where(
      and(
        inArray(bookings.requestState, ANSWERED_STATES),
        ne(bookings.requestState, requestEmails.emailedState),
        lt(requestEmails.attemptCount, MAX_ATTEMPT_COUNT),
        lte(requestEmails.nextAttemptAt, clock.getTime()),
      ),
    );
  for (const dueEmail of dueEmails) {
    await sendAnswerEmail(dependencies, dueEmail).catch((error: unknown) =>
      logger.warn({ err: error, walkerId: dueEmail.walker.id }, 'Sending an answer email failed'),
    );
  }
}
