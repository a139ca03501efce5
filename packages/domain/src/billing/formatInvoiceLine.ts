import type { InvoiceLine } from '../model/billing.ts';
import { formatPence } from '../money.ts';
import { formatCount } from '../text.ts';
import { addDays, type IsoDate } from '../time/calendarDate.ts';
import { formatDateRange, formatShortDate } from '../time/formatDate.ts';

interface InvoiceLineText {
  dateText: string;
  /** The description, and the night count of a sit. */
  serviceText: string;
  /** Empty for a line that is not a visit. */
  rateText: string;
  /** For a layout without columns, below the description: "13–16 Jan · 3 nights at £35.00". */
  caption: string;
}

/** A date outside the year of `issueDate` includes its year. */
export function formatInvoiceLine(line: InvoiceLine, issueDate: IsoDate): InvoiceLineText {
  const { kind, description, serviceDate, quantity, amountPence } = line;
  const rateText = formatPence(Math.round(amountPence / quantity));
  if (kind !== 'sit') {
    const dateText = formatShortDate(serviceDate, issueDate);
    return { dateText, serviceText: description, rateText: kind === 'walk' ? rateText : '', caption: dateText };
  }

  const endDate = addDays(serviceDate, quantity);
  const endYear = endDate.slice(0, 4);
  const rangeText = formatDateRange({ startDate: serviceDate, endDate });
  const dateText = issueDate.startsWith(endYear) ? rangeText : `${rangeText} ${endYear}`;
  const nightsText = formatCount(quantity, 'night');
  return {
    dateText,
    serviceText: `${description}, ${nightsText}`,
    rateText,
    caption: `${dateText} · ${nightsText} at ${rateText}`,
  };
}
