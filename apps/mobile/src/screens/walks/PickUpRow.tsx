import { MIN_TOUCH_TARGET, spacing } from '@dog-walker/design/tokens.ts';
import type { Client, Dog } from '@dog-walker/domain/model/client.ts';
import { getStreet } from '@dog-walker/domain/text.ts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Navigation from 'lucide-react-native/icons/navigation';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryInstructionsPanel } from '../../components/clients/EntryInstructionsPanel.tsx';
import { DogAvatar } from '../../components/dogs/DogAvatar.tsx';
import { MedicalAlerts } from '../../components/dogs/MedicalAlerts.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { RowTitle } from '../../components/RowTitle.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { useEntryInstructions } from '../../hooks/useEntryInstructions.ts';
import { useOpenDirections } from '../../hooks/useOpenUrl.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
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

export function PickUpRow({ pickUp }: { pickUp: PickUp }): ReactNode {
  const { client, dogs, notes, onToggleAbsence } = pickUp;
  const navigation = useStackNavigation();
  const openDirections = useOpenDirections();
  const instructions = useEntryInstructions(client);
  const [isExpanded, setIsExpanded] = useState(false);
  const dogNames = formatDogNames(dogs);
  return (
    <View style={styles.pickUp}>
      <View style={layout.tightRow}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[layout.row, styles.summary]}
        >
          <DogAvatar dog={dogs[0]} />
          <View style={layout.fill}>
            <RowTitle title={dogNames} isExpanded={isExpanded} />
            <Text variant="caption" color="textMuted" numberOfLines={3}>
              {getStreet(client.addressText) || 'No address yet'}
            </Text>
          </View>
        </Touchable>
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
      {isExpanded && (
        <View style={styles.actions}>
          <TextButton
            label={client.name}
            icon={User}
            onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
          />
          {onToggleAbsence && (
            <TextButton label="Not today" accessibleLabel={`Not today: ${dogNames}`} onPress={onToggleAbsence} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pickUp: { paddingHorizontal: spacing.lg, paddingVertical: 10, gap: spacing.sm },
  summary: { flex: 1, minHeight: MIN_TOUCH_TARGET },
  actions: {
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
