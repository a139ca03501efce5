import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/openDatabase.ts';
import { accounts } from '../../database/tables/accounts.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';

export interface WalkerLock {
  transaction: Transaction;
  /** `writeVersionedRows` keeps its `latestSyncVersion` current. */
  account: typeof accounts.$inferSelect;
  /** Read after the lock was acquired. */
  currentTime: EpochMs;
}

/**
 * Runs `writeRows` in a transaction that locks the walker's account row. Every writer of synced rows uses it: the lock
 * serialises writers, so versions become visible in order and a pull cursor skips none.
 */
export function withWalkerLock<Result>(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  walkerId: string,
  writeRows: (lock: WalkerLock) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const [account] = await transaction.select().from(accounts).where(eq(accounts.id, walkerId)).for('no key update');
    if (!account) throw new HttpError('not_found', `Walker ${walkerId} does not exist`);
    return writeRows({ transaction, account, currentTime: clock.getTime() });
  });
}
