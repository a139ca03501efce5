import { html, type Html } from '@dog-walker/design/html.ts';
import { creditCardIcon } from '@dog-walker/design/invoice/invoiceIcons.ts';
import { renderBankDetails, renderInvoice } from '@dog-walker/design/invoice/renderInvoice.ts';
import type { SettledInvoice } from '@dog-walker/domain/billing/settledInvoice.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { getFirstName } from '@dog-walker/domain/text.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import type { Page } from '../../../pages/sendPage.ts';
import { PAY_PAGE_STYLES } from './payPageStyles.ts';

export type CheckoutResult = 'completed' | 'cancelled' | 'failed';

interface PayPageContent {
  invoice: SettledInvoice;
  hasCardButton: boolean;
  checkoutResult: CheckoutResult | undefined;
  currentDate: IsoDate;
}

function renderOutcome(title: string, message: string): Html {
  return html`<div>
    <b>${title}</b>
    <p>${message}</p>
  </div>`;
}

function renderAmount(amountPence: number, caption: Html): Html {
  return html`<div><b class="summary-amount">${formatPence(amountPence)}</b>${caption}</div>`;
}

function renderStatus({ invoice, checkoutResult, currentDate }: PayPageContent): Html {
  const { voidedAt, amountDuePence, receivedPence, writtenOffPence, totalPence, dueDate } = invoice;
  if (voidedAt !== null) {
    return renderOutcome('Cancelled', 'There’s nothing to pay on this invoice. You may be sent a new one.');
  }
  if (writtenOffPence >= totalPence && receivedPence === 0) {
    return renderOutcome('Written off', 'There’s nothing to pay on this invoice.');
  }
  if (amountDuePence === 0) {
    return renderOutcome(writtenOffPence > 0 ? 'Settled' : 'Paid', 'Thank you. There’s nothing left to pay.');
  }
  if (checkoutResult === 'completed') return renderAmount(amountDuePence, html`<p>Being confirmed</p>`);

  const dueDateText = formatDate(dueDate, 'longDayMonthYear');
  const deadline =
    currentDate > dueDate
      ? html`<p class="overdue">Overdue. It was due on ${dueDateText}</p>`
      : html`<p>Due on ${dueDateText}</p>`;
  const progress =
    receivedPence > 0 && html`<p>${formatPence(receivedPence)} of ${formatPence(totalPence)} already paid</p>`;
  return renderAmount(amountDuePence, html`${deadline}${progress}`);
}

function renderCheckoutNotice(checkoutResult: CheckoutResult): Html {
  switch (checkoutResult) {
    case 'completed':
      return html`<p class="notice success" role="status">
        Thank you. We’re confirming your payment, so there’s no need to pay again.${' '}
        <a href="?checkout=completed">Check again</a>
      </p>`;
    case 'cancelled':
      return html`<p class="notice" role="status">Payment cancelled. Your card hasn’t been charged.</p>`;
    case 'failed':
      return html`<p class="notice error" role="alert">
        Card payments aren’t working just now, and you haven’t been charged. Please try again later.
      </p>`;
  }
}

// The action "?" is this page without its query.
function renderCardButton({ amountDuePence }: SettledInvoice): Html {
  return html`<form method="post" action="?">
    <button class="button">${creditCardIcon}Pay ${formatPence(amountDuePence)} by card</button>
  </form>`;
}

function renderAlternativeMethod({ invoice, hasCardButton }: PayPageContent): Html | null {
  const bankDetails = renderBankDetails(invoice);
  if (bankDetails) return html`<section class="card">${bankDetails}</section>`;
  return hasCardButton
    ? null
    : html`<p class="card">Please contact ${getFirstName(invoice.issuer.name)} to arrange payment.</p>`;
}

export function buildPayPage(content: PayPageContent): Page {
  const { invoice, hasCardButton, checkoutResult } = content;
  const isUnpaid = invoice.amountDuePence > 0;
  // A completed checkout can return before the provider's callback has arrived.
  const isAwaitingPayment = isUnpaid && checkoutResult !== 'completed';
  return {
    title: `Invoice ${invoice.number} from ${invoice.issuer.businessName}`,
    styles: PAY_PAGE_STYLES,
    body: html`<main>
      ${isUnpaid && checkoutResult && renderCheckoutNotice(checkoutResult)}
      <section class="summary">
        <div>
          <h1>${invoice.issuer.businessName}</h1>
          <p>Invoice <span class="single-line">${invoice.number}</span> for ${invoice.recipient.name}</p>
        </div>
        ${renderStatus(content)}${isAwaitingPayment && hasCardButton && renderCardButton(invoice)}
      </section>
      ${isAwaitingPayment && renderAlternativeMethod(content)}${renderInvoice(invoice)}
    </main>`,
  };
}
