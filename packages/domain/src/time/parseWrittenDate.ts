import { DateTime } from 'luxon';
import { addDays, type IsoDate } from './calendarDate.ts';

/** How to read a date such as 03/04/2021. */
export type DateOrder = 'dayFirst' | 'monthFirst';

/** A spreadsheet cell without a date format shows the number of days since this date. */
const SPREADSHEET_EPOCH_DATE = '1899-12-30';

function chooseFormat(words: string, dateOrder: DateOrder): string {
  if (/^\d{8}$/.test(words)) return 'yyyyMMdd';
  if (/^\d{4}/.test(words)) return 'yyyy M d';
  if (/^[a-z]/i.test(words)) return 'LLL d yy';
  if (/[a-z]/i.test(words)) return 'd LLL yy';
  return dateOrder === 'dayFirst' ? 'd M yy' : 'M d yy';
}

/** Reads a date as people and spreadsheets write it, ignoring a weekday and a time. Null if `text` is not one. */
export function parseWrittenDate(text: string, dateOrder: DateOrder): IsoDate | null {
  if (/^[34]\d{4}$/.test(text)) return addDays(SPREADSHEET_EPOCH_DATE, Number(text));
  const words = text
    .replace(/^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|[T ]\d{1,2}:\d\d.*$/gi, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/i, '$1')
    .replace(/([a-z]{3})[a-z]*/i, '$1')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  return DateTime.fromFormat(words, chooseFormat(words, dateOrder), { zone: 'utc', locale: 'en-US' }).toISODate();
}
