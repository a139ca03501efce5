import { difference, union, uniq } from 'es-toolkit';
import { hasPresentDogs, type VisitDraft } from './VisitDraft.ts';

/** Every photo of `drafts`, with or without a recipient. */
export function listDraftPhotoIds(drafts: readonly VisitDraft[]): string[] {
  return uniq(drafts.flatMap((draft) => [...draft.photoIds, ...draft.unassignedPhotoIds]));
}

/** The ids of the visits that get the photo. A draft whose dogs are all absent gets no visit, so it is no recipient. */
export function listRecipientIds(drafts: readonly VisitDraft[], photoId: string): string[] {
  return drafts
    .filter((draft) => hasPresentDogs(draft) && draft.photoIds.includes(photoId))
    .map((draft) => draft.visitId);
}

export function listAddedPhotoIds(draft: VisitDraft): string[] {
  return difference(draft.photoIds, draft.savedPhotoIds);
}

export function listRemovedPhotoIds(draft: VisitDraft): string[] {
  return difference(draft.savedPhotoIds, draft.photoIds);
}

/** Applies the additions and removals of `draft` to `savedPhotoIds`, the photos that its visit has now. */
export function rebaseDraftPhotos(draft: VisitDraft, savedPhotoIds: string[]): VisitDraft {
  const remainingIds = difference(savedPhotoIds, listRemovedPhotoIds(draft));
  return { ...draft, savedPhotoIds, photoIds: union(remainingIds, listAddedPhotoIds(draft)) };
}

export function removeDraftPhotos(draft: VisitDraft, photoIds: readonly string[]): VisitDraft {
  return {
    ...draft,
    photoIds: difference(draft.photoIds, photoIds),
    unassignedPhotoIds: difference(draft.unassignedPhotoIds, photoIds),
  };
}

export function assignDraftPhotos(
  draft: VisitDraft,
  photoIds: readonly string[],
  recipientIds: readonly string[],
): VisitDraft {
  const draftWithoutPhotos = removeDraftPhotos(draft, photoIds);
  if (recipientIds.includes(draft.visitId)) return { ...draftWithoutPhotos, photoIds: union(draft.photoIds, photoIds) };
  if (recipientIds.length > 0) return draftWithoutPhotos;
  return { ...draftWithoutPhotos, unassignedPhotoIds: union(draft.unassignedPhotoIds, photoIds) };
}
