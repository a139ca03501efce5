import { STANDARD_WALK_DURATION_MIN } from '@dog-walker/domain/forms/bookingFormValues.ts';
import { deriveVisitId } from '@dog-walker/domain/ids.ts';
import type { PriceListItem } from '@dog-walker/domain/model/walker.ts';
import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { rebaseDraftPhotos } from '@dog-walker/domain/visits/draftPhotos.ts';
import { buildVisitDraft, type VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { pick } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import type { BookingDetails } from '../bookings/bookingDetails.ts';
import { getNotesByDogId } from './dogNotes.ts';
import { listStoredDrafts } from './storedDrafts.ts';
import { readPhotoIdsByVisitId } from './visitPhotos.ts';

export interface UnbookedVisit {
  clientId: string;
  dogIds: string[];
  /** Null for the standard walk. */
  priceListItem: Pick<PriceListItem, 'id' | 'durationMin'> | null;
}

/** The planned times are the length of the service, up to `end`. */
export function buildUnbookedDraft(
  visitId: string,
  { clientId, dogIds, priceListItem }: UnbookedVisit,
  end: EpochMs,
): VisitDraft {
  const start = end - (priceListItem?.durationMin ?? STANDARD_WALK_DURATION_MIN) * MINUTE_MS;
  return buildVisitDraft({
    visitId,
    clientId,
    plan: { type: 'walk', dogIds, start, end, ratePence: null, priceListItemId: priceListItem?.id ?? null },
  });
}

async function getBookedDraft(
  reader: Reader,
  booking: BookingDetails,
  storedDrafts: readonly VisitDraft[],
): Promise<VisitDraft> {
  const visitId = deriveVisitId(booking.id);
  const plan = pick(booking, ['type', 'dogIds', 'start', 'end', 'ratePence', 'priceListItemId']);
  const storedDraft = storedDrafts.find((draft) => draft.visitId === visitId);
  if (storedDraft) return { ...storedDraft, plan };
  const notesByDogId = booking.type === 'sit' ? await getNotesByDogId(reader, visitId) : {};
  return buildVisitDraft({ visitId, clientId: booking.client.id, bookingKey: booking, plan, notesByDogId });
}

/** A draft for each of `bookings`, with everything that the walker has already entered for it. */
export async function getBookedDrafts(reader: Reader, bookings: readonly BookingDetails[]): Promise<VisitDraft[]> {
  const storedDrafts = await listStoredDrafts(reader);
  const drafts = await Promise.all(bookings.map((booking) => getBookedDraft(reader, booking, storedDrafts)));
  const photoIdsByVisitId = await readPhotoIdsByVisitId(
    reader,
    drafts.map((draft) => draft.visitId),
  );
  return drafts.map((draft) => rebaseDraftPhotos(draft, photoIdsByVisitId[draft.visitId] ?? []));
}
