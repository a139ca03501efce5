import { difference, union } from 'es-toolkit';
import type { Interval } from '../time/londonTime.ts';
import { getDogNote, type DogNoteFields, type VisitDraft } from './VisitDraft.ts';

/** An input on Live walk or in the Visit log. */
export type DraftEdit =
  | { type: 'setNote'; visitId: string; dogId: string; changes: Partial<DogNoteFields> }
  | { type: 'setPresence'; visitId: string; dogIds: readonly string[]; isPresent: boolean }
  /** Gives the photos to the visits of `visitIds`, and removes them from all others. */
  | { type: 'assignPhotos'; photoIds: readonly string[]; visitIds: readonly string[] }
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
    case 'assignPhotos': {
      const combineIds = edit.visitIds.includes(draft.visitId) ? union : difference;
      return { ...draft, photoIds: combineIds(draft.photoIds, edit.photoIds) };
    }
    case 'setInterval':
      return { ...draft, actualInterval: edit.interval };
  }
}
