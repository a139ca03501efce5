import { formatPhotoUri } from '@dog-walker/domain/photoUri.ts';
import { pickWritableFields } from '@dog-walker/domain/sync/writableSchemas.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { desc, eq } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { dogs } from '../../database/tables/client.ts';
import { photoFiles, type PhotoRejectionCode } from '../../database/tables/photoFiles.ts';
import { visitPhotos } from '../../database/tables/visit.ts';
import { enqueueSyncOps, type NewSyncOp } from '../../sync/syncOpQueue.ts';
import type { AppRuntime } from '../createAppRuntime.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';
import { expireDraftPhotos } from '../photos/photoCommands.ts';

/** A photo whose file cannot be uploaded. */
export interface RejectedPhoto {
  kind: 'photo';
  id: string;
  description: string;
  rejectionCode: PhotoRejectionCode | null;
}

/** Newest first. */
export async function listRejectedPhotos(reader: Reader): Promise<RejectedPhoto[]> {
  const files = await reader
    .select()
    .from(photoFiles)
    .where(eq(photoFiles.status, 'rejected'))
    .orderBy(desc(photoFiles.createdAt));
  return files.map(({ photoId, createdAt, rejectionCode }) => ({
    kind: 'photo',
    id: photoId,
    description: `Photo from ${formatDate(getLondonDate(createdAt), 'dayMonth')}`,
    rejectionCode,
  }));
}

/** Queues the file again, and also its Photo row, which the server may lack. */
export async function retryRejectedPhoto(runtime: AppRuntime, { id, description }: RejectedPhoto): Promise<void> {
  await runtime.database.write(async (transaction) => {
    const photo = await getRow(transaction, 'photo', id);
    const syncOp: NewSyncOp = {
      entity: 'photo',
      recordId: id,
      op: 'upsert',
      payload: pickWritableFields('photo', photo),
      createdAt: photo.updatedAt,
      changeId: runtime.createId(),
      changeDescription: description,
    };
    await enqueueSyncOps(transaction, [syncOp], runtime.createId);
    await transaction
      .update(photoFiles)
      .set({ status: 'queued', rejectionCode: null })
      .where(eq(photoFiles.photoId, id));
  });
  runtime.syncScheduler.requestSync();
}

/** Removes the photo from its visits or its dog. The next sync deletes its file. */
export async function discardRejectedPhoto(context: CommandContext, photoId: string): Promise<void> {
  const { transaction, writer } = context;
  context.describeChange('Photo discarded');
  const links = await transaction.select().from(visitPhotos).where(eq(visitPhotos.photoId, photoId));
  await writer.deleteRows('visitPhoto', links);
  const allDogs = await transaction.select({ id: dogs.id, photoUri: dogs.photoUri }).from(dogs);
  const dog = allDogs.find(({ photoUri }) => photoUri === formatPhotoUri(photoId));
  if (dog) await writer.updateRows('dog', [{ id: dog.id, photoUri: null }]);
  await writer.deleteRows('photo', [{ id: photoId }]);

  // A file without a Photo row is a draft.
  await transaction
    .update(photoFiles)
    .set({ status: 'draft', rejectionCode: null })
    .where(eq(photoFiles.photoId, photoId));
  await expireDraftPhotos(context, [photoId]);
}
