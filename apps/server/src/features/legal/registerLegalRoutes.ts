import { html } from '@dog-walker/design/html.ts';
import { spacing } from '@dog-walker/design/tokens.ts';
import type { Server } from '../../http/Server.ts';
import { buildProductPage } from '../../pages/buildProductPage.ts';
import { sendPage, type Page } from '../../pages/sendPage.ts';
import { privacySections } from './privacySections.ts';
import { termsSections } from './termsSections.ts';

const STYLES = `
section { display: grid; gap: ${spacing.sm}px; margin-top: ${spacing.md}px; line-height: 1.5 }
h2 { font-size: 1.125rem }
`;

function buildLegalPage(title: string, paragraphsByHeading: Record<string, string[]>): Page {
  const sections = Object.entries(paragraphsByHeading).map(
    ([heading, paragraphs]) =>
      html`<section>
        <h2>${heading}</h2>
        ${paragraphs.map((text) => html`<p>${text}</p>`)}
      </section>`,
  );
  return { ...buildProductPage(title, html`${sections}`, STYLES), isIndexable: true };
}

export function registerLegalRoutes(server: Server): void {
  server.get('/terms', { schema: { summary: 'The terms of use' } }, (_request, reply) =>
    sendPage(reply, buildLegalPage('Terms of use', termsSections)),
  );
  server.get('/privacy', { schema: { summary: 'The privacy notice' } }, (_request, reply) =>
    sendPage(reply, buildLegalPage('Privacy', privacySections)),
  );
}
