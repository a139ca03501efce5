import type { DateRange, IsoDate } from '../time/calendarDate.ts';

/** The calendar year in which a UK tax year starts: 2026 is 6 April 2026 to 5 April 2027. */
export type TaxYear = number;

export function getTaxYearRange(taxYear: TaxYear): DateRange {
  return { startDate: `${taxYear}-04-06`, endDate: `${taxYear + 1}-04-05` };
}

export function getTaxYear(date: IsoDate): TaxYear {
  const calendarYear = Number(date.slice(0, 4));
  return date < getTaxYearRange(calendarYear).startDate ? calendarYear - 1 : calendarYear;
}

/** "2026–27". */
export function formatTaxYear(taxYear: TaxYear): string {
  return `${taxYear}–${String(taxYear + 1).slice(2)}`;
}
