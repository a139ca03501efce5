import { listDraftPhotoIds } from '@dog-walker/domain/visits/draftPhotos.ts';
import { and, eq, isNull } from 'drizzle-orm';
import { difference, partition } from 'es-toolkit';
import { dogs } from '../../database/tables/client.ts';
import { dogNotes } from '../../database/tables/visit.ts';
import type { CommandContext } from '../executeCommand.ts';
import { expireDraftPhotos } from '../photos/photoCommands.ts';
import { discardWalk } from '../walks/liveWalkCommands.ts';
import { findLiveWalk } from '../walks/liveWalkQueries.ts';
import { deleteDogNotes } from './dogNotes.ts';
import { deleteDrafts, listStoredDrafts, readDrafts } from './storedDrafts.ts';
import { deleteVisitPhotos } from './visitPhotos.ts';

/** Erases a client's visit data that no Visit row references: drafts, and the notes and photos of an unfinished sit. */
export async function eraseUnloggedVisits(context: CommandContext, clientId: string): Promise<void> {
  const { transaction } = context;
  context.describeChange('A client’s unfinished visits erased');
  const notes = await transaction
    .select({ id: dogNotes.id, visitId: dogNotes.visitId })
    .from(dogNotes)
    .innerJoin(dogs, eq(dogs.id, dogNotes.dogId))
    .where(and(eq(dogs.clientId, clientId), isNull(dogNotes.deletedAt)));
  await deleteDogNotes(context, notes);
  await deleteVisitPhotos(
    context,
    notes.map((note) => note.visitId),
  );

  const [drafts, otherDrafts] = partition(await listStoredDrafts(transaction), (draft) => draft.clientId === clientId);
  await expireDraftPhotos(context, difference(listDraftPhotoIds(drafts), listDraftPhotoIds(otherDrafts)));
  await deleteDrafts(
    context,
    drafts.map((draft) => draft.visitId),
  );
  const walk = await findLiveWalk(transaction);
  if (walk && (await readDrafts(transaction, walk.visitIds)).length === 0) await discardWalk(context);
}
