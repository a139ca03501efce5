import { compact } from 'es-toolkit';
import type { InvoiceLine } from '../model/billing.ts';
import { formatPence } from '../money.ts';
import { formatDuration } from '../schedule/describeSchedule.ts';
import { formatCount } from '../text.ts';
import { addDays, type IsoDate } from '../time/calendarDate.ts';
import { formatDateRange, formatShortDate } from '../time/formatDate.ts';

interface InvoiceLineText {
  dateText: string;
  /** The description, with the duration of a walk or the night count of a sit. */
  serviceText: string;
  /** Empty for a line that is not a visit. */
  rateText: string;
  /** For a layout without columns, below the description: "13–16 Jan · 3 nights at £35.00". */
  caption: string;
}

/** A date outside the year of `issueDate` includes its year. */
export function formatInvoiceLine(line: InvoiceLine, issueDate: IsoDate): InvoiceLineText {
  const { kind, description, serviceDate, quantity, amountPence, durationMin } = line;
  const rateText = formatPence(Math.round(amountPence / quantity));
  if (kind !== 'sit') {
    const dateText = formatShortDate(serviceDate, issueDate);
    // The name of a price list item can state the duration already: "30 min walk".
    const durationText =
      durationMin && !description.includes(formatDuration(durationMin)) ? formatDuration(durationMin) : null;
    return {
      dateText,
      serviceText: compact([description, durationText]).join(', '),
      rateText: kind === 'walk' ? rateText : '',
      caption: compact([dateText, durationText]).join(' · '),
    };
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
