import { groupBookings, isActiveBooking } from '@dog-walker/domain/schedule/groupBookings.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonDate, getLondonTime, type EpochMs, type TimeOfDay } from '@dog-walker/domain/time/londonTime.ts';
import { maxBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge.tsx';
import { BookingListRow } from '../../components/bookings/BookingListRow.tsx';
import { formatBookingTime, getStatusBadge } from '../../components/bookings/describeBookings.ts';
import { Button } from '../../components/Button.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { SheetRows } from '../../components/SheetRows.tsx';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';

interface Props {
  bookings: readonly BookingDetails[];
  currentTime: EpochMs;
  onSelect: (booking: BookingDetails) => void;
  onBookTime: (slot: { date: IsoDate; time: TimeOfDay }) => void;
  onDismiss: () => void;
}

export function BookingListSheet({ bookings, currentTime, onSelect, onBookTime, onDismiss }: Props): ReactNode {
  const groups = bookings.every(isActiveBooking) ? groupBookings(bookings) : [];
  const group = maxBy(groups, (candidate) => candidate.bookings.length);
  const isOneGroup = group !== undefined && groups.length === 1;
  const footer = group && group.end > currentTime && (
    <Button
      label={isOneGroup ? 'Add a dog to this walk' : `Add a dog at ${getLondonTime(group.start)}`}
      variant="tonal"
      icon={Plus}
      onPress={() => onBookTime({ date: getLondonDate(group.start), time: getLondonTime(group.start) })}
    />
  );
  return (
    <Sheet
      title={isOneGroup ? formatBookingTime(group.start) : formatCount(bookings.length, 'booking')}
      onDismiss={onDismiss}
      footer={footer}
    >
      <SheetRows>
        {bookings.map((booking) => (
          <BookingListRow
            key={booking.id}
            booking={booking}
            subtitle={isOneGroup ? booking.client.name : undefined}
            trailing={<Badge {...getStatusBadge(booking, currentTime)} />}
            onPress={() => onSelect(booking)}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
