import { pullResponseSchema, type PullResponse } from '@dog-walker/domain/api/sync.ts';
import { entityNames } from '@dog-walker/domain/model/entities.ts';
import { DEFAULT_VALUE_TIME, getChangedFields, getRowKey, type FieldValues } from '@dog-walker/domain/sync/syncOp.ts';
import { and, gt, isNull } from 'drizzle-orm';
import type { Transaction } from '../database/Database.ts';
import { replaceRows } from '../database/replaceRows.ts';
import { syncedTables } from '../database/syncedTables.ts';
import { syncOps } from '../database/tables/sync.ts';
import { adoptSyncEpoch } from './adoptSyncEpoch.ts';
import type { SyncContext } from './SyncContext.ts';
import { getSyncState, recordServerTime, updateSyncState } from './syncState.ts';

/** The fields of pending operations, by row key. Default values are left out, because they lose to a pulled row. */
async function readPendingFields(transaction: Transaction): Promise<Map<string, FieldValues>> {
  const pendingOps = await transaction
    .select()
    .from(syncOps)
    .where(and(isNull(syncOps.rejection), gt(syncOps.createdAt, DEFAULT_VALUE_TIME)))
    .orderBy(syncOps.position);

  const fieldsByRowKey = new Map<string, FieldValues>();
  for (const syncOp of pendingOps) {
    const rowKey = getRowKey(syncOp.entity, syncOp.recordId);
    fieldsByRowKey.set(rowKey, {
      ...fieldsByRowKey.get(rowKey),
      ...getChangedFields(syncOp),
      updatedAt: syncOp.createdAt,
    });
  }
  return fieldsByRowKey;
}

async function storePage(transaction: Transaction, page: PullResponse): Promise<void> {
  const pendingFields = await readPendingFields(transaction);
  for (const entity of entityNames) {
    const rows = page.rows[entity] ?? [];
    for (const row of rows) Object.assign(row, pendingFields.get(getRowKey(entity, row.id)));
    await replaceRows(transaction, syncedTables[entity], rows);
  }
  await updateSyncState(transaction, { cursor: page.cursor, invoiceNumberSuffix: page.invoiceNumberSuffix });
}

/** Downloads one page and commits it with its cursor. Returns the downloaded fraction, which is 1 when up to date. */
export async function pullNextPage(context: SyncContext, signal: AbortSignal): Promise<number> {
  const { database, apiClient, services, createId } = context;
  const since = (await database.read(getSyncState)).cursor;
  const page = await apiClient.sendRequest({
    method: 'GET',
    path: `/sync/pull?since=${since}`,
    responseSchema: pullResponseSchema,
    signal,
  });
  const receivedAt = services.clock.getTime();

  return database.write(async (transaction) => {
    const { wasRestored } = await adoptSyncEpoch(transaction, page.syncEpoch, createId);
    const wasCursorReset = (await getSyncState(transaction)).cursor !== since;
    if (wasRestored || wasCursorReset) return 0;

    await storePage(transaction, page);
    await recordServerTime(transaction, page, receivedAt);
    if (page.cursor < page.latestSyncVersion) return page.cursor / page.latestSyncVersion;
    await updateSyncState(transaction, { lastSyncAt: receivedAt });
    return 1;
  });
}
