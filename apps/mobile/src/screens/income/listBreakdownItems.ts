import { paymentMethodLabels } from '@dog-walker/domain/income/paymentMethodLabels.ts';
import type { DateRange, IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate, formatDateRange } from '@dog-walker/domain/time/formatDate.ts';
import type { IncomeReport } from '../../data/income/incomeQueries.ts';

export type Breakdown = 'month' | 'client' | 'method';

export interface BreakdownItem {
  key: string;
  title: string;
  amountPence: number;
}

/** "May 2026", or "6–30 Apr 2026" for April, which two tax years share. */
function formatMonth(month: DateRange): string {
  const [year, monthNumber] = month.startDate.split('-');
  return monthNumber === '04' ? `${formatDateRange(month)} ${year}` : formatDate(month.startDate, 'monthYear');
}

export function listBreakdownItems(report: IncomeReport, breakdown: Breakdown, currentDate: IsoDate): BreakdownItem[] {
  switch (breakdown) {
    case 'month':
      return report.months
        .filter((month) => month.startDate <= currentDate || month.amountPence !== 0)
        .map((month) => ({ key: month.startDate, title: formatMonth(month), amountPence: month.amountPence }))
        .reverse();
    case 'client':
      return report.clientTotals.map(({ clientId, clientName, amountPence }) => ({
        key: clientId,
        title: clientName ?? 'Unknown client',
        amountPence,
      }));
    case 'method':
      return report.methodTotals.map(({ method, amountPence }) => ({
        key: method,
        title: paymentMethodLabels[method],
        amountPence,
      }));
  }
}
