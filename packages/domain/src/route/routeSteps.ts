import { getDistance } from 'geolib';
import { SECOND_MS } from '../time/durations.ts';
import type { RoutePoint } from './RoutePoint.ts';

const MAX_SPEED_M_PER_S = 7;
const DISTANCE_RESOLUTION_M = 0.01;

export function calculateStepDistanceM(from: RoutePoint, to: RoutePoint): number {
  return getDistance(from, to, DISTANCE_RESOLUTION_M);
}

export function exceedsMaxSpeed(from: RoutePoint, to: RoutePoint): boolean {
  return calculateStepDistanceM(from, to) > (MAX_SPEED_M_PER_S * (to.t - from.t)) / SECOND_MS;
}
