import { formatPence } from '@dog-walker/domain/money.ts';
import { formatAddressLine, getFirstName } from '@dog-walker/domain/text.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import Luggage from 'lucide-react-native/icons/luggage';
import Pencil from 'lucide-react-native/icons/pencil';
import Tags from 'lucide-react-native/icons/tags';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { BookingListRow } from '../../components/bookings/BookingListRow.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { getBookingKey } from '../../data/bookings/bookingDetails.ts';
import { findClientDetail, type ClientDetail } from '../../data/clients/findClientDetail.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { ClientAccountSection } from './ClientAccountSection.tsx';
import { ClientActions } from './ClientActions.tsx';
import { ClientContactRows } from './ClientContactRows.tsx';
import { ClientDogs } from './ClientDogs.tsx';
import { DeleteClientSheet } from './DeleteClientSheet.tsx';
import { RecentVisits } from './RecentVisits.tsx';

function describeRates({ client, walker }: ClientDetail): string {
  const walkRatePence = client.walkRatePence ?? walker.defaultWalkRatePence;
  const sitRatePence = client.sitRatePence ?? walker.defaultSitRatePerNightPence;
  return `${formatPence(walkRatePence)} a walk · ${formatPence(sitRatePence)} a night`;
}

export function ClientDetailScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactNode {
  const { clientId } = route.params;
  const navigation = useStackNavigation();
  const query = useScreenQuery(findClientDetail, clientId, useCurrentDate());
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const detail = query.data;
  if (!detail) return <QueryFallbackScreen query={query} recordName="client" />;

  const { client, nextBookings } = detail;
  const firstName = getFirstName(client.name);
  const hasOwnRates = (client.walkRatePence ?? client.sitRatePence) !== null;
  const editClient = (): void => navigation.navigate('EditClient', { clientId });
  return (
    <Screen header={<StackHeader action={<IconButton icon={Pencil} label="Edit client" onPress={editClient} />} />}>
      <PageIntro title={client.name} subtitle={formatAddressLine(client.addressText)} />
      <ClientActions client={client} />
      <ClientDogs client={client} />
      <ClientContactRows client={client} />
      <ClientAccountSection detail={detail} />

      {nextBookings.length > 0 && (
        <>
          <SectionHeader title="Coming up" />
          <RowGroup>
            {nextBookings.map((booking) => (
              <BookingListRow
                key={booking.id}
                booking={booking}
                onPress={() => navigation.navigate('BookingDetail', { bookingKey: getBookingKey(booking) })}
              />
            ))}
          </RowGroup>
        </>
      )}
      <RecentVisits visits={detail.recentVisits} />

      <RowGroup>
        <ListRow
          title={hasOwnRates ? `${firstName}’s rates` : 'Your usual rates'}
          subtitle={describeRates(detail)}
          leading={<IconTile icon={Tags} />}
          onPress={editClient}
        />
        <ListRow
          title="Going away?"
          subtitle={`Skip ${firstName}’s regular visits`}
          leading={<IconTile icon={Luggage} />}
          onPress={() => navigation.navigate('TimeOffEditor', { clientId })}
        />
      </RowGroup>
      <TextButton label="Delete client" icon={Trash2} color="error" onPress={() => setIsDeleteOpen(true)} />
      {isDeleteOpen && <DeleteClientSheet detail={detail} onDismiss={() => setIsDeleteOpen(false)} />}
    </Screen>
  );
}
