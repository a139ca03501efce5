import { spacing } from '@dog-walker/design/tokens.ts';
import { FREE_CLIENT_LIMIT } from '@dog-walker/domain/clients/clientCap.ts';
import { searchClients } from '@dog-walker/domain/clients/searchClients.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { NoClientMatches } from '../../components/clients/NoClientMatches.tsx';
import { HouseholdAvatar } from '../../components/dogs/HouseholdAvatar.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { SearchField } from '../../components/form/SearchField.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { RowList } from '../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { TabHeader } from '../../components/screen/TabHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { getClientList, type ClientListItem } from '../../data/clients/getClientList.ts';
import { useAddClient } from '../../hooks/useAddClient.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';

function ClientRow({ client }: { client: ClientListItem }): ReactNode {
  const navigation = useStackNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      title={client.name}
      subtitle={formatDogNames(client.dogs) || 'No dogs yet'}
      leading={<HouseholdAvatar dogs={client.dogs} size={48} />}
      trailing={
        <View style={hasLargeText ? layout.tightRow : [layout.trailingStack, styles.balance]}>
          <Amount amountPence={client.balancePence} />
          {client.hasOverdueInvoice && <Badge label="Overdue" tone="error" />}
        </View>
      }
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
    />
  );
}

function ClientCapCard({ clientCount }: { clientCount: number }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Card style={styles.capCard}>
      <View style={layout.row}>
        <Text variant="rowTitle" style={layout.fill}>
          {clientCount > FREE_CLIENT_LIMIT
            ? 'Your free places are full'
            : `${clientCount} of ${FREE_CLIENT_LIMIT} free clients`}
        </Text>
        <TextButton label="See Autopilot" onPress={() => navigation.navigate('Paywall')} />
      </View>
      <ProgressBar label="Free client places used" fraction={clientCount / FREE_CLIENT_LIMIT} />
    </Card>
  );
}

export function ClientsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const addClient = useAddClient();
  const query = useScreenQuery(getClientList, useCurrentDate());
  const [searchText, setSearchText] = useState('');
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const { clients, cap, deletedClientCount } = query.data;
  const header = (
    <TabHeader title="Clients">
      <IconButton icon={Plus} label="Add client" isPrimary onPress={addClient} />
    </TabHeader>
  );
  const deletedClientsLink = deletedClientCount > 0 && (
    <TextButton
      label={formatCount(deletedClientCount, 'deleted client')}
      color="textMuted"
      onPress={() => navigation.navigate('DeletedClients')}
    />
  );

  if (clients.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState title="No clients yet" message="Add an owner and their dog, by hand or from your contacts.">
          <Button label="Add your first client" icon={Plus} onPress={addClient} />
          <TextButton
            label="Import from a spreadsheet"
            icon={FileUp}
            onPress={() => navigation.navigate('ImportClients')}
          />
        </EmptyState>
        {deletedClientsLink}
      </Screen>
    );
  }

  const matches = searchClients(clients, searchText);
  const footer =
    matches.length === 0 ? (
      <NoClientMatches />
    ) : (
      <>
        {cap.remainingCount !== Infinity && <ClientCapCard clientCount={cap.clientCount} />}
        {deletedClientsLink}
      </>
    );
  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.search}>
        <SearchField label="Search by owner, dog or street" value={searchText} onChangeText={setSearchText} />
      </View>
      <RowList
        items={matches}
        getKey={(client) => client.id}
        renderRow={(client) => <ClientRow client={client} />}
        footer={footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  balance: { maxWidth: '36%' },
  capCard: { paddingTop: spacing.xs, gap: 0 },
});
