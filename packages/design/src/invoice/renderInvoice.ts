import { formatInvoiceLine } from '@dog-walker/domain/billing/formatInvoiceLine.ts';
import { listSubtotalRows, type SettledInvoice } from '@dog-walker/domain/billing/settledInvoice.ts';
import type { Invoice, InvoiceLine } from '@dog-walker/domain/model/billing.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { formatPhoneNumber } from '@dog-walker/domain/phoneNumber.ts';
import { formatAddressLine } from '@dog-walker/domain/text.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { html, type Html } from '../html.ts';
import { pawPrintIcon } from './invoiceIcons.ts';

function renderHeader({ issuer, number, voidedAt }: Invoice): Html {
  const { name, businessName, addressText, phone, email } = issuer;
  return html`<div class="invoice-header">
    <div class="invoice-logo">${pawPrintIcon}</div>
    <div class="invoice-issuer">
      <h2>${businessName}</h2>
      ${name !== businessName && html`<p>${name} trading as ${businessName}</p>`}
      <p>${formatAddressLine(addressText)}</p>
      <p>${phone ? `${formatPhoneNumber(phone)} · ${email}` : email}</p>
    </div>
    <div class="invoice-title">
      <h2>${voidedAt === null ? 'Invoice' : 'Void invoice'}</h2>
      <p>${number}</p>
    </div>
  </div>`;
}

function renderRecipientAndDates({ recipient, issueDate, dueDate }: Invoice): Html {
  return html`<dl class="invoice-details">
    <div class="invoice-recipient">
      <dt>Billed to</dt>
      <dd><b>${recipient.name}</b></dd>
      <dd class="multiline">${recipient.addressText}</dd>
    </div>
    <div>
      <dt>Issued</dt>
      <dd><b>${formatDate(issueDate, 'longDayMonthYear')}</b></dd>
    </div>
    <div>
      <dt>Due</dt>
      <dd><b>${formatDate(dueDate, 'longDayMonthYear')}</b></dd>
    </div>
  </dl>`;
}

function renderLine(line: InvoiceLine, issueDate: IsoDate): Html {
  const { dateText, serviceText, rateText } = formatInvoiceLine(line, issueDate);
  return html`<tr>
    <td class="invoice-date">${dateText}</td>
    <td>${serviceText}</td>
    <td class="invoice-rate">${rateText}</td>
    <td class="invoice-amount">${formatPence(line.amountPence)}</td>
  </tr>`;
}

function renderTotals(invoice: SettledInvoice): Html {
  return html`<dl class="invoice-totals">
    ${listSubtotalRows(invoice).map(
      (row) =>
        html`<div>
          <dt>${row.label}</dt>
          <dd>${formatPence(row.amountPence)}</dd>
        </div>`,
    )}
    <div class="invoice-due">
      <dt>Total due</dt>
      <dd>${formatPence(invoice.amountDuePence)}</dd>
    </div>
  </dl>`;
}

/** The parties, lines and totals, for the PDF and the pay page. It needs `buildInvoiceStyles`. */
export function renderInvoice(invoice: SettledInvoice): Html {
  return html`<article class="invoice">
    ${renderHeader(invoice)}${renderRecipientAndDates(invoice)}
    <table>
      <thead>
        <tr>
          <th class="invoice-date">Date</th>
          <th>Service</th>
          <th class="invoice-rate">Rate</th>
          <th class="invoice-amount">Amount</th>
        </tr>
      </thead>
      <tbody>
        ${invoice.lines.map((line) => renderLine(line, invoice.issueDate))}
      </tbody>
    </table>
    ${renderTotals(invoice)}
  </article>`;
}

/** Null when the walker has given no bank details. */
export function renderBankDetails({ issuer, number }: Invoice): Html | null {
  if (issuer.bankText === '') return null;
  return html`<div class="bank-details">
    <b>Pay by bank transfer</b>
    <p class="multiline">${issuer.bankText}</p>
    <p>Reference: <span class="single-line">${number}</span></p>
  </div>`;
}
