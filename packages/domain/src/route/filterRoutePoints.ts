import type { LocationFix, RoutePoint } from './RoutePoint.ts';
import { calculateStepDistanceM, exceedsMaxSpeed } from './routeSteps.ts';

const MAX_ACCURACY_M = 50;
const MIN_POINT_SPACING_M = 10;

/** All that the filter needs from earlier fixes, so its cost does not grow with the route. */
export interface RouteFilterState {
  /** The latest fix with an acceptable accuracy and time, whether or not it was kept. */
  previousFix: RoutePoint;
  lastKeptPoint: RoutePoint;
}

function shouldKeepFix({ previousFix, lastKeptPoint }: RouteFilterState, fix: LocationFix): boolean {
  // One reference is not enough: `previousFix` may be an outlier, and `lastKeptPoint` may precede a drive.
  if (exceedsMaxSpeed(previousFix, fix) && exceedsMaxSpeed(lastKeptPoint, fix)) return false;
  return calculateStepDistanceM(lastKeptPoint, fix) >= Math.max(MIN_POINT_SPACING_M, fix.accuracyM ?? 0);
}

/** Filters one batch of `locationFixes`. `initialState` is null for the first batch of a route. */
export function advanceRouteFilter(
  initialState: RouteFilterState | null,
  locationFixes: readonly LocationFix[],
): { state: RouteFilterState | null; keptPoints: RoutePoint[] } {
  let state = initialState;
  const keptPoints: RoutePoint[] = [];
  for (const fix of locationFixes) {
    if ((fix.accuracyM ?? 0) > MAX_ACCURACY_M || (state && fix.t <= state.previousFix.t)) continue;
    const point = { lat: fix.lat, lng: fix.lng, t: fix.t };
    if (!state || shouldKeepFix(state, fix)) {
      keptPoints.push(point);
      state = { previousFix: point, lastKeptPoint: point };
    } else {
      state = { ...state, previousFix: point };
    }
  }
  return { state, keptPoints };
}

export function filterRoutePoints(locationFixes: readonly LocationFix[]): RoutePoint[] {
  return advanceRouteFilter(null, locationFixes).keptPoints;
}
