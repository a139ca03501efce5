import { uniq } from 'es-toolkit';
import type { Booking } from '../model/schedule.ts';
import { formatPoundsInput } from '../money.ts';
import type { Recurrence } from '../schedule/bookingPlan.ts';
import { addDays, countDaysBetween, getWeekday, type IsoDate } from '../time/calendarDate.ts';
import { getDurationMin, getLondonDate, getLondonTime, type EpochMs, type TimeOfDay } from '../time/londonTime.ts';
import { formatMinuteOfDay, getMinuteOfDay } from '../time/minuteOfDay.ts';
import type { BookingFormValues } from './bookingForm.ts';

export const STANDARD_WALK_DURATION_MIN = 60;

const FIRST_SUGGESTED_TIME = '09:00';
const LAST_SUGGESTED_TIME = '18:00';
const DEFAULT_SIT_END_TIME = '10:00';

interface BookingStart {
  date: IsoDate;
  time: TimeOfDay;
}

/** The next full hour from 09:00 to 18:00, today or else tomorrow. */
export function suggestBookingStart(currentTime: EpochMs): BookingStart {
  const date = getLondonDate(currentTime);
  const time = getLondonTime(currentTime);
  if (time < FIRST_SUGGESTED_TIME) return { date, time: FIRST_SUGGESTED_TIME };
  if (time >= LAST_SUGGESTED_TIME) return { date: addDays(date, 1), time: FIRST_SUGGESTED_TIME };
  return { date, time: formatMinuteOfDay((Math.floor(getMinuteOfDay(time) / 60) + 1) * 60) };
}

export function getNewBookingFormValues({ date, time }: BookingStart): BookingFormValues {
  return {
    type: 'walk',
    clientId: null,
    dogIds: [],
    date,
    time,
    durationMin: String(STANDARD_WALK_DURATION_MIN),
    sitEndDate: addDays(date, 1),
    sitEndTime: DEFAULT_SIT_END_TIME,
    priceListItemId: null,
    intervalWeeks: null,
    weekdays: [getWeekday(date)],
    repeatEndDate: null,
    ratePence: '',
    notes: '',
  };
}

export function getBookingFormValues(booking: Booking, recurrence: Recurrence | null): BookingFormValues {
  const { type, clientId, dogIds, priceListItemId, notes, start, end } = booking;
  return {
    ...getNewBookingFormValues({ date: getLondonDate(start), time: getLondonTime(start) }),
    type,
    clientId,
    dogIds,
    priceListItemId,
    notes,
    ratePence: formatPoundsInput(booking.ratePence),
    ...(type === 'walk'
      ? { durationMin: String(getDurationMin(booking)) }
      : { sitEndDate: getLondonDate(end), sitEndTime: getLondonTime(end) }),
    ...(recurrence && {
      intervalWeeks: recurrence.intervalWeeks,
      weekdays: recurrence.weekdays,
      repeatEndDate: recurrence.endDate,
    }),
  };
}

/** The fields that change with the start date: a sit keeps its length, and the repeat moves to the new weekday. */
export function moveBookingDate(values: BookingFormValues, date: IsoDate): Partial<BookingFormValues> {
  const sitEndDate = addDays(values.sitEndDate, countDaysBetween(values.date, date));
  if (values.weekdays.includes(getWeekday(date))) return { date, sitEndDate };
  const weekdays = values.weekdays.map((weekday) => (weekday === getWeekday(values.date) ? getWeekday(date) : weekday));
  return { date, sitEndDate, weekdays: uniq(weekdays) };
}

/** The fields that change with the type: the service and a typed rate belong to the previous one. */
export function changeBookingType(
  values: BookingFormValues,
  type: BookingFormValues['type'],
): Partial<BookingFormValues> {
  if (type === values.type) return {};
  return { type, priceListItemId: null, durationMin: String(STANDARD_WALK_DURATION_MIN), ratePence: '' };
}
