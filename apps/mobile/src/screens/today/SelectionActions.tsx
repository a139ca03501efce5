import { groupBookings, isTrackedWalk } from '@dog-walker/domain/schedule/groupBookings.ts';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { getBookingKey, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { useLogAsBooked } from '../../hooks/useLogAsBooked.ts';
import { useSkipBookings } from '../../hooks/useSkipBookings.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useStartWalk } from '../../hooks/useStartWalk.ts';
import { layout } from '../../theme/layout.ts';

export function SelectionActions({
  bookings,
  onDone,
}: {
  bookings: readonly BookingDetails[];
  onDone: () => void;
}): ReactNode {
  const navigation = useStackNavigation();
  const startWalk = useStartWalk();
  const skipBookings = useSkipBookings();
  const logging = useLogAsBooked();
  const bookingKeys = bookings.map(getBookingKey);

  function startSelection(): void {
    startWalk({ bookingKeys });
    onDone();
  }

  function logSelection(): void {
    // The Visit log has one start and one end, so bookings at different times are logged as booked.
    if (groupBookings(bookings).length === 1) navigation.navigate('VisitLog', { bookingKeys });
    else logging.run(bookings);
    onDone();
  }

  function skipSelection(): void {
    skipBookings(bookings);
    onDone();
  }

  return (
    <View style={layout.wrappingRow}>
      {bookings.every(isTrackedWalk) && (
        <Button label="Start walk" icon={Play} onPress={startSelection} style={styles.button} />
      )}
      <Button label="Log" variant="tonal" onPress={logSelection} style={styles.button} />
      <Button label="Skip" variant="tonal" onPress={skipSelection} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
