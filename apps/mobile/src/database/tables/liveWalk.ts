import type { RouteFilterState } from '@dog-walker/domain/route/filterRoutePoints.ts';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Has one row from Start until the walk is saved or discarded. It exists on this device only. */
export const liveWalk = sqliteTable('live_walk', {
  startedAt: integer().primaryKey(),
  /** Null while the walk is running. */
  stoppedAt: integer(),
  bookedDurationMin: integer().notNull(),
  /** The keys of its rows in `visit_drafts`, in display order. */
  visitIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  filterState: text({ mode: 'json' }).$type<RouteFilterState>(),
  pointCount: integer().notNull().default(0),
});

export const liveWalkPoints = sqliteTable('live_walk_points', {
  t: integer().primaryKey(),
  lat: real().notNull(),
  lng: real().notNull(),
});

export type LiveWalk = typeof liveWalk.$inferSelect;
