import type { ChargeInput } from '@dog-walker/domain/billing/calculateCharges.ts';
import type { Client, Dog } from '@dog-walker/domain/model/client.ts';
import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import type { PriceListItem, Walker } from '@dog-walker/domain/model/walker.ts';
import { and, isNull } from 'drizzle-orm';
import { compact, pick, sortBy } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { readRowsById } from '../../database/readRows.ts';
import { visits } from '../../database/tables/visit.ts';

/** Identifies a booking whether or not it has a row. */
export type BookingKey = Pick<Booking, 'id' | 'seriesId' | 'occurrenceDate'>;

export interface BookingDetails extends Booking {
  client: Client;
  dogs: Dog[];
  /** A deleted item still prices the bookings that chose it. */
  priceListItem: PriceListItem | null;
  visitId: string | null;
}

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

/**
 * Joins `bookings` to their related rows, in time order. A booking with a visit is completed, whatever its stored
 * status. Leaves out requests without a client, and the bookings of a deleted client that were not completed.
 */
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
  const visitIds = await getVisitIdsByBookingId(
    reader,
    bookings.map((booking) => booking.id),
  );

  const details = bookings.flatMap((booking): BookingDetails[] => {
    const client = clientsById.get(booking.clientId ?? '');
    const visitId = visitIds.get(booking.id) ?? null;
    if (!client || (client.deletedAt !== null && !visitId)) return [];
    const dogs = compact(booking.dogIds.map((dogId) => dogsById.get(dogId)));
    const priceListItem = itemsById.get(booking.priceListItemId ?? '') ?? null;
    return [{ ...booking, status: visitId ? 'completed' : booking.status, client, dogs, priceListItem, visitId }];
  });
  return sortBy(details, ['start', (booking) => booking.client.name]);
}
