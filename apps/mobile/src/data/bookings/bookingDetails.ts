import type { ChargeInput } from '@dog-walker/domain/billing/calculateCharges.ts';
import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { joinBookingDetails, type JoinedBooking } from '@dog-walker/domain/schedule/joinBookingDetails.ts';
import { and, isNull } from 'drizzle-orm';
import { compact, pick } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { readRowsById } from '../../database/readRows.ts';
import { visits } from '../../database/tables/visit.ts';

/** Identifies a booking whether or not it has a row. */
export type BookingKey = Pick<Booking, 'id' | 'seriesId' | 'occurrenceDate'>;

export type BookingDetails = JoinedBooking;

export function getBookingKey(booking: BookingKey): BookingKey {
  return pick(booking, ['id', 'seriesId', 'occurrenceDate']);
}

export function getChargeInput(booking: BookingDetails, walker: Walker): ChargeInput {
  return { ...booking, overrideRatePence: booking.ratePence, walker };
}

async function getVisitIdsByBookingId(
  reader: Reader,
  bookingIds: readonly string[],
): Promise<Map<string | null, string>> {
  const rows = await reader
    .select({ id: visits.id, bookingId: visits.bookingId })
    .from(visits)
    .where(and(isOneOf(visits.bookingId, bookingIds), isNull(visits.deletedAt)));
  return new Map(rows.map((visit) => [visit.bookingId, visit.id]));
}

/** Reads the rows that `bookings` reference, and applies `joinBookingDetails`. */
export async function addBookingDetails(reader: Reader, bookings: readonly Booking[]): Promise<BookingDetails[]> {
  if (bookings.length === 0) return [];
  const clientsById = await readRowsById(reader, 'client', compact(bookings.map((booking) => booking.clientId)));
  const dogsById = await readRowsById(
    reader,
    'dog',
    bookings.flatMap((booking) => booking.dogIds),
  );
  const itemsById = await readRowsById(
    reader,
    'priceListItem',
    compact(bookings.map((booking) => booking.priceListItemId)),
  );
  const visitIdsByBookingId = await getVisitIdsByBookingId(
    reader,
    bookings.map((booking) => booking.id),
  );

  return joinBookingDetails(bookings, { clientsById, dogsById, itemsById, visitIdsByBookingId });
}
