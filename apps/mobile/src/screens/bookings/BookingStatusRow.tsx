import { MIN_TOUCH_TARGET, spacing } from '@dog-walker/design/tokens.ts';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.tsx';
import { CancelBookingSheet } from '../../components/bookings/CancelBookingSheet.tsx';
import { getStatusBadge } from '../../components/bookings/describeBookings.ts';
import { TextButton } from '../../components/TextButton.tsx';
import { getBookingKey, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useSkipBookings } from '../../hooks/useSkipBookings.ts';

/** The status of `booking`, and the buttons that change it until its walk starts. */
export function BookingStatusRow({ booking, isOnWalk }: { booking: BookingDetails; isOnWalk: boolean }): ReactNode {
  const currentTime = useCurrentTime();
  const skipBookings = useSkipBookings();
  const [isCancelOpen, setIsCancelOpen] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <Badge {...getStatusBadge(booking, currentTime)} />
      </View>
      {booking.status === 'scheduled' && !isOnWalk && (
        <>
          <TextButton label="Skip" icon={SkipForward} onPress={() => skipBookings([booking])} />
          <TextButton label="Cancel…" icon={X} onPress={() => setIsCancelOpen(true)} />
        </>
      )}
      {isCancelOpen && (
        <CancelBookingSheet bookingKey={getBookingKey(booking)} onDismiss={() => setIsCancelOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The row is as tall as a touch target and extends over the gaps around it.
  row: {
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.xl,
  },
  status: { marginRight: 'auto' },
});
