import { decode, encode, LEVEL } from '@here/flexpolyline';
import { round } from 'es-toolkit';
import type { RoutePoint } from './RoutePoint.ts';

/** About 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;

/** Encodes `points` as a flexible polyline. Its integer third dimension, `LEVEL`, holds `t`. */
export function encodeRoutePoints(points: readonly RoutePoint[]): string {
  return encode({
    precision: COORDINATE_DECIMAL_COUNT,
    thirdDim: LEVEL,
    polyline: points.map(({ lat, lng, t }) => [lat, lng, t]),
  });
}

export function decodeRoutePoints(encodedPoints: string): RoutePoint[] {
  return decode(encodedPoints).polyline.map(([lat = 0, lng = 0, t = 0]) => ({
    lat: round(lat, COORDINATE_DECIMAL_COUNT),
    lng: round(lng, COORDINATE_DECIMAL_COUNT),
    t,
  }));
}
