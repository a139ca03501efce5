import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import { writableSchemas, type WritableFields } from '@dog-walker/domain/sync/writableSchemas.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { and, eq, gt, gte, isNull } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { bookings } from '../../database/tables/schedule.ts';
import type { CommandContext } from '../executeCommand.ts';
import type { BookingKey } from './bookingDetails.ts';

const isScheduledRow = and(eq(bookings.status, 'scheduled'), isNull(bookings.deletedAt));

export function listFutureBookingRows(reader: Reader, clientId: string, currentTime: EpochMs): Promise<Booking[]> {
  return reader
    .select()
    .from(bookings)
    .where(and(eq(bookings.clientId, clientId), gte(bookings.start, currentTime), isScheduledRow));
}

/** The scheduled occurrences after `key` that were edited on their own. */
export async function listLaterDetachedOccurrences(
  reader: Reader,
  { seriesId, occurrenceDate }: BookingKey,
): Promise<Booking[]> {
  if (!seriesId || !occurrenceDate) return [];
  return reader
    .select()
    .from(bookings)
    .where(and(eq(bookings.seriesId, seriesId), gt(bookings.occurrenceDate, occurrenceDate), isScheduledRow));
}

/** Applies `changes` to `targets`. An occurrence without a row first gets one with the values of its series. */
export async function changeBookings(
  { writer }: CommandContext,
  targets: readonly Booking[],
  changes: Partial<WritableFields<'booking'>>,
): Promise<void> {
  const occurrences = targets.filter((booking) => booking.seriesId !== null);
  await writer.createDefaultRows(
    'booking',
    occurrences.map((booking) => ({ id: booking.id, ...writableSchemas.booking.parse(booking) })),
  );
  await writer.updateRows(
    'booking',
    targets.map(({ id }) => ({ id, ...changes })),
  );
}

/** A booking that would have no dogs left keeps them and takes `emptyStatus`. */
export async function removeDogsFromBookings(
  context: CommandContext,
  targets: readonly Booking[],
  removedDogIds: readonly string[],
  emptyStatus: 'skipped' | 'cancelled',
): Promise<void> {
  for (const booking of targets) {
    const dogIds = difference(booking.dogIds, removedDogIds);
    await changeBookings(context, [booking], dogIds.length > 0 ? { dogIds } : { status: emptyStatus });
  }
}
