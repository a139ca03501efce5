import { MINUTE_MS } from './durations.ts';
import type { TimeOfDay } from './londonTime.ts';

export function getMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** A `minuteOfDay` past midnight wraps to the next day. */
export function formatMinuteOfDay(minuteOfDay: number): TimeOfDay {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}
