import { searchClients } from '@dog-walker/domain/clients/searchClients.ts';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import type { ClientWithDogs } from '../../data/clients/clientQueries.ts';
import { HouseholdAvatar } from '../dogs/HouseholdAvatar.tsx';
import { SearchField } from '../form/SearchField.tsx';
import { ListRow } from '../ListRow.tsx';
import { Sheet } from '../Sheet.tsx';
import { SheetRows } from '../SheetRows.tsx';
import { NoClientMatches } from './NoClientMatches.tsx';

interface Props {
  clients: readonly ClientWithDogs[];
  onSelect: (client: ClientWithDogs) => void;
  onDismiss: () => void;
}

function ClientSearch({ clients, onSelect, onDismiss }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const listHeight = useWindowDimensions().height * 0.55;
  return (
    <>
      <SearchField label="Search by owner, dog or street" value={query} onChangeText={setQuery} />
      <SheetRows>
        <View style={{ height: listHeight }}>
          <FlashList
            data={searchClients(clients, query)}
            keyExtractor={(client) => client.id}
            keyboardShouldPersistTaps="handled"
            nestedScrollEnabled
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={<NoClientMatches />}
            renderItem={({ item: client }) => (
              <ListRow
                title={client.name}
                subtitle={formatDogNames(client.dogs)}
                leading={<HouseholdAvatar dogs={client.dogs} />}
                onPress={() => {
                  onDismiss();
                  onSelect(client);
                }}
              />
            )}
          />
        </View>
      </SheetRows>
    </>
  );
}

export function ClientPickerSheet(props: Props): ReactNode {
  return (
    <Sheet title="Choose a client" onDismiss={props.onDismiss}>
      <ClientSearch {...props} />
    </Sheet>
  );
}
