import { buildInvoiceStyles } from '@dog-walker/design/invoice/buildInvoiceStyles.ts';
import { radii, spacing } from '@dog-walker/design/tokens.ts';

// The container queries are in em, so they match large text as well as a narrow phone.
export const PAY_PAGE_STYLES = `
${buildInvoiceStyles((role) => `var(--${role})`)}
.summary { display: grid; gap: ${spacing.lg}px; padding: ${spacing.xl}px; border-radius: ${radii.hero}px; background: var(--hero); color: var(--onHeroMuted) }
.summary h1 { font-size: 1.5rem; color: var(--onHero) }
.summary b { display: block; color: var(--onHero); font-size: 2rem; line-height: 1.15 }
.summary .summary-amount { font-size: min(2.75rem, 16vw) }
.summary .overdue { color: var(--onHeroError); font-weight: 700 }
.summary .button { display: flex; justify-content: center; gap: ${spacing.sm}px; background: var(--accent); color: var(--onAccent); outline-color: var(--onHero) }
.summary .button svg { flex: none; width: 20px; height: 20px }
.invoice { container-type: inline-size; padding: ${spacing.xxl}px; border: 1px solid var(--outline); border-radius: ${radii.card}px; background: var(--surface); font-size: .875rem }
@media (max-width: 560px) {
  main { padding-top: ${spacing.lg}px }
  .invoice { padding: ${spacing.lg}px }
  .invoice-header, .invoice-details { flex-wrap: wrap }
  .invoice-title { order: -1; display: flex; flex-wrap: wrap; width: 100%; align-items: baseline; justify-content: space-between; gap: 0 1em; text-align: left }
  .invoice-issuer h2 { font-size: 1.25em }
  .invoice-recipient { flex-basis: 100% }
  .invoice-details { margin: 1.4em 0 1em }
  .invoice-rate { display: none }
}
@container (width < 21em) { .invoice-logo { display: none } .invoice table { font-size: .8125rem } }
@container (width < 17em) {
  .invoice thead { display: none }
  .invoice tr { display: grid; grid-template-columns: 1fr auto; padding: .52em 0; border-bottom: 1px solid var(--outline) }
  .invoice tbody tr td { padding: 0; border: 0 }
  .invoice tr .invoice-date { grid-column: span 2; width: auto; color: var(--textMuted) }
  .invoice tr .invoice-amount { width: auto }
  .invoice-totals { width: auto; min-width: 0 }
  .invoice-totals div { flex-wrap: wrap; gap: 0 1em }
  .invoice-totals dd { margin-left: auto }
}
@media print { .summary, .notice { display: none } }
`;
