import type { SettledInvoice } from '@dog-walker/domain/billing/settledInvoice.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { joinNames } from '@dog-walker/domain/text.ts';
import { html, renderDocument, type Html } from '../html.ts';
import { colorsByScheme, radii } from '../tokens.ts';
import { buildInvoiceStyles } from './buildInvoiceStyles.ts';
import { creditCardIcon } from './invoiceIcons.ts';
import { renderBankDetails, renderInvoice } from './renderInvoice.ts';

/** A4 in points. */
export const INVOICE_PAGE = { widthPt: 595, heightPt: 842, marginPt: 48 };

const colors = colorsByScheme.light;

// The minimum height puts the payment panel of a short invoice at the foot of its page.
const STYLES = `
@page { size: A4; margin: ${INVOICE_PAGE.marginPt}pt; @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 500 12px Figtree, system-ui, sans-serif; color: ${colors.textMuted} } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
html { color-scheme: only light; background: ${colors.surface} }
body { color: ${colors.text}; font: 500 13px/1.4 Figtree, system-ui, sans-serif; overflow-wrap: anywhere }
${buildInvoiceStyles((role) => colors[role])}
.invoice { min-height: 760px }
footer { padding-top: 20px; break-inside: avoid }
.payment { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 12px 24px; margin-bottom: 16px; padding: 20px; border-radius: ${radii.card}px; background: ${colors.background} }
.bank-details { flex: 1 }
.pay-button { display: flex; align-items: center; gap: 8px; padding: 12px 20px; border-radius: ${radii.field}px; background: ${colors.primary}; color: ${colors.onPrimary}; font-weight: 700; text-decoration: none }
.pay-button svg { width: 18px; height: 18px }
.pay-link { width: 100%; color: ${colors.textMuted}; font-size: 12px; text-decoration: none }
.sign-off { color: ${colors.textMuted} }
`;

/** The URL is printed as text too, because a PDF made on a phone can lose its link annotations. */
function renderPaymentPanel(invoice: SettledInvoice, isPayableByCard: boolean): Html | null {
  const { payLinkUrl, amountDuePence, issuer } = invoice;
  if (amountDuePence === 0 || (payLinkUrl === null && issuer.bankText === '')) return null;
  const buttonLabel = `Pay ${formatPence(amountDuePence)} by card`;
  return html`<div class="payment">
    ${renderBankDetails(invoice)}
    ${payLinkUrl && isPayableByCard && html`<a class="pay-button" href=${payLinkUrl}>${creditCardIcon}${buttonLabel}</a>`}
    ${payLinkUrl && html`<a class="pay-link" href=${payLinkUrl}>View online: ${payLinkUrl}</a>`}
  </div>`;
}

function formatSignOff({ issuer, recipient: { dogNames } }: SettledInvoice): string {
  return dogNames.length > 0
    ? `Thank you for trusting us with ${joinNames(dogNames)}.`
    : `Thank you for choosing ${issuer.businessName}.`;
}

/** The self-contained HTML that the phone prints to an A4 PDF. */
export function renderInvoiceDocument(invoice: SettledInvoice, isPayableByCard: boolean): string {
  return renderDocument(html`
    <head>
      <meta charset="utf-8" />
      <title>Invoice ${invoice.number}</title>
      <style dangerouslySetInnerHTML=${{ __html: STYLES }}></style>
    </head>
    <body>
      ${renderInvoice(invoice)}
      <footer>
        ${renderPaymentPanel(invoice, isPayableByCard)}
        <p class="sign-off">${formatSignOff(invoice)}</p>
      </footer>
    </body>
  `);
}
