import type { PushRequest, PushResponse } from '@dog-walker/domain/api/sync.ts';
import { describeIssues, mergeSyncOps } from '@dog-walker/domain/sync/mergeSyncOps.ts';
import { syncOpSchema, type Rejection, type SyncOp } from '@dog-walker/domain/sync/syncOp.ts';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { devices } from '../../database/tables/accounts.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import type { Device } from '../auth/registerPrivateRoutes.ts';
import { addPayLink } from '../billing/addPayLink.ts';
import { reconcileVisitCharges } from '../billing/reconcileVisitCharges.ts';
import { deletePhotoFiles } from '../photos/photoFiles.ts';
import { recordPush } from './recordPush.ts';
import { readVersionedRows, writeVersionedRows } from './versionedRows.ts';
import { withWalkerLock } from './withWalkerLock.ts';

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

export async function pushSyncOps(
  dependencies: ServerDependencies,
  device: Device,
  request: PushRequest,
): Promise<PushResponse> {
  const { syncOps, rejections: parseRejections } = parseSyncOps(request.ops);

  const { writtenRows, ...response } = await withWalkerLock(dependencies, device.walkerId, async (lock) => {
    const { syncEpoch } = lock.account;
    const serverTime = lock.currentTime;
    // After a restore the operations may target lost rows. The device uploads those rows first, then pushes again.
    if ((request.syncEpoch ?? syncEpoch) !== syncEpoch)
      return { syncEpoch, serverTime, rejections: [], writtenRows: [] };

    // With the default cost, PostgreSQL scans all of a walker's rows instead of looking up a few hundred keys.
    await lock.transaction.execute('set local random_page_cost = 1');

    // `device` was read before the body arrived, and a retry may have committed since.
    const isCaller = and(eq(devices.walkerId, device.walkerId), eq(devices.id, device.id));
    const [caller = device] = await lock.transaction.select().from(devices).where(isCaller);
    const { repeatedCount, recentPushes } = recordPush(caller.recentPushes, syncOps);
    const { rowsToWrite, rejections } = mergeSyncOps({
      syncOps,
      storedRows: await readVersionedRows(lock, syncOps),
      repeatedCount,
      serverTime,
    });
    await writeVersionedRows(
      lock,
      rowsToWrite.map((row) => addPayLink(dependencies, device.walkerId, row)),
    );
    await reconcileVisitCharges(lock, rowsToWrite);
    await lock.transaction.update(devices).set({ recentPushes }).where(isCaller);
    return { syncEpoch, serverTime, rejections: [...parseRejections, ...rejections], writtenRows: rowsToWrite };
  });

  // If this fails, the device repeats the push, and with it the deletion.
  await deletePhotoFiles(dependencies, device.walkerId, writtenRows);
  return response;
}
