import { MIN_TOUCH_TARGET, spacing } from '@dog-walker/design/tokens.ts';
import type { DraftEdit } from '@dog-walker/domain/visits/applyDraftEdit.ts';
import { dogNoteFlags, listFlagLabels } from '@dog-walker/domain/visits/dogNoteFlags.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount.tsx';
import { HouseholdAvatar } from '../../../components/dogs/HouseholdAvatar.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { RowGroup } from '../../../components/RowGroup.tsx';
import { Text } from '../../../components/Text.tsx';
import { TextButton } from '../../../components/TextButton.tsx';
import { DogNoteChips } from '../../../components/visits/DogNoteChips.tsx';
import type { VisitDog } from '../../../data/visits/listVisitDogs.ts';
import { useIsNarrow } from '../../../hooks/useIsNarrow.ts';
import { layout } from '../../../theme/layout.ts';
import { NoteField } from './NoteField.tsx';

export interface EditedDog extends VisitDog {
  /** Undefined for a dog without a charge of its own. */
  amountPence: number | undefined;
  error: string | undefined;
}

interface Props {
  dogs: readonly EditedDog[];
  expandedKey: string | undefined;
  canLeaveOut: boolean;
  onExpand: (key: string) => void;
  onEdit: (edit: DraftEdit) => void;
}

/** With more dogs than this, one editor is expanded at a time. */
const MAX_EXPANDED_COUNT = 2;

function DogNoteEditor({
  editedDog,
  isExpanded,
  canLeaveOut,
  onExpand,
  onEdit,
}: Props & { editedDog: EditedDog; isExpanded: boolean }): ReactNode {
  const { key, visitId, dog, note, isPresent, amountPence, error } = editedDog;
  const isNarrow = useIsNarrow();
  const avatar = <HouseholdAvatar dogs={[dog]} size={36} />;
  const amount = amountPence !== undefined && <Amount amountPence={amountPence} />;
  const togglePresence = (): void => onEdit({ type: 'setPresence', visitId, dogIds: [dog.id], isPresent: !isPresent });
  const changeNote = (changes: Partial<typeof note>): void =>
    onEdit({ type: 'setNote', visitId, dogId: dog.id, changes });

  if (!isPresent) {
    const includeButton = (
      <TextButton label="Include" accessibleLabel={`Include ${dog.name}`} onPress={togglePresence} />
    );
    return <ListRow title={dog.name} subtitle="Stayed at home" leading={avatar} action={includeButton} />;
  }
  if (!isExpanded && error === undefined) {
    const subtitle = [...listFlagLabels(note), note.text || 'Add a note'].join(' · ');
    return (
      <ListRow
        title={dog.name}
        subtitle={subtitle}
        leading={avatar}
        trailing={amount}
        trailingIcon={ChevronDown}
        onPress={() => onExpand(key)}
      />
    );
  }
  return (
    <View style={styles.editor}>
      <View style={[layout.row, styles.header]}>
        {avatar}
        <View style={styles.name}>
          <Text variant="rowTitle" numberOfLines={2}>
            {dog.name}
          </Text>
          {isNarrow && amount}
        </View>
        {canLeaveOut && (
          <TextButton
            label="Leave out"
            accessibleLabel={`Leave out ${dog.name}`}
            color="textMuted"
            onPress={togglePresence}
          />
        )}
        {!isNarrow && amount}
      </View>
      <NoteField dogName={dog.name} text={note.text} error={error} onChangeText={(text) => changeNote({ text })} />
      <DogNoteChips dogName={dog.name} note={note} flags={dogNoteFlags} onChange={changeNote} />
    </View>
  );
}

export function DogNoteEditors(props: Props): ReactNode {
  const { dogs, expandedKey } = props;
  if (dogs.length <= MAX_EXPANDED_COUNT) {
    return dogs.map((editedDog) => (
      <RowGroup key={editedDog.key}>
        <DogNoteEditor {...props} editedDog={editedDog} isExpanded />
      </RowGroup>
    ));
  }
  return (
    <RowGroup>
      {dogs.map((editedDog) => (
        <DogNoteEditor
          key={editedDog.key}
          {...props}
          editedDog={editedDog}
          isExpanded={editedDog.key === expandedKey}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  editor: { paddingHorizontal: spacing.lg, paddingTop: 6, paddingBottom: spacing.md, gap: spacing.sm },
  header: { minHeight: MIN_TOUCH_TARGET, marginBottom: -spacing.xs, flexWrap: 'wrap', rowGap: 0 },
  name: { flex: 1, minWidth: 64, paddingVertical: spacing.xs },
});
