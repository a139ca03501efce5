import { describeSlot, getServiceName } from '@dog-walker/domain/availability/describeSlot.ts';
import { calculateCharges, sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { describeRecurrence } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { formatAddressLine } from '@dog-walker/domain/text.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { getBookingTitle } from '../../components/bookings/describeBookings.ts';
import { Card } from '../../components/Card.tsx';
import { EntryInstructionsRow } from '../../components/clients/EntryInstructionsRow.tsx';
import { MedicalAlerts } from '../../components/dogs/MedicalAlerts.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { getChargeInput, type BookingKey } from '../../data/bookings/bookingDetails.ts';
import { findBookingOverview, type BookingOverview } from '../../data/bookings/findBookingOverview.ts';
import { findLiveWalk, isBookingOnWalk } from '../../data/walks/liveWalkQueries.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useOpenDirections } from '../../hooks/useOpenUrl.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { BookingActions } from './BookingActions.tsx';
import { BookingStatusRow } from './BookingStatusRow.tsx';
import { DogCareCard } from './DogCareCard.tsx';

function describePrice({ booking, walker, chargedPence }: BookingOverview): { title: string; subtitle?: string } {
  if (booking.status === 'scheduled') {
    const pricePence = sumAmountsPence(calculateCharges(getChargeInput(booking, walker)));
    return {
      title: formatPence(pricePence),
      subtitle: booking.type === 'sit' ? 'Charged when you check out' : 'Charged when you log the visit',
    };
  }
  if (chargedPence === 0) return { title: 'No charge' };
  return {
    title: formatPence(chargedPence),
    subtitle: booking.status === 'completed' ? 'Charged' : 'Cancellation charge',
  };
}

export function BookingDetailScreen({ route }: StaticScreenProps<{ bookingKey: BookingKey }>): ReactNode {
  const { bookingKey } = route.params;
  const navigation = useStackNavigation();
  const openDirections = useOpenDirections();
  const { data: liveWalk = null } = useScreenQuery(findLiveWalk);
  const query = useScreenQuery(findBookingOverview, bookingKey);
  if (!query.data) return <QueryFallbackScreen query={query} recordName="booking" />;

  const { booking, recurrence } = query.data;
  const { client } = booking;
  const isOnWalk = isBookingOnWalk(booking, liveWalk);
  const editButton = (
    <IconButton icon={Pencil} label="Edit booking" onPress={() => navigation.navigate('EditBooking', { bookingKey })} />
  );
  return (
    <Screen
      header={
        <StackHeader
          title={getServiceName(booking.type, booking.priceListItem)}
          action={booking.status === 'scheduled' && editButton}
        />
      }
      footer={
        (booking.status !== 'completed' || booking.visitId !== null) && (
          <BookingActions booking={booking} isOnWalk={isOnWalk} />
        )
      }
    >
      <PageIntro title={getBookingTitle(booking)} subtitle={describeSlot(booking)} />
      <BookingStatusRow booking={booking} isOnWalk={isOnWalk} />
      <MedicalAlerts dogs={booking.dogs} />
      <RowGroup>
        <EntryInstructionsRow client={client} />
        <ListRow
          title={client.name}
          subtitle={formatAddressLine(client.addressText)}
          leading={<IconTile icon={User} />}
          action={
            client.addressText !== '' && (
              <IconButton icon={Navigation} label="Directions" onPress={() => openDirections(client.addressText)} />
            )
          }
          onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
        />
      </RowGroup>
      {booking.notes !== '' && (
        <>
          <SectionHeader title="Notes" />
          <Card>
            <Text>{booking.notes}</Text>
          </Card>
        </>
      )}
      {booking.dogs.map((dog) => (
        <DogCareCard key={dog.id} dog={dog} />
      ))}
      <RowGroup>
        {recurrence && (
          <ListRow title="Repeats" subtitle={describeRecurrence(recurrence)} leading={<IconTile icon={Repeat} />} />
        )}
        <ListRow {...describePrice(query.data)} leading={<IconTile icon={Wallet} />} />
      </RowGroup>
    </Screen>
  );
}
