import { hasOverlap } from '@dog-walker/domain/schedule/overlaps.ts';
import { addDays, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonInterval } from '@dog-walker/domain/time/londonTime.ts';
import type { Reader } from '../../database/Database.ts';
import type { LiveWalk } from '../../database/tables/liveWalk.ts';
import type { BookingDetails } from '../bookings/bookingDetails.ts';
import { listBookings, listUnloggedBookings } from '../bookings/bookingQueries.ts';
import { listTimeOff } from '../timeOff/timeOffQueries.ts';
import type { Household } from '../visits/households.ts';
import { listUnsavedHouseholds } from '../visits/listUnsavedHouseholds.ts';
import type { VisitDetails } from '../visits/visitDetails.ts';
import { getVisitTotals, listVisitsEndedIn, type VisitTotals } from '../visits/visitQueries.ts';
import { findLiveWalk } from '../walks/liveWalkQueries.ts';

export interface DayOverview extends VisitTotals {
  bookings: BookingDetails[];
  /** The day's visits that none of `bookings` stands for. */
  unbookedVisits: VisitDetails[];
  /** The drafts without a booking, which no other screen lists. */
  unsavedHouseholds: Household[];
  liveWalk: LiveWalk | null;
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
  const dayBookings = bookings.filter((booking) => hasOverlap(booking, day));
  const visits = await listVisitsEndedIn(reader, day);
  return {
    ...(await getVisitTotals(reader, visits)),
    bookings: dayBookings,
    unbookedVisits: visits.filter((visit) => !dayBookings.some((booking) => booking.visitId === visit.id)),
    unsavedHouseholds: (await listUnsavedHouseholds(reader)).filter(({ draft }) => draft.bookingKey === null),
    liveWalk: await findLiveWalk(reader),
    nextDayBookings: bookings.filter((booking) => booking.start >= day.end && booking.status === 'scheduled'),
    unloggedCount: (await listUnloggedBookings(reader, day.start)).length,
    timeOffEndDate: walkerTimeOff?.endDate ?? null,
  };
}
