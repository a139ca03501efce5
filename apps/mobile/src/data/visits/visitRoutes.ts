import type { Visit } from '@dog-walker/domain/model/visit.ts';
import { calculateRouteDistanceM } from '@dog-walker/domain/route/calculateRouteDistanceM.ts';
import { encodeRoutePoints } from '@dog-walker/domain/route/routeEncoding.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';
import { and, isNull, notInArray } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import { routes, visits } from '../../database/tables/visit.ts';
import type { CommandContext } from '../executeCommand.ts';

/** Returns the route's fields of a Visit. Null, without creating a row, when `points` cover no distance. */
export async function createRoute(
  { writer, createId }: CommandContext,
  points: readonly RoutePoint[],
): Promise<Pick<Visit, 'routeId' | 'distanceM'> | null> {
  const distanceM = calculateRouteDistanceM(points);
  if (distanceM === 0) return null;
  const routeId = createId();
  await writer.createRows('route', [
    { id: routeId, pointCount: points.length, encodedPoints: encodeRoutePoints(points) },
  ]);
  return { routeId, distanceM };
}

/** Deletes the routes of `formerVisits` that no visit references. Call it after changing or deleting those visits. */
export async function deleteUnreferencedRoutes(
  { transaction, writer, currentTime }: CommandContext,
  formerVisits: readonly Visit[],
): Promise<void> {
  const routeIds = compact(formerVisits.map((visit) => visit.routeId));
  if (routeIds.length === 0) return;
  const referencedIds = transaction
    .select({ routeId: visits.routeId })
    .from(visits)
    .where(and(isOneOf(visits.routeId, routeIds), isNull(visits.deletedAt)));
  const unreferencedRoutes = await transaction
    .select({ id: routes.id })
    .from(routes)
    .where(and(isOneOf(routes.id, routeIds), notInArray(routes.id, referencedIds)));
  // A soft-deleted row keeps its values, and a route reveals where clients live.
  await writer.updateRows(
    'route',
    unreferencedRoutes.map(({ id }) => ({ id, pointCount: 0, encodedPoints: '', deletedAt: currentTime })),
  );
}
