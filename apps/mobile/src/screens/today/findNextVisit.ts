import { findNextGroup, getDueTime } from '@dog-walker/domain/schedule/dayOrder.ts';
import { groupBookings, type BookingGroup } from '@dog-walker/domain/schedule/groupBookings.ts';
import { getLondonDate, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { partition } from 'es-toolkit';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';

/**
 * The group that `NextVisitCard` shows. A sit qualifies only until its due time, and a walk with the same due time takes
 * precedence, so that a sit hides no "Start walk" button.
 */
export function findNextVisit(
  pendingBookings: readonly BookingDetails[],
  currentTime: EpochMs,
): BookingGroup<BookingDetails> | undefined {
  const [walks, sits] = partition(pendingBookings, (booking) => booking.type === 'walk');
  const upcomingSits = sits.filter((sit) => getDueTime(sit, getLondonDate(currentTime)) > currentTime);
  return findNextGroup([...groupBookings(walks), ...groupBookings(upcomingSits)], currentTime);
}
