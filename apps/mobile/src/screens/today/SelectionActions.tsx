import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { getBookingKey, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { useSkipBookings } from '../../hooks/useSkipBookings.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';

export function SelectionActions({
  bookings,
  onDone,
}: {
  bookings: readonly BookingDetails[];
  onDone: () => void;
}): ReactNode {
  const navigation = useStackNavigation();
  const skipBookings = useSkipBookings();

  function logSelection(): void {
    navigation.navigate('VisitLog', { bookingKeys: bookings.map(getBookingKey) });
    onDone();
  }

  function skipSelection(): void {
    skipBookings(bookings);
    onDone();
  }

  return (
    <View style={layout.tightRow}>
      <Button label="Log" onPress={logSelection} style={layout.fill} />
      <Button label="Skip" variant="tonal" onPress={skipSelection} style={layout.fill} />
    </View>
  );
}
