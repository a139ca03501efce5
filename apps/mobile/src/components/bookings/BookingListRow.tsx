import type { ReactNode } from 'react';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { HouseholdAvatar } from '../dogs/HouseholdAvatar.tsx';
import { ListRow } from '../ListRow.tsx';
import { formatBookingTime, getBookingTitle } from './describeBookings.ts';

interface Props {
  booking: BookingDetails;
  /** By default the start date and time. */
  subtitle?: string;
  trailing?: ReactNode;
  action?: ReactNode;
  onPress?: () => void;
}

/** A booking in a list that spans several days. */
export function BookingListRow({ booking, subtitle, ...rowProps }: Props): ReactNode {
  const startText = formatBookingTime(booking.start);
  return (
    <ListRow
      title={getBookingTitle(booking)}
      subtitle={subtitle ?? (booking.type === 'sit' ? `Sit from ${startText}` : startText)}
      leading={<HouseholdAvatar dogs={booking.dogs} />}
      {...rowProps}
    />
  );
}
