import { pullResponseSchema, type PullResponse } from '@dog-walker/domain/api/sync.ts';
import { entityNames } from '@dog-walker/domain/model/entities.ts';
import { DEFAULT_VALUE_TIME, getChangedFields, getRowKey, type FieldValues } from '@dog-walker/domain/sync/syncOp.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { and, gt, isNull } from 'drizzle-orm';
import type { Transaction } from '../database/Database.ts';
import { replaceRows } from '../database/replaceRows.ts';
import { syncedTables } from '../database/syncedTables.ts';
import { syncOps } from '../database/tables/sync.ts';
import { adoptSyncEpoch } from './adoptSyncEpoch.ts';
import type { SyncContext } from './SyncContext.ts';
import { getSyncState, recordServerTime, updateSyncState } from './syncState.ts';

interface ReceivedPage extends PullResponse {
  since: number;
  /** By the device's clock. */
  receivedAt: EpochMs;
}

function isLastPage(page: PullResponse): boolean {
  return page.cursor >= page.latestSyncVersion;
}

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

async function fetchPage(
  { apiClient, services }: SyncContext,
  since: number,
  signal: AbortSignal,
): Promise<ReceivedPage> {
  const response = await apiClient.sendRequest({
    method: 'GET',
    path: `/sync/pull?since=${since}`,
    responseSchema: pullResponseSchema,
    signal,
  });
  return { ...response, since, receivedAt: services.clock.getTime() };
}

/** Commits `page` with its cursor. Returns false, and discards `page`, if the cursor has been reset. */
function commitPage({ database, createId }: SyncContext, page: ReceivedPage): Promise<boolean> {
  return database.write(async (transaction) => {
    const { wasRestored } = await adoptSyncEpoch(transaction, page.syncEpoch, createId);
    if (wasRestored || (await getSyncState(transaction)).cursor !== page.since) return false;

    await storePage(transaction, page);
    await recordServerTime(transaction, page, page.receivedAt);
    if (isLastPage(page)) await updateSyncState(transaction, { lastSyncAt: page.receivedAt });
    return true;
  });
}

/**
 * Downloads until the device is up to date, and reports the downloaded fraction between pages. Returns false if the
 * cursor was reset first, after which the caller must push and pull again.
 */
export async function pullChanges(
  context: SyncContext,
  signal: AbortSignal,
  reportProgress?: (downloadedFraction: number) => void,
): Promise<boolean> {
  let page = await fetchPage(context, (await context.database.read(getSyncState)).cursor, signal);
  while (!isLastPage(page)) {
    // The next page is transferred while this one is stored. Neither outlives a failure of the other.
    const nextPage = fetchPage(context, page.cursor, signal);
    const wasCommitted = commitPage(context, page);
    await Promise.allSettled([nextPage, wasCommitted]);
    if (!(await wasCommitted)) return false;
    reportProgress?.(page.cursor / page.latestSyncVersion);
    page = await nextPage;
  }
  return commitPage(context, page);
}
