import { memoize } from 'es-toolkit';
import { IANAZone } from 'luxon';
import { addDays, type DateRange, type IsoDate } from './calendarDate.ts';
import { HOUR_MS, MINUTE_MS } from './durations.ts';

/** An instant, in milliseconds since the Unix epoch. */
export type EpochMs = number;

/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

/** `start` is inclusive and `end` is exclusive. */
export interface Interval {
  start: EpochMs;
  end: EpochMs;
}

const londonZone = IANAZone.create('Europe/London');

// A zone lookup calls Intl, which is slow on Hermes. The offset changes only on the hour.
const getOffsetMsByHour = memoize((epochHour: number) => londonZone.offset(epochHour * HOUR_MS) * MINUTE_MS);

function getOffsetMs(instant: EpochMs): number {
  return getOffsetMsByHour(Math.floor(instant / HOUR_MS));
}

function formatWallClock(instant: EpochMs): string {
  return new Date(instant + getOffsetMs(instant)).toISOString();
}

export function getLondonDate(instant: EpochMs): IsoDate {
  return formatWallClock(instant).slice(0, 10);
}

export function getLondonTime(instant: EpochMs): TimeOfDay {
  return formatWallClock(instant).slice(11, 16);
}

/** A `time` that the spring clock change skips moves an hour later; one that occurs twice in autumn is the first. */
export function getLondonInstant(date: IsoDate, time: TimeOfDay): EpochMs {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return wallClockMs - getOffsetMs(wallClockMs - HOUR_MS);
}

export function getLondonInterval({ startDate, endDate }: DateRange): Interval {
  return { start: getLondonInstant(startDate, '00:00'), end: getLondonInstant(addDays(endDate, 1), '00:00') };
}

export function getDurationMin({ start, end }: Interval): number {
  return Math.round((end - start) / MINUTE_MS);
}
