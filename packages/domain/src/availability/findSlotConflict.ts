import { partition, sumBy } from 'es-toolkit';
import type { Booking, TimeOff } from '../model/schedule.ts';
import type { Walker } from '../model/walker.ts';
import { countNights } from '../schedule/countNights.ts';
import { isActiveBooking, isTrackedWalk } from '../schedule/groupBookings.ts';
import { hasOverlap } from '../schedule/overlaps.ts';
import { addDays } from '../time/calendarDate.ts';
import { getLondonDate, getLondonInterval, type Interval } from '../time/londonTime.ts';

/** What an owner asks for. */
export interface Slot extends Pick<Booking, 'type' | 'start' | 'end'> {
  priceListItem: { isTracked: boolean } | null;
  dogCount: number;
}

export interface Schedule {
  walker: Pick<
    Walker,
    'workingHours' | 'minimumNoticeHours' | 'offersWalksDuringSits' | 'offersGroupSpaces' | 'maxDogsPerWalk'
  >;
  /** With any status. */
  bookings: readonly (Omit<Slot, 'dogCount'> & Pick<Booking, 'status' | 'dogIds'>)[];
  /** Of the walker and of clients. */
  timeOff: readonly Pick<TimeOff, 'clientId' | 'startDate' | 'endDate'>[];
}

export type SlotConflict = 'timeOff' | 'sit' | 'walk' | 'groupFull';

/** The whole days on which the nights of `sit` start, so that one sit can start on the day that another ends. */
function getNightsInterval(sit: Interval): Interval {
  const startDate = getLondonDate(sit.start);
  return getLondonInterval({ startDate, endDate: addDays(startDate, countNights(sit) - 1) });
}

function findWalkConflict({ walker, bookings }: Schedule, slot: Slot): SlotConflict | null {
  const [sits, walks] = partition(bookings, (booking) => booking.type === 'sit');
  if (sits.length > 0 && !walker.offersWalksDuringSits) return 'sit';
  if (walks.length === 0) return null;

  const isOneGroup = [slot, ...walks].every((walk) => isTrackedWalk(walk) && walk.start === slot.start);
  if (!walker.offersGroupSpaces || !isOneGroup) return 'walk';
  return sumBy(walks, (walk) => walk.dogIds.length) + slot.dogCount > walker.maxDogsPerWalk ? 'groupFull' : null;
}

/** What in `schedule` rules out `slot`, or null. Walks never rule out a sit, because a boarding dog comes along. */
export function findSlotConflict(schedule: Schedule, slot: Slot): SlotConflict | null {
  if (schedule.timeOff.some((period) => period.clientId === null && hasOverlap(getLondonInterval(period), slot))) {
    return 'timeOff';
  }
  const bookings = schedule.bookings.filter((booking) => hasOverlap(booking, slot) && isActiveBooking(booking));
  if (slot.type === 'walk') return findWalkConflict({ ...schedule, bookings }, slot);

  const nights = getNightsInterval(slot);
  return bookings.some((booking) => booking.type === 'sit' && hasOverlap(getNightsInterval(booking), nights))
    ? 'sit'
    : null;
}
