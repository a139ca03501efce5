import { compact } from 'es-toolkit';
import { formatPence } from '../money.ts';
import { getFirstName } from '../text.ts';
import type { IsoDate } from '../time/calendarDate.ts';
import { formatDate } from '../time/formatDate.ts';
import type { SettledInvoice } from './settledInvoice.ts';

export type MessagePurpose = 'invoice' | 'reminder';

interface InvoiceMessage {
  subject: string;
  greeting: string;
  /** The total, the amount due and the due date. */
  summary: string;
  /** The complete message as plain text. */
  text: string;
}

function buildSummary(invoice: SettledInvoice, purpose: MessagePurpose, currentDate: IsoDate): string {
  const { number, totalPence, amountDuePence, dueDate } = invoice;
  const dueDateText = formatDate(dueDate, 'longDayMonthYear');
  if (purpose === 'reminder') {
    const verb = currentDate > dueDate ? 'was' : 'is';
    return `Just a reminder that ${formatPence(amountDuePence)} is still to pay on invoice ${number}, which ${verb} due on ${dueDateText}.`;
  }

  const introduction = `Here’s invoice ${number} for ${formatPence(totalPence)}`;
  if (amountDuePence === 0) return `${introduction}. It’s already settled, so there’s nothing to pay.`;
  if (amountDuePence === totalPence) return `${introduction}, due on ${dueDateText}.`;
  return `${introduction}. The amount to pay is ${formatPence(amountDuePence)}, due on ${dueDateText}.`;
}

/** The wording of an invoice or a reminder, for WhatsApp, the mail composer and the server's emails. */
export function buildInvoiceMessage(
  invoice: SettledInvoice,
  purpose: MessagePurpose,
  currentDate: IsoDate,
): InvoiceMessage {
  const { number, issuer, recipient, payLinkUrl } = invoice;
  const isPayable = invoice.amountDuePence > 0;
  const greeting = `Hi ${getFirstName(recipient.name)},`;
  const summary = buildSummary(invoice, purpose, currentDate);
  const paragraphs = compact([
    greeting,
    summary,
    payLinkUrl && `${isPayable ? 'View and pay' : 'View it online'}: ${payLinkUrl}`,
    isPayable && issuer.bankText && `Bank transfer:\n${issuer.bankText}\nReference: ${number}`,
    `Thank you,\n${issuer.name}\n${issuer.businessName}`,
  ]);
  return {
    subject: `${purpose === 'reminder' ? 'Reminder: invoice' : 'Invoice'} ${number} from ${issuer.businessName}`,
    greeting,
    summary,
    text: paragraphs.join('\n\n'),
  };
}
