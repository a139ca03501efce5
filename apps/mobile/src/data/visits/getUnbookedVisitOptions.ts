import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import type { Reader } from '../../database/Database.ts';
import type { BookingDetails } from '../bookings/bookingDetails.ts';
import { listScheduledBookings } from '../bookings/bookingQueries.ts';
import { getBookingOptions, type BookingOptions } from '../bookings/getBookingOptions.ts';
import { findLiveWalk, isBookingOnWalk } from '../walks/liveWalkQueries.ts';

export interface UnbookedVisitOptions extends BookingOptions {
  /** The day's walks that are neither logged nor on the live walk. Offering them first prevents a double charge. */
  unloggedWalks: BookingDetails[];
}

export async function getUnbookedVisitOptions(reader: Reader, date: IsoDate): Promise<UnbookedVisitOptions> {
  const bookings = await listScheduledBookings(reader, { startDate: date, endDate: date });
  const walk = await findLiveWalk(reader);
  return {
    ...(await getBookingOptions(reader)),
    unloggedWalks: bookings.filter((booking) => booking.type === 'walk' && !isBookingOnWalk(booking, walk)),
  };
}
