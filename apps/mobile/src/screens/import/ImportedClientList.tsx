import { FREE_CLIENT_LIMIT } from '@dog-walker/domain/clients/clientCap.ts';
import type { ImportedClient } from '@dog-walker/domain/import/ImportedClient.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice.tsx';
import { RowList } from '../../components/RowList.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { useOverlays } from '../../hooks/AppContext.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { ImportedClientRow } from './ImportedClientRow.tsx';
import type { ClientSelection } from './useClientSelection.ts';

interface Props {
  clients: readonly ImportedClient[];
  selection: ClientSelection;
  /** Infinite for a subscriber. */
  remainingCount: number;
  header: ReactNode;
}

export function ImportedClientList({ clients, selection, remainingCount, header }: Props): ReactNode {
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const { newClients, selectedClients } = selection;
  const exceedsCap = newClients.size > remainingCount;
  const capMessage =
    remainingCount === 0
      ? `Your ${FREE_CLIENT_LIMIT} free places are full. Get Autopilot to add more clients.`
      : `${formatCount(remainingCount, 'free place')} left. Choose who, or get Autopilot.`;

  function toggleClient(client: ImportedClient): void {
    if (selectedClients.has(client) || selectedClients.size < remainingCount) selection.toggleClient(client);
    else showToast({ message: remainingCount === 0 ? capMessage : 'No free places left. Untick someone first.' });
  }

  const bulkButton =
    selectedClients.size > 0 ? (
      <TextButton label="Untick all" onPress={selection.selectNone} />
    ) : (
      <TextButton
        label={exceedsCap ? `Tick the first ${remainingCount}` : 'Tick all'}
        onPress={selection.selectDefault}
      />
    );
  return (
    <RowList
      header={
        <>
          {header}
          {exceedsCap && (
            <Notice
              tone="primary"
              icon={Sparkles}
              message={capMessage}
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
          {clients.length > 0 && (
            <SectionHeader
              title={
                newClients.size === 0
                  ? 'Everyone here is already your client'
                  : `${selectedClients.size.toLocaleString('en-GB')} of ${clients.length.toLocaleString('en-GB')} ticked`
              }
              trailing={newClients.size > 0 && remainingCount > 0 && bulkButton}
            />
          )}
        </>
      }
      items={clients}
      getKey={(client) => String(client.rowNumber)}
      renderRow={(client) => (
        <ImportedClientRow
          client={client}
          isNew={newClients.has(client)}
          isSelected={selectedClients.has(client)}
          onToggle={() => toggleClient(client)}
        />
      )}
    />
  );
}
