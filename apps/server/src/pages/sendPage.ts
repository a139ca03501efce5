import { html, renderDocument, type Html } from '@dog-walker/design/html.ts';
import type { FastifyReply } from 'fastify';
import { BASE_STYLES } from './baseStyles.ts';

export interface Page {
  title: string;
  body: Html;
  /** Trusted CSS, added after the base styles. It must contain no user text. */
  styles?: string;
  /** Further elements of the head, such as those of a link preview. */
  head?: Html;
  /** False by default, because most public URLs contain a secret token. */
  isIndexable?: boolean;
}

export const illustrationBanner: Html = html`<header>
  <img class="banner" src="/assets/illustration.svg" alt="" />
</header>`;

export function sendPage(reply: FastifyReply, { title, body, styles = '', head, isIndexable }: Page): FastifyReply {
  if (!isIndexable) reply.header('x-robots-tag', 'noindex');
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(
      renderDocument(html`
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          <link rel="icon" href="/assets/illustration.svg" />
          ${head}
          <style dangerouslySetInnerHTML=${{ __html: BASE_STYLES + styles }}></style>
        </head>
        <body>
          ${body}
        </body>
      `),
    );
}

/** A page that only explains a state, such as an unknown link. */
export function buildMessagePage(title: string, message: string): Page {
  return {
    title,
    body: html`${illustrationBanner}
      <main>
        <h1>${title}</h1>
        <p class="muted">${message}</p>
      </main>`,
  };
}
