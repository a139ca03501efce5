import { html } from '@dog-walker/design/html.ts';
import { PRODUCT_NAME } from '@dog-walker/design/productName.ts';
import { spacing } from '@dog-walker/design/tokens.ts';
import type { Server } from '../../http/Server.ts';
import { sendPage, type Page } from '../../pages/sendPage.ts';
import { privacySections } from './privacySections.ts';
import { termsSections } from './termsSections.ts';

const STYLES = `
section { display: grid; gap: ${spacing.sm}px; margin-top: ${spacing.md}px; line-height: 1.5 }
h2 { font-size: 1.125rem }
`;

function buildLegalPage(title: string, paragraphsByHeading: Record<string, string[]>): Page {
  return {
    title: `${title} · ${PRODUCT_NAME}`,
    isIndexable: true,
    styles: STYLES,
    body: html`<main>
      <p class="muted">${PRODUCT_NAME}</p>
      <h1>${title}</h1>
      ${Object.entries(paragraphsByHeading).map(
        ([heading, paragraphs]) =>
          html`<section>
            <h2>${heading}</h2>
            ${paragraphs.map((text) => html`<p>${text}</p>`)}
          </section>`,
      )}
    </main>`,
  };
}

export function registerLegalRoutes(server: Server): void {
  server.get('/terms', { schema: { summary: 'The terms of use' } }, (_request, reply) =>
    sendPage(reply, buildLegalPage('Terms of use', termsSections)),
  );
  server.get('/privacy', { schema: { summary: 'The privacy notice' } }, (_request, reply) =>
    sendPage(reply, buildLegalPage('Privacy', privacySections)),
  );
}
