import type { Visit } from '@dog-walker/domain/model/visit.ts';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from '../syncedColumns.ts';

export const visits = sqliteTable(
  'visits',
  {
    ...syncedColumns,
    bookingId: text(),
    clientId: text().notNull(),
    type: text().$type<Visit['type']>().notNull(),
    priceListItemId: text(),
    dogIds: text({ mode: 'json' }).$type<Visit['dogIds']>().notNull(),
    start: integer().notNull(),
    end: integer().notNull(),
    routeId: text(),
    distanceM: integer().notNull(),
    groupId: text(),
    reportToken: text(),
  },
  (table) => [
    index('visits_by_booking_id').on(table.bookingId, table.deletedAt),
    index('visits_by_end').on(table.end),
    index('visits_by_group_id').on(table.groupId),
    index('visits_by_client_id').on(table.clientId, table.start),
  ],
);

export const dogNotes = sqliteTable(
  'dog_notes',
  {
    ...syncedColumns,
    visitId: text().notNull(),
    dogId: text().notNull(),
    text: text().notNull(),
    hasUrinated: integer({ mode: 'boolean' }).notNull(),
    hasDefecated: integer({ mode: 'boolean' }).notNull(),
    wasGivenWater: integer({ mode: 'boolean' }).notNull(),
    wasFed: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('dog_notes_by_visit_id').on(table.visitId)],
);

export const routes = sqliteTable('routes', {
  ...syncedColumns,
  pointCount: integer().notNull(),
  encodedPoints: text().notNull(),
});

export const photos = sqliteTable('photos', {
  ...syncedColumns,
  widthPx: integer().notNull(),
  heightPx: integer().notNull(),
});

export const visitPhotos = sqliteTable(
  'visit_photos',
  {
    ...syncedColumns,
    visitId: text().notNull(),
    photoId: text().notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [index('visit_photos_by_visit_id').on(table.visitId), index('visit_photos_by_photo_id').on(table.photoId)],
);
