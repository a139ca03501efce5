import { compact, sortBy } from 'es-toolkit';
import type { Client, Dog } from '../model/client.ts';
import type { Booking } from '../model/schedule.ts';
import type { PriceListItem } from '../model/walker.ts';

export interface JoinedBooking extends Booking {
  client: Client;
  dogs: Dog[];
  /** A deleted item still prices the bookings that chose it. */
  priceListItem: PriceListItem | null;
  visitId: string | null;
}

/** Deleted rows are included, except for visits. */
interface RelatedRows {
  clientsById: ReadonlyMap<string, Client>;
  dogsById: ReadonlyMap<string, Dog>;
  itemsById: ReadonlyMap<string, PriceListItem>;
  visitIdsByBookingId: ReadonlyMap<string | null, string>;
}

/**
 * Joins `bookings` to their related rows, in time order. A booking with a visit is completed, whatever its stored
 * status. Leaves out requests without a client, and the bookings of a deleted client that were not completed.
 */
export function joinBookingDetails(
  bookings: readonly Booking[],
  { clientsById, dogsById, itemsById, visitIdsByBookingId }: RelatedRows,
): JoinedBooking[] {
  const details = bookings.flatMap((booking): JoinedBooking[] => {
    const client = clientsById.get(booking.clientId ?? '');
    const visitId = visitIdsByBookingId.get(booking.id) ?? null;
    if (!client || (client.deletedAt !== null && !visitId)) return [];
    const dogs = compact(booking.dogIds.map((dogId) => dogsById.get(dogId)));
    const priceListItem = itemsById.get(booking.priceListItemId ?? '') ?? null;
    return [{ ...booking, status: visitId ? 'completed' : booking.status, client, dogs, priceListItem, visitId }];
  });
  return sortBy(details, ['start', (booking) => booking.client.name]);
}
