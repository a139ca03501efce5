import { html, type Html } from '@dog-walker/design/html.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import type { Page } from '../../../pages/sendPage.ts';
import type { PageContext } from '../readPageContext.ts';
import { buildSitePage, getPickerUrl } from './buildSitePage.ts';
import { renderSitPicker } from './renderSitPicker.ts';
import { renderStateCard } from './renderStateCard.ts';
import { renderWalkPicker } from './renderWalkPicker.ts';

function renderServices(context: PageContext): Html {
  return html`<nav class="services" aria-label="Services">
    ${context.services.map(
      (service) =>
        html`<a
          href=${getPickerUrl({ ...context, service })}
          aria-current=${service.key === context.service.key ? 'true' : undefined}
        >
          ${service.name} <small>${formatPence(service.ratePence)}${service.type === 'sit' && '/night'}</small>
        </a>`,
    )}
  </nav>`;
}

const fullyBookedCard = renderStateCard({
  icon: 'calendar',
  title: 'Fully booked',
  message: 'There’s nothing free for this in the next 8 weeks. Spaces do open up, so check back soon.',
});

/** `requestedDate` is unvalidated input. A picker ignores a date that it does not offer. */
export function buildPickerPage(context: PageContext, requestedDate: string): Page {
  const picker =
    context.service.type === 'sit' ? renderSitPicker(context, requestedDate) : renderWalkPicker(context, requestedDate);
  return buildSitePage(context, {
    title: `Book a ${context.service.type}`,
    isIndexable: true,
    styles: picker?.styles,
    content: html`${renderServices(context)}${picker?.content ?? fullyBookedCard}`,
  });
}
