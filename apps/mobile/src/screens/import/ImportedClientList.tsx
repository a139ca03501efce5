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
import { ExistingClientRow } from './ExistingClientRow.tsx';
import { ImportedClientRow } from './ImportedClientRow.tsx';
import type { ClientSelection } from './useClientSelection.ts';

interface Props {
  clients: readonly ImportedClient[];
  selection: ClientSelection;
  /** Infinite for a subscriber. */
  remainingCount: number;
  header: ReactNode;
  footer: ReactNode;
}

function SelectionHeader({ clients, selection, remainingCount }: Omit<Props, 'header' | 'footer'>): ReactNode {
  const { newClients, selectedClients } = selection;
  if (clients.length === 0) return null;
  if (newClients.size === 0) return <SectionHeader title="Everyone here is already your client" />;

  const title = `${selectedClients.size.toLocaleString('en-GB')} of ${newClients.size.toLocaleString('en-GB')} ticked`;
  if (remainingCount === 0) return <SectionHeader title={title} />;
  if (selectedClients.size > 0) {
    return <SectionHeader title={title} trailing={<TextButton label="Untick all" onPress={selection.selectNone} />} />;
  }
  const label = newClients.size > remainingCount ? `Tick the first ${remainingCount}` : 'Tick all';
  return <SectionHeader title={title} trailing={<TextButton label={label} onPress={selection.selectAll} />} />;
}

export function ImportedClientList({ clients, selection, remainingCount, header, footer }: Props): ReactNode {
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

  function renderRow(client: ImportedClient): ReactNode {
    if (!newClients.has(client)) return <ExistingClientRow client={client} />;
    return (
      <ImportedClientRow
        client={client}
        isSelected={selectedClients.has(client)}
        onToggle={() => toggleClient(client)}
      />
    );
  }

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
          <SelectionHeader clients={clients} selection={selection} remainingCount={remainingCount} />
        </>
      }
      items={clients}
      getKey={(client) => String(client.rowNumber)}
      renderRow={renderRow}
      footer={footer}
    />
  );
}
