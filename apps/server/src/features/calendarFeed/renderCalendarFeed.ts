import { PRODUCT_NAME } from '@dog-walker/design/productName.ts';
import { getServiceName } from '@dog-walker/domain/availability/describeSlot.ts';
import type { Client } from '@dog-walker/domain/model/client.ts';
import { formatPhoneNumber } from '@dog-walker/domain/phoneNumber.ts';
import { isActiveBooking } from '@dog-walker/domain/schedule/groupBookings.ts';
import type { JoinedBooking } from '@dog-walker/domain/schedule/joinBookingDetails.ts';
import { formatAddressLine, joinNames } from '@dog-walker/domain/text.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { compact, memoize, sortBy } from 'es-toolkit';
import { ICalCalendar, type ICalEventData } from 'ical-generator';
import type { StoredSchedule } from '../autopilot/readSchedule.ts';

interface Revision {
  syncVersion: number;
  updatedAt: EpochMs;
}

const REFRESH_INTERVAL_S = 3600;
/** RFC 5545 allows no control character in a value, apart from a tab, and ical-generator escapes only line breaks. */
const FORBIDDEN_CHARACTER_PATTERN = /(?![\t\r\n])\p{Cc}/gu;

/** Returns a function that lists every row that can change a booking's event. Every segment of its series counts. */
function indexRevisions({
  series,
  ...otherRows
}: StoredSchedule['sourceRows']): (booking: JoinedBooking) => Revision[] {
  const segmentsByRootId = Map.groupBy(series, (segment) => segment.rootSeriesId);
  const rowsById = new Map<string | null, Revision>(
    Object.values(otherRows)
      .flat()
      .map((row) => [row.id, row]),
  );
  return ({ id, seriesId, clientId, priceListItemId, dogIds }) => [
    ...(segmentsByRootId.get(seriesId ?? '') ?? []),
    ...compact([id, clientId, priceListItemId, ...dogIds].map((rowId) => rowsById.get(rowId))),
  ];
}

/** Notes are left out like entry instructions, because a walker or a requester can type a door code into them. */
function describeClient({ name, phone, addressText }: Client): Pick<ICalEventData, 'location' | 'description'> {
  return {
    location: formatAddressLine(addressText) || null,
    description: compact([name, phone && formatPhoneNumber(phone)]).join('\n'),
  };
}

function buildEvent(booking: JoinedBooking, revisions: readonly Revision[]): ICalEventData {
  return {
    id: booking.id,
    // Every write takes the walker's next syncVersion, so the maximum rises with each change and never falls.
    sequence: Math.max(...revisions.map((revision) => revision.syncVersion)),
    stamp: new Date(Math.max(...revisions.map((revision) => revision.updatedAt))),
    start: new Date(booking.start),
    end: new Date(booking.end),
    summary: `${joinNames(booking.dogs.map((dog) => dog.name))} · ${getServiceName(booking.type, booking.priceListItem)}`,
  };
}

/** The same `schedule` always gives the same text, so that its hash can be the ETag. */
export function renderCalendarFeed(schedule: StoredSchedule): string {
  const listRevisions = indexRevisions(schedule.sourceRows);
  // Formatting a phone number takes longer than the rest of an event.
  const describeClientOnce = memoize(describeClient);
  const bookings = sortBy(schedule.bookings.filter(isActiveBooking), ['start', 'id']);
  // ical-generator does not escape `name`, so it must not contain user text.
  return new ICalCalendar({
    name: PRODUCT_NAME,
    prodId: { company: PRODUCT_NAME, product: 'Calendar feed' },
    ttl: REFRESH_INTERVAL_S,
    events: bookings.map((booking) => ({
      ...buildEvent(booking, listRevisions(booking)),
      ...describeClientOnce(booking.client),
    })),
  })
    .toString()
    .replace(FORBIDDEN_CHARACTER_PATTERN, ' ');
}
