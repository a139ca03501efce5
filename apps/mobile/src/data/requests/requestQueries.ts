import { findSlotConflict, type SlotConflict } from '@dog-walker/domain/availability/findSlotConflict.ts';
import type { Booking, Requester } from '@dog-walker/domain/model/schedule.ts';
import type { PriceListItem, Walker } from '@dog-walker/domain/model/walker.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { and, eq, isNull } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { findRow, readRowsById } from '../../database/readRows.ts';
import { bookings } from '../../database/tables/schedule.ts';
import { listBookings } from '../bookings/bookingQueries.ts';
import { getClientCap, listClients, type ClientWithDogs } from '../clients/clientQueries.ts';
import { listTimeOff } from '../timeOff/timeOffQueries.ts';
import { getWalker } from '../walker/walkerQueries.ts';

export interface BookingRequest extends Booking {
  requester: Requester;
}

export interface RequestOverview {
  request: BookingRequest;
  priceListItem: PriceListItem | null;
  walker: Walker;
  /** What has filled the slot since the request was made. */
  conflict: SlotConflict | null;
  clients: ClientWithDogs[];
  /** The client with the requester's email, or else with the requester's phone. */
  matchingClientId: string | null;
  canCreateClient: boolean;
}

function isBookingRequest(booking: Booking): booking is BookingRequest {
  return booking.requester !== null;
}

/** In time order. */
export async function listPendingRequests(reader: Reader): Promise<BookingRequest[]> {
  const rows = await reader
    .select()
    .from(bookings)
    .where(and(eq(bookings.requestState, 'pending'), isNull(bookings.deletedAt)))
    .orderBy(bookings.start);
  return rows.filter(isBookingRequest);
}

export async function findRequest(reader: Reader, bookingId: string): Promise<BookingRequest | null> {
  const booking = await findRow(reader, 'booking', bookingId);
  return booking && isBookingRequest(booking) ? booking : null;
}

export async function findRequestOverview(reader: Reader, bookingId: string): Promise<RequestOverview | null> {
  const request = await findRequest(reader, bookingId);
  if (!request) return null;

  const { email, phone, dogNames } = request.requester;
  const walker = await getWalker(reader);
  // A deleted item still prices the requests that chose it.
  const [priceListItem = null] = (
    await readRowsById(reader, 'priceListItem', compact([request.priceListItemId]))
  ).values();
  const dateRange = { startDate: getLondonDate(request.start), endDate: getLondonDate(request.end) };
  const schedule = {
    walker,
    bookings: await listBookings(reader, dateRange),
    timeOff: await listTimeOff(reader, dateRange),
  };
  const clients = await listClients(reader);
  const matchingClient =
    clients.find((client) => client.email === email) ??
    clients.find((client) => phone !== null && client.phone === phone);
  return {
    request,
    priceListItem,
    walker,
    conflict: findSlotConflict(schedule, { ...request, priceListItem, dogCount: dogNames.length }),
    clients,
    matchingClientId: matchingClient?.id ?? null,
    canCreateClient: (await getClientCap(reader)).remainingCount > 0,
  };
}
