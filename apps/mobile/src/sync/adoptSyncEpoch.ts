import { entityNames } from '@dog-walker/domain/model/entities.ts';
import type { FieldValues } from '@dog-walker/domain/sync/syncOp.ts';
import { isServerOwnedRow, pickWritableFields } from '@dog-walker/domain/sync/writableSchemas.ts';
import { isNull } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { Transaction } from '../database/Database.ts';
import { syncedTables } from '../database/syncedTables.ts';
import { syncOps } from '../database/tables/sync.ts';
import { enqueueSyncOps, type NewSyncOp } from './syncOpQueue.ts';
import { getSyncState, updateSyncState } from './syncState.ts';

async function enqueueEveryRow(transaction: Transaction, createId: () => string): Promise<void> {
  const change = { changeId: createId(), changeDescription: 'A fresh copy of all your records' };
  for (const entity of entityNames) {
    const rows: (FieldValues & { id: string; updatedAt: number })[] = await transaction
      .select()
      .from(syncedTables[entity]);
    const newOps = rows
      .filter((row) => !isServerOwnedRow(entity, row))
      .map((row): NewSyncOp => {
        const payload = pickWritableFields(entity, row);
        return { ...change, entity, recordId: row.id, op: 'upsert', payload, createdAt: row.updatedAt };
      });
    await enqueueSyncOps(transaction, newOps, createId);
  }
}

/**
 * Stores the epoch of a response. A changed epoch means that the server was restored from a backup, so the device
 * queues every row with its `updatedAt` and resets its cursor. The caller must then discard the response.
 */
export async function adoptSyncEpoch(
  transaction: Transaction,
  syncEpoch: string,
  createId: () => string,
): Promise<{ wasRestored: boolean }> {
  const knownEpoch = (await getSyncState(transaction)).syncEpoch;
  if (knownEpoch === syncEpoch) return { wasRestored: false };
  await updateSyncState(transaction, { syncEpoch, cursor: 0 });
  if (knownEpoch === null) return { wasRestored: false };

  // Pending updates move behind the rows that they target, which the server may have lost.
  const pendingOps = await transaction.delete(syncOps).where(isNull(syncOps.rejection)).returning();
  await enqueueEveryRow(transaction, createId);
  await enqueueSyncOps(transaction, sortBy(pendingOps, ['position']), createId);
  return { wasRestored: true };
}
