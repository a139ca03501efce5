import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CancelBookingSheet } from '../../components/bookings/CancelBookingSheet.tsx';
import { Button } from '../../components/Button.tsx';
import { getBookingKey, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { reinstateBooking } from '../../data/bookings/bookingStatusCommands.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useSkipBookings } from '../../hooks/useSkipBookings.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';

export function BookingActions({ booking }: { booking: BookingDetails }): ReactNode {
  const bookingKey = getBookingKey(booking);
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const skipBookings = useSkipBookings();
  const [isCancelOpen, setIsCancelOpen] = useState(false);
  const reinstatement = useAction(() => runCommand(reinstateBooking, bookingKey));

  return (
    <>
      {booking.status === 'scheduled' ? (
        <>
          <View style={layout.tightRow}>
            <Button label="Skip" variant="neutral" onPress={() => skipBookings([booking])} style={layout.fill} />
            <Button label="Cancel…" variant="neutral" onPress={() => setIsCancelOpen(true)} style={layout.fill} />
          </View>
          <Button
            label={booking.type === 'sit' ? 'Check out' : 'Log visit'}
            icon={NotebookPen}
            onPress={() => navigation.navigate('VisitLog', { bookingKeys: [bookingKey] })}
          />
        </>
      ) : (
        <Button label="Put back in the diary" variant="tonal" icon={Undo2} onPress={reinstatement.run} />
      )}
      {isCancelOpen && <CancelBookingSheet bookingKey={bookingKey} onDismiss={() => setIsCancelOpen(false)} />}
    </>
  );
}
