import { radii, type ColorRole } from '../tokens.ts';

/** The styles of `renderInvoice`, sized relative to the font. `getColor` returns the CSS value of a colour role. */
export function buildInvoiceStyles(getColor: (role: ColorRole) => string): string {
  return `
.multiline { white-space: pre-line }
.single-line { white-space: nowrap }
.invoice h2 { margin-bottom: .15em; font: 700 1.7em/1.15 'Bricolage Grotesque', system-ui, sans-serif; color: ${getColor('text')} }
.invoice dt, .invoice th, .invoice-header, .bank-details p { color: ${getColor('textMuted')} }
.invoice-header { display: flex; gap: .9em }
.invoice-logo { flex: none; width: 3.5em; height: 3.5em; padding: .8em; border-radius: ${radii.field}px; background: ${getColor('hero')}; color: ${getColor('accent')} }
.invoice-issuer, .invoice-recipient { flex: 1; min-width: 0 }
.invoice-title { flex: none; text-align: right }
.invoice-details { display: flex; gap: 1em 2.4em; margin: 2em 0 1.6em }
.invoice table { width: 100%; border-collapse: collapse }
.invoice tr, .invoice-totals { break-inside: avoid }
.invoice th, .invoice td { padding: .52em 0; border-bottom: 1px solid ${getColor('outline')}; text-align: left; vertical-align: top }
.invoice .invoice-date { width: 22%; padding-right: 1em; white-space: nowrap }
.invoice .invoice-rate, .invoice .invoice-amount { width: 15%; padding-left: 1em; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
.invoice-totals { width: fit-content; min-width: 14em; margin-left: auto; padding-top: 1.2em; font-variant-numeric: tabular-nums }
.invoice-totals div { display: flex; align-items: baseline; justify-content: space-between; gap: 1em; padding: .12em 0; white-space: nowrap }
.invoice-due dd { font-size: 2.3em; font-weight: 700; font-variant-numeric: normal }
`;
}
