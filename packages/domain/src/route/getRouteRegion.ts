import { getBounds } from 'geolib';
import type { RoutePoint } from './RoutePoint.ts';

/** A centre and a span, in degrees. */
export interface RouteRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** About 220 m of latitude, so that the first few points do not fill a map. */
const MIN_SPAN_DEGREES = 0.002;

/** The smallest region that contains `points`, which must not be empty. */
export function getRouteRegion(points: readonly RoutePoint[]): RouteRegion {
  const { minLat, maxLat, minLng, maxLng } = getBounds([...points]);
  return {
    latitude: (minLat + maxLat) / 2,
    longitude: (minLng + maxLng) / 2,
    latitudeDelta: Math.max(maxLat - minLat, MIN_SPAN_DEGREES),
    longitudeDelta: Math.max(maxLng - minLng, MIN_SPAN_DEGREES),
  };
}
