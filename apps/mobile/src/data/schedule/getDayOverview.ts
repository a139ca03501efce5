import { hasOverlap } from '@dog-walker/domain/schedule/overlaps.ts';
import { addDays, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonInterval } from '@dog-walker/domain/time/londonTime.ts';
import type { Reader } from '../../database/Database.ts';
import type { BookingDetails } from '../bookings/bookingDetails.ts';
import { listBookings, listUnloggedBookings } from '../bookings/bookingQueries.ts';
import { listTimeOff } from '../timeOff/timeOffQueries.ts';
import { getVisitTotals, type VisitTotals } from '../visits/visitQueries.ts';

export interface DayOverview extends VisitTotals {
  bookings: BookingDetails[];
  /** The scheduled bookings that start on the next day. */
  nextDayBookings: BookingDetails[];
  /** Of earlier days. */
  unloggedCount: number;
  /** The last day of the walker's time off, if `date` is in it. */
  timeOffEndDate: IsoDate | null;
}

export async function getDayOverview(reader: Reader, date: IsoDate): Promise<DayOverview> {
  const dateRange = { startDate: date, endDate: date };
  const day = getLondonInterval(dateRange);
  const bookings = await listBookings(reader, { startDate: date, endDate: addDays(date, 1) });
  const walkerTimeOff = (await listTimeOff(reader, dateRange)).find((period) => period.clientId === null);
  return {
    ...(await getVisitTotals(reader, day)),
    bookings: bookings.filter((booking) => hasOverlap(booking, day)),
    nextDayBookings: bookings.filter((booking) => booking.start >= day.end && booking.status === 'scheduled'),
    unloggedCount: (await listUnloggedBookings(reader, day.start)).length,
    timeOffEndDate: walkerTimeOff?.endDate ?? null,
  };
}
