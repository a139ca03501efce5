import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { sql } from 'drizzle-orm';
import { accounts } from '../../database/tables/accounts.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { recoverCardPayments } from '../billing/cardPayments/recoverCardPayments.ts';

/** Run after restoring a backup that was made at `backupTime`. Repeating it is harmless. */
export async function recoverFromRestore(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'logger' | 'paymentProvider'>,
  backupTime: EpochMs,
): ReturnType<typeof recoverCardPayments> {
  const remindersPausedUntil = dependencies.clock.getTime() + DAY_MS;
  await dependencies.database.update(accounts).set({ syncEpoch: sql`gen_random_uuid()`, remindersPausedUntil });
  // A payment from shortly before the backup may not have been reported by then.
  return recoverCardPayments(dependencies, backupTime - 3 * DAY_MS);
}
