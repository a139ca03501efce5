import { html } from '@dog-walker/design/html.ts';
import { describeSlot } from '@dog-walker/domain/availability/describeSlot.ts';
import type { Booking, Requester } from '@dog-walker/domain/model/schedule.ts';
import { isActiveBooking } from '@dog-walker/domain/schedule/groupBookings.ts';
import { getFirstName, joinNames } from '@dog-walker/domain/text.ts';
import type { Page } from '../../../pages/sendPage.ts';
import type { Site } from '../findSite.ts';
import { buildSitePage } from './buildSitePage.ts';
import { renderStateCard, type StateCard } from './renderStateCard.ts';

function describeState({ walker }: Site, booking: Booking, { email }: Requester): StateCard {
  const walkerName = getFirstName(walker.name);
  if (booking.requestState === 'pending') {
    return {
      icon: 'check',
      title: 'Request sent',
      message: `It isn’t booked until ${walkerName} accepts. We’ll email the answer to ${email}.`,
    };
  }
  if (isActiveBooking(booking)) {
    return { icon: 'check', title: 'You’re booked in', message: `${walkerName} has accepted your request.` };
  }
  return {
    icon: 'calendar',
    title: 'Not going ahead',
    message: `This ${booking.type} isn’t booked. You’re welcome to ask for another time.`,
  };
}

/** The page after a submission. Opened again later, it shows the answer. */
export function buildSentPage(site: Site, booking: Booking, requester: Requester): Page {
  const state = describeState(site, booking, requester);
  return buildSitePage(site, {
    title: state.title,
    content: html`
      ${renderStateCard(state)}
      <div class="summary">
        <div>
          <small>A ${booking.type} for</small>
          <h2>${joinNames(requester.dogNames)}</h2>
          <b>${describeSlot(booking)}</b>
        </div>
      </div>
      <div class="actions"><a class="button tonal" href=${site.path}>Ask for another time</a></div>
    `,
  });
}
