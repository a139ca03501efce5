import { pushResponseSchema } from '@dog-walker/domain/api/sync.ts';
import { MAX_PUSH_OP_COUNT } from '@dog-walker/domain/limits.ts';
import type { Rejection } from '@dog-walker/domain/sync/syncOp.ts';
import { hasErrorCode } from '../services/api/ApiError.ts';
import { adoptSyncEpoch } from './adoptSyncEpoch.ts';
import type { SyncContext } from './SyncContext.ts';
import { readPushBatch, recordPushResult, type SerializedOp } from './syncOpQueue.ts';
import { getSyncState, recordServerTime } from './syncState.ts';

async function pushBatch(context: SyncContext, batch: SerializedOp[], signal: AbortSignal): Promise<void> {
  const { database, apiClient, services, createId } = context;
  const { syncEpoch } = await database.read(getSyncState);
  const response = await apiClient.sendRequest({
    method: 'POST',
    path: '/sync/push',
    body: `{"syncEpoch":${JSON.stringify(syncEpoch)},"ops":[${batch.map((syncOp) => syncOp.json).join()}]}`,
    responseSchema: pushResponseSchema,
    signal,
  });
  const receivedAt = services.clock.getTime();

  await database.write(async (transaction) => {
    const { wasRestored } = await adoptSyncEpoch(transaction, response.syncEpoch, createId);
    if (!wasRestored) await recordPushResult(transaction, batch, response.rejections);
    await recordServerTime(transaction, response, receivedAt);
  });
}

function buildOversizeRejection(syncOp: SerializedOp): Rejection {
  const message = 'The operation exceeds the request size limit';
  return { syncOpId: syncOp.id, code: 'invalid_payload', message, hasServerRow: false };
}

/** Uploads the queue in order until no operation is pending. */
export async function pushPendingOps(context: SyncContext, signal: AbortSignal): Promise<void> {
  const { database } = context;
  let maxOpCount = MAX_PUSH_OP_COUNT;
  for (;;) {
    const batch = await database.read((reader) => readPushBatch(reader, maxOpCount));
    if (batch.length === 0) return;
    try {
      await pushBatch(context, batch, signal);
    } catch (error) {
      // A reverse proxy can have a lower body limit than the server, which must not block the queue.
      if (!hasErrorCode(error, 'payload_too_large')) throw error;
      if (batch.length > 1) {
        maxOpCount = Math.ceil(batch.length / 2);
      } else {
        await database.write((transaction) => recordPushResult(transaction, batch, batch.map(buildOversizeRejection)));
      }
    }
  }
}
