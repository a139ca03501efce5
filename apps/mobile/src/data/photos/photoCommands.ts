import { and, eq } from 'drizzle-orm';
import { isOneOf } from '../../database/conditions.ts';
import { photoFiles } from '../../database/tables/photoFiles.ts';
import type { PickedPhoto } from '../../services/PhotoPicker.ts';
import { getPhotoFileName } from '../../sync/photoTransfer.ts';
import type { AppRuntime } from '../createAppRuntime.ts';
import type { CommandContext } from '../executeCommand.ts';

/** Stores the file on this device only, so that a form can show it. Returns the photo id. */
export async function storeDraftPhoto(
  { services, database, createId }: AppRuntime,
  photo: PickedPhoto,
): Promise<string> {
  const { bytes, widthPx, heightPx } = photo;
  const photoId = createId();
  await services.fileStore.writeFile(getPhotoFileName(photoId), bytes);
  await database.write((transaction) =>
    transaction
      .insert(photoFiles)
      .values({ photoId, status: 'draft', widthPx, heightPx, createdAt: services.clock.getTime() }),
  );
  return photoId;
}

/** Creates the Photo row of each draft among `photoIds`, and queues its file for upload. */
export async function saveDraftPhotos(
  { transaction, writer }: CommandContext,
  photoIds: readonly string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  const drafts = await transaction
    .update(photoFiles)
    .set({ status: 'queued' })
    .where(and(isOneOf(photoFiles.photoId, photoIds), eq(photoFiles.status, 'draft')))
    .returning();
  await writer.createRows(
    'photo',
    drafts.map(({ photoId, widthPx, heightPx }) => ({ id: photoId, widthPx, heightPx })),
  );
}

/** Has the next sync delete the file of each draft among `photoIds`. */
export async function expireDraftPhotos({ transaction }: CommandContext, photoIds: readonly string[]): Promise<void> {
  await transaction.update(photoFiles).set({ createdAt: 0 }).where(isOneOf(photoFiles.photoId, photoIds));
}
