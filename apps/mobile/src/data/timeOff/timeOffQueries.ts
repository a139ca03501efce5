import type { TimeOff } from '@dog-walker/domain/model/schedule.ts';
import { isDateInRange, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { and, eq, getTableColumns, gte, isNull, lte } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { clients } from '../../database/tables/client.ts';
import { timeOff } from '../../database/tables/schedule.ts';
import type { BookingDetails } from '../bookings/bookingDetails.ts';
import { listScheduledBookings, readBookingRows } from '../bookings/bookingQueries.ts';

export interface TimeOffPeriod extends TimeOff {
  clientName: string | null;
}

export interface TimeOffEffect {
  /** The series occurrences that the time off skips by itself. */
  occurrenceCount: number;
  /** The one-off and detached bookings, on which the walker decides. */
  storedBookings: BookingDetails[];
}

/** The periods that overlap `dateRange`, in date order. Without its `endDate`, every later period is included. */
export function listTimeOff(
  reader: Reader,
  dateRange: { startDate: IsoDate; endDate?: IsoDate },
): Promise<TimeOffPeriod[]> {
  const startsInRange = dateRange.endDate ? lte(timeOff.startDate, dateRange.endDate) : undefined;
  return reader
    .select({ ...getTableColumns(timeOff), clientName: clients.name })
    .from(timeOff)
    .leftJoin(clients, eq(clients.id, timeOff.clientId))
    .where(
      and(
        isNull(timeOff.deletedAt),
        isNull(clients.deletedAt),
        gte(timeOff.endDate, dateRange.startDate),
        startsInRange,
      ),
    )
    .orderBy(timeOff.startDate);
}

export async function getTimeOffEffect(
  reader: Reader,
  period: Pick<TimeOff, 'clientId' | 'startDate' | 'endDate'> | null,
): Promise<TimeOffEffect> {
  if (!period) return { occurrenceCount: 0, storedBookings: [] };
  const storedIds = new Set((await readBookingRows(reader, period)).map((booking) => booking.id));
  const bookings = await listScheduledBookings(reader, period, period.clientId ?? undefined);
  const [storedBookings, occurrences] = partition(bookings, (booking) => storedIds.has(booking.id));
  const skippedOccurrences = occurrences.filter((occurrence) => isDateInRange(getLondonDate(occurrence.start), period));
  return { occurrenceCount: skippedOccurrences.length, storedBookings };
}
