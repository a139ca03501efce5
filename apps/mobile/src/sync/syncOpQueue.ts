import { MAX_PUSH_BYTES } from '@dog-walker/domain/limits.ts';
import type { Rejection, SyncOp } from '@dog-walker/domain/sync/syncOp.ts';
import { and, count, eq, isNull, sql } from 'drizzle-orm';
import { isOneOf } from '../database/conditions.ts';
import type { Reader, Transaction } from '../database/Database.ts';
import { replaceRows } from '../database/replaceRows.ts';
import { syncOps, type QueuedSyncOp } from '../database/tables/sync.ts';

export type NewSyncOp = Omit<QueuedSyncOp, 'position' | 'id' | 'rejection'>;

/** An upper bound for the JSON of one operation without its payload, and for the request's own fields. */
const ENVELOPE_BYTES = 250;

/**
 * Appends `newOps` with new ids. The server takes every operation up to an id that it has seen for a repeat, so an
 * operation is never inserted before another one, and never queued again under its old id.
 */
export async function enqueueSyncOps(
  transaction: Transaction,
  newOps: readonly NewSyncOp[],
  createId: () => string,
): Promise<void> {
  const rows = newOps.map((newOp) => ({ ...newOp, id: createId(), position: null, rejection: null }));
  await replaceRows(transaction, syncOps, rows);
}

/** The oldest pending operations that fit in one push, and at least one if any is pending. */
export async function readPushBatch(reader: Reader, maxOpCount: number): Promise<SyncOp[]> {
  const { id, entity, recordId, op, payload, createdAt } = syncOps;
  const rows = await reader
    .select({ id, entity, recordId, op, payload, createdAt, payloadBytes: sql<number>`octet_length(${payload})` })
    .from(syncOps)
    .where(isNull(syncOps.rejection))
    .orderBy(syncOps.position)
    .limit(maxOpCount);

  const batch: SyncOp[] = [];
  let requestBytes = ENVELOPE_BYTES;
  for (const { payloadBytes, ...syncOp } of rows) {
    requestBytes += payloadBytes + ENVELOPE_BYTES;
    if (requestBytes > MAX_PUSH_BYTES && batch.length > 0) break;
    batch.push(syncOp);
  }
  return batch;
}

/** Marks the rejected operations of `batch` and deletes the others, which the server has accepted. */
export async function recordPushResult(
  transaction: Transaction,
  batch: readonly SyncOp[],
  rejections: readonly Rejection[],
): Promise<void> {
  for (const rejection of rejections) {
    await transaction.update(syncOps).set({ rejection }).where(eq(syncOps.id, rejection.syncOpId));
  }
  const batchIds = batch.map((syncOp) => syncOp.id);
  await transaction.delete(syncOps).where(and(isOneOf(syncOps.id, batchIds), isNull(syncOps.rejection)));
}

/** Counts pending and rejected operations. */
export async function countSyncOps(reader: Reader): Promise<number> {
  const [result] = await reader.select({ opCount: count() }).from(syncOps);
  return result?.opCount ?? 0;
}
