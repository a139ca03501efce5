import { groupBookings, type BookingGroup } from '@dog-walker/domain/schedule/groupBookings.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { getLondonTime, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { getServiceNoun } from '@dog-walker/domain/visits/walkReport.ts';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookingRequestNotice } from '../../components/bookings/BookingRequestNotice.tsx';
import { Notice } from '../../components/Notice.tsx';
import { getBookingKey, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { listPendingRequests } from '../../data/requests/requestQueries.ts';
import type { DayOverview } from '../../data/schedule/getDayOverview.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';

interface Props {
  day: DayOverview;
  /** The scheduled bookings that are not on the live walk. */
  pendingBookings: readonly BookingDetails[];
  currentTime: EpochMs;
}

const noticeProps = { tone: 'warning', icon: NotebookPen, maxLineCount: 3 } as const;

function describeEndedGroup({ start, bookings }: BookingGroup<BookingDetails>): string {
  const [booking] = bookings;
  if (bookings.length > 1) return `Log the ${getLondonTime(start)} group walk`;
  if (booking.type === 'sit') return `Check out ${formatDogNames(booking.dogs)}`;
  return `Log the ${getLondonTime(start)} ${getServiceNoun(booking)} with ${formatDogNames(booking.dogs)}`;
}

/** Pending requests and unlogged visits. They share a row where both fit, which leaves more room for the day's list. */
function BacklogNotices({ unloggedCount }: { unloggedCount: number }): ReactNode {
  const navigation = useStackNavigation();
  const requests = useScreenQuery(listPendingRequests).data ?? [];
  const isOneRow = !useIsNarrow() && requests.length > 0 && unloggedCount > 0;
  const requestNotice = requests.length > 0 && <BookingRequestNotice requests={requests} isCompact={isOneRow} />;
  const unloggedNotice = unloggedCount > 0 && (
    <Notice
      {...noticeProps}
      message={isOneRow ? `${unloggedCount} not logged` : `${formatCount(unloggedCount, 'visit')} not logged yet`}
      onPress={() => navigation.navigate('UnloggedBookings')}
    />
  );
  return isOneRow ? (
    <View style={layout.tightRow}>
      <View style={styles.cell}>{requestNotice}</View>
      <View style={styles.cell}>{unloggedNotice}</View>
    </View>
  ) : (
    <>
      {requestNotice}
      {unloggedNotice}
    </>
  );
}

/** Links to today's latest visit that has ended, to unsaved visits without a booking, and to the backlog. */
export function TodayNotices({ day, pendingBookings, currentTime }: Props): ReactNode {
  const navigation = useStackNavigation();
  const endedGroup = groupBookings(pendingBookings).findLast((group) => group.end <= currentTime);
  const endedCount = day.bookings.filter(({ status, end }) => status === 'scheduled' && end <= currentTime).length;
  // Only earlier days cause the notice, but the list that it opens includes today's bookings.
  const unloggedCount = day.unloggedCount > 0 ? day.unloggedCount + endedCount : 0;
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
      <BacklogNotices unloggedCount={unloggedCount} />
    </>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexShrink: 1 } });
