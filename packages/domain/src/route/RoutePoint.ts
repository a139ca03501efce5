import type { EpochMs } from '../time/londonTime.ts';

export interface RoutePoint {
  lat: number;
  lng: number;
  t: EpochMs;
}

export interface LocationFix extends RoutePoint {
  /** Null when the receiver reports none. */
  accuracyM: number | null;
}
