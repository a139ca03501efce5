import { html, type Html } from '@dog-walker/design/html.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import type { Page } from '../../../pages/sendPage.ts';
import type { Site } from '../findSite.ts';
import type { PageContext } from '../readPageContext.ts';
import { SITE_STYLES } from './siteStyles.ts';

interface SitePage extends Pick<Page, 'title' | 'styles' | 'isIndexable'> {
  content: Html;
  /** On a phone, reduces the masthead to the business name. */
  isCompact?: boolean;
}

export const noAccountCaption: Html = html`<p class="caption">No account needed. You’ll get an answer by email.</p>`;

/** The fragment keeps the picker in view on a small screen, where each choice loads a page. */
export function getPickerUrl({ path, service }: Pick<PageContext, 'path' | 'service'>, date?: IsoDate): string {
  return `${path}?${new URLSearchParams({ service: service.key, ...(date && { date }) }).toString()}#book`;
}

export function buildSitePage(
  { walker }: Site,
  { title, content, styles = '', isCompact, isIndexable }: SitePage,
): Page {
  const introduction = walker.bookingPageIntroduction || 'See when I’m free and ask for a time that suits you.';
  return {
    title: `${title} · ${walker.businessName}`,
    isIndexable,
    styles: SITE_STYLES + styles,
    head: html`
      <meta name="description" content=${introduction} />
      <meta property="og:title" content=${walker.businessName} />
      <meta property="og:description" content=${introduction} />
    `,
    body: html`
      <header class=${isCompact ? 'masthead compact' : 'masthead'}>
        <img class="banner" src="/assets/illustration.svg" alt="" />
        <div class="introduction">
          <h1>${walker.businessName}</h1>
          <p class="muted">${introduction}</p>
          ${walker.boardingLicenceNumber && html`<p class="licence">Boarding licence ${walker.boardingLicenceNumber}</p>`}
        </div>
      </header>
      <main id="book">${content}</main>
    `,
  };
}
