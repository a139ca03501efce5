import type { InvoiceLine } from '../model/billing.ts';
import { formatPence } from '../money.ts';
import { formatCount } from '../text.ts';
import { addDays, type IsoDate } from '../time/calendarDate.ts';
import { formatDateRange, formatShortDate } from '../time/formatDate.ts';

interface InvoiceLineText {
  dateText: string;
  /** "3 nights" for a sit, otherwise null. */
  quantityText: string | null;
  /** Empty for a line that is not a visit. */
  rateText: string;
  amountText: string;
}

/** A date outside the year of `issueDate` includes its year. */
export function formatInvoiceLine(line: InvoiceLine, issueDate: IsoDate): InvoiceLineText {
  const { kind, serviceDate, quantity, amountPence } = line;
  const amountText = formatPence(amountPence);
  if (kind !== 'sit') {
    const rateText = kind === 'walk' ? amountText : '';
    return { dateText: formatShortDate(serviceDate, issueDate), quantityText: null, rateText, amountText };
  }

  const endDate = addDays(serviceDate, quantity);
  const endYear = endDate.slice(0, 4);
  const rangeText = formatDateRange({ startDate: serviceDate, endDate });
  return {
    dateText: issueDate.startsWith(endYear) ? rangeText : `${rangeText} ${endYear}`,
    quantityText: formatCount(quantity, 'night'),
    rateText: formatPence(Math.round(amountPence / quantity)),
    amountText,
  };
}
