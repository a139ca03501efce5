import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { BookingListRow } from '../../components/bookings/BookingListRow.tsx';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { RowList } from '../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { getBookingKey } from '../../data/bookings/bookingDetails.ts';
import { listUnloggedBookings } from '../../data/bookings/bookingQueries.ts';
import { describeBooking } from '../../data/bookings/describeBooking.ts';
import { findLiveWalk, isBookingPending } from '../../data/walks/liveWalkQueries.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useLogAsBooked } from '../../hooks/useLogAsBooked.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

export function UnloggedBookingsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const query = useScreenQuery(listUnloggedBookings, useCurrentTime());
  const liveWalk = useScreenQuery(findLiveWalk).data ?? null;
  const logging = useLogAsBooked();
  const bookings = query.data;
  if (!bookings) return <QueryFallbackScreen query={query} />;
  // A walk that has overrun is listed, but only its own Visit log can save it.
  const pendingBookings = bookings.filter((booking) => isBookingPending(booking, liveWalk));

  return (
    <Screen
      header={<StackHeader title="Not logged yet" />}
      isScrollable={false}
      footer={
        pendingBookings.length > 1 && (
          <Button
            label={`Log all ${pendingBookings.length} as booked`}
            onPress={() => logging.run(pendingBookings)}
            isPending={logging.isPending}
          />
        )
      }
    >
      {bookings.length === 0 ? (
        <EmptyState
          icon={CheckCheck}
          title="All caught up"
          message="Every past booking has been logged, skipped or cancelled."
        />
      ) : (
        <RowList
          header={
            <Text color="textMuted">
              These aren’t charged until you log them. Open one to skip or cancel it instead.
            </Text>
          }
          items={bookings}
          getKey={(booking) => booking.id}
          renderRow={(booking) => (
            <BookingListRow
              booking={booking}
              onPress={() => navigation.navigate('BookingDetail', { bookingKey: getBookingKey(booking) })}
              action={
                <TextButton
                  label="Log"
                  accessibleLabel={`Log ${describeBooking(booking)}`}
                  onPress={() => navigation.navigate('VisitLog', { bookingKeys: [getBookingKey(booking)] })}
                />
              }
            />
          )}
        />
      )}
    </Screen>
  );
}
