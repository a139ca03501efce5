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
  /** With several households the photos have no recipient until the walker chooses one in `PhotoSheet`. */
  addPhotos: (source: PhotoSource) => void;
  /** What `PhotoSheet` shows, or null while it is closed. */
  openAssignment: PhotoAssignment | null;
  openSheet: (photoId: string) => void;
  /** Asks first if the photos have no recipient, because no visit would keep them. */
  closeSheet: () => void;
  removePhotos: (photoIds: string[]) => void;
  changeAssignment: (assignment: PhotoAssignment) => void;
}

export function useVisitPhotos(drafts: readonly VisitDraft[], onEdit: (edit: DraftEdit) => void): VisitPhotos {
  const { showToast, requestConfirmation } = useOverlays();
  const pickPhotos = usePhotoPicker();
  // State of its own, because on Live walk `drafts` follows an edit only after a commit and a query.
  const [openAssignment, setOpenAssignment] = useState<PhotoAssignment | null>(null);

  const addition = useAction(async (source: PhotoSource) => {
    const presentDrafts = drafts.filter(hasPresentDogs);
    if (presentDrafts.length === 0) return showToast({ message: 'Include a dog before you add a photo.' });
    const maxCount = MAX_VISIT_PHOTO_COUNT - Math.min(...presentDrafts.map((draft) => draft.photoIds.length));
    if (maxCount <= 0) return showToast({ message: `A visit can have up to ${MAX_VISIT_PHOTO_COUNT} photos.` });

    const photoIds = await pickPhotos(source, maxCount);
    if (photoIds.length === 0) return;
    if (presentDrafts.length > 1) setOpenAssignment({ photoIds, visitIds: [] });
    else onEdit({ type: 'assignPhotos', photoIds, visitIds: presentDrafts.map((draft) => draft.visitId) });
  });

  async function closeSheet(): Promise<void> {
    if (openAssignment?.visitIds.length === 0) {
      const isConfirmed = await requestConfirmation({
        title: `Discard ${openAssignment.photoIds.length === 1 ? 'this photo' : 'these photos'}?`,
        message: 'A photo is only kept when you choose who gets it.',
        confirmLabel: 'Discard',
        cancelLabel: 'Choose who gets it',
      });
      if (!isConfirmed) return;
    }
    setOpenAssignment(null);
  }

  return {
    addPhotos: addition.run,
    openAssignment,
    openSheet: (photoId) => {
      const visitIds = drafts.filter((draft) => draft.photoIds.includes(photoId)).map((draft) => draft.visitId);
      setOpenAssignment({ photoIds: [photoId], visitIds });
    },
    closeSheet: () => void closeSheet(),
    removePhotos: (photoIds) => {
      setOpenAssignment(null);
      onEdit({ type: 'assignPhotos', photoIds, visitIds: [] });
    },
    changeAssignment: (assignment) => {
      setOpenAssignment(assignment);
      onEdit({ type: 'assignPhotos', ...assignment });
    },
  };
}
