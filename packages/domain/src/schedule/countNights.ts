import { countDaysBetween } from '../time/calendarDate.ts';
import { getLondonDate, type Interval } from '../time/londonTime.ts';

/** The chargeable nights of a sit: counted by calendar date, and at least one. */
export function countNights({ start, end }: Interval): number {
  return Math.max(1, countDaysBetween(getLondonDate(start), getLondonDate(end)));
}
