import { groupBy } from 'es-toolkit';
import { joinNames } from '../text.ts';
import type { IsoDate } from '../time/calendarDate.ts';
import { formatDate } from '../time/formatDate.ts';
import type { Recurrence } from './bookingPlan.ts';

export const WEEKDAY_NAMES: readonly string[] = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const PREVIEW_DATE_COUNT = 6;

/** From Monday, whatever the order of `weekdays`. */
export function listShortWeekdayNames(weekdays: readonly number[]): string[] {
  return WEEKDAY_NAMES.filter((_name, index) => weekdays.includes(index + 1)).map((name) => name.slice(0, 3));
}

/** "Every 2 weeks on Mon, Wed & Fri, until 5 Mar". */
export function describeRecurrence({ weekdays, intervalWeeks, endDate }: Recurrence): string {
  const rule = `${intervalWeeks === 1 ? 'Every week' : 'Every 2 weeks'} on ${joinNames(listShortWeekdayNames(weekdays))}`;
  return endDate ? `${rule}, until ${formatDate(endDate, 'dayMonth')}` : rule;
}

/** The first of `dates`: "18, 20, 22 Jan, then 1, 3, 5 Feb…". */
export function describeNextDates(dates: readonly IsoDate[]): string {
  const datesByMonth = groupBy(dates.slice(0, PREVIEW_DATE_COUNT), (date) => formatDate(date, 'shortMonth'));
  const [firstMonth = '', ...laterMonths] = Object.entries(datesByMonth).map(
    ([month, monthDates]) => `${monthDates.map((date) => formatDate(date, 'day')).join(', ')} ${month}`,
  );
  const text = laterMonths.length > 0 ? `${firstMonth}, then ${laterMonths.join(', ')}` : firstMonth;
  return dates.length > PREVIEW_DATE_COUNT ? `${text}…` : text;
}

/** "45 min", or "8 hr" and "2 hr 30" from two hours. */
export function formatDuration(durationMin: number): string {
  if (durationMin < 120) return `${durationMin} min`;
  return `${Math.floor(durationMin / 60)} hr ${durationMin % 60 || ''}`.trim();
}
