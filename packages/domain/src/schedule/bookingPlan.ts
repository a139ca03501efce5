import type { Booking, Series } from '../model/schedule.ts';
import { addDays, getWeekStartDate, type IsoDate } from '../time/calendarDate.ts';
import { MINUTE_MS } from '../time/durations.ts';
import { getLondonDate, getLondonInstant, type Interval } from '../time/londonTime.ts';
import { listOccurrenceDates } from './listOccurrenceDates.ts';

export const PLANNING_HORIZON_DAYS = 8 * 7;

export type Recurrence = Pick<Series, 'weekdays' | 'intervalWeeks' | 'endDate'>;
type Timing = Pick<Series, 'type' | 'time' | 'durationMin' | 'nightCount' | 'endTime'>;

/** What the Booking editor saves: a one-off booking on `date`, or with `recurrence` a series from that date. */
export interface BookingPlan
  extends Timing, Pick<Series, 'clientId' | 'dogIds' | 'ratePence' | 'priceListItemId' | 'notes'> {
  date: IsoDate;
  recurrence: Recurrence | null;
}

export function getPlannedInterval(timing: Timing, date: IsoDate): Interval {
  const start = getLondonInstant(date, timing.time);
  if (timing.type === 'walk') return { start, end: start + timing.durationMin * MINUTE_MS };
  return { start, end: getLondonInstant(addDays(date, timing.nightCount ?? 1), timing.endTime ?? timing.time) };
}

/** The start dates of the first 8 weeks. */
export function listPlannedDates({ date, recurrence }: Pick<BookingPlan, 'date' | 'recurrence'>): IsoDate[] {
  if (!recurrence) return [date];
  const dateRange = { startDate: date, endDate: addDays(date, PLANNING_HORIZON_DAYS - 1) };
  return listOccurrenceDates({ ...recurrence, anchorDate: date }, dateRange);
}

/** The fewest days from one occurrence to the next. `weekdays` must be sorted. */
export function calculateShortestGapDays({ weekdays, intervalWeeks }: Recurrence): number {
  const nextCycleDay = Math.min(...weekdays) + intervalWeeks * 7;
  return Math.min(...weekdays.map((weekday, index) => (weekdays[index + 1] ?? nextCycleDay) - weekday));
}

/**
 * The `anchorDate` of the segment that "this and future" starts at `occurrence`. It stays in the occurrence's week,
 * which keeps the alternate-week phase, unless the edit sets a `plannedDate` in another week.
 */
export function getSuccessorAnchorDate(
  occurrence: Pick<Booking, 'start' | 'occurrenceDate'>,
  plannedDate: IsoDate,
): IsoDate {
  const occurrenceDate = occurrence.occurrenceDate ?? plannedDate;
  if (plannedDate === getLondonDate(occurrence.start)) return occurrenceDate;
  const isLaterInSameWeek = plannedDate > occurrenceDate && getWeekStartDate(plannedDate) <= occurrenceDate;
  return isLaterInSameWeek ? occurrenceDate : plannedDate;
}
