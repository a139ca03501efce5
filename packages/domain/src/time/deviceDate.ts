import { DateTime } from 'luxon';
import type { IsoDate } from './calendarDate.ts';

// Date pickers represent a calendar date as a Date in the device's own time zone.

export function convertToDeviceDate(date: IsoDate): Date {
  return DateTime.fromISO(date).toJSDate();
}

export function convertFromDeviceDate(deviceDate: Date): IsoDate {
  const date = DateTime.fromJSDate(deviceDate).toISODate();
  if (date === null) throw new RangeError('deviceDate is an invalid Date');
  return date;
}
