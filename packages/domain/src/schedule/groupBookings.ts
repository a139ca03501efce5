import { groupBy, sortBy } from 'es-toolkit';
import type { Booking } from '../model/schedule.ts';
import type { Interval } from '../time/londonTime.ts';

interface GroupableBooking extends Pick<Booking, 'id' | 'type' | 'start' | 'end'> {
  priceListItem: { isTracked: boolean } | null;
}

export interface BookingGroup<Member> extends Interval {
  key: string;
  bookings: [Member, ...Member[]];
}

export function isTrackedWalk(booking: Pick<GroupableBooking, 'type' | 'priceListItem'>): boolean {
  return booking.type === 'walk' && (booking.priceListItem?.isTracked ?? true);
}

/** Whether `booking` is neither skipped nor cancelled. */
export function isActiveBooking(booking: Pick<Booking, 'status'>): boolean {
  return booking.status === 'scheduled' || booking.status === 'completed';
}

/** Tracked walks with the same start form a group. Any other booking is a group of one. Ordered by start. */
export function groupBookings<Member extends GroupableBooking>(bookings: readonly Member[]): BookingGroup<Member>[] {
  const membersByKey = groupBy(bookings, (booking) => (isTrackedWalk(booking) ? `walk-${booking.start}` : booking.id));
  const groups = Object.entries(membersByKey).flatMap(([key, [first, ...others]]): BookingGroup<Member>[] => {
    if (!first) return [];
    const end = Math.max(first.end, ...others.map((booking) => booking.end));
    return [{ key, start: first.start, end, bookings: [first, ...others] }];
  });
  return sortBy(groups, ['start']);
}
