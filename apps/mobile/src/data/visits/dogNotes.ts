import { deriveDogNoteId } from '@dog-walker/domain/ids.ts';
import type { DogNote } from '@dog-walker/domain/model/visit.ts';
import {
  dogNoteFieldsSchema,
  emptyDogNote,
  listPresentDogIds,
  type VisitDraft,
} from '@dog-walker/domain/visits/VisitDraft.ts';
import { and, isNull } from 'drizzle-orm';
import { differenceBy, keyBy } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { dogNotes } from '../../database/tables/visit.ts';
import type { CommandContext } from '../executeCommand.ts';

export function listDogNotes(reader: Reader, visitIds: readonly string[]): Promise<DogNote[]> {
  return reader
    .select()
    .from(dogNotes)
    .where(and(isOneOf(dogNotes.visitId, visitIds), isNull(dogNotes.deletedAt)));
}

export async function getNotesByDogId(reader: Reader, visitId: string): Promise<Record<string, DogNote>> {
  return keyBy(await listDogNotes(reader, [visitId]), (note) => note.dogId);
}

/** Also clears them, because a soft-deleted row keeps its values. */
export function deleteDogNotes(
  { writer, currentTime }: CommandContext,
  notes: readonly { id: string }[],
): Promise<void> {
  return writer.updateRows(
    'dogNote',
    notes.map(({ id }) => ({ id, ...emptyDogNote, deletedAt: currentTime })),
  );
}

/**
 * Leaves the visit of each draft with one DogNote for each dog that is present. A dog for which the draft has no input
 * keeps the note that another device has saved in the meantime.
 */
export async function replaceDogNotes(context: CommandContext, drafts: readonly VisitDraft[]): Promise<void> {
  const storedNotes = await listDogNotes(
    context.transaction,
    drafts.map((draft) => draft.visitId),
  );
  const notes = drafts.flatMap((draft) =>
    listPresentDogIds(draft).map((dogId) => {
      const id = deriveDogNoteId(draft.visitId, dogId);
      const note = draft.notesByDogId[dogId] ?? storedNotes.find((storedNote) => storedNote.id === id) ?? emptyDogNote;
      return { ...dogNoteFieldsSchema.parse(note), id, visitId: draft.visitId, dogId };
    }),
  );
  await deleteDogNotes(
    context,
    differenceBy(storedNotes, notes, (note) => note.id),
  );
  await context.writer.createRows('dogNote', notes);
}
