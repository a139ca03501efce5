import { calculateCharges, sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { FREE_CLIENT_LIMIT } from '@dog-walker/domain/clients/clientCap.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { joinNames } from '@dog-walker/domain/text.ts';
import Dog from 'lucide-react-native/icons/dog';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../components/ActionSheet.tsx';
import { ClientPickerSheet } from '../../components/clients/ClientPickerSheet.tsx';
import { HouseholdAvatar } from '../../components/dogs/HouseholdAvatar.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import type { ClientWithDogs } from '../../data/clients/clientQueries.ts';
import { findDogByName } from '../../data/requests/requestCommands.ts';
import type { RequestOverview } from '../../data/requests/requestQueries.ts';

interface Props {
  overview: RequestOverview;
  /** Null for a new client. */
  client: ClientWithDogs | null;
  onChange: (clientId: string | null) => void;
}

function calculatePricePence(
  { request, priceListItem, walker }: RequestOverview,
  client: ClientWithDogs | null,
): number {
  const charges = calculateCharges({
    ...request,
    priceListItem,
    walker,
    overrideRatePence: null,
    client: client ?? { walkRatePence: null, sitRatePence: null },
    dogs: request.requester.dogNames.map((name) => ({ id: name, name })),
  });
  return sumAmountsPence(charges);
}

function describeClient({ request: { requester }, matchingClientId }: RequestOverview, client: ClientWithDogs): string {
  const matchingField = client.email === requester.email ? 'email' : 'phone';
  return client.id === matchingClientId ? `Your client with the same ${matchingField}` : 'Your client';
}

/** The client that accepting the request books, and the price for that client. */
export function RequestClientRows({ overview, client, onChange }: Props): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'picker' | null>(null);
  const { request, clients, canCreateClient } = overview;
  const newDogNames = client ? request.requester.dogNames.filter((name) => !findDogByName(client.dogs, name)) : [];
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          title={client?.name ?? 'New client'}
          subtitle={client ? describeClient(overview, client) : `Adds ${request.requester.name} to your clients`}
          leading={client ? <HouseholdAvatar dogs={client.dogs} size={38} /> : <IconTile icon={UserPlus} />}
          action={
            clients.length > 0 && (
              <TextButton
                label="Change"
                accessibleLabel="Change client"
                onPress={() => setOpenSheet(client ? 'menu' : 'picker')}
              />
            )
          }
        />
        {newDogNames.length > 0 && (
          <ListRow title={joinNames(newDogNames)} subtitle="Added to their dogs" leading={<IconTile icon={Dog} />} />
        )}
        <ListRow
          title={formatPence(calculatePricePence(overview, client))}
          subtitle="Charged after the visit"
          leading={<IconTile icon={Wallet} />}
        />
      </RowGroup>
      {!client && !canCreateClient && (
        <Notice
          tone="warning"
          message={`Your ${FREE_CLIENT_LIMIT} free client places are full, so a new client needs Autopilot.`}
        />
      )}
      {openSheet === 'menu' && (
        <ActionSheet
          title="Who is this for?"
          actions={[
            { title: 'A new client', subtitle: request.requester.name, icon: UserPlus, onPress: () => onChange(null) },
            { title: 'Another of your clients', icon: Users, onPress: () => setOpenSheet('picker') },
          ]}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'picker' && (
        <ClientPickerSheet clients={clients} onSelect={({ id }) => onChange(id)} onDismiss={closeSheet} />
      )}
    </>
  );
}
