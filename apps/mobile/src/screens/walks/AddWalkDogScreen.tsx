import { searchClients } from '@dog-walker/domain/clients/searchClients.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import { isTrackedWalk } from '@dog-walker/domain/schedule/groupBookings.ts';
import { getLondonTime } from '@dog-walker/domain/time/londonTime.ts';
import { listPresentDogIds } from '@dog-walker/domain/visits/VisitDraft.ts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../components/ActionSheet.tsx';
import { HouseholdAvatar } from '../../components/dogs/HouseholdAvatar.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { SearchField } from '../../components/form/SearchField.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowList } from '../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { getBookingKey, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { getUnbookedVisitOptions } from '../../data/visits/getUnbookedVisitOptions.ts';
import { addWalkMembers, type WalkMembers } from '../../data/walks/liveWalkCommands.ts';
import { findWalkSummary } from '../../data/walks/liveWalkQueries.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

export function AddWalkDogScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const [searchText, setSearchText] = useState('');
  const [bookedDog, setBookedDog] = useState<Dog | null>(null);
  const optionsQuery = useScreenQuery(getUnbookedVisitOptions, useCurrentDate());
  const walkQuery = useScreenQuery(findWalkSummary);
  const addition = useAction(async (members: WalkMembers) => {
    await runCommand(addWalkMembers, members);
    navigation.goBack();
  });
  if (!optionsQuery.data) return <QueryFallbackScreen query={optionsQuery} />;
  if (!walkQuery.data) return <QueryFallbackScreen query={walkQuery} recordName="walk" />;

  const { clients, unloggedWalks } = optionsQuery.data;
  const walkDogIds = walkQuery.data.households.flatMap(({ draft }) => listPresentDogIds(draft));
  const candidates = searchClients(clients, searchText).flatMap((client) =>
    client.dogs.filter((dog) => !walkDogIds.includes(dog.id)).map((dog) => ({ dog, client })),
  );
  const listDogBookings = (dog: Dog): BookingDetails[] =>
    unloggedWalks.filter((booking) => isTrackedWalk(booking) && booking.dogIds.includes(dog.id));
  const addUnbookedDog = (dog: Dog): void =>
    addition.run({ clientId: dog.clientId, dogIds: [dog.id], priceListItem: null });

  return (
    <Screen header={<StackHeader title="Add a dog" isEditor />} isScrollable={false}>
      <RowList
        header={<SearchField label="Search by owner, dog or street" value={searchText} onChangeText={setSearchText} />}
        footer={
          candidates.length === 0 && (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title="No dogs to add"
              message={searchText === '' ? 'All of your dogs are on this walk.' : 'Try another name or street.'}
            />
          )
        }
        items={candidates}
        getKey={({ dog }) => dog.id}
        renderRow={({ dog, client }) => (
          <ListRow
            title={dog.name}
            subtitle={client.name}
            leading={<HouseholdAvatar dogs={[dog]} />}
            trailingIcon={Plus}
            onPress={() => (listDogBookings(dog).length > 0 ? setBookedDog(dog) : addUnbookedDog(dog))}
          />
        )}
      />
      {bookedDog && (
        <ActionSheet
          title={`${bookedDog.name} is booked today`}
          onDismiss={() => setBookedDog(null)}
          actions={[
            ...listDogBookings(bookedDog).map((booking) => ({
              title: `Use the ${getLondonTime(booking.start)} booking`,
              subtitle: `This counts as that walk for ${formatDogNames(booking.dogs)}`,
              icon: CalendarCheck,
              onPress: () => addition.run({ bookingKeys: [getBookingKey(booking)] }),
            })),
            {
              title: 'Add an extra walk',
              subtitle: 'Charged as well as the booking',
              icon: Plus,
              onPress: () => addUnbookedDog(bookedDog),
            },
          ]}
        />
      )}
    </Screen>
  );
}
