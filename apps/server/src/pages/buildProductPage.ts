import { html, type Html } from '@dog-walker/design/html.ts';
import { PRODUCT_NAME } from '@dog-walker/design/productName.ts';
import { spacing } from '@dog-walker/design/tokens.ts';
import type { Page } from './sendPage.ts';

const STYLES = `
header { padding: ${spacing.xxl}px 0 52px; background: var(--hero); color: var(--onHero) }
header p { max-width: 640px; margin: 0 auto; padding: 0 ${spacing.lg}px; font: 700 1.375rem/1.3 'Bricolage Grotesque', system-ui, sans-serif }
main { margin-top: -28px }
@media (min-width: 641px) { header { padding-bottom: ${spacing.xxl}px } main { margin-top: ${spacing.lg}px } }
`;

/** A page that belongs to the product and not to a walker. `styles` is trusted CSS. */
export function buildProductPage(heading: string, content: Html, styles: string): Page {
  return {
    title: `${heading} · ${PRODUCT_NAME}`,
    styles: STYLES + styles,
    body: html`<header><p>${PRODUCT_NAME}</p></header>
      <main>
        <h1>${heading}</h1>
        ${content}
      </main>`,
  };
}
