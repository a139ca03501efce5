import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { partition } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { listQueuedPhotoIds } from '../../sync/photoTransfer.ts';
import { findSyncState } from '../../sync/syncState.ts';
import { listUnsyncedChanges, type UnsyncedChange } from './listUnsyncedChanges.ts';
import { listRejectedPhotos, type RejectedPhoto } from './rejectedPhotos.ts';

export interface SyncSummary {
  lastSyncAt: EpochMs | null;
  pendingChanges: UnsyncedChange[];
  rejectedChanges: (UnsyncedChange | RejectedPhoto)[];
  queuedPhotoCount: number;
}

export async function getSyncSummary(reader: Reader): Promise<SyncSummary> {
  const state = await findSyncState(reader);
  const changes = await listUnsyncedChanges(reader);
  const [pendingChanges, rejectedChanges] = partition(changes, (change) => change.rejectionCode === null);
  return {
    lastSyncAt: state?.lastSyncAt ?? null,
    pendingChanges,
    rejectedChanges: [...rejectedChanges, ...(await listRejectedPhotos(reader))],
    queuedPhotoCount: (await listQueuedPhotoIds(reader)).length,
  };
}
