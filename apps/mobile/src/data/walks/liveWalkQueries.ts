import { deriveVisitId } from '@dog-walker/domain/ids.ts';
import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';
import type { VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { compact } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { liveWalk, liveWalkPoints, type LiveWalk } from '../../database/tables/liveWalk.ts';
import { readHouseholds, readPricedHouseholds, type Household, type PricedHousehold } from '../visits/households.ts';
import { listBookingsByKey } from '../visits/listBookingsByKey.ts';
import { readDrafts } from '../visits/storedDrafts.ts';

export interface WalkSummary {
  walk: LiveWalk;
  households: Household[];
}

export interface WalkProgress extends WalkSummary {
  points: RoutePoint[];
}

export interface WalkLog extends WalkProgress {
  households: PricedHousehold[];
}

/** The walk that is running, or stopped and not yet saved. */
export async function findLiveWalk(reader: Reader): Promise<LiveWalk | null> {
  const [walk = null] = await reader.select().from(liveWalk);
  return walk;
}

export function isBookingOnWalk(booking: { id: string }, walk: LiveWalk | null): boolean {
  return walk?.visitIds.includes(deriveVisitId(booking.id)) ?? false;
}

/** Whether `booking` is scheduled and has not been started. */
export function isBookingPending(booking: Pick<Booking, 'id' | 'status'>, walk: LiveWalk | null): boolean {
  return booking.status === 'scheduled' && !isBookingOnWalk(booking, walk);
}

export function listWalkPoints(reader: Reader): Promise<RoutePoint[]> {
  return reader.select().from(liveWalkPoints).orderBy(liveWalkPoints.t);
}

export async function findWalkSummary(reader: Reader): Promise<WalkSummary | null> {
  const walk = await findLiveWalk(reader);
  return walk && { walk, households: await readHouseholds(reader, await readDrafts(reader, walk.visitIds)) };
}

export async function findWalkProgress(reader: Reader): Promise<WalkProgress | null> {
  const summary = await findWalkSummary(reader);
  return summary && { ...summary, points: await listWalkPoints(reader) };
}

/** A price that was changed on the booking during the walk applies. The dogs remain those that were walked. */
function refreshPrice(draft: VisitDraft, bookings: readonly Booking[]): VisitDraft {
  const booking = bookings.find(({ id }) => id === draft.bookingKey?.id);
  if (booking?.type !== 'walk') return draft;
  return { ...draft, plan: { ...draft.plan, ratePence: booking.ratePence, priceListItemId: booking.priceListItemId } };
}

export async function findWalkLog(reader: Reader): Promise<WalkLog | null> {
  const progress = await findWalkProgress(reader);
  if (!progress) return null;
  const bookings = await listBookingsByKey(reader, compact(progress.households.map(({ draft }) => draft.bookingKey)));
  const drafts = progress.households.map(({ draft }) => refreshPrice(draft, bookings));
  return { ...progress, households: await readPricedHouseholds(reader, drafts) };
}
