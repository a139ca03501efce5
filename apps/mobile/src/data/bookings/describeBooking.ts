import { joinNames } from '@dog-walker/domain/text.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import type { BookingDetails } from './bookingDetails.ts';

export function formatDogNames(dogs: readonly { name: string }[]): string {
  return joinNames(dogs.map((dog) => dog.name));
}

/** "Biscuit & Pepper, Wed 13 Jan". */
export function describeBooking(booking: BookingDetails): string {
  return `${formatDogNames(booking.dogs)}, ${formatDate(getLondonDate(booking.start), 'weekdayDayMonth')}`;
}
