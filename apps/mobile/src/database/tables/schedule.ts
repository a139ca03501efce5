import type { Booking, Series } from '@dog-walker/domain/model/schedule.ts';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from '../syncedColumns.ts';

export const series = sqliteTable(
  'series',
  {
    ...syncedColumns,
    rootSeriesId: text().notNull(),
    clientId: text().notNull(),
    type: text().$type<Series['type']>().notNull(),
    dogIds: text({ mode: 'json' }).$type<Series['dogIds']>().notNull(),
    weekdays: text({ mode: 'json' }).$type<Series['weekdays']>().notNull(),
    intervalWeeks: integer().$type<Series['intervalWeeks']>().notNull(),
    anchorDate: text().notNull(),
    endDate: text(),
    time: text().notNull(),
    durationMin: integer().notNull(),
    nightCount: integer(),
    endTime: text(),
    ratePence: integer(),
    priceListItemId: text(),
    notes: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('series_by_root_series_id').on(table.rootSeriesId)],
);

export const bookings = sqliteTable(
  'bookings',
  {
    ...syncedColumns,
    clientId: text(),
    seriesId: text(),
    occurrenceDate: text(),
    type: text().$type<Booking['type']>().notNull(),
    dogIds: text({ mode: 'json' }).$type<Booking['dogIds']>().notNull(),
    start: integer().notNull(),
    end: integer().notNull(),
    ratePence: integer(),
    priceListItemId: text(),
    notes: text().notNull(),
    status: text().$type<Booking['status']>().notNull(),
    source: text().$type<Booking['source']>().notNull(),
    requestState: text().$type<Booking['requestState']>().notNull(),
    requester: text({ mode: 'json' }).$type<Booking['requester']>(),
  },
  (table) => [
    index('bookings_by_end').on(table.end, table.start),
    index('bookings_by_occurrence_date').on(table.occurrenceDate, table.seriesId, table.deletedAt),
    index('bookings_by_client_id').on(table.clientId, table.start),
    index('bookings_by_request_state').on(table.requestState, table.start),
  ],
);

export const timeOff = sqliteTable('time_off', {
  ...syncedColumns,
  clientId: text(),
  startDate: text().notNull(),
  endDate: text().notNull(),
});
