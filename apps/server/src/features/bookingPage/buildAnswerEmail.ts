import { html } from '@dog-walker/design/html.ts';
import { PRODUCT_NAME } from '@dog-walker/design/productName.ts';
import { colorsByScheme, radii, spacing } from '@dog-walker/design/tokens.ts';
import { getBookingPagePath } from '@dog-walker/domain/api/bookingSlug.ts';
import { describeSlot } from '@dog-walker/domain/availability/describeSlot.ts';
import type { Booking, Requester } from '@dog-walker/domain/model/schedule.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { formatPhoneNumber } from '@dog-walker/domain/phoneNumber.ts';
import { isActiveBooking } from '@dog-walker/domain/schedule/groupBookings.ts';
import { getFirstName, joinNames } from '@dog-walker/domain/text.ts';
import { compact } from 'es-toolkit';
import type { Email } from '../../adapters/Mailer.ts';
import { renderEmailHtml } from '../../email/renderEmailHtml.ts';

interface Answer {
  walker: Walker;
  booking: Booking;
  requester: Requester;
}

const colors = colorsByScheme.light;
const SLOT_STYLE = `padding:${spacing.lg}px;border-radius:${radii.field}px;font-size:16px;font-weight:700`;
const ACCEPTED_STYLE = `${SLOT_STYLE};background:${colors.primaryContainer};color:${colors.primary}`;
const DECLINED_STYLE = `${SLOT_STYLE};background:${colors.surfaceVariant};color:${colors.textMuted}`;
const LINK_STYLE = `color:${colors.primary};font-weight:700`;

export function buildAnswerEmail({ walker, booking, requester }: Answer, publicUrl: string): Email {
  // An acceptance made offline can reach the server together with its cancellation.
  const isBooked = isActiveBooking(booking);
  const walkerName = getFirstName(walker.name);
  const service = `${booking.type} for ${joinNames(requester.dogNames)}`;
  const heading = isBooked ? `Your ${booking.type} is booked` : `Sorry, this ${booking.type} isn’t possible`;
  const answer = `Hi ${getFirstName(requester.name)}, ${walkerName} ${isBooked ? 'has confirmed' : 'can’t do'} the ${service}.`;
  const slot = describeSlot(booking);
  const phoneClause = isBooked && walker.phone ? ` or call ${formatPhoneNumber(walker.phone)}` : '';
  const contact = `Any questions? Reply to this email${phoneClause}.`;
  const pageUrl = !isBooked && walker.bookingSlug ? publicUrl + getBookingPagePath(walker.bookingSlug) : null;

  return {
    to: requester.email,
    fromName: walker.businessName,
    replyTo: walker.email,
    messageId: `<${booking.id}.${booking.requestState}@${new URL(publicUrl).hostname}>`,
    subject: `${heading}: ${slot}`,
    text: compact([answer, slot, pageUrl && `See other times: ${pageUrl}`, contact]).join('\n\n'),
    html: renderEmailHtml({
      senderName: walker.businessName,
      heading,
      body: html`
        <p>${answer}</p>
        <p style=${isBooked ? ACCEPTED_STYLE : DECLINED_STYLE}>${slot}</p>
        ${pageUrl && html`<p><a href=${pageUrl} style=${LINK_STYLE}>See other times</a></p>`}
        <div>${contact}</div>
      `,
      footer: `Sent by ${PRODUCT_NAME} because this address was entered on the booking page of ${walker.businessName}.`,
    }),
  };
}
