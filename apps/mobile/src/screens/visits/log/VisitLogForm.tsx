import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';
import type { VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { FieldError } from '../../../components/form/FieldError.tsx';
import { FormScreen } from '../../../components/form/FormScreen.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { PhotoSourceSheet } from '../../../components/PhotoSourceSheet.tsx';
import { StackHeader } from '../../../components/screen/StackHeader.tsx';
import { Text } from '../../../components/Text.tsx';
import { PhotoSheet } from '../../../components/visits/PhotoSheet.tsx';
import { calculateHouseholdCharges, type PricedHousehold } from '../../../data/visits/households.ts';
import { listVisitDogs } from '../../../data/visits/listVisitDogs.ts';
import { useVisitPhotos } from '../../../hooks/useVisitPhotos.ts';
import { layout } from '../../../theme/layout.ts';
import { PhotoGrid } from '../PhotoGrid.tsx';
import { describeVisitLog, type VisitLogMode } from './describeVisitLog.ts';
import { DogNoteEditors } from './DogNoteEditors.tsx';
import { listGridPhotos } from './listGridPhotos.ts';
import { useVisitLogForm } from './useVisitLogForm.ts';
import { VisitTimesCard } from './VisitTimesCard.tsx';

interface Props {
  mode: VisitLogMode;
  /** At least one. */
  households: readonly PricedHousehold[];
  points?: readonly RoutePoint[];
  onSubmit: (drafts: VisitDraft[]) => Promise<void>;
  /** Shown below the times. */
  walkActions?: ReactNode;
  /** Shown at the end. */
  children?: ReactNode;
}

const noPoints: readonly RoutePoint[] = [];

export function VisitLogForm({ mode, points = noPoints, walkActions, children, ...options }: Props): ReactNode {
  const { form, households, editDrafts } = useVisitLogForm({ ...options, isAutosaved: mode !== 'edit' });
  const { drafts } = form.values;
  const { addPhotos, openPhotoIds, setOpenPhotoIds } = useVisitPhotos(drafts, editDrafts);
  const [isPhotoMenuOpen, setIsPhotoMenuOpen] = useState(false);
  const [selectedKey, setSelectedKey] = useState<string>();

  const isCharged = mode !== 'sitNotes';
  const dogs = households.flatMap((household, index) => {
    const charges = isCharged ? calculateHouseholdCharges(household) : [];
    return listVisitDogs(household).map((visitDog) => ({
      ...visitDog,
      amountPence: charges.find((charge) => charge.dogId === visitDog.dog.id)?.amountPence,
      error: form.getError(`drafts.${index}.notesByDogId.${visitDog.dog.id}.text`),
    }));
  });
  const selectedDog = dogs.find(({ key }) => key === selectedKey) ?? dogs.find(({ isPresent }) => isPresent);
  const findDraftError = (field: keyof VisitDraft): string | undefined =>
    drafts.map((_draft, index) => form.getError(`drafts.${index}.${field}`)).find(Boolean);
  const intervalError = findDraftError('actualInterval');
  const { title, summary, submitLabel } = describeVisitLog(mode, households);

  return (
    <FormScreen
      form={form}
      header={
        <StackHeader
          title={title}
          action={<IconButton icon={ImagePlus} label="Add photo" onPress={() => setIsPhotoMenuOpen(true)} />}
        />
      }
      summary={
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={layout.centeredText}
        >
          {summary}
        </Text>
      }
      submitLabel={submitLabel}
    >
      {(isCharged || intervalError !== undefined) && (
        <VisitTimesCard
          drafts={drafts}
          points={points}
          error={intervalError}
          onChange={(interval) => editDrafts({ type: 'setInterval', interval })}
        />
      )}
      {walkActions}
      <FieldError message={findDraftError('absentDogIds')} />
      <DogNoteEditors
        dogs={dogs}
        expandedKey={selectedDog?.key}
        canLeaveOut={isCharged && dogs.length > 1}
        onExpand={setSelectedKey}
        onEdit={editDrafts}
      />
      <PhotoGrid photos={listGridPhotos(households)} onOpen={(photoId) => setOpenPhotoIds([photoId])} />
      <FieldError message={findDraftError('photoIds')} />
      {children}
      {isPhotoMenuOpen && (
        <PhotoSourceSheet title="Add photo" onSelect={addPhotos} onDismiss={() => setIsPhotoMenuOpen(false)} />
      )}
      {openPhotoIds && (
        <PhotoSheet
          photoIds={openPhotoIds}
          households={households}
          onEdit={editDrafts}
          onDismiss={() => setOpenPhotoIds(null)}
        />
      )}
    </FormScreen>
  );
}
