import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { and, eq, lt, ne, or } from 'drizzle-orm';
import { requestEmails } from '../../database/tables/autopilot.ts';
import { bookings } from '../../database/tables/schedule.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { updateServerRow } from '../sync/versionedRows.ts';
import { withWalkerLock, type WalkerLock } from '../sync/withWalkerLock.ts';
import { isRequestOfEmail } from './sendAnswerEmails.ts';

export const REQUEST_RETENTION_DAYS = 30;

async function eraseRequest(lock: WalkerLock, bookingId: string): Promise<void> {
  const { transaction, account } = lock;
  // Read under the lock, because a device can accept the request while the job runs.
  const [booking] = await transaction
    .select({ requestState: bookings.requestState })
    .from(bookings)
    .where(and(eq(bookings.walkerId, account.id), eq(bookings.id, bookingId)));
  if (booking?.requestState !== 'accepted') {
    await updateServerRow(lock, 'booking', bookingId, { requestState: 'declined', requester: null, notes: '' });
  }
  await transaction
    .delete(requestEmails)
    .where(and(eq(requestEmails.walkerId, account.id), eq(requestEmails.bookingId, bookingId)));
}

/**
 * Deletes the delivery state of requests that were answered, or that passed unanswered, long ago. It also erases the
 * personal data of those not accepted, which have no client through which the walker could erase it.
 */
export async function eraseOldRequests(dependencies: ServerDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const cutoffTime = clock.getTime() - REQUEST_RETENTION_DAYS * DAY_MS;
  const oldRequests = await database
    .select({ walkerId: bookings.walkerId, id: bookings.id })
    .from(requestEmails)
    .innerJoin(bookings, isRequestOfEmail)
    .where(
      or(
        and(ne(bookings.requestState, 'pending'), lt(bookings.updatedAt, cutoffTime)),
        and(eq(bookings.requestState, 'pending'), lt(bookings.end, cutoffTime)),
      ),
    );

  for (const { walkerId, id } of oldRequests) {
    await withWalkerLock(dependencies, walkerId, (lock) => eraseRequest(lock, id));
  }
}
