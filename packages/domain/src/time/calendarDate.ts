import { DateTime } from 'luxon';
import { DAY_MS } from './durations.ts';

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStartDate(date: IsoDate): IsoDate {
  return addDays(date, 1 - getWeekday(date));
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) => addDays(startDate, index));
}

export function isDateInRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function countWholeMonthsBetween(startDate: IsoDate, endDate: IsoDate): number {
  const start = DateTime.fromISO(startDate, { zone: 'utc' });
  return Math.floor(DateTime.fromISO(endDate, { zone: 'utc' }).diff(start, 'months').months);
}
