import { spacing } from '@dog-walker/design/tokens.ts';
import { MAX_VISIT_PHOTO_COUNT } from '@dog-walker/domain/limits.ts';
import type { DraftEdit } from '@dog-walker/domain/visits/applyDraftEdit.ts';
import { listRecipientIds } from '@dog-walker/domain/visits/draftPhotos.ts';
import { hasPresentDogs } from '@dog-walker/domain/visits/VisitDraft.ts';
import { union, uniq, xor } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { listPresentDogs, type Household } from '../../data/visits/households.ts';
import { layout } from '../../theme/layout.ts';
import { Button } from '../Button.tsx';
import { ButtonRow } from '../ButtonRow.tsx';
import { HouseholdAvatar } from '../dogs/HouseholdAvatar.tsx';
import { Icon } from '../Icon.tsx';
import { SectionHeader } from '../SectionHeader.tsx';
import { Sheet } from '../Sheet.tsx';
import { Text } from '../Text.tsx';
import { TextButton } from '../TextButton.tsx';
import { Touchable } from '../Touchable.tsx';
import { PhotoTile } from './PhotoTile.tsx';

interface Props {
  /** They have the same recipients. */
  photoIds: readonly string[];
  households: readonly Household[];
  onEdit: (edit: DraftEdit) => void;
  onDismiss: () => void;
}

interface RecipientRowProps {
  household: Household;
  isChecked: boolean;
  hasCapacity: boolean;
  onPress: () => void;
}

function RecipientRow({ household, isChecked, hasCapacity, onPress }: RecipientRowProps): ReactNode {
  const dogs = listPresentDogs(household);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={!hasCapacity}
      onPress={onPress}
      style={[layout.row, styles.recipient]}
    >
      <HouseholdAvatar dogs={dogs} />
      <View style={layout.fill}>
        <Text variant="rowTitle" numberOfLines={2}>
          {formatDogNames(dogs)}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {hasCapacity ? household.client.name : `Up to ${MAX_VISIT_PHOTO_COUNT} photos for each visit`}
        </Text>
      </View>
      <Icon icon={isChecked ? CircleCheck : Circle} color={isChecked ? 'primary' : 'textMuted'} size={26} />
    </Touchable>
  );
}

/** Shows photos of a draft and can remove them. On a group walk it also chooses the clients who get them. */
export function PhotoSheet({ photoIds, households, onEdit, onDismiss }: Props): ReactNode {
  const presentHouseholds = households.filter(({ draft }) => hasPresentDogs(draft));
  const drafts = presentHouseholds.map(({ draft }) => draft);
  // State of its own, because on Live walk `households` follows an edit only after a commit and a query.
  const [recipientIds, setRecipientIds] = useState(
    uniq(photoIds.flatMap((photoId) => listRecipientIds(drafts, photoId))),
  );
  const [hasRecipientList] = useState(drafts.length > 1 || recipientIds.length === 0);
  const idsWithCapacity = drafts
    .filter((draft) => union(draft.photoIds, photoIds).length <= MAX_VISIT_PHOTO_COUNT)
    .map((draft) => draft.visitId);

  function assignPhotos(visitIds: string[]): void {
    setRecipientIds(visitIds);
    onEdit({ type: 'assignPhotos', photoIds, visitIds });
  }

  function removePhotos(): void {
    onEdit({ type: 'removePhotos', photoIds });
    onDismiss();
  }

  const question = `Who gets ${photoIds.length === 1 ? 'this photo' : 'these photos'}?`;
  const footer = (
    <ButtonRow>
      <Button label="Remove" variant="neutral" icon={Trash2} onPress={removePhotos} />
      {recipientIds.length > 0 ? (
        <Button label="Done" onPress={onDismiss} />
      ) : (
        <Button label="Choose later" variant="tonal" onPress={onDismiss} />
      )}
    </ButtonRow>
  );
  return (
    <Sheet title={hasRecipientList ? question : 'Photo'} onDismiss={onDismiss} footer={footer}>
      <View style={layout.tightRow}>
        {photoIds.map((photoId) => (
          <PhotoTile key={photoId} photoId={photoId} size={{ flex: 1, height: hasRecipientList ? 150 : 300 }} />
        ))}
      </View>
      {hasRecipientList && (
        <>
          <SectionHeader
            title="In the report for"
            trailing={
              drafts.length > 1 && <TextButton label="Everyone" onPress={() => assignPhotos(idsWithCapacity)} />
            }
          />
          <View>
            {presentHouseholds.map((household) => {
              const { visitId } = household.draft;
              return (
                <RecipientRow
                  key={visitId}
                  household={household}
                  isChecked={recipientIds.includes(visitId)}
                  hasCapacity={idsWithCapacity.includes(visitId)}
                  onPress={() => assignPhotos(xor(recipientIds, [visitId]))}
                />
              );
            })}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ recipient: { paddingVertical: 6, paddingHorizontal: spacing.xs } });
