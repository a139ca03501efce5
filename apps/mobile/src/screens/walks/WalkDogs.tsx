import { hasMedicalNotes } from '@dog-walker/domain/clients/hasMedicalNotes.ts';
import type { DraftEdit } from '@dog-walker/domain/visits/applyDraftEdit.ts';
import { toiletFlags } from '@dog-walker/domain/visits/dogNoteFlags.ts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DogAvatar } from '../../components/dogs/DogAvatar.tsx';
import { Text } from '../../components/Text.tsx';
import { DogNoteChips } from '../../components/visits/DogNoteChips.tsx';
import type { VisitDog } from '../../data/visits/listVisitDogs.ts';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { layout } from '../../theme/layout.ts';
import { WalkDogPicker } from './WalkDogPicker.tsx';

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
          {hasMedicalNotes(dog) && (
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
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedDog = visitDogs.find(({ key }) => key === selectedKey) ?? visitDogs[0];
  if (visitDogs.length <= MAX_ROW_COUNT) {
    return visitDogs.map((visitDog) => <DogRow key={visitDog.key} visitDog={visitDog} onEdit={onEdit} />);
  }

  return (
    <>
      <WalkDogPicker visitDogs={visitDogs} selectedKey={selectedDog?.key} onSelect={setSelectedKey} />
      {selectedDog && <DogRow visitDog={selectedDog} onEdit={onEdit} />}
    </>
  );
}
