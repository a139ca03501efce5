import { spacing } from '@dog-walker/design/tokens.ts';
import { getFirstName } from '@dog-walker/domain/text.ts';
import { intersection, xor } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClientWithDogs } from '../../data/clients/clientQueries.ts';
import { useAddClient } from '../../hooks/useAddClient.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';
import { Button } from '../Button.tsx';
import { Chip } from '../Chip.tsx';
import { DogAvatarStack } from '../dogs/DogAvatarStack.tsx';
import { MedicalAlerts } from '../dogs/MedicalAlerts.tsx';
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
    <>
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
      <MedicalAlerts dogs={client.dogs.filter((dog) => selection.dogIds.includes(dog.id))} maxLineCount={1} />
    </>
  );
}

export function ClientAndDogsField(props: Props): ReactNode {
  const { clients, selection, error, isClientFixed, onChange } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addClient = useAddClient();
  const client = clients.find(({ id }) => id === selection.clientId);
  const avatars = <DogAvatarStack dogs={client?.dogs.slice(0, 3) ?? []} size={38} />;

  return (
    <>
      <RowGroup>
        <View>
          {clients.length === 0 ? (
            <ListRow title="Add your first client" leading={avatars} onPress={addClient} />
          ) : (
            <ListRow
              title={client?.name ?? 'Choose a client'}
              leading={avatars}
              onPress={isClientFixed ? undefined : () => setIsPickerOpen(true)}
            />
          )}
          {(client ?? error) !== undefined && (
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
  dogs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
