import { DateTime } from 'luxon';
import { countDaysBetween, type DateRange, type IsoDate } from './calendarDate.ts';
import { getLondonDate, getLondonTime, type EpochMs } from './londonTime.ts';

const datePatterns = {
  day: 'd',
  weekday: 'ccc',
  month: 'LLLL',
  shortMonth: 'LLL',
  monthYear: 'LLLL yyyy',
  dayMonth: 'd LLL',
  dayMonthYear: 'd LLL yyyy',
  weekdayDayMonth: 'ccc d LLL',
  longDayMonthYear: 'd LLLL yyyy',
  longWeekdayDayMonth: 'cccc d LLLL',
};

export function formatDate(date: IsoDate, pattern: keyof typeof datePatterns): string {
  // For en-US Luxon uses its built-in English names, so the result does not depend on the platform's Intl data.
  return DateTime.fromMillis(Date.parse(date), { zone: 'utc', locale: 'en-US' }).toFormat(datePatterns[pattern]);
}

/** "Wed 13 Jan", or "13 Jan 2026" outside the year of `currentDate`. */
export function formatShortDate(date: IsoDate, currentDate: IsoDate): string {
  return formatDate(date, date.slice(0, 4) === currentDate.slice(0, 4) ? 'weekdayDayMonth' : 'dayMonthYear');
}

/** "13 Jan", "13–16 Jan" or "30 Jan – 2 Feb". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const endText = formatDate(endDate, 'dayMonth');
  if (startDate === endDate) return endText;
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) return `${formatDate(startDate, 'day')}–${endText}`;
  return `${formatDate(startDate, 'dayMonth')} – ${endText}`;
}

/** "today at 10:38", "yesterday at 10:38" or "Mon 11 Jan at 10:38". */
export function formatPastInstant(instant: EpochMs, currentDate: IsoDate): string {
  const date = getLondonDate(instant);
  const dayText = ['today', 'yesterday'][countDaysBetween(date, currentDate)] ?? formatShortDate(date, currentDate);
  return `${dayText} at ${getLondonTime(instant)}`;
}
