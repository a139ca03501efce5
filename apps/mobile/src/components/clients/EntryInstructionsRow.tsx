import { spacing } from '@dog-walker/design/tokens.ts';
import type { Client } from '@dog-walker/domain/model/client.ts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntryInstructions } from '../../hooks/useEntryInstructions.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { IconTile } from '../IconTile.tsx';
import { ListRow } from '../ListRow.tsx';
import { TextButton } from '../TextButton.tsx';
import { EntryInstructionsPanel } from './EntryInstructionsPanel.tsx';

const MASK = '•••• •••• ••••';

export function EntryInstructionsRow({ client }: { client: Client }): ReactNode {
  const navigation = useStackNavigation();
  const instructions = useEntryInstructions(client);
  const { isRevealed, toggleVisibility } = instructions;
  const openEditor = (): void => navigation.navigate('EntryInstructionsEditor', { clientId: client.id });
  const rowProps = { title: 'Getting in', leading: <IconTile icon={KeyRound} tone="warning" /> };

  if (!client.entryInstructions) {
    return (
      <ListRow
        {...rowProps}
        subtitle="No codes or keys saved"
        action={<TextButton label="Add" accessibleLabel="Add entry instructions" onPress={openEditor} />}
      />
    );
  }
  const toggleLabel = isRevealed ? 'Hide' : 'Show';
  return (
    <View>
      <ListRow
        {...rowProps}
        subtitle={isRevealed ? undefined : MASK}
        accessibleLabel={isRevealed ? undefined : 'Getting in, hidden'}
        action={
          <TextButton
            label={toggleLabel}
            accessibleLabel={`${toggleLabel} entry instructions`}
            icon={isRevealed ? EyeOff : Lock}
            onPress={toggleVisibility}
          />
        }
      />
      {isRevealed && (
        <View style={styles.revealed}>
          <EntryInstructionsPanel instructions={instructions} />
          <TextButton label="Edit" accessibleLabel="Edit entry instructions" icon={Pencil} onPress={openEditor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ revealed: { paddingHorizontal: spacing.lg } });
