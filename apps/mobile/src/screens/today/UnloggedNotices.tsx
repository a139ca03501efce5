import { groupBookings, type BookingGroup } from '@dog-walker/domain/schedule/groupBookings.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { getLondonTime, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { getServiceNoun } from '@dog-walker/domain/visits/walkReport.ts';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice.tsx';
import { getBookingKey, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import type { DayOverview } from '../../data/schedule/getDayOverview.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

interface Props {
  day: DayOverview;
  /** The scheduled bookings that are not on the live walk. */
  pendingBookings: readonly BookingDetails[];
  currentTime: EpochMs;
}

function describeEndedGroup({ start, bookings }: BookingGroup<BookingDetails>): string {
  const [booking] = bookings;
  if (bookings.length > 1) return `Log the ${getLondonTime(start)} group walk`;
  if (booking.type === 'sit') return `Check out ${formatDogNames(booking.dogs)}`;
  return `Log the ${getLondonTime(start)} ${getServiceNoun(booking)} with ${formatDogNames(booking.dogs)}`;
}

/** Links to unbilled work: today's latest visit that has ended, unsaved visits without a booking, and earlier days. */
export function UnloggedNotices({ day, pendingBookings, currentTime }: Props): ReactNode {
  const navigation = useStackNavigation();
  const endedGroup = groupBookings(pendingBookings).findLast((group) => group.end <= currentTime);
  const noticeProps = { tone: 'warning', icon: NotebookPen, maxLineCount: 3 } as const;
  return (
    <>
      {endedGroup && (
        <Notice
          {...noticeProps}
          message={describeEndedGroup(endedGroup)}
          onPress={() => navigation.navigate('VisitLog', { bookingKeys: endedGroup.bookings.map(getBookingKey) })}
        />
      )}
      {day.unsavedHouseholds.map(({ draft: { visitId }, dogs }) => (
        <Notice
          {...noticeProps}
          key={visitId}
          message={`Finish logging ${formatDogNames(dogs)}`}
          onPress={() => navigation.navigate('UnbookedVisitLog', { visitId })}
        />
      ))}
      {day.unloggedCount > 0 && (
        <Notice
          {...noticeProps}
          message={`${formatCount(day.unloggedCount, 'visit')} not logged yet`}
          onPress={() => navigation.navigate('UnloggedBookings')}
        />
      )}
    </>
  );
}
