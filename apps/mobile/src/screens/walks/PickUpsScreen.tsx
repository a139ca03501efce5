import { calculateCharges, sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { isActiveBooking } from '@dog-walker/domain/schedule/groupBookings.ts';
import { getLondonDate, getLondonTime, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { getBookingKey, getChargeInput, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { reinstateBooking } from '../../data/bookings/bookingStatusCommands.ts';
import { getWalkGroup } from '../../data/walks/getWalkGroup.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useSkipBookings } from '../../hooks/useSkipBookings.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useStartWalk } from '../../hooks/useStartWalk.ts';
import { PickUpList } from './PickUpList.tsx';
import type { PickUp } from './PickUpRow.tsx';

/** The pick-up list of the group that is booked for `start`. */
export function PickUpsScreen({ route }: StaticScreenProps<{ start: EpochMs }>): ReactNode {
  const { start } = route.params;
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const startWalk = useStartWalk('replace');
  const skipBookings = useSkipBookings();
  const reinstatement = useAction((booking: BookingDetails) => runCommand(reinstateBooking, getBookingKey(booking)));
  const query = useScreenQuery(getWalkGroup, start);
  if (!query.data?.bookings.length) return <QueryFallbackScreen query={query} recordName="group walk" />;

  const { bookings, walker } = query.data;
  const time = getLondonTime(start);
  const scheduledBookings = bookings.filter((booking) => booking.status === 'scheduled');
  const bookingKeys = scheduledBookings.map(getBookingKey);
  const charges = scheduledBookings.flatMap((booking) => calculateCharges(getChargeInput(booking, walker)));

  function buildPickUp(booking: BookingDetails): PickUp {
    const pickUp = { key: booking.id, client: booking.client, dogs: booking.dogs, notes: booking.notes };
    if (!isActiveBooking(booking)) {
      return { ...pickUp, isAbsent: true, onToggleAbsence: () => reinstatement.run(booking) };
    }
    return booking.status === 'completed' ? pickUp : { ...pickUp, onToggleAbsence: () => skipBookings([booking]) };
  }

  const addButton = (
    <IconButton
      icon={Plus}
      label="Add a dog"
      onPress={() => navigation.navigate('NewBooking', { date: getLondonDate(start), time })}
    />
  );
  const footer = (
    <ButtonRow>
      <Button label="Start walk" icon={Play} onPress={() => startWalk({ bookingKeys })} />
      <Button label="Log visits" variant="tonal" onPress={() => navigation.replace('VisitLog', { bookingKeys })} />
    </ButtonRow>
  );
  const total = (
    <Text variant="label" color="textMuted" isTabular>
      {formatPence(sumAmountsPence(charges))}
    </Text>
  );
  return (
    <Screen
      header={<StackHeader title={`${time} group walk`} action={addButton} />}
      footer={bookingKeys.length > 0 && footer}
    >
      <PickUpList pickUps={bookings.map(buildPickUp)} noun="pick-up" total={bookingKeys.length > 0 && total} />
    </Screen>
  );
}
