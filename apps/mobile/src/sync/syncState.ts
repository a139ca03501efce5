import type { SyncResponse } from '@dog-walker/domain/api/sync.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { isNull, max } from 'drizzle-orm';
import type { Reader, Transaction } from '../database/Database.ts';
import { syncOps, syncState, type SyncState } from '../database/tables/sync.ts';

/** Null when the database holds no walker's data. */
export async function findSyncState(reader: Reader): Promise<SyncState | null> {
  const [state] = await reader.select().from(syncState);
  return state ?? null;
}

export async function getSyncState(reader: Reader): Promise<SyncState> {
  const state = await findSyncState(reader);
  if (!state) throw new Error('sync_state has no row: the device is signed out');
  return state;
}

export async function updateSyncState(transaction: Transaction, changes: Partial<SyncState>): Promise<void> {
  await transaction.update(syncState).set(changes);
}

/** The updated time for a write at `deviceTime`: corrected to the server's clock, and later than any time seen. */
export function calculateWriteTime(state: SyncState, deviceTime: EpochMs): EpochMs {
  return Math.max(deviceTime + state.clockOffsetMs, state.latestSeenAt + 1);
}

export async function recordServerTime(
  transaction: Transaction,
  { serverTime }: SyncResponse,
  deviceTime: EpochMs,
): Promise<void> {
  const [pending] = await transaction
    .select({ latestTime: max(syncOps.createdAt) })
    .from(syncOps)
    .where(isNull(syncOps.rejection));
  // The server has clamped every stored time to its own clock, so only a pending operation can be later. Once those
  // are pushed, a time stamped by a wrong device clock no longer affects new writes.
  const latestSeenAt = Math.max(serverTime, pending?.latestTime ?? 0);
  await updateSyncState(transaction, { clockOffsetMs: serverTime - deviceTime, latestSeenAt });
}
