import type { VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { and, isNull } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { photos } from '../../database/tables/visit.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';
import { saveDraftPhotos } from '../photos/photoCommands.ts';
import { getNotesByDogId, replaceDogNotes } from './dogNotes.ts';
import { deleteDrafts } from './storedDrafts.ts';

// A sit has no Visit row until check-out. Its DogNote and Photo rows already carry the id that the visit will have.

export async function listSitPhotoIds(reader: Reader, visitIds: readonly string[]): Promise<string[]> {
  const rows = await reader
    .select({ id: photos.id })
    .from(photos)
    .where(and(isOneOf(photos.sitVisitId, visitIds), isNull(photos.deletedAt)))
    .orderBy(photos.updatedAt);
  return rows.map((row) => row.id);
}

export async function readSitNotes(
  reader: Reader,
  visitId: string,
): Promise<Pick<VisitDraft, 'notesByDogId' | 'photoIds'>> {
  return {
    notesByDogId: await getNotesByDogId(reader, visitId),
    photoIds: await listSitPhotoIds(reader, [visitId]),
  };
}

/** Deletes the photos that were saved during a stay and have since been removed from `drafts`. */
export async function deleteRemovedSitPhotos(
  { transaction, writer }: CommandContext,
  drafts: readonly VisitDraft[],
): Promise<void> {
  const storedIds = await listSitPhotoIds(
    transaction,
    drafts.map((draft) => draft.visitId),
  );
  const removedIds = difference(
    storedIds,
    drafts.flatMap((draft) => draft.photoIds),
  );
  await writer.deleteRows(
    'photo',
    removedIds.map((id) => ({ id })),
  );
}

/** Saves the notes and photos of a sit, so that they sync. It neither completes nor charges the sit. */
export async function saveSitNotes(context: CommandContext, drafts: readonly VisitDraft[]): Promise<void> {
  for (const { clientId, visitId, photoIds } of drafts) {
    const client = await getRow(context.transaction, 'client', clientId);
    context.describeChange(`Sit notes saved for ${client.name}`);
    await saveDraftPhotos(context, photoIds, visitId);
  }
  await deleteRemovedSitPhotos(context, drafts);
  await replaceDogNotes(context, drafts);
  await deleteDrafts(
    context,
    drafts.map((draft) => draft.visitId),
  );
}
