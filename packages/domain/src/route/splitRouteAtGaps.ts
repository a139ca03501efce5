import type { RoutePoint } from './RoutePoint.ts';
import { calculateStepDistanceM, exceedsMaxSpeed } from './routeSteps.ts';

const MAX_STEP_DISTANCE_M = 200;

function isGap(from: RoutePoint, to: RoutePoint): boolean {
  return calculateStepDistanceM(from, to) > MAX_STEP_DISTANCE_M || exceedsMaxSpeed(from, to);
}

/** The continuous segments of a route. A gap, such as a drive or a loss of GPS, adds no distance and draws no line. */
export function splitRouteAtGaps(points: readonly RoutePoint[]): RoutePoint[][] {
  const segments: RoutePoint[][] = [];
  for (const [index, point] of points.entries()) {
    const previousPoint = points[index - 1];
    if (!previousPoint || isGap(previousPoint, point)) segments.push([]);
    segments.at(-1)?.push(point);
  }
  return segments.filter((segment) => segment.length > 1);
}
