import { emptyResponseSchema } from '@dog-walker/domain/api/auth.ts';
import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { and, eq, isNotNull, lt, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Reader } from '../database/Database.ts';
import { findRow } from '../database/readRows.ts';
import { photoFiles, type PhotoRejectionCode } from '../database/tables/photoFiles.ts';
import { syncOps } from '../database/tables/sync.ts';
import { photos } from '../database/tables/visit.ts';
import { hasErrorCode } from '../services/api/ApiError.ts';
import type { SyncContext } from './SyncContext.ts';

const DRAFT_LIFETIME_MS = 90 * DAY_MS;
/** The responses to an upload that a repeat would receive again. */
const PERMANENT_ERROR_CODES = ['not_found', 'invalid_request', 'payload_too_large'] as const;

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export async function listQueuedPhotoIds(reader: Reader): Promise<string[]> {
  const rows = await reader
    .select()
    .from(photoFiles)
    .where(eq(photoFiles.status, 'queued'))
    .orderBy(photoFiles.createdAt);
  return rows.map((row) => row.photoId);
}

/** Returns null on success and the code of a permanent failure. Throws on a temporary one. */
async function sendPhotoFile(
  { services: { fileStore }, apiClient }: SyncContext,
  photoId: string,
  signal: AbortSignal,
): Promise<PhotoRejectionCode | null> {
  const fileName = getPhotoFileName(photoId);
  if (!(await fileStore.findFileUri(fileName))) return 'file_missing';
  try {
    await apiClient.sendRequest({
      method: 'PUT',
      path: `/photos/${photoId}`,
      jpegBody: await fileStore.readFile(fileName),
      responseSchema: emptyResponseSchema,
      signal,
    });
    return null;
  } catch (error) {
    const rejectionCode = PERMANENT_ERROR_CODES.find((code) => hasErrorCode(error, code));
    if (!rejectionCode) throw error;
    return rejectionCode;
  }
}

/** A rejected photo leaves the queue and keeps its file, until the walker retries or discards it. */
export async function uploadPhoto(context: SyncContext, photoId: string, signal: AbortSignal): Promise<void> {
  const { database } = context;
  // The server accepts a file only after its Photo row.
  const unsyncedOps = await database.read((reader) =>
    reader.select({ id: syncOps.id }).from(syncOps).where(eq(syncOps.recordId, photoId)),
  );
  if (unsyncedOps.length > 0) return;

  const rejectionCode = await sendPhotoFile(context, photoId, signal);
  await database.write((transaction) =>
    transaction
      .update(photoFiles)
      .set({ status: rejectionCode ? 'rejected' : 'uploaded', rejectionCode })
      .where(eq(photoFiles.photoId, photoId)),
  );
}

export async function downloadPhoto({ services, apiClient, database }: SyncContext, photoId: string): Promise<void> {
  const bytes = await apiClient.sendRequest({
    method: 'GET',
    path: `/photos/${photoId}`,
    responseSchema: z.instanceof(Uint8Array),
  });
  await database.write(async (transaction) => {
    // The row is gone if the walker signed out during the download.
    const photo = await findRow(transaction, 'photo', photoId);
    if (!photo) return;
    const { widthPx, heightPx } = photo;
    await services.fileStore.writeFile(getPhotoFileName(photoId), bytes);
    await transaction
      .insert(photoFiles)
      .values({ photoId, status: 'uploaded', widthPx, heightPx, createdAt: services.clock.getTime() })
      .onConflictDoNothing();
  });
}

/** Deletes the files of deleted Photo rows, and of drafts that were never saved. */
export async function deleteUnusedPhotoFiles({ services, database }: SyncContext): Promise<void> {
  const isExpiredDraft = and(
    eq(photoFiles.status, 'draft'),
    lt(photoFiles.createdAt, services.clock.getTime() - DRAFT_LIFETIME_MS),
  );
  const unusedFiles = await database.read((reader) =>
    reader
      .select({ photoId: photoFiles.photoId })
      .from(photoFiles)
      .leftJoin(photos, eq(photos.id, photoFiles.photoId))
      .where(or(isNotNull(photos.deletedAt), isExpiredDraft)),
  );
  for (const { photoId } of unusedFiles) {
    await services.fileStore.deleteFile(getPhotoFileName(photoId));
    await database.write((transaction) => transaction.delete(photoFiles).where(eq(photoFiles.photoId, photoId)));
  }
}
