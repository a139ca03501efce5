import type { SlotConflict } from '@dog-walker/domain/availability/findSlotConflict.ts';
import { hasOverlap } from '@dog-walker/domain/schedule/overlaps.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { BookingListRow } from '../../components/bookings/BookingListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { listScheduledBookings } from '../../data/bookings/bookingQueries.ts';
import type { RequestOverview } from '../../data/requests/requestQueries.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';

const conflictMessages: Record<SlotConflict, string> = {
  timeOff: 'You now have time off then.',
  sit: 'This time has since filled: you have a sit booked.',
  walk: 'This time has since filled: you have another visit booked.',
  groupFull: 'This group has since filled, so these dogs would take it over your limit.',
};

function ConflictingBookings({ overview: { request, conflict } }: { overview: RequestOverview }): ReactNode {
  const dateRange = { startDate: getLondonDate(request.start), endDate: getLondonDate(request.end) };
  const conflictingType = conflict === 'sit' ? 'sit' : 'walk';
  const bookings = (useScreenQuery(listScheduledBookings, dateRange).data ?? []).filter(
    (booking) => booking.type === conflictingType && hasOverlap(booking, request),
  );
  if (bookings.length === 0) return null;
  return (
    <RowGroup>
      {bookings.map((booking) => (
        <BookingListRow key={booking.id} booking={booking} />
      ))}
    </RowGroup>
  );
}

/** Whether the requested slot is still free, and otherwise what has filled it. */
export function AvailabilitySection({ overview }: { overview: RequestOverview }): ReactNode {
  const { request, conflict } = overview;
  const currentTime = useCurrentTime();
  if (request.start < currentTime) return <Notice tone="warning" message="This time has already passed." />;
  if (!conflict) return <Notice tone="primary" icon={CalendarCheck} message="You still have room for this." />;
  return (
    <>
      <Notice tone="warning" message={conflictMessages[conflict]} />
      {conflict !== 'timeOff' && <ConflictingBookings overview={overview} />}
    </>
  );
}
