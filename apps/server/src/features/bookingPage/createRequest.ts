import { randomUUID } from 'node:crypto';
import { describeSlot } from '@dog-walker/domain/availability/describeSlot.ts';
import { joinNames } from '@dog-walker/domain/text.ts';
import { and, eq, isNull } from 'drizzle-orm';
import { requestEmails } from '../../database/tables/autopilot.ts';
import { bookings } from '../../database/tables/schedule.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { notifyWalker } from '../push/notifyWalker.ts';
import { createServerRow } from '../sync/versionedRows.ts';
import { withWalkerLock, type WalkerLock } from '../sync/withWalkerLock.ts';
import type { ValidRequest } from './validateRequest.ts';

async function findIdenticalRequestId(
  { transaction, account }: WalkerLock,
  request: ValidRequest,
): Promise<string | undefined> {
  const rows = await transaction
    .select({ id: bookings.id, priceListItemId: bookings.priceListItemId })
    .from(bookings)
    .where(
      and(
        eq(bookings.walkerId, account.id),
        eq(bookings.requestState, 'pending'),
        eq(bookings.start, request.start),
        eq(bookings.end, request.end),
        eq(bookings.requester, request.requester),
        eq(bookings.notes, request.notes),
        isNull(bookings.deletedAt),
      ),
    );
  return rows.find((row) => row.priceListItemId === request.priceListItemId)?.id;
}

/** Stores a pending Booking, notifies the walker and returns its id. A repeated submission returns the first one's id. */
export async function createRequest(
  dependencies: ServerDependencies,
  walkerId: string,
  request: ValidRequest,
): Promise<string> {
  const bookingId = randomUUID();
  const existingId = await withWalkerLock(dependencies, walkerId, async (lock) => {
    const identicalRequestId = await findIdenticalRequestId(lock, request);
    if (identicalRequestId) return identicalRequestId;

    await createServerRow(lock, 'booking', {
      ...request,
      id: bookingId,
      clientId: null,
      seriesId: null,
      occurrenceDate: null,
      dogIds: [],
      ratePence: null,
      status: 'skipped',
      source: 'bookingPage',
      requestState: 'pending',
    });
    await lock.transaction.insert(requestEmails).values({ walkerId, bookingId });
    return null;
  });
  if (existingId) return existingId;

  await notifyWalker(dependencies, walkerId, {
    title: `New ${request.type} request from ${request.requester.name}`,
    body: `${joinNames(request.requester.dogNames)} · ${describeSlot(request)}`,
    data: { type: 'booking_requested', bookingId },
  });
  return bookingId;
}
