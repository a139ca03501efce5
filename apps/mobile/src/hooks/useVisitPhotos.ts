import { MAX_VISIT_PHOTO_COUNT } from '@dog-walker/domain/limits.ts';
import type { DraftEdit } from '@dog-walker/domain/visits/applyDraftEdit.ts';
import { hasPresentDogs, type VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { useState } from 'react';
import type { PhotoSource } from '../services/PhotoPicker.ts';
import { useOverlays } from './AppContext.ts';
import { useAction } from './useAction.ts';
import { usePhotoPicker } from './usePhotoPicker.ts';

interface PhotoAssignment {
  photoIds: string[];
  visitIds: string[];
}

export interface VisitPhotos {
  /** Gives the photos to the visit of `preferredVisitId`, or else to the first one with room. */
  addPhotos: (source: PhotoSource, preferredVisitId: string | undefined) => void;
  /** What `PhotoSheet` shows, or null while it is closed. */
  openAssignment: PhotoAssignment | null;
  openSheet: (photoId: string) => void;
  closeSheet: () => void;
  changeAssignment: (assignment: PhotoAssignment) => void;
}

export function useVisitPhotos(drafts: readonly VisitDraft[], onEdit: (edit: DraftEdit) => void): VisitPhotos {
  const { showToast } = useOverlays();
  const pickPhotos = usePhotoPicker();
  // State of its own, because on Live walk `drafts` follows an edit only after a commit and a query.
  const [openAssignment, setOpenAssignment] = useState<PhotoAssignment | null>(null);

  const addition = useAction(async (source: PhotoSource, preferredVisitId: string | undefined) => {
    const presentDrafts = drafts.filter(hasPresentDogs);
    const draftsWithRoom = presentDrafts.filter((draft) => draft.photoIds.length < MAX_VISIT_PHOTO_COUNT);
    const recipient = draftsWithRoom.find((draft) => draft.visitId === preferredVisitId) ?? draftsWithRoom[0];
    if (presentDrafts.length === 0) return showToast({ message: 'Include a dog before you add a photo.' });
    if (!recipient) return showToast({ message: `A visit can have up to ${MAX_VISIT_PHOTO_COUNT} photos.` });

    const photoIds = await pickPhotos(source, MAX_VISIT_PHOTO_COUNT - recipient.photoIds.length);
    if (photoIds.length === 0) return;
    // Assigned before the walker chooses the recipients, so that the photos survive if the app is killed.
    const assignment = { photoIds, visitIds: [recipient.visitId] };
    onEdit({ type: 'assignPhotos', ...assignment });
    if (presentDrafts.length > 1) setOpenAssignment(assignment);
  });

  return {
    addPhotos: addition.run,
    openAssignment,
    openSheet: (photoId) => {
      const visitIds = drafts.filter((draft) => draft.photoIds.includes(photoId)).map((draft) => draft.visitId);
      setOpenAssignment({ photoIds: [photoId], visitIds });
    },
    closeSheet: () => setOpenAssignment(null),
    changeAssignment: (assignment) => {
      setOpenAssignment(assignment);
      onEdit({ type: 'assignPhotos', ...assignment });
    },
  };
}
