import type { Visit } from '@dog-walker/domain/model/visit.ts';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMs } from '../columns.ts';
import { buildSyncedKeys, syncedColumns } from '../syncedColumns.ts';

export const visits = pgTable(
  'visits',
  {
    ...syncedColumns,
    bookingId: uuid(),
    clientId: uuid().notNull(),
    type: text().$type<Visit['type']>().notNull(),
    priceListItemId: uuid(),
    dogIds: jsonb().$type<Visit['dogIds']>().notNull(),
    start: epochMs().notNull(),
    end: epochMs().notNull(),
    routeId: uuid(),
    distanceM: integer().notNull(),
    groupId: uuid(),
    reportToken: text(),
  },
  (table) => [...buildSyncedKeys(table), index().on(table.reportToken).where(isNotNull(table.reportToken))],
);

export const dogNotes = pgTable(
  'dog_notes',
  {
    ...syncedColumns,
    visitId: uuid().notNull(),
    dogId: uuid().notNull(),
    text: text().notNull(),
    hasUrinated: boolean().notNull(),
    hasDefecated: boolean().notNull(),
    wasGivenWater: boolean().notNull(),
    wasFed: boolean().notNull(),
  },
  buildSyncedKeys,
);

export const routes = pgTable(
  'routes',
  {
    ...syncedColumns,
    pointCount: integer().notNull(),
    encodedPoints: text().notNull(),
  },
  buildSyncedKeys,
);

export const photos = pgTable(
  'photos',
  {
    ...syncedColumns,
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
  },
  buildSyncedKeys,
);

export const visitPhotos = pgTable(
  'visit_photos',
  {
    ...syncedColumns,
    visitId: uuid().notNull(),
    photoId: uuid().notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [...buildSyncedKeys(table), index().on(table.walkerId, table.visitId)],
);
