import { MIN_TOUCH_TARGET, spacing } from '@dog-walker/design/tokens.ts';
import type { Client, Dog } from '@dog-walker/domain/model/client.ts';
import { formatCount, getStreet } from '@dog-walker/domain/text.ts';
import { sumBy } from 'es-toolkit';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryInstructionsPanel } from '../../components/clients/EntryInstructionsPanel.tsx';
import { DogAvatar } from '../../components/dogs/DogAvatar.tsx';
import { MedicalAlerts } from '../../components/dogs/MedicalAlerts.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { useEntryInstructions } from '../../hooks/useEntryInstructions.ts';
import { useOpenDirections } from '../../hooks/useOpenUrl.ts';
import { layout } from '../../theme/layout.ts';

export interface PickUp {
  key: string;
  client: Client;
  dogs: readonly Dog[];
  notes?: string;
  isAbsent?: boolean;
  /** Undefined once the visit has been logged. */
  onToggleAbsence?: () => void;
}

function PickUpRow({ pickUp }: { pickUp: PickUp }): ReactNode {
  const { client, dogs, notes, onToggleAbsence } = pickUp;
  const openDirections = useOpenDirections();
  const instructions = useEntryInstructions(client);
  const dogNames = formatDogNames(dogs);
  return (
    <View style={styles.pickUp}>
      <View style={layout.tightRow}>
        <View accessible style={[layout.row, layout.fill]}>
          <DogAvatar dog={dogs[0]} />
          <View style={layout.fill}>
            <Text variant="rowTitle" numberOfLines={3}>
              {dogNames}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={3}>
              {getStreet(client.addressText) || 'No address yet'}
            </Text>
          </View>
        </View>
        {client.entryInstructions !== null && (
          <IconButton
            icon={instructions.isRevealed ? EyeOff : KeyRound}
            label={`${instructions.isRevealed ? 'Hide' : 'Show'} entry instructions for ${dogNames}`}
            onPress={instructions.toggleVisibility}
          />
        )}
        {client.addressText !== '' && (
          <IconButton
            icon={Navigation}
            label={`Directions to ${dogNames}`}
            onPress={() => openDirections(client.addressText)}
          />
        )}
      </View>
      <EntryInstructionsPanel instructions={instructions} />
      <MedicalAlerts dogs={dogs} />
      {notes ? <Text variant="caption">{notes}</Text> : null}
      {onToggleAbsence && (
        <View style={[layout.row, styles.details]}>
          <Text variant="caption" color="textMuted" numberOfLines={2} style={layout.fill}>
            {client.name}
          </Text>
          <TextButton label="Not today" accessibleLabel={`Not today: ${dogNames}`} onPress={onToggleAbsence} />
        </View>
      )}
    </View>
  );
}

/** The households of a walk, with their alerts, entry instructions and directions. */
export function PickUpList({
  pickUps,
  noun,
  total,
}: {
  pickUps: readonly PickUp[];
  noun: 'pick-up' | 'drop-off';
  total?: ReactNode;
}): ReactNode {
  const presentPickUps = pickUps.filter((pickUp) => !pickUp.isAbsent);
  const absentPickUps = pickUps.filter((pickUp) => pickUp.isAbsent);
  const dogCount = sumBy(presentPickUps, (pickUp) => pickUp.dogs.length);
  return (
    <>
      <SectionHeader
        title={`${formatCount(presentPickUps.length, noun)} · ${formatCount(dogCount, 'dog')}`}
        trailing={total}
      />
      {presentPickUps.length > 0 && (
        <RowGroup>
          {presentPickUps.map((pickUp) => (
            <PickUpRow key={pickUp.key} pickUp={pickUp} />
          ))}
        </RowGroup>
      )}
      {absentPickUps.length > 0 && (
        <>
          <SectionHeader title="Not today" />
          <RowGroup>
            {absentPickUps.map(({ key, client, dogs, onToggleAbsence }) => (
              <ListRow
                key={key}
                title={formatDogNames(dogs)}
                subtitle={client.name}
                leading={<DogAvatar dog={dogs[0]} />}
                action={
                  onToggleAbsence && (
                    <TextButton
                      label="Put back"
                      accessibleLabel={`Put back ${formatDogNames(dogs)}`}
                      onPress={onToggleAbsence}
                    />
                  )
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pickUp: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  details: { minHeight: MIN_TOUCH_TARGET, marginVertical: -spacing.sm },
});
