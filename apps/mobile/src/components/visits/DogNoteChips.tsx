import type { DogNoteFlag } from '@dog-walker/domain/visits/dogNoteFlags.ts';
import type { DogNoteFields } from '@dog-walker/domain/visits/VisitDraft.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout.ts';
import { Chip } from '../Chip.tsx';

interface Props {
  dogName: string;
  note: DogNoteFields;
  flags: readonly DogNoteFlag[];
  onChange: (changes: Partial<DogNoteFields>) => void;
}

export function DogNoteChips({ dogName, note, flags, onChange }: Props): ReactNode {
  return (
    <View style={layout.wrappingRow}>
      {flags.map(({ field, label }) => (
        <Chip
          key={field}
          role="checkbox"
          label={label}
          accessibleLabel={`${dogName}: ${label}`}
          isSelected={note[field]}
          onPress={() => onChange({ [field]: !note[field] })}
        />
      ))}
    </View>
  );
}
