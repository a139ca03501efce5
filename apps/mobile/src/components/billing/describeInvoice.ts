import { formatInvoiceState } from '@dog-walker/domain/billing/formatInvoiceState.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { countDaysBetween, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import Check from 'lucide-react-native/icons/check';
import type { InvoiceSummary } from '../../data/invoices/invoiceSummaries.ts';
import type { BadgeProps } from '../Badge.tsx';
import { preventLineBreaks } from './preventLineBreaks.ts';

const HALF_YEAR_DAYS = 182;

export function describeInvoiceState(
  invoice: InvoiceSummary & { writtenOffPence: number },
  currentDate: IsoDate,
): BadgeProps {
  const { state, dueDate, sentAt, emailStatus, writtenOffPence } = invoice;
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
      if (writtenOffPence > 0) return { label: formatInvoiceState(state, invoice) };
      return { label: 'Paid', tone: 'primary', icon: Check };
  }
}

/** "due 6 Jan", with the year when it is over half a year from `currentDate`. With nothing due, the issue date. */
export function formatInvoiceDate(
  { amountDuePence, issueDate, dueDate }: InvoiceSummary,
  currentDate: IsoDate,
): string {
  if (amountDuePence === 0) return preventLineBreaks(formatDate(issueDate, 'dayMonthYear'));
  const isNear = Math.abs(countDaysBetween(dueDate, currentDate)) <= HALF_YEAR_DAYS;
  return preventLineBreaks(`due ${formatDate(dueDate, isNear ? 'dayMonth' : 'dayMonthYear')}`);
}
