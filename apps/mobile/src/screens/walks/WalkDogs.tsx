import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { DraftEdit } from '@dog-walker/domain/visits/applyDraftEdit.ts';
import { toiletFlags } from '@dog-walker/domain/visits/dogNoteFlags.ts';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { DogAvatar } from '../../components/dogs/DogAvatar.tsx';
import { HouseholdAvatar } from '../../components/dogs/HouseholdAvatar.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { DogNoteChips } from '../../components/visits/DogNoteChips.tsx';
import type { VisitDog } from '../../data/visits/listVisitDogs.ts';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';

interface Props {
  visitDogs: readonly VisitDog[];
  onEdit: (edit: DraftEdit) => void;
}

/** With more dogs than this, only the selected one has a row. */
const MAX_ROW_COUNT = 2;

function DogRow({
  visitDog: { visitId, dog, note },
  onEdit,
}: Pick<Props, 'onEdit'> & { visitDog: VisitDog }): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={hasLargeText ? layout.tightStack : layout.tightRow}>
      <View accessible style={[layout.tightRow, !hasLargeText && layout.fill]}>
        <DogAvatar dog={dog} size={36} />
        <View style={layout.fill}>
          <Text variant="rowTitle" numberOfLines={1}>
            {dog.name}
          </Text>
          {dog.medicalNotes !== '' && (
            <Text variant="badge" color="error" numberOfLines={2}>
              {dog.medicalNotes}
            </Text>
          )}
        </View>
      </View>
      <DogNoteChips
        dogName={dog.name}
        note={note}
        flags={toiletFlags}
        onChange={(changes) => onEdit({ type: 'setNote', visitId, dogId: dog.id, changes })}
      />
    </View>
  );
}

export function WalkDogs({ visitDogs, onEdit }: Props): ReactNode {
  const styles = useStyles();
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedDog = visitDogs.find(({ key }) => key === selectedKey) ?? visitDogs[0];
  if (visitDogs.length <= MAX_ROW_COUNT)
    return visitDogs.map((visitDog) => <DogRow key={visitDog.key} visitDog={visitDog} onEdit={onEdit} />);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label="Dogs on the walk"
        style={styles.picker}
        contentContainerStyle={styles.pickerContent}
      >
        {visitDogs.map(({ key, dog }) => {
          const isSelected = key === selectedDog?.key;
          return (
            <Touchable
              key={key}
              role="radio"
              aria-label={dog.medicalNotes === '' ? dog.name : `${dog.name}, medical alert`}
              aria-checked={isSelected}
              onPress={() => setSelectedKey(key)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <HouseholdAvatar dogs={[dog]} size={46} />
              </View>
              <Text
                variant={isSelected ? 'label' : 'caption'}
                color={isSelected ? 'primary' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.name}
              >
                {dog.name}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      {selectedDog && <DogRow visitDog={selectedDog} onEdit={onEdit} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { marginHorizontal: -spacing.lg },
  pickerContent: { paddingHorizontal: spacing.md },
  option: { width: 61, alignItems: 'center' },
  name: { maxWidth: '100%' },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.surface },
  selectedRing: { borderColor: colors.primary },
}));
