import {
  calculateCancellationCharges,
  type CancellationFee,
} from '@dog-walker/domain/billing/calculateCancellationCharges.ts';
import { calculateCharges } from '@dog-walker/domain/billing/calculateCharges.ts';
import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import { listOccurrenceDates } from '@dog-walker/domain/schedule/listOccurrenceDates.ts';
import { buildOccurrence, findActiveSegment } from '@dog-walker/domain/schedule/occurrences.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { isEqual } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { CommandError } from '../CommandError.ts';
import type { CommandContext } from '../executeCommand.ts';
import { replaceCharges } from '../ledger/replaceCharges.ts';
import { getWalker } from '../walker/walkerQueries.ts';
import { getChargeInput, type BookingDetails, type BookingKey } from './bookingDetails.ts';
import { findBooking, getBooking } from './bookingQueries.ts';
import { changeBookings, listLaterDetachedOccurrences } from './bookingRows.ts';
import { describeBooking } from './describeBooking.ts';
import { endSegments, listSegments } from './seriesSegments.ts';

export interface Cancellation {
  /** Applies to the one booking, whatever the scope. */
  fee: CancellationFee;
  /** `future` also ends the series. `futureAndDetached` also cancels its later detached occurrences. */
  scope: 'single' | 'future' | 'futureAndDetached';
}

const SERIES_FIELDS = ['type', 'dogIds', 'start', 'end', 'ratePence', 'priceListItemId', 'notes'] as const;

export async function getUnloggedBooking(reader: Reader, key: BookingKey): Promise<BookingDetails> {
  const booking = await getBooking(reader, key);
  if (booking.visitId) throw new CommandError(`The visit for ${describeBooking(booking)} has already been logged.`);
  return booking;
}

async function setCancellationFee(
  context: CommandContext,
  booking: BookingDetails,
  fee: CancellationFee,
): Promise<void> {
  const bookedCharges = calculateCharges(getChargeInput(booking, await getWalker(context.transaction)));
  const source = {
    clientId: booking.client.id,
    bookingId: booking.id,
    visitId: null,
    serviceType: booking.type,
    serviceDate: getLondonDate(booking.start),
  };
  await replaceCharges(context, [{ ...source, charges: calculateCancellationCharges(bookedCharges, fee) }]);
}

/** Whether `booking` was never edited on its own, and its series still has an occurrence on that date. */
async function canRejoinSeries(reader: Reader, booking: Booking): Promise<boolean> {
  const { seriesId, occurrenceDate: date } = booking;
  if (!seriesId || !date) return false;
  const segments = await listSegments(reader, seriesId);
  const activeSegment = findActiveSegment(segments, date);
  if (!activeSegment || listOccurrenceDates(activeSegment, { startDate: date, endDate: date }).length === 0) {
    return false;
  }
  return segments
    .map((segment) => buildOccurrence(segment, date))
    .some((occurrence) => SERIES_FIELDS.every((field) => isEqual(occurrence[field], booking[field])));
}

export async function skipBookings(context: CommandContext, keys: readonly BookingKey[]): Promise<void> {
  for (const key of keys) {
    const booking = await getUnloggedBooking(context.transaction, key);
    context.describeChange(
      keys.length > 1 ? `${keys.length} bookings skipped` : `Skipped: ${describeBooking(booking)}`,
    );
    await changeBookings(context, [booking], { status: 'skipped' });
  }
}

export async function cancelBooking(
  context: CommandContext,
  key: BookingKey,
  { fee, scope }: Cancellation,
): Promise<void> {
  const { transaction } = context;
  const booking = await getUnloggedBooking(transaction, key);
  context.describeChange(`Cancelled: ${describeBooking(booking)}`);
  const detachedOccurrences =
    scope === 'futureAndDetached' ? await listLaterDetachedOccurrences(transaction, booking) : [];
  await changeBookings(context, [booking, ...detachedOccurrences], { status: 'cancelled' });
  await setCancellationFee(context, booking, fee);

  if (scope !== 'single' && booking.seriesId && booking.occurrenceDate) {
    await endSegments(context, await listSegments(transaction, booking.seriesId), booking.occurrenceDate);
  }
}

/** Schedules a skipped or cancelled booking again, and removes its cancellation charge. */
export async function reinstateBooking(context: CommandContext, key: BookingKey): Promise<void> {
  const booking = await getUnloggedBooking(context.transaction, key);
  context.describeChange(`Back on: ${describeBooking(booking)}`);
  await setCancellationFee(context, booking, 'none');
  await changeBookings(context, [booking], { status: 'scheduled' });
  if (!(await canRejoinSeries(context.transaction, booking))) return;

  // Without its row, the occurrence follows later edits to the series. Inside time off it needs the row to exist at all.
  await context.writer.deleteRows('booking', [booking]);
  if (!(await findBooking(context.transaction, key))) {
    await context.writer.updateRows('booking', [{ id: booking.id, deletedAt: null }]);
  }
}
