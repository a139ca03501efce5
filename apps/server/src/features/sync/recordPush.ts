import { and, eq } from 'drizzle-orm';
import { devices, type PushRange } from '../../database/tables/accounts.ts';
import type { Device } from '../auth/registerPrivateRoutes.ts';
import type { WalkerLock } from './withWalkerLock.ts';

const MAX_RECENT_PUSH_COUNT = 20;

/**
 * How many leading `opIds` were in `earlierPush`. A push is always the head of an append-only queue, so of two pushes
 * with the same first operation, one is a prefix of the other.
 */
function countDeliveredOps(earlierPush: PushRange, opIds: readonly string[]): number {
  const lastOpIndex = opIds.indexOf(earlierPush.lastOpId);
  const isPrefixOfEarlierPush = earlierPush.firstOpId === opIds[0] && lastOpIndex === -1;
  return isPrefixOfEarlierPush ? opIds.length : lastOpIndex + 1;
}

/** Adds a push to the device's `recentPushes`. Returns how many leading `syncOps` an earlier push has delivered. */
export async function recordPush(
  { transaction }: WalkerLock,
  device: Device,
  syncOps: readonly { id: string }[],
): Promise<number> {
  const isCaller = and(eq(devices.walkerId, device.walkerId), eq(devices.id, device.id));
  // `device` was read before the body arrived, and a retry may have committed since.
  const [{ recentPushes } = device] = await transaction
    .select({ recentPushes: devices.recentPushes })
    .from(devices)
    .where(isCaller);

  const opIds = syncOps.map((syncOp) => syncOp.id);
  const repeatedCount = Math.max(0, ...recentPushes.map((earlierPush) => countDeliveredOps(earlierPush, opIds)));
  const [firstOpId, lastOpId] = [opIds.at(0), opIds.at(-1)];
  if (firstOpId && lastOpId && repeatedCount < opIds.length) {
    const updatedPushes = [...recentPushes, { firstOpId, lastOpId }].slice(-MAX_RECENT_PUSH_COUNT);
    await transaction.update(devices).set({ recentPushes: updatedPushes }).where(isCaller);
  }
  return repeatedCount;
}
