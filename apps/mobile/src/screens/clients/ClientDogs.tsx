import { spacing } from '@dog-walker/design/tokens.ts';
import { hasMedicalNotes } from '@dog-walker/domain/clients/hasMedicalNotes.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.tsx';
import { Card } from '../../components/Card.tsx';
import { describeDog } from '../../components/dogs/describeDog.ts';
import { DogAvatar } from '../../components/dogs/DogAvatar.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import type { ClientProfile } from '../../data/clients/clientQueries.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';

const MAX_HALF_WIDTH_NAME_LENGTH = 9;
const MAX_BADGE_LENGTH = 16;

/** A badge would truncate these, and a dose or an allergen could be the part that is cut. */
function hasLongMedicalNotes(dog: Dog): boolean {
  return dog.medicalNotes.length > MAX_BADGE_LENGTH || dog.medicalNotes.includes('\n');
}

function DogCareNotes({ dog }: { dog: Dog }): ReactNode {
  const hasNotice = hasLongMedicalNotes(dog);
  const hasMedicalBadge = hasMedicalNotes(dog) && !hasNotice;
  if (!hasMedicalNotes(dog) && dog.temperament === '') return null;
  return (
    <View style={styles.careNotes}>
      {hasNotice && (
        <View style={styles.fullWidthCell}>
          <Notice tone="error" icon={Pill} message={dog.medicalNotes} />
        </View>
      )}
      {hasMedicalBadge && <Badge label={dog.medicalNotes} tone="error" icon={Pill} />}
      {dog.temperament !== '' && <Badge label={dog.temperament} />}
    </View>
  );
}

function DogCard({ dog, onPress }: { dog: Dog; onPress: () => void }): ReactNode {
  const summary = describeDog(dog, useCurrentDate());
  const isFullWidth = useHasLargeText() || dog.name.length > MAX_HALF_WIDTH_NAME_LENGTH || hasLongMedicalNotes(dog);
  const isArchived = dog.archivedAt !== null;
  return (
    <Touchable onPress={onPress} style={[styles.cell, isFullWidth && styles.fullWidthCell]}>
      <Card style={styles.card}>
        <View style={layout.tightRow}>
          <DogAvatar dog={dog} size={46} />
          <View style={layout.fill}>
            <Text variant="rowTitle" numberOfLines={2}>
              {dog.name}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {isArchived ? 'No longer walking with you' : summary || 'Add details'}
            </Text>
          </View>
        </View>
        {!isArchived && <DogCareNotes dog={dog} />}
      </Card>
    </Touchable>
  );
}

export function ClientDogs({ client }: { client: ClientProfile }): ReactNode {
  const navigation = useStackNavigation();
  const dogs = [...client.dogs, ...client.archivedDogs];
  const openEditor = (dogId?: string): void => navigation.navigate('DogEditor', { clientId: client.id, dogId });
  return (
    <>
      <SectionHeader title="Dogs" trailing={<TextButton label="Add dog" onPress={openEditor} />} />
      {dogs.length === 0 ? (
        <RowGroup>
          <ListRow
            title="No dogs yet"
            subtitle="Add one to start booking walks"
            leading={<DogAvatar dog={undefined} />}
            onPress={openEditor}
          />
        </RowGroup>
      ) : (
        <View style={layout.wrappingRow}>
          {dogs.map((dog) => (
            <DogCard key={dog.id} dog={dog} onPress={() => openEditor(dog.id)} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 160, minWidth: 160 },
  fullWidthCell: { flexBasis: '100%' },
  card: { flexGrow: 1, padding: spacing.md, gap: spacing.sm },
  careNotes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
