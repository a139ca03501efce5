import { html, type Html } from '@dog-walker/design/html.ts';
import { colorsByScheme, radii, spacing } from '@dog-walker/design/tokens.ts';
import { buildInvoiceMessage, type MessagePurpose } from '@dog-walker/domain/billing/buildInvoiceMessage.ts';
import { formatInvoiceLine } from '@dog-walker/domain/billing/formatInvoiceLine.ts';
import { listSubtotalRows, type SettledInvoice } from '@dog-walker/domain/billing/settledInvoice.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { formatPhoneNumber } from '@dog-walker/domain/phoneNumber.ts';
import { formatAddressLine } from '@dog-walker/domain/text.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { compact } from 'es-toolkit';
import type { Email } from '../../../adapters/Mailer.ts';
import { renderEmailHtml } from '../../../email/renderEmailHtml.ts';
import type { InvoiceContext } from '../findInvoiceContext.ts';

const colors = colorsByScheme.light;
const CELL_STYLE = `padding:${spacing.sm}px 0;border-top:1px solid ${colors.outline};vertical-align:top;font-size:15px;line-height:20px`;

const styles = {
  button: `display:block;padding:14px;border-radius:${radii.button}px;background:${colors.primary};color:${colors.onPrimary};font-weight:700;text-align:center;text-decoration:none`,
  table: `width:100%;margin:${spacing.sm}px 0;border-collapse:collapse`,
  amount: `${CELL_STYLE};padding-left:${spacing.md}px;text-align:right;white-space:nowrap`,
  caption: `color:${colors.textMuted};font-size:13px;line-height:18px`,
  panel: `padding:${spacing.lg}px;border-radius:${radii.field}px;background:${colors.background};font-size:15px;line-height:22px`,
};

interface ItemRow {
  label: string;
  caption?: string;
  amountPence: number;
}

function listItemRows(invoice: SettledInvoice): ItemRow[] {
  const lineRows = invoice.lines.map((line) => ({
    label: line.description,
    caption: formatInvoiceLine(line, invoice.issueDate).caption,
    amountPence: line.amountPence,
  }));
  return [...lineRows, ...listSubtotalRows(invoice)];
}

function renderItemRow({ label, caption, amountPence }: ItemRow): Html {
  return html`<tr>
    <td style=${CELL_STYLE}>${label}${caption && html`<div style=${styles.caption}>${caption}</div>`}</td>
    <td style=${styles.amount}>${formatPence(amountPence)}</td>
  </tr>`;
}

function describeRecipient({ recipient, issueDate }: SettledInvoice): string {
  const addressee = compact([recipient.name, formatAddressLine(recipient.addressText)]).join(', ');
  return `Issued on ${formatDate(issueDate, 'longDayMonthYear')} to ${addressee}`;
}

function describeIssuer({ issuer }: SettledInvoice): string {
  const { name, businessName, addressText, phone, email } = issuer;
  return compact([name, businessName, formatAddressLine(addressText), phone && formatPhoneNumber(phone), email]).join(
    ' · ',
  );
}

function renderItems(invoice: SettledInvoice): Html {
  return html`<p style=${styles.caption}>${describeRecipient(invoice)}</p>
    <table style=${styles.table}>
      ${listItemRows(invoice).map(renderItemRow)}
      <tr>
        <td style=${CELL_STYLE}><b>Total due</b></td>
        <td style=${styles.amount}><b>${formatPence(invoice.amountDuePence)}</b></td>
      </tr>
    </table>`;
}

function formatItems(invoice: SettledInvoice): string {
  const rows = listItemRows(invoice).map(({ label, caption, amountPence }) =>
    compact([caption, label, formatPence(amountPence)]).join('  '),
  );
  return [describeRecipient(invoice), ...rows, `Total due  ${formatPence(invoice.amountDuePence)}`].join('\n');
}

/** Renders `text` without a line break inside `invoiceNumber`, which it contains once. */
function renderWithUnbrokenNumber(text: string, invoiceNumber: string): Html {
  const startIndex = text.indexOf(invoiceNumber);
  const number = html`<span style="white-space:nowrap">${invoiceNumber}</span>`;
  return html`${text.slice(0, startIndex)}${number}${text.slice(startIndex + invoiceNumber.length)}`;
}

function renderBankPanel({ issuer, number, amountDuePence }: SettledInvoice): Html | null {
  if (amountDuePence === 0 || issuer.bankText === '') return null;
  const lines = [...issuer.bankText.split('\n'), renderWithUnbrokenNumber(`Reference: ${number}`, number)];
  return html`<div style=${styles.panel}>
    <b>Pay by bank transfer</b>${lines.map((line) => html`<div>${line}</div>`)}
  </div>`;
}

/** An itemised invoice or reminder in the walker's name. Replies go to the walker. */
export function buildInvoiceEmail(
  context: InvoiceContext,
  purpose: MessagePurpose,
  currentDate: IsoDate,
): Omit<Email, 'to'> {
  const { invoice, walker, isPayableByCard } = context;
  const { amountDuePence, issuer, number } = invoice;
  const { subject, greeting, summary, text } = buildInvoiceMessage(invoice, purpose, currentDate);
  const buttonLabel = isPayableByCard ? `Pay ${formatPence(amountDuePence)} by card` : 'View invoice';
  const reminderNote = purpose === 'reminder' && ' If you’ve just paid, thank you, and please ignore this.';
  return {
    fromName: issuer.businessName,
    replyTo: walker.email,
    subject,
    text: [text, formatItems(invoice), describeIssuer(invoice)].join('\n\n'),
    html: renderEmailHtml({
      senderName: issuer.businessName,
      heading: purpose === 'reminder' ? 'Payment reminder' : 'Your invoice',
      body: html`<p>${greeting}</p>
        <p>${renderWithUnbrokenNumber(summary, number)}${reminderNote}</p>
        <a href=${invoice.payLinkUrl} style=${styles.button}>${buttonLabel}</a>
        ${renderItems(invoice)}${renderBankPanel(invoice)}
        <p style="margin-bottom:0">Thank you,<br />${issuer.name}</p>`,
      footer: describeIssuer(invoice),
    }),
  };
}
