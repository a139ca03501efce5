import { MAX_ROUTE_POINT_COUNT } from '@dog-walker/domain/limits.ts';
import { advanceRouteFilter } from '@dog-walker/domain/route/filterRoutePoints.ts';
import type { LocationFix } from '@dog-walker/domain/route/RoutePoint.ts';
import type { Transaction } from '../../database/Database.ts';
import { replaceRows } from '../../database/replaceRows.ts';
import { liveWalk, liveWalkPoints } from '../../database/tables/liveWalk.ts';
import { findLiveWalk } from './liveWalkQueries.ts';

/** Stores the `fixes` that the route filter keeps. Returns whether a walk is running. */
export async function recordLocationFixes(transaction: Transaction, fixes: readonly LocationFix[]): Promise<boolean> {
  const walk = await findLiveWalk(transaction);
  if (!walk) return false;
  // The system can deliver a cached fix from before Start, and a delayed batch after Stop.
  const walkFixes = fixes.filter(({ t }) => walk.startedAt <= t && t <= (walk.stoppedAt ?? Infinity));
  const { state, keptPoints } = advanceRouteFilter(walk.filterState, walkFixes);
  const newPoints = keptPoints.slice(0, MAX_ROUTE_POINT_COUNT - walk.pointCount);
  await replaceRows(transaction, liveWalkPoints, newPoints);
  await transaction.update(liveWalk).set({ filterState: state, pointCount: walk.pointCount + newPoints.length });
  return walk.stoppedAt === null;
}
