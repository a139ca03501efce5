import { formatCount } from '@dog-walker/domain/text.ts';
import { countDaysBetween, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import Check from 'lucide-react-native/icons/check';
import type { InvoiceSummary } from '../../data/invoices/invoiceSummaries.ts';
import type { BadgeProps } from '../Badge.tsx';

const HALF_YEAR_DAYS = 182;
const NO_BREAK_SPACE = '\u00A0';

export function describeInvoiceState(
  { state, dueDate, sentAt, emailStatus }: InvoiceSummary,
  currentDate: IsoDate,
): BadgeProps {
  if (state === 'void') return { label: 'Void' };
  if (sentAt === null && emailStatus === 'failed') return { label: 'Email failed', tone: 'error' };
  switch (state) {
    case 'draft':
      return { label: emailStatus === 'queued' ? 'Sending' : 'Draft' };
    case 'sent':
      return { label: 'Sent', tone: 'warning' };
    case 'overdue':
      return { label: `${formatCount(countDaysBetween(dueDate, currentDate), 'day')} overdue`, tone: 'error' };
    case 'paid':
      return { label: 'Paid', tone: 'primary', icon: Check };
  }
}

/** "due 6 Jan", with the year once the date is more than half a year from `currentDate`. */
export function formatDueDate(dueDate: IsoDate, currentDate: IsoDate): string {
  const isNear = Math.abs(countDaysBetween(dueDate, currentDate)) <= HALF_YEAR_DAYS;
  return `due ${formatDate(dueDate, isNear ? 'dayMonth' : 'dayMonthYear')}`.replaceAll(' ', NO_BREAK_SPACE);
}
