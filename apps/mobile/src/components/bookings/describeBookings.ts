import type { Dog } from '@dog-walker/domain/model/client.ts';
import { countNights } from '@dog-walker/domain/schedule/countNights.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { isActiveBooking } from '@dog-walker/domain/schedule/groupBookings.ts';
import { countDaysBetween, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getDurationMin, getLondonDate, getLondonTime, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { uniqBy } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import type { BadgeProps } from '../Badge.tsx';

export interface TimeLabels {
  primary: string;
  secondary: string;
}

/** "Biscuit & Pepper", or "Fig · Pop-in" for a service that is not a walk. */
export function getBookingTitle({ dogs, priceListItem }: BookingDetails): string {
  return priceListItem?.isTracked === false ? `${formatDogNames(dogs)} · ${priceListItem.name}` : formatDogNames(dogs);
}

/** "Wed 13 Jan, 11:00". */
export function formatBookingTime(instant: EpochMs): string {
  return `${formatDate(getLondonDate(instant), 'weekdayDayMonth')}, ${getLondonTime(instant)}`;
}

/** The dogs of the active `bookings`, or of all of them when none is active. */
export function listGroupDogs(bookings: readonly BookingDetails[]): Dog[] {
  const countedBookings = bookings.some(isActiveBooking) ? bookings.filter(isActiveBooking) : bookings;
  return uniqBy(
    countedBookings.flatMap((booking) => booking.dogs),
    (dog) => dog.id,
  );
}

/** How `booking` reads in the time column of the list for `date`. */
export function getTimeLabels(booking: BookingDetails, date: IsoDate): TimeLabels {
  const startTime = getLondonTime(booking.start);
  if (booking.type === 'walk') return { primary: startTime, secondary: formatDuration(getDurationMin(booking)) };
  if (getLondonDate(booking.start) === date) return { primary: startTime, secondary: 'arrives' };
  if (getLondonDate(booking.end) === date) return { primary: getLondonTime(booking.end), secondary: 'leaves' };
  return { primary: 'Sit', secondary: 'all day' };
}

function getSitLabel(sit: BookingDetails, currentDate: IsoDate): string {
  const nightNumber = countDaysBetween(getLondonDate(sit.start), currentDate) + 1;
  if (nightNumber < 1) return 'Sit';
  return currentDate === getLondonDate(sit.end) ? 'Going home' : `Night ${nightNumber} of ${countNights(sit)}`;
}

export function getStatusBadge(booking: BookingDetails, currentTime: EpochMs): BadgeProps {
  if (booking.status === 'completed') return { label: 'Done', tone: 'primary', icon: Check };
  if (booking.status === 'skipped') return { label: 'Skipped' };
  if (booking.status === 'cancelled') return { label: 'Cancelled' };
  if (booking.end <= currentTime) return { label: 'Not logged', tone: 'warning' };
  if (booking.type === 'sit') {
    return { label: getSitLabel(booking, getLondonDate(currentTime)), tone: 'sit', icon: Moon };
  }
  return { label: 'Booked' };
}
