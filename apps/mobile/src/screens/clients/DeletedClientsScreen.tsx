import type { Client } from '@dog-walker/domain/model/client.ts';
import { getStreet } from '@dog-walker/domain/text.ts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowList } from '../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { listDeletedClients } from '../../data/clients/clientQueries.ts';
import { eraseClientData } from '../../data/clients/eraseClientData.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { ERASURE_DESCRIPTION } from './erasureDescription.ts';

export function DeletedClientsScreen(): ReactNode {
  const { runCommand } = useRuntime();
  const { requestConfirmation } = useOverlays();
  const query = useScreenQuery(listDeletedClients);
  const erasure = useAction(async (client: Client) => {
    const title = `Erase ${client.name}’s personal data?`;
    const isConfirmed = await requestConfirmation({
      title,
      message: ERASURE_DESCRIPTION,
      confirmLabel: 'Erase personal data',
    });
    if (isConfirmed) await runCommand(eraseClientData, client.id);
  });
  if (!query.data) return <QueryFallbackScreen query={query} />;

  return (
    <Screen header={<StackHeader title="Deleted clients" />} isScrollable={false}>
      {query.data.length === 0 ? (
        <EmptyState
          icon={ShieldCheck}
          title="Nothing left to erase"
          message="You only keep the invoices of clients you’ve deleted."
        />
      ) : (
        <RowList
          header={
            <Text color="textMuted">
              You still hold these people’s details. Erase them when they ask, or when you no longer need them.
            </Text>
          }
          items={query.data}
          getKey={(client) => client.id}
          renderRow={(client) => (
            <ListRow
              title={client.name}
              subtitle={getStreet(client.addressText)}
              action={
                <TextButton
                  label="Erase"
                  accessibleLabel={`Erase ${client.name}`}
                  color="error"
                  onPress={() => erasure.run(client)}
                />
              }
            />
          )}
        />
      )}
    </Screen>
  );
}
