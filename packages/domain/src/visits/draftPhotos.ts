import { difference, union } from 'es-toolkit';
import type { VisitDraft } from './VisitDraft.ts';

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
