import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { isTrackedWalk } from '@dog-walker/domain/schedule/groupBookings.ts';
import { getLondonDate, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import type { Reader } from '../../database/Database.ts';
import type { BookingDetails } from '../bookings/bookingDetails.ts';
import { listBookings } from '../bookings/bookingQueries.ts';
import { getWalker } from '../walker/walkerQueries.ts';

export interface WalkGroup {
  /** With any status. */
  bookings: BookingDetails[];
  walker: Walker;
}

/** The tracked walks that are booked to begin at `start`. */
export async function getWalkGroup(reader: Reader, start: EpochMs): Promise<WalkGroup> {
  const date = getLondonDate(start);
  const bookings = await listBookings(reader, { startDate: date, endDate: date });
  return {
    bookings: bookings.filter((booking) => booking.start === start && isTrackedWalk(booking)),
    walker: await getWalker(reader),
  };
}
