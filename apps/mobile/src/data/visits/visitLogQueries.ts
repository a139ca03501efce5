import { groupBookings } from '@dog-walker/domain/schedule/groupBookings.ts';
import { buildVisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { difference } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { findRow } from '../../database/readRows.ts';
import type { BookingKey } from '../bookings/bookingDetails.ts';
import { findClientProfile } from '../clients/clientQueries.ts';
import { findLiveWalk, isBookingOnWalk } from '../walks/liveWalkQueries.ts';
import { getNotesByDogId } from './dogNotes.ts';
import { readPricedHouseholds, type PricedHousehold } from './households.ts';
import { listBookingsByKey } from './listBookingsByKey.ts';
import { getBookedDrafts } from './newDrafts.ts';
import { readDrafts } from './storedDrafts.ts';
import { listVisitPhotoIds } from './visitPhotos.ts';

export interface BookedVisitLog {
  households: PricedHousehold[];
  /** Whether one of the bookings is on the live walk, which has its own Visit log. */
  isOnLiveWalk: boolean;
}

/** For the first group among the unlogged bookings of `keys`. Null when there is none. */
export async function findBookedVisitLog(reader: Reader, keys: readonly BookingKey[]): Promise<BookedVisitLog | null> {
  const bookings = await listBookingsByKey(reader, keys);
  const [group] = groupBookings(bookings.filter((booking) => booking.visitId === null));
  if (!group) return null;
  const walk = await findLiveWalk(reader);
  return {
    households: await readPricedHouseholds(reader, await getBookedDrafts(reader, group.bookings)),
    isOnLiveWalk: group.bookings.some((booking) => isBookingOnWalk(booking, walk)),
  };
}

export async function findStoredHousehold(reader: Reader, visitId: string): Promise<PricedHousehold | null> {
  const [household = null] = await readPricedHouseholds(reader, await readDrafts(reader, [visitId]));
  return household;
}

/** A logged visit as a draft to edit. The client's other dogs are listed as absent, so that they can be included. */
export async function findLoggedHousehold(reader: Reader, visitId: string): Promise<PricedHousehold | null> {
  const visit = await findRow(reader, 'visit', visitId);
  if (!visit) return null;
  const booking = await findRow(reader, 'booking', visit.bookingId);
  const client = await findClientProfile(reader, visit.clientId);
  const otherDogIds = difference(client?.dogs.map((dog) => dog.id) ?? [], visit.dogIds);
  const photoIds = await listVisitPhotoIds(reader, visitId);
  const draft = buildVisitDraft({
    visitId,
    clientId: visit.clientId,
    plan: { ...visit, ratePence: booking?.ratePence ?? null },
    addedDogIds: otherDogIds,
    absentDogIds: otherDogIds,
    notesByDogId: await getNotesByDogId(reader, visitId),
    photoIds,
    savedPhotoIds: photoIds,
  });
  const [household = null] = await readPricedHouseholds(reader, [draft]);
  return household;
}
