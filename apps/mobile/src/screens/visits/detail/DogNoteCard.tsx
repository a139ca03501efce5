import { spacing } from '@dog-walker/design/tokens.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import { listFlagLabels } from '@dog-walker/domain/visits/dogNoteFlags.ts';
import type { DogNoteFields } from '@dog-walker/domain/visits/VisitDraft.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.tsx';
import { Card } from '../../../components/Card.tsx';
import { HouseholdAvatar } from '../../../components/dogs/HouseholdAvatar.tsx';
import { Text } from '../../../components/Text.tsx';
import { layout } from '../../../theme/layout.ts';

export function DogNoteCard({ dog, note }: { dog: Dog; note: DogNoteFields }): ReactNode {
  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <View style={[layout.row, layout.shrink]}>
          <HouseholdAvatar dogs={[dog]} size={36} />
          <Text variant="rowTitle" style={layout.shrink}>
            {dog.name}
          </Text>
        </View>
        <View style={styles.badges}>
          {listFlagLabels(note).map((label) => (
            <Badge key={label} label={label} tone="primary" icon={Check} />
          ))}
        </View>
      </View>
      {note.text !== '' && <Text>{note.text}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
