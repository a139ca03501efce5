import type { PushRequest, PushResponse } from '@dog-walker/domain/api/sync.ts';
import { describeIssues, mergeSyncOps, type VersionedRow } from '@dog-walker/domain/sync/mergeSyncOps.ts';
import { syncOpSchema, type Rejection, type SyncOp } from '@dog-walker/domain/sync/syncOp.ts';
import { z } from 'zod';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import type { Device } from '../auth/registerPrivateRoutes.ts';
import { addPayLink } from '../billing/addPayLink.ts';
import { reconcileVisitCharges } from '../billing/reconcileVisitCharges.ts';
import { queueAnswerEmails } from '../bookingPage/queueAnswerEmails.ts';
import { deletePhotoFiles } from '../photos/photoFiles.ts';
import { recordPush } from './recordPush.ts';
import { readVersionedRows, writeVersionedRows } from './versionedRows.ts';
import { withWalkerLock, type WalkerLock } from './withWalkerLock.ts';

interface PushResult {
  writtenRows: VersionedRow[];
  rejections: Rejection[];
}

const compiledSyncOpSchema = z.compile(syncOpSchema);

function parseSyncOps(receivedOps: PushRequest['ops']): { syncOps: SyncOp[]; rejections: Rejection[] } {
  const syncOps: SyncOp[] = [];
  const rejections: Rejection[] = [];
  for (const receivedOp of receivedOps) {
    const result = compiledSyncOpSchema.safeParse(receivedOp);
    if (result.success) {
      syncOps.push(result.data);
    } else {
      const message = describeIssues(result.error);
      rejections.push({ syncOpId: receivedOp.id, code: 'invalid_operation', message, hasServerRow: false });
    }
  }
  return { syncOps, rejections };
}

async function applySyncOps(
  dependencies: ServerDependencies,
  lock: WalkerLock,
  device: Device,
  syncOps: readonly SyncOp[],
): Promise<PushResult> {
  const { rowsToWrite, rejections } = mergeSyncOps({
    syncOps,
    storedRows: await readVersionedRows(lock, syncOps),
    repeatedCount: await recordPush(lock, device, syncOps),
    serverTime: lock.currentTime,
  });
  const reconciledRows = await reconcileVisitCharges(lock, rowsToWrite);
  const writtenRows = reconciledRows.map((row) => addPayLink(dependencies, device.walkerId, row));
  await writeVersionedRows(lock, writtenRows);
  return { writtenRows, rejections };
}

export async function pushSyncOps(
  dependencies: ServerDependencies,
  device: Device,
  request: PushRequest,
): Promise<PushResponse> {
  const { syncOps, rejections: parseRejections } = parseSyncOps(request.ops);
  const { writtenRows, ...response } = await withWalkerLock(dependencies, device.walkerId, async (lock) => {
    const serverState = { syncEpoch: lock.account.syncEpoch, serverTime: lock.currentTime };
    // After a restore the operations may target lost rows. The device uploads those rows first, then pushes again.
    if (request.syncEpoch && request.syncEpoch !== serverState.syncEpoch) {
      return { ...serverState, writtenRows: [], rejections: [] };
    }
    const { writtenRows, rejections } = await applySyncOps(dependencies, lock, device, syncOps);
    return { ...serverState, writtenRows, rejections: [...parseRejections, ...rejections] };
  });

  // If one of these fails, the device repeats the push, which runs both again.
  await deletePhotoFiles(dependencies, device.walkerId, writtenRows);
  await queueAnswerEmails(dependencies, syncOps);
  return response;
}
