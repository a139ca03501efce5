import { getPlannedInterval, listPlannedDates, type BookingPlan } from '@dog-walker/domain/schedule/bookingPlan.ts';
import { isTrackedWalk } from '@dog-walker/domain/schedule/groupBookings.ts';
import { countPeakDogs, hasOverlap } from '@dog-walker/domain/schedule/overlaps.ts';
import { addDays, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import type { Reader } from '../../database/Database.ts';
import { findRow } from '../../database/readRows.ts';
import { getWalker } from '../walker/walkerQueries.ts';
import type { BookingDetails, BookingKey } from './bookingDetails.ts';
import { listScheduledBookings } from './bookingQueries.ts';

export interface PlanConflicts {
  /** For a walk, the first date on which it takes the number of dogs above `maxDogsPerWalk`. */
  overCapacity: { date: IsoDate; dogCount: number; maxDogCount: number } | null;
  /** For a sit, the walks of its dogs during the stay. */
  walksDuringSit: BookingDetails[];
}

const noConflicts: PlanConflicts = { overCapacity: null, walksDuringSit: [] };

/** Compares the first 8 weeks of `plan` with the schedule, ignoring the booking or series of `editedKey`. */
export async function findPlanConflicts(
  reader: Reader,
  plan: BookingPlan | null,
  editedKey: BookingKey | null,
): Promise<PlanConflicts> {
  if (!plan) return noConflicts;
  const dates = listPlannedDates(plan);
  const endDate = addDays(dates.at(-1) ?? plan.date, plan.nightCount ?? 0);
  const otherWalks = (await listScheduledBookings(reader, { startDate: plan.date, endDate })).filter(
    (booking) => booking.type === 'walk' && (booking.seriesId ?? booking.id) !== (editedKey?.seriesId ?? editedKey?.id),
  );

  if (plan.type === 'sit') {
    const stays = dates.map((date) => getPlannedInterval(plan, date));
    const walksDuringSit = otherWalks.filter(
      (walk) =>
        walk.dogIds.some((dogId) => plan.dogIds.includes(dogId)) && stays.some((stay) => hasOverlap(stay, walk)),
    );
    return { ...noConflicts, walksDuringSit };
  }

  const priceListItem = await findRow(reader, 'priceListItem', plan.priceListItemId);
  if (!isTrackedWalk({ type: plan.type, priceListItem })) return noConflicts;
  const maxDogCount = (await getWalker(reader)).maxDogsPerWalk;
  const trackedWalks = otherWalks.filter(isTrackedWalk);
  const overCapacity = dates
    .map((date) => ({
      date,
      maxDogCount,
      dogCount: plan.dogIds.length + countPeakDogs(trackedWalks, getPlannedInterval(plan, date)),
    }))
    .find(({ dogCount }) => dogCount > maxDogCount);
  return { ...noConflicts, overCapacity: overCapacity ?? null };
}
