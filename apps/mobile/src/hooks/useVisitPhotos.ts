import { MAX_VISIT_PHOTO_COUNT } from '@dog-walker/domain/limits.ts';
import type { DraftEdit } from '@dog-walker/domain/visits/applyDraftEdit.ts';
import { hasPresentDogs, type VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { useState } from 'react';
import type { PhotoSource } from '../services/PhotoPicker.ts';
import { useOverlays } from './AppContext.ts';
import { useAction } from './useAction.ts';
import { usePhotoPicker } from './usePhotoPicker.ts';

interface VisitPhotos {
  /** With several households, the photos are stored without a recipient and opened, so that the walker can choose. */
  addPhotos: (source: PhotoSource) => void;
  /** The photos that `PhotoSheet` shows, or null while it is closed. */
  openPhotoIds: string[] | null;
  setOpenPhotoIds: (photoIds: string[] | null) => void;
}

export function useVisitPhotos(drafts: readonly VisitDraft[], onEdit: (edit: DraftEdit) => void): VisitPhotos {
  const { showToast } = useOverlays();
  const pickPhotos = usePhotoPicker();
  const [openPhotoIds, setOpenPhotoIds] = useState<string[] | null>(null);

  const addition = useAction(async (source: PhotoSource) => {
    const presentDrafts = drafts.filter(hasPresentDogs);
    if (presentDrafts.length === 0) return showToast({ message: 'Include a dog before you add a photo.' });
    const maxCount = MAX_VISIT_PHOTO_COUNT - Math.min(...presentDrafts.map((draft) => draft.photoIds.length));
    if (maxCount <= 0) return showToast({ message: `A visit can have up to ${MAX_VISIT_PHOTO_COUNT} photos.` });

    const photoIds = await pickPhotos(source, maxCount);
    if (photoIds.length === 0) return;
    const isGroup = presentDrafts.length > 1;
    onEdit({ type: 'assignPhotos', photoIds, visitIds: isGroup ? [] : presentDrafts.map((draft) => draft.visitId) });
    if (isGroup) setOpenPhotoIds(photoIds);
  });

  return { addPhotos: addition.run, openPhotoIds, setOpenPhotoIds };
}
