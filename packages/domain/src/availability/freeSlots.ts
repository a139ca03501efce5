import { range, uniq } from 'es-toolkit';
import { PLANNING_HORIZON_DAYS } from '../schedule/bookingPlan.ts';
import { hasOverlap } from '../schedule/overlaps.ts';
import { addDays, getWeekday, isDateInRange, type DateRange, type IsoDate } from '../time/calendarDate.ts';
import { HOUR_MS, MINUTE_MS } from '../time/durations.ts';
import {
  getLondonDate,
  getLondonInstant,
  getLondonInterval,
  getLondonTime,
  type EpochMs,
  type TimeOfDay,
} from '../time/londonTime.ts';
import { formatMinuteOfDay, getMinuteOfDay } from '../time/minuteOfDay.ts';
import { findSlotConflict, type Schedule, type Slot } from './findSlotConflict.ts';

export interface WalkOptions extends Pick<Slot, 'priceListItem' | 'dogCount'> {
  durationMin: number;
}

const SLOT_STEP_MIN = 30;

export const MAX_REQUEST_NIGHT_COUNT = 28;
export const defaultSitTimes = { startTime: '17:00', endTime: '10:00' };

/** The dates on which a request can start. */
export function getBookableRange(currentTime: EpochMs): DateRange {
  const startDate = getLondonDate(currentTime);
  return { startDate, endDate: addDays(startDate, PLANNING_HORIZON_DAYS) };
}

/** Whether `start` respects the minimum notice and the planning horizon. */
export function isBookableStart({ walker }: Schedule, start: EpochMs, currentTime: EpochMs): boolean {
  return (
    start >= currentTime + walker.minimumNoticeHours * HOUR_MS &&
    isDateInRange(getLondonDate(start), getBookableRange(currentTime))
  );
}

/** The times on `date` at which `walk` fits in the working hours without a conflict, in order. */
export function listFreeTimes(schedule: Schedule, walk: WalkOptions, date: IsoDate, currentTime: EpochMs): TimeOfDay[] {
  const hours = schedule.walker.workingHours.find(({ weekday }) => weekday === getWeekday(date));
  if (!hours) return [];

  const day = getLondonInterval({ startDate: date, endDate: date });
  const bookings = schedule.bookings.filter((booking) => hasOverlap(booking, day));
  const stepTimes = range(getMinuteOfDay(hours.startTime), getMinuteOfDay(hours.endTime), SLOT_STEP_MIN).map(
    formatMinuteOfDay,
  );
  // A group that has spaces can start between two steps.
  const groupTimes = bookings
    .filter((booking) => booking.type === 'walk' && booking.status === 'scheduled' && booking.start >= day.start)
    .map((booking) => getLondonTime(booking.start));

  return uniq([...stepTimes, ...groupTimes])
    .filter(
      (time) => time >= hours.startTime && getMinuteOfDay(time) + walk.durationMin <= getMinuteOfDay(hours.endTime),
    )
    .filter((time) => {
      const start = getLondonInstant(date, time);
      const slot: Slot = { ...walk, type: 'walk', start, end: start + walk.durationMin * MINUTE_MS };
      return !findSlotConflict({ ...schedule, bookings }, slot) && isBookableStart(schedule, start, currentTime);
    })
    .sort();
}

/** Whether an owner can request a sit that starts on `startDate` and ends on the later `endDate`. */
export function isSitFree(schedule: Schedule, { startDate, endDate }: DateRange, currentTime: EpochMs): boolean {
  if (endDate <= startDate || endDate > addDays(startDate, MAX_REQUEST_NIGHT_COUNT)) return false;
  const start = getLondonInstant(startDate, defaultSitTimes.startTime);
  const end = getLondonInstant(endDate, defaultSitTimes.endTime);
  return (
    isBookableStart(schedule, start, currentTime) &&
    !findSlotConflict(schedule, { type: 'sit', start, end, priceListItem: null, dogCount: 1 })
  );
}
