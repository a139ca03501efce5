import { pickWritableFields } from '@dog-walker/domain/sync/writableSchemas.ts';
import { and, eq, isNotNull } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { Transaction } from '../../database/Database.ts';
import { readRowsById } from '../../database/readRows.ts';
import { syncedTables } from '../../database/syncedTables.ts';
import { syncOps, type QueuedSyncOp } from '../../database/tables/sync.ts';
import { enqueueSyncOps, type NewSyncOp } from '../../sync/syncOpQueue.ts';
import { updateSyncState } from '../../sync/syncState.ts';
import type { AppRuntime } from '../createAppRuntime.ts';

async function removeRejectedOps(transaction: Transaction, changeId: string): Promise<QueuedSyncOp[]> {
  const rejectedOps = await transaction
    .delete(syncOps)
    .where(and(eq(syncOps.changeId, changeId), isNotNull(syncOps.rejection)))
    .returning();
  return sortBy(rejectedOps, ['position']);
}

/** An update cannot create a row, so where the server has none the retry carries the whole local row. */
async function buildRetryOp(transaction: Transaction, rejectedOp: QueuedSyncOp): Promise<NewSyncOp> {
  const { entity, recordId, rejection } = rejectedOp;
  const localRow = (await readRowsById(transaction, entity, [recordId])).get(recordId);
  if (rejection?.hasServerRow || !localRow) return rejectedOp;
  return { ...rejectedOp, op: 'upsert', payload: pickWritableFields(entity, localRow), createdAt: localRow.updatedAt };
}

export async function retryRejectedChange(runtime: AppRuntime, changeId: string): Promise<void> {
  await runtime.database.write(async (transaction) => {
    for (const rejectedOp of await removeRejectedOps(transaction, changeId)) {
      await enqueueSyncOps(transaction, [await buildRetryOp(transaction, rejectedOp)], runtime.createId);
    }
  });
  runtime.syncScheduler.requestSync();
}

/** Leaves the device with the server's version of each affected row. */
export async function discardRejectedChange(runtime: AppRuntime, changeId: string): Promise<void> {
  await runtime.database.write(async (transaction) => {
    for (const { entity, recordId, rejection } of await removeRejectedOps(transaction, changeId)) {
      if (rejection?.hasServerRow) continue;
      const table = syncedTables[entity];
      if (entity !== 'walker') await transaction.delete(table).where(eq(table.id, recordId));
      // The server may have received the row since the rejection. Pulling from zero brings it back in that case.
      await updateSyncState(transaction, { cursor: 0 });
    }
  });
  runtime.syncScheduler.requestSync();
}
