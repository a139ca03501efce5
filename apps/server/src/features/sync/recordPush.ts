import type { PushRange } from '../../database/tables/accounts.ts';

const MAX_RECENT_PUSH_COUNT = 20;

interface PushRecord {
  /** How many leading operations an earlier push has already delivered. */
  repeatedCount: number;
  recentPushes: PushRange[];
}

/**
 * Compares a push with the device's `recentPushes`, and adds it to them. A push is always the head of an append-only
 * queue, so of two pushes with the same first operation, one is a prefix of the other.
 */
export function recordPush(recentPushes: PushRange[], syncOps: readonly { id: string }[]): PushRecord {
  const opIds = syncOps.map((syncOp) => syncOp.id);
  const [firstOpId, lastOpId] = [opIds.at(0), opIds.at(-1)];
  const deliveredCounts = recentPushes.map((push) => {
    const isPrefixOfPush = push.firstOpId === firstOpId && !opIds.includes(push.lastOpId);
    return isPrefixOfPush ? opIds.length : opIds.indexOf(push.lastOpId) + 1;
  });
  const repeatedCount = Math.max(0, ...deliveredCounts);

  if (!firstOpId || !lastOpId || repeatedCount === opIds.length) return { repeatedCount, recentPushes };
  return { repeatedCount, recentPushes: [...recentPushes, { firstOpId, lastOpId }].slice(-MAX_RECENT_PUSH_COUNT) };
}
