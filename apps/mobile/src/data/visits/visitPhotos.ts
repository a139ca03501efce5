import { deriveVisitPhotoId } from '@dog-walker/domain/ids.ts';
import { listAddedPhotoIds, listRemovedPhotoIds } from '@dog-walker/domain/visits/draftPhotos.ts';
import type { VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { and, eq, isNull } from 'drizzle-orm';
import { differenceBy, groupBy, mapValues } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { photos, visitPhotos } from '../../database/tables/visit.ts';
import type { NewRow } from '../../sync/SyncedWriter.ts';
import type { CommandContext } from '../executeCommand.ts';
import { saveDraftPhotos } from '../photos/photoCommands.ts';
import { listStoredDrafts } from './storedDrafts.ts';

type PhotoLink = NewRow<'visitPhoto'>;

/** Oldest first. A visit without photos has no key. */
export async function readPhotoIdsByVisitId(
  reader: Reader,
  visitIds: readonly string[],
): Promise<Record<string, string[]>> {
  const links = await reader
    .select({ visitId: visitPhotos.visitId, photoId: visitPhotos.photoId })
    .from(visitPhotos)
    .innerJoin(photos, and(eq(photos.id, visitPhotos.photoId), isNull(photos.deletedAt)))
    .where(and(isOneOf(visitPhotos.visitId, visitIds), isNull(visitPhotos.deletedAt)))
    .orderBy(visitPhotos.updatedAt, visitPhotos.sortIndex);
  const linksByVisitId = groupBy(links, (link) => link.visitId);
  return mapValues(linksByVisitId, (visitLinks) => visitLinks.map((link) => link.photoId));
}

export async function listVisitPhotoIds(reader: Reader, visitId: string): Promise<string[]> {
  return (await readPhotoIdsByVisitId(reader, [visitId]))[visitId] ?? [];
}

function buildLinks(visitId: string, photoIds: readonly string[]): PhotoLink[] {
  return photoIds.map((photoId, sortIndex) => ({
    id: deriveVisitPhotoId(visitId, photoId),
    visitId,
    photoId,
    sortIndex,
  }));
}

/** Deletes `links`, and each of their photos that no other visit has, saved or not. */
async function deleteLinks({ transaction, writer }: CommandContext, links: readonly PhotoLink[]): Promise<void> {
  if (links.length === 0) return;
  await writer.deleteRows('visitPhoto', links);
  const photoIds = links.map((link) => link.photoId);
  const remainingLinks = await transaction
    .select()
    .from(visitPhotos)
    .where(and(isOneOf(visitPhotos.photoId, photoIds), isNull(visitPhotos.deletedAt)));
  const otherDrafts = differenceBy(await listStoredDrafts(transaction), links, ({ visitId }) => visitId);
  const unsavedLinks = otherDrafts.flatMap((draft) => buildLinks(draft.visitId, listAddedPhotoIds(draft)));
  const lastLinks = differenceBy(links, [...remainingLinks, ...unsavedLinks], (link) => link.photoId);
  await writer.deleteRows(
    'photo',
    lastLinks.map((link) => ({ id: link.photoId })),
  );
}

/** Writes the additions and removals of `drafts`. A photo that another device added in the meantime stays. */
export async function saveVisitPhotos(context: CommandContext, drafts: readonly VisitDraft[]): Promise<void> {
  const addedLinks = drafts.flatMap((draft) => buildLinks(draft.visitId, listAddedPhotoIds(draft)));
  const removedLinks = drafts.flatMap((draft) => buildLinks(draft.visitId, listRemovedPhotoIds(draft)));
  await saveDraftPhotos(context, drafts.flatMap(listAddedPhotoIds));
  await context.writer.createRows('visitPhoto', addedLinks);
  await deleteLinks(context, removedLinks);
}

export async function deleteVisitPhotos(context: CommandContext, visitIds: readonly string[]): Promise<void> {
  const links = await context.transaction.select().from(visitPhotos).where(isOneOf(visitPhotos.visitId, visitIds));
  await deleteLinks(context, links);
}
