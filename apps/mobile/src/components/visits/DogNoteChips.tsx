import { spacing } from '@dog-walker/design/tokens.ts';
import type { DogNoteFlag } from '@dog-walker/domain/visits/dogNoteFlags.ts';
import type { DogNoteFields } from '@dog-walker/domain/visits/VisitDraft.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';
import { layout } from '../../theme/layout.ts';
import { Chip } from '../Chip.tsx';

interface Props {
  dogName: string;
  note: DogNoteFields;
  flags: readonly DogNoteFlag[];
  onChange: (changes: Partial<DogNoteFields>) => void;
}

export function DogNoteChips({ dogName, note, flags, onChange }: Props): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={[layout.wrappingRow, isNarrow && styles.narrowRow]}>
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

const styles = StyleSheet.create({ narrowRow: { columnGap: spacing.xs } });
