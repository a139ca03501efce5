import { MAX_SERIES_NIGHT_COUNT } from '@dog-walker/domain/limits.ts';
import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import { listComputedOccurrences } from '@dog-walker/domain/schedule/occurrences.ts';
import { addDays, type DateRange } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonDate, getLondonInterval, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { and, between, eq, gt, gte, isNull, lt, lte, or, type SQL } from 'drizzle-orm';
import { matchesIfSet } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { findRow } from '../../database/readRows.ts';
import { bookings, series, timeOff } from '../../database/tables/schedule.ts';
import { createMissingRowError } from '../getRow.ts';
import { addBookingDetails, type BookingDetails, type BookingKey } from './bookingDetails.ts';

const UNLOGGED_LOOKBACK_DAYS = 13 * 7;

async function readComputedOccurrences(reader: Reader, dateRange: DateRange, seriesFilter?: SQL): Promise<Booking[]> {
  const earliestSitDate = addDays(dateRange.startDate, -MAX_SERIES_NIGHT_COUNT);
  const hasNotEnded = or(isNull(series.endDate), gte(series.endDate, earliestSitDate));
  const segments = await reader
    .select()
    .from(series)
    .where(and(isNull(series.deletedAt), lte(series.anchorDate, dateRange.endDate), hasNotEnded, seriesFilter));
  if (segments.length === 0) return [];

  const firstDate = addDays(dateRange.startDate, -Math.max(...segments.map((segment) => segment.nightCount ?? 0)));
  const storedOccurrences = await reader
    .select({ seriesId: bookings.seriesId, occurrenceDate: bookings.occurrenceDate })
    .from(bookings)
    .where(and(between(bookings.occurrenceDate, firstDate, dateRange.endDate), isNull(bookings.deletedAt)));
  const periods = await reader
    .select()
    .from(timeOff)
    .where(and(isNull(timeOff.deletedAt), gte(timeOff.endDate, firstDate)));
  return listComputedOccurrences({ series: segments, timeOff: periods, storedOccurrences }, dateRange);
}

export function readBookingRows(reader: Reader, dateRange: DateRange, filter?: SQL): Promise<Booking[]> {
  const { start, end } = getLondonInterval(dateRange);
  return reader
    .select()
    .from(bookings)
    .where(and(gt(bookings.end, start), lt(bookings.start, end), isNull(bookings.deletedAt), filter));
}

/** The stored bookings and series occurrences that overlap `dateRange`, with any status, in time order. */
export async function listBookings(reader: Reader, dateRange: DateRange): Promise<BookingDetails[]> {
  const storedBookings = await readBookingRows(reader, dateRange);
  return addBookingDetails(reader, [...storedBookings, ...(await readComputedOccurrences(reader, dateRange))]);
}

export async function listScheduledBookings(
  reader: Reader,
  dateRange: DateRange,
  clientId?: string,
): Promise<BookingDetails[]> {
  const isScheduled = eq(bookings.status, 'scheduled');
  const storedBookings = await readBookingRows(
    reader,
    dateRange,
    and(isScheduled, matchesIfSet(bookings.clientId, clientId)),
  );
  const occurrences = await readComputedOccurrences(reader, dateRange, matchesIfSet(series.clientId, clientId));
  const details = await addBookingDetails(reader, [...storedBookings, ...occurrences]);
  return details.filter((booking) => booking.status === 'scheduled');
}

/** The scheduled bookings of the last 13 weeks that ended by `endedBy`. Each is unbilled work. */
export async function listUnloggedBookings(reader: Reader, endedBy: EpochMs): Promise<BookingDetails[]> {
  const endDate = getLondonDate(endedBy);
  const scheduledBookings = await listScheduledBookings(reader, {
    startDate: addDays(endDate, -UNLOGGED_LOOKBACK_DAYS),
    endDate,
  });
  return scheduledBookings.filter((booking) => booking.end <= endedBy);
}

async function findComputedOccurrence(
  reader: Reader,
  { id, seriesId, occurrenceDate }: BookingKey,
): Promise<Booking | undefined> {
  if (!seriesId || !occurrenceDate) return undefined;
  const dateRange = { startDate: occurrenceDate, endDate: occurrenceDate };
  const occurrences = await readComputedOccurrences(reader, dateRange, eq(series.rootSeriesId, seriesId));
  return occurrences.find((occurrence) => occurrence.id === id);
}

export async function findBooking(reader: Reader, key: BookingKey): Promise<BookingDetails | null> {
  const booking = (await findRow(reader, 'booking', key.id)) ?? (await findComputedOccurrence(reader, key));
  const [details = null] = await addBookingDetails(reader, booking ? [booking] : []);
  return details;
}

/** The booking that a command acts on. Throws a CommandError if it no longer exists. */
export async function getBooking(reader: Reader, key: BookingKey): Promise<BookingDetails> {
  const booking = await findBooking(reader, key);
  if (!booking) throw createMissingRowError('booking');
  return booking;
}
