import { isActiveBooking } from '@dog-walker/domain/schedule/groupBookings.ts';
import { addDays, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { partition } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import type { BookingDetails } from '../bookings/bookingDetails.ts';
import { listBookings } from '../bookings/bookingQueries.ts';
import { listPendingRequests, type BookingRequest } from '../requests/requestQueries.ts';
import { listTimeOff, type TimeOffPeriod } from '../timeOff/timeOffQueries.ts';

export interface CalendarWeek {
  startDate: IsoDate;
  bookings: BookingDetails[];
  /** Skipped or cancelled. */
  inactiveBookings: BookingDetails[];
  timeOff: TimeOffPeriod[];
  /** Of any week. */
  pendingRequests: BookingRequest[];
}

export async function getCalendarWeek(reader: Reader, startDate: IsoDate): Promise<CalendarWeek> {
  const dateRange = { startDate, endDate: addDays(startDate, 6) };
  const [bookings, inactiveBookings] = partition(await listBookings(reader, dateRange), isActiveBooking);
  return {
    startDate,
    bookings,
    inactiveBookings,
    timeOff: await listTimeOff(reader, dateRange),
    pendingRequests: await listPendingRequests(reader),
  };
}
