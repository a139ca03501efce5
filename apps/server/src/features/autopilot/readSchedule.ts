import { deriveVisitId } from '@dog-walker/domain/ids.ts';
import { MAX_SERIES_NIGHT_COUNT } from '@dog-walker/domain/limits.ts';
import type { Booking, TimeOff } from '@dog-walker/domain/model/schedule.ts';
import { joinBookingDetails, type JoinedBooking } from '@dog-walker/domain/schedule/joinBookingDetails.ts';
import { listComputedOccurrences } from '@dog-walker/domain/schedule/occurrences.ts';
import { addDays, type DateRange } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonInterval } from '@dog-walker/domain/time/londonTime.ts';
import { and, between, eq, gt, gte, isNull, or } from 'drizzle-orm';
import { isOneOf } from '../../database/isOneOf.ts';
import type { Database, Transaction } from '../../database/openDatabase.ts';
import { clients, dogs } from '../../database/tables/client.ts';
import { bookings, series, timeOff } from '../../database/tables/schedule.ts';
import { visits } from '../../database/tables/visit.ts';
import { priceListItems } from '../../database/tables/walker.ts';

interface SourceRows {
  bookings: (typeof bookings.$inferSelect)[];
  series: (typeof series.$inferSelect)[];
  clients: (typeof clients.$inferSelect)[];
  dogs: (typeof dogs.$inferSelect)[];
  priceListItems: (typeof priceListItems.$inferSelect)[];
}

export interface StoredSchedule {
  /** With any status, in time order. */
  bookings: JoinedBooking[];
  timeOff: TimeOff[];
  /** The rows that `bookings` derive from, deleted ones included. */
  sourceRows: SourceRows;
}

function isNotDeleted(row: { deletedAt: number | null }): boolean {
  return row.deletedAt === null;
}

function mapById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

async function readSourceRows(transaction: Transaction, walkerId: string, dateRange: DateRange): Promise<SourceRows> {
  const earliestSitDate = addDays(dateRange.startDate, -MAX_SERIES_NIGHT_COUNT);
  const seriesRows = await transaction
    .select()
    .from(series)
    .where(and(eq(series.walkerId, walkerId), or(isNull(series.endDate), gte(series.endDate, earliestSitDate))));
  // A row that was moved out of the range still replaces its occurrence.
  const replacesOccurrence = between(bookings.occurrenceDate, earliestSitDate, dateRange.endDate);
  const bookingRows = await transaction
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.walkerId, walkerId),
        or(gt(bookings.end, getLondonInterval(dateRange).start), replacesOccurrence),
      ),
    );

  const clientIds = [...seriesRows, ...bookingRows].map((row) => row.clientId);
  const dogIds = [...seriesRows, ...bookingRows].flatMap((row) => row.dogIds);
  return {
    bookings: bookingRows,
    series: seriesRows,
    clients: await transaction
      .select()
      .from(clients)
      .where(and(eq(clients.walkerId, walkerId), isOneOf(clients.id, clientIds))),
    dogs: await transaction
      .select()
      .from(dogs)
      .where(and(eq(dogs.walkerId, walkerId), isOneOf(dogs.id, dogIds))),
    priceListItems: await transaction.select().from(priceListItems).where(eq(priceListItems.walkerId, walkerId)),
  };
}

async function readVisitIds(
  transaction: Transaction,
  walkerId: string,
  targets: readonly Booking[],
): Promise<Map<string | null, string>> {
  const bookingIds = targets.map((booking) => booking.id);
  const rows = await transaction
    .select({ id: visits.id, bookingId: visits.bookingId })
    .from(visits)
    .where(
      and(eq(visits.walkerId, walkerId), isOneOf(visits.id, bookingIds.map(deriveVisitId)), isNull(visits.deletedAt)),
    );
  return new Map(rows.map((visit) => [visit.bookingId, visit.id]));
}

/** The series occurrences in `dateRange`, and the stored bookings in it or after it, from one snapshot. */
export function readSchedule(database: Database, walkerId: string, dateRange: DateRange): Promise<StoredSchedule> {
  return database.transaction(
    async (transaction) => {
      const sourceRows = await readSourceRows(transaction, walkerId, dateRange);
      const earliestSitDate = addDays(dateRange.startDate, -MAX_SERIES_NIGHT_COUNT);
      const periods = await transaction
        .select()
        .from(timeOff)
        .where(and(eq(timeOff.walkerId, walkerId), isNull(timeOff.deletedAt), gte(timeOff.endDate, earliestSitDate)));

      const storedBookings = sourceRows.bookings.filter(isNotDeleted);
      const occurrences = listComputedOccurrences(
        { series: sourceRows.series.filter(isNotDeleted), timeOff: periods, storedOccurrences: storedBookings },
        dateRange,
      );
      const { start } = getLondonInterval(dateRange);
      const allBookings = [...storedBookings.filter((booking) => booking.end > start), ...occurrences];
      const joinedBookings = joinBookingDetails(allBookings, {
        clientsById: mapById(sourceRows.clients),
        dogsById: mapById(sourceRows.dogs),
        itemsById: mapById(sourceRows.priceListItems),
        // Logging a visit stores a row for its occurrence.
        visitIdsByBookingId: await readVisitIds(transaction, walkerId, sourceRows.bookings),
      });
      return { bookings: joinedBookings, timeOff: periods, sourceRows };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
