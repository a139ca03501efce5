import { MAX_PHOTO_EDGE_PX } from '@dog-walker/domain/limits.ts';
import type { VersionedRow } from '@dog-walker/domain/sync/mergeSyncOps.ts';
import { and, eq, isNull } from 'drizzle-orm';
import sharp from 'sharp';
import { photos } from '../../database/tables/visit.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';

const MAX_INPUT_PIXEL_COUNT = 25_000_000;

// Uploads are untrusted, so only the JPEG decoder is available. Each image is read once, so a cache would only use memory.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
sharp.cache(false);

function getStorageKey(walkerId: string, photoId: string): string {
  return `${walkerId}/photos/${photoId}.jpg`;
}

async function hasPhotoRow({ database }: ServerDependencies, walkerId: string, photoId: string): Promise<boolean> {
  return (
    (await database.$count(
      photos,
      and(eq(photos.walkerId, walkerId), eq(photos.id, photoId), isNull(photos.deletedAt)),
    )) > 0
  );
}

/** Encoding the pixels again removes all metadata, the location included. */
async function reencodePhoto(jpeg: Buffer): Promise<Buffer> {
  try {
    return await sharp(jpeg, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXEL_COUNT })
      .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer();
  } catch {
    throw new HttpError('invalid_request', `The body must be a JPEG image of up to ${MAX_INPUT_PIXEL_COUNT} pixels`);
  }
}

export async function storePhotoFile(
  dependencies: ServerDependencies,
  walkerId: string,
  photoId: string,
  jpeg: Buffer,
): Promise<void> {
  const storageKey = getStorageKey(walkerId, photoId);
  await dependencies.fileStorage.put(storageKey, await reencodePhoto(jpeg));
  // Checked after the write, so that a deletion during the upload leaves no file behind.
  if (await hasPhotoRow(dependencies, walkerId, photoId)) return;
  await dependencies.fileStorage.delete(storageKey);
  throw new HttpError('not_found', `Photo ${photoId} does not exist`);
}

export async function readPhotoFile(
  { fileStorage }: ServerDependencies,
  walkerId: string,
  photoId: string,
): Promise<Uint8Array> {
  const storageKey = getStorageKey(walkerId, photoId);
  if (!(await fileStorage.exists(storageKey))) throw new HttpError('not_found', `Photo ${photoId} has no file`);
  return fileStorage.getBytes(storageKey);
}

/** Deletes the file of each deleted Photo among `rows`. */
export async function deletePhotoFiles(
  { fileStorage }: ServerDependencies,
  walkerId: string,
  rows: readonly VersionedRow[],
): Promise<void> {
  for (const { entity, id, fields } of rows) {
    if (entity === 'photo' && fields.deletedAt !== null) await fileStorage.delete(getStorageKey(walkerId, id));
  }
}

export function hasPhotoFile({ fileStorage }: ServerDependencies, walkerId: string, photoId: string): Promise<boolean> {
  return fileStorage.exists(getStorageKey(walkerId, photoId));
}
