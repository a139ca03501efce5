import { sum, sumBy } from 'es-toolkit';
import type { RoutePoint } from './RoutePoint.ts';
import { calculateStepDistanceM } from './routeSteps.ts';
import { splitRouteAtGaps } from './splitRouteAtGaps.ts';

function calculateSegmentDistanceM(segment: readonly RoutePoint[]): number {
  return sum(
    segment.map((point, index) => {
      const previousPoint = segment[index - 1];
      return previousPoint ? calculateStepDistanceM(previousPoint, point) : 0;
    }),
  );
}

/** In whole metres, without the gaps. */
export function calculateRouteDistanceM(points: readonly RoutePoint[]): number {
  return Math.round(sumBy(splitRouteAtGaps(points), calculateSegmentDistanceM));
}
