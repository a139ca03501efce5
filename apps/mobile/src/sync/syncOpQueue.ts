import { MAX_PUSH_BYTES } from '@dog-walker/domain/limits.ts';
import type { Rejection } from '@dog-walker/domain/sync/syncOp.ts';
import { and, count, eq, isNull, lte, sql } from 'drizzle-orm';
import { takeWhile } from 'es-toolkit';
import type { Reader, Transaction } from '../database/Database.ts';
import { replaceRows } from '../database/replaceRows.ts';
import { syncOps, type QueuedSyncOp } from '../database/tables/sync.ts';

export type NewSyncOp = Omit<QueuedSyncOp, 'position' | 'id' | 'rejection'>;

export interface SerializedOp extends Pick<QueuedSyncOp, 'position' | 'id'> {
  /** The SyncOp. SQLite builds this text, so that no payload is parsed only to be serialised again. */
  json: string;
}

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
export async function readPushBatch(reader: Reader, maxOpCount: number): Promise<SerializedOp[]> {
  const { position, id, entity, recordId, op, payload, createdAt } = syncOps;
  const json = sql<string>`json_object(
    'id', ${id}, 'entity', ${entity}, 'recordId', ${recordId}, 'op', ${op},
    'payload', json(${payload}), 'createdAt', ${createdAt})`;
  const rows = await reader
    .select({ position, id, json, payloadBytes: sql<number>`octet_length(${payload})` })
    .from(syncOps)
    .where(isNull(syncOps.rejection))
    .orderBy(position)
    .limit(maxOpCount);

  let requestBytes = ENVELOPE_BYTES;
  return takeWhile(rows, ({ payloadBytes }, index) => {
    requestBytes += payloadBytes + ENVELOPE_BYTES;
    return index === 0 || requestBytes <= MAX_PUSH_BYTES;
  });
}

/** Marks the rejected operations of `batch` and deletes the others, which the server has accepted. */
export async function recordPushResult(
  transaction: Transaction,
  batch: readonly SerializedOp[],
  rejections: readonly Rejection[],
): Promise<void> {
  const isInBatch = and(lte(syncOps.position, batch.at(-1)?.position ?? 0), isNull(syncOps.rejection));
  for (const rejection of rejections) {
    await transaction
      .update(syncOps)
      .set({ rejection })
      .where(and(isInBatch, eq(syncOps.id, rejection.syncOpId)));
  }
  await transaction.delete(syncOps).where(isInBatch);
}

/** Counts pending and rejected operations. */
export async function countSyncOps(reader: Reader): Promise<number> {
  const [result] = await reader.select({ opCount: count() }).from(syncOps);
  return result?.opCount ?? 0;
}
