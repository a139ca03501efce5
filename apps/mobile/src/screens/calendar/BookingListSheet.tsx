import { formatCount } from '@dog-walker/domain/text.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge.tsx';
import { BookingListRow } from '../../components/bookings/BookingListRow.tsx';
import { getStatusBadge } from '../../components/bookings/describeBookings.ts';
import { Sheet } from '../../components/Sheet.tsx';
import { SheetRows } from '../../components/SheetRows.tsx';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';

interface Props {
  bookings: readonly BookingDetails[];
  currentTime: EpochMs;
  onSelect: (booking: BookingDetails) => void;
  onDismiss: () => void;
}

export function BookingListSheet({ bookings, currentTime, onSelect, onDismiss }: Props): ReactNode {
  return (
    <Sheet title={formatCount(bookings.length, 'booking')} onDismiss={onDismiss}>
      <SheetRows>
        {bookings.map((booking) => (
          <BookingListRow
            key={booking.id}
            booking={booking}
            trailing={<Badge {...getStatusBadge(booking, currentTime)} />}
            onPress={() => onSelect(booking)}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
