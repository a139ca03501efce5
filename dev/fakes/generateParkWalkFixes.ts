import type { LocationFix } from '@dog-walker/domain/route/RoutePoint.ts';
import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import type { EpochMs, Interval } from '@dog-walker/domain/time/londonTime.ts';
import { range, sumBy } from 'es-toolkit';

/** The Downs, Bristol. */
export const PARK_CENTER = { lat: 51.4718, lng: -2.6225 };
const MEAN_RADIUS_DEGREES = { lat: 0.0048, lng: 0.0077 };
const LAP_DURATION_MS = 68 * MINUTE_MS;

/** Waves on the radius of the lap. The slow ones shape it, and the fast ones are detours. */
const RADIUS_WAVES = [
  { frequency: 2, amplitude: 0.24 },
  { frequency: 3, amplitude: 0.15 },
  { frequency: 7, amplitude: 0.06 },
  { frequency: 19, amplitude: 0.016 },
];

function getFixAt(time: EpochMs): LocationFix {
  const angle = (2 * Math.PI * (time % LAP_DURATION_MS)) / LAP_DURATION_MS;
  const radius =
    1 + sumBy(RADIUS_WAVES, ({ frequency, amplitude }) => amplitude * Math.sin(frequency * (angle + frequency)));
  return {
    lat: PARK_CENTER.lat + MEAN_RADIUS_DEGREES.lat * radius * Math.sin(angle),
    lng: PARK_CENTER.lng + MEAN_RADIUS_DEGREES.lng * radius * Math.cos(angle),
    t: time,
    accuracyM: 6,
  };
}

/** Fixes on an endless lap of a park, at walking pace. The position depends on the time alone. */
export function generateParkWalkFixes({ start, end }: Interval, fixIntervalMs: number): LocationFix[] {
  return range(start, end, fixIntervalMs).map(getFixAt);
}
