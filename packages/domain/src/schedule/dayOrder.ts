import { sortBy } from 'es-toolkit';
import type { IsoDate } from '../time/calendarDate.ts';
import { HOUR_MS } from '../time/durations.ts';
import { getLondonDate, type EpochMs, type Interval } from '../time/londonTime.ts';

/** The longest that a booking stays the next one after it is due, so that day care or a sit hides no later walk. */
const MAX_CURRENT_DURATION_MS = 2 * HOUR_MS;

/** The start of `booking`, or its end if it began before `date`. */
export function getDueTime(booking: Interval, date: IsoDate): EpochMs {
  return getLondonDate(booking.start) < date ? booking.end : booking.start;
}

export function sortByDueTime<Group extends Interval>(groups: readonly Group[], date: IsoDate): Group[] {
  return sortBy(groups, [(group) => getDueTime(group, date)]);
}

/** Of today's scheduled `groups`, the latest one that is under way, or else the first one still to come. */
export function findNextGroup<Group extends Interval>(
  groups: readonly Group[],
  currentTime: EpochMs,
): Group | undefined {
  const date = getLondonDate(currentTime);
  const candidates = sortByDueTime(groups, date).filter((group) => {
    const dueTime = getDueTime(group, date);
    return (
      getLondonDate(dueTime) === date &&
      currentTime < dueTime + Math.min(group.end - group.start, MAX_CURRENT_DURATION_MS)
    );
  });
  return candidates.findLast((group) => getDueTime(group, date) <= currentTime) ?? candidates[0];
}
