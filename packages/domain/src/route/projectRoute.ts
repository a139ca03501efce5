import { round } from 'es-toolkit';
import { toRad } from 'geolib';
import { getRouteRegion } from './getRouteRegion.ts';
import type { RoutePoint } from './RoutePoint.ts';
import { splitRouteAtGaps } from './splitRouteAtGaps.ts';

interface Position {
  x: number;
  y: number;
}

interface Frame extends Position {
  width: number;
  height: number;
}

export interface RouteShape {
  /** SVG path data, with one subpath for each segment. */
  path: string;
  start: Position;
  end: Position;
}

/** Scales `points` to fit `frame`, north up. The result has no geographic coordinates. Null without points. */
export function projectRoute(points: readonly RoutePoint[], frame: Frame): RouteShape | null {
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const region = getRouteRegion(points);
  const longitudeRatio = Math.cos(toRad(region.latitude));
  const scale = Math.min(frame.width / (region.longitudeDelta * longitudeRatio), frame.height / region.latitudeDelta);
  const projectPoint = ({ lat, lng }: RoutePoint): Position => ({
    x: round(frame.x + frame.width / 2 + (lng - region.longitude) * longitudeRatio * scale, 1),
    y: round(frame.y + frame.height / 2 - (lat - region.latitude) * scale, 1),
  });
  const commands = splitRouteAtGaps(points).flatMap((segment) =>
    segment.map(projectPoint).map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`),
  );
  return { path: commands.join(''), start: projectPoint(firstPoint), end: projectPoint(lastPoint) };
}
