import { addDays, countDaysBetween, getWeekStartDate, type DateRange, type IsoDate } from '../time/calendarDate.ts';

interface RecurrenceRule {
  /** 1 is Monday. */
  weekdays: readonly number[];
  intervalWeeks: number;
  anchorDate: IsoDate;
  endDate: IsoDate | null;
}

export function listOccurrenceDates(recurrenceRule: RecurrenceRule, dateRange: DateRange): IsoDate[] {
  const { weekdays, intervalWeeks, anchorDate, endDate } = recurrenceRule;
  if (intervalWeeks !== 1 && intervalWeeks !== 2) {
    throw new RangeError(`intervalWeeks must be 1 or 2, received ${intervalWeeks}`);
  }
  const firstDate = anchorDate > dateRange.startDate ? anchorDate : dateRange.startDate;
  const lastDate = endDate && endDate < dateRange.endDate ? endDate : dateRange.endDate;
  const anchorMonday = getWeekStartDate(anchorDate);
  const lastDayIndex = countDaysBetween(anchorMonday, lastDate);

  const dates: IsoDate[] = [];
  for (let dayIndex = countDaysBetween(anchorMonday, firstDate); dayIndex <= lastDayIndex; dayIndex++) {
    const isActiveWeek = Math.floor(dayIndex / 7) % intervalWeeks === 0;
    if (isActiveWeek && weekdays.includes((dayIndex % 7) + 1)) dates.push(addDays(anchorMonday, dayIndex));
  }
  return dates;
}
