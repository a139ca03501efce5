import { buildInvoiceStyles } from '@dog-walker/design/invoice/buildInvoiceStyles.ts';
import { radii, spacing } from '@dog-walker/design/tokens.ts';

export const PAY_PAGE_STYLES = `
${buildInvoiceStyles((role) => `var(--${role})`)}
.summary { display: grid; gap: ${spacing.lg}px; padding: ${spacing.xl}px; border-radius: ${radii.hero}px; background: var(--hero); color: var(--onHeroMuted) }
.summary h1 { font-size: 1.5rem; color: var(--onHero) }
.summary-amount { display: block; color: var(--onHero); font-size: 2.75rem; line-height: 1.15 }
.summary .overdue { color: var(--onHeroError); font-weight: 700 }
.summary .button { display: flex; justify-content: center; gap: ${spacing.sm}px; background: var(--accent); color: var(--onAccent); outline-color: var(--onHero) }
.summary .button svg { flex: none; width: 20px; height: 20px }
.invoice { padding: ${spacing.xxl}px; border: 1px solid var(--outline); border-radius: ${radii.card}px; background: var(--surface); font-size: .875rem }
@media (max-width: 560px) {
  main { padding-top: ${spacing.lg}px }
  .invoice { padding: ${spacing.lg}px }
  .invoice-header, .invoice-details { flex-wrap: wrap }
  .invoice-title { order: -1; display: flex; width: 100%; align-items: baseline; justify-content: space-between; gap: 1em }
  .invoice-issuer h2 { font-size: 1.25em }
  .invoice-recipient { flex-basis: 100% }
  .invoice-details { margin: 1.4em 0 1em }
  .invoice-rate { display: none }
}
@media (max-width: 359px) { .invoice-logo { display: none } .invoice table { font-size: .8125rem } }
@media print { .summary, .notice { display: none } }
`;
