import type { Booking, Series } from '@dog-walker/domain/model/schedule.ts';
import { date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMs } from '../columns.ts';
import { buildSyncedKeys, syncedColumns } from '../syncedColumns.ts';

export const series = pgTable(
  'series',
  {
    ...syncedColumns,
    rootSeriesId: uuid().notNull(),
    clientId: uuid().notNull(),
    type: text().$type<Series['type']>().notNull(),
    dogIds: jsonb().$type<Series['dogIds']>().notNull(),
    weekdays: jsonb().$type<Series['weekdays']>().notNull(),
    intervalWeeks: integer().$type<Series['intervalWeeks']>().notNull(),
    anchorDate: date().notNull(),
    endDate: date(),
    time: text().notNull(),
    durationMin: integer().notNull(),
    nightCount: integer(),
    endTime: text(),
    ratePence: integer(),
    priceListItemId: uuid(),
    notes: text().notNull(),
    createdAt: epochMs().notNull(),
  },
  buildSyncedKeys,
);

export const bookings = pgTable(
  'bookings',
  {
    ...syncedColumns,
    clientId: uuid(),
    seriesId: uuid(),
    occurrenceDate: date(),
    type: text().$type<Booking['type']>().notNull(),
    dogIds: jsonb().$type<Booking['dogIds']>().notNull(),
    start: epochMs().notNull(),
    end: epochMs().notNull(),
    ratePence: integer(),
    priceListItemId: uuid(),
    notes: text().notNull(),
    status: text().$type<Booking['status']>().notNull(),
    source: text().$type<Booking['source']>().notNull(),
    requestState: text().$type<Booking['requestState']>().notNull(),
    requester: jsonb().$type<Booking['requester']>(),
  },
  (table) => [
    ...buildSyncedKeys(table),
    index().on(table.walkerId, table.end),
    index().on(table.walkerId, table.occurrenceDate),
  ],
);

export const timeOff = pgTable(
  'time_off',
  {
    ...syncedColumns,
    clientId: uuid(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  buildSyncedKeys,
);
