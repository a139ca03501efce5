import { isActiveBooking } from '@dog-walker/domain/schedule/groupBookings.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import type { DayOverview } from '../../data/schedule/getDayOverview.ts';

export interface VisitCounts {
  totalCount: number;
  completedCount: number;
}

/** A sit counts on the day that it ends, when it can be completed. */
export function countDayVisits({ bookings, unbookedVisits }: DayOverview, date: IsoDate): VisitCounts {
  const dueBookings = bookings.filter(
    (booking) => isActiveBooking(booking) && (booking.type === 'walk' || getLondonDate(booking.end) === date),
  );
  const completedBookings = dueBookings.filter((booking) => booking.status === 'completed');
  return {
    totalCount: dueBookings.length + unbookedVisits.length,
    completedCount: completedBookings.length + unbookedVisits.length,
  };
}
