import { groupBy } from 'es-toolkit';
import { sumAmountsPence } from '../billing/calculateCharges.ts';
import { isDateInRange, listDates, type DateRange, type IsoDate } from '../time/calendarDate.ts';
import { getTaxYearRange, type TaxYear } from './taxYear.ts';

interface DatedAmount {
  paymentDate: IsoDate;
  amountPence: number;
}

export interface PeriodIncome extends DateRange {
  amountPence: number;
}

export interface IncomeSummary {
  totalPence: number;
  /** 13 calendar months, of which the first and the last are parts of an April. */
  months: PeriodIncome[];
  /** The four update periods of Making Tax Digital. Each starts on 6 April. */
  cumulativeQuarters: PeriodIncome[];
}

function splitByMonth(dateRange: DateRange): DateRange[] {
  const datesByMonth = groupBy(listDates(dateRange), (date) => date.slice(0, 7));
  return Object.values(datesByMonth).map((dates) => ({
    startDate: dates[0] ?? dateRange.startDate,
    endDate: dates.at(-1) ?? dateRange.endDate,
  }));
}

/** On the cash basis: a payment counts on its `paymentDate`, whenever the work was done or invoiced. */
export function summarizeIncome(payments: readonly DatedAmount[], taxYear: TaxYear): IncomeSummary {
  const yearRange = getTaxYearRange(taxYear);
  const quarterEndDates = [`${taxYear}-07-05`, `${taxYear}-10-05`, `${taxYear + 1}-01-05`, yearRange.endDate];
  const sumPeriod = (period: DateRange): PeriodIncome => ({
    ...period,
    amountPence: sumAmountsPence(payments.filter((payment) => isDateInRange(payment.paymentDate, period))),
  });
  return {
    totalPence: sumPeriod(yearRange).amountPence,
    months: splitByMonth(yearRange).map(sumPeriod),
    cumulativeQuarters: quarterEndDates.map((endDate) => sumPeriod({ ...yearRange, endDate })),
  };
}
