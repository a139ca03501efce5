import { spacing } from '@dog-walker/design/tokens.ts';
import { getFirstName } from '@dog-walker/domain/text.ts';
import { intersection, xor } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClientWithDogs } from '../../data/clients/clientQueries.ts';
import { useAddClient } from '../../hooks/useAddClient.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';
import { Button } from '../Button.tsx';
import { Chip } from '../Chip.tsx';
import { HouseholdAvatar } from '../dogs/HouseholdAvatar.tsx';
import { FieldError } from '../form/FieldError.tsx';
import { ListRow } from '../ListRow.tsx';
import { RowGroup } from '../RowGroup.tsx';
import { ClientPickerSheet } from './ClientPickerSheet.tsx';

interface ClientSelection {
  clientId: string | null;
  dogIds: string[];
}

interface Props {
  clients: readonly ClientWithDogs[];
  selection: ClientSelection;
  error: string | undefined;
  isClientFixed?: boolean;
  onChange: (selection: ClientSelection) => void;
}

export function selectAllDogs(client: ClientWithDogs | undefined): ClientSelection {
  return { clientId: client?.id ?? null, dogIds: client?.dogs.map((dog) => dog.id) ?? [] };
}

function DogChips({ client, selection, onChange }: Props & { client: ClientWithDogs }): ReactNode {
  const navigation = useStackNavigation();
  // The result keeps the order of the client's dogs, because the first dog pays the full rate.
  const toggleDog = (dogId: string): void =>
    onChange({
      clientId: client.id,
      dogIds: intersection(selectAllDogs(client).dogIds, xor(selection.dogIds, [dogId])),
    });

  if (client.dogs.length === 0) {
    const openDogEditor = (): void => navigation.navigate('DogEditor', { clientId: client.id });
    return (
      <Button label={`Add ${getFirstName(client.name)}’s dog`} variant="tonal" icon={Plus} onPress={openDogEditor} />
    );
  }
  return (
    <View style={layout.wrappingRow}>
      {client.dogs.map((dog) => (
        <Chip
          key={dog.id}
          role="checkbox"
          label={dog.name}
          isSelected={selection.dogIds.includes(dog.id)}
          onPress={() => toggleDog(dog.id)}
        />
      ))}
    </View>
  );
}

export function ClientAndDogsField(props: Props): ReactNode {
  const { clients, selection, error, isClientFixed, onChange } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addClient = useAddClient();
  const client = clients.find(({ id }) => id === selection.clientId);
  const avatar = <HouseholdAvatar dogs={client?.dogs ?? []} size={38} />;

  // The walker can leave the form to add the first client, or the client's first dog, which is then selected.
  const defaultClient = client ?? (clients.length === 1 ? clients[0] : undefined);
  const selectDefaults = useEffectEvent(() => {
    if (defaultClient && selection.dogIds.length === 0) onChange(selectAllDogs(defaultClient));
  });
  useEffect(() => selectDefaults(), [defaultClient?.id, defaultClient?.dogs.length]);

  return (
    <>
      <RowGroup>
        <View>
          {clients.length === 0 ? (
            <ListRow title="Add your first client" leading={avatar} onPress={addClient} />
          ) : (
            <ListRow
              title={client?.name ?? 'Choose a client'}
              leading={avatar}
              onPress={isClientFixed ? undefined : () => setIsPickerOpen(true)}
            />
          )}
          {(client !== undefined || error !== undefined) && (
            <View style={styles.dogs}>
              {client && <DogChips {...props} client={client} />}
              <FieldError message={error} />
            </View>
          )}
        </View>
      </RowGroup>
      {isPickerOpen && (
        <ClientPickerSheet
          clients={clients}
          onSelect={(picked) => onChange(selectAllDogs(picked))}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dogs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
});
