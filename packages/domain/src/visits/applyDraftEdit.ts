import { difference, union } from 'es-toolkit';
import type { Interval } from '../time/londonTime.ts';
import { assignDraftPhotos, removeDraftPhotos } from './draftPhotos.ts';
import { getDogNote, type DogNoteFields, type VisitDraft } from './VisitDraft.ts';

/** An input on Live walk or in the Visit log. */
export type DraftEdit =
  | { type: 'setNote'; visitId: string; dogId: string; changes: Partial<DogNoteFields> }
  | { type: 'setPresence'; visitId: string; dogIds: readonly string[]; isPresent: boolean }
  /** Gives the photos to the visits of `visitIds`, and removes them from all others. `visitIds` can be empty. */
  | { type: 'assignPhotos'; photoIds: readonly string[]; visitIds: readonly string[] }
  | { type: 'removePhotos'; photoIds: readonly string[] }
  | { type: 'setInterval'; interval: Interval };

/** Returns `draft` itself if `edit` is for another visit. */
export function applyDraftEdit(draft: VisitDraft, edit: DraftEdit): VisitDraft {
  if ('visitId' in edit && edit.visitId !== draft.visitId) return draft;
  switch (edit.type) {
    case 'setNote': {
      const note = { ...getDogNote(draft, edit.dogId), ...edit.changes };
      return { ...draft, notesByDogId: { ...draft.notesByDogId, [edit.dogId]: note } };
    }
    case 'setPresence': {
      const combineIds = edit.isPresent ? difference : union;
      return { ...draft, absentDogIds: combineIds(draft.absentDogIds, edit.dogIds) };
    }
    case 'assignPhotos':
      return assignDraftPhotos(draft, edit.photoIds, edit.visitIds);
    case 'removePhotos':
      return removeDraftPhotos(draft, edit.photoIds);
    case 'setInterval':
      return { ...draft, actualInterval: edit.interval };
  }
}
