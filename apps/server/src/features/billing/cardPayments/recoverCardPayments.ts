import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { eq } from 'drizzle-orm';
import type { ProviderAccount } from '../../../adapters/PaymentProvider.ts';
import type { Database } from '../../../database/openDatabase.ts';
import { accounts } from '../../../database/tables/accounts.ts';
import { paymentAccounts } from '../../../database/tables/billing.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { refreshCardPaymentsStatus } from './paymentAccounts.ts';
import { recordCardPayment } from './recordCardPayment.ts';
import { recordCardRefund } from './recordCardRefund.ts';

interface RecoveryResult {
  /** The payments that the database lacked. Refunds are not counted. */
  recordedCount: number;
  /** The walkers whose payments could not be read. Each failure is logged. */
  failedWalkerIds: string[];
}

async function restorePaymentAccount(database: Database, providerAccount: ProviderAccount): Promise<void> {
  const hasWalker = (await database.$count(accounts, eq(accounts.id, providerAccount.walkerId))) > 0;
  if (hasWalker) await database.insert(paymentAccounts).values(providerAccount).onConflictDoNothing();
}

/**
 * After a restore: stores the provider accounts and card payments since `since` that the database lacks, for every
 * walker. It reads refunds of any age, because an earlier one can have failed since. It sends no notification, and
 * repeating it is harmless.
 */
export async function recoverCardPayments(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'logger' | 'paymentProvider'>,
  since: EpochMs,
): Promise<RecoveryResult> {
  const { database, paymentProvider, logger } = dependencies;
  const result: RecoveryResult = { recordedCount: 0, failedWalkerIds: [] };
  if (!paymentProvider) return result;

  for (const account of await paymentProvider.listAccounts(since)) await restorePaymentAccount(database, account);
  for (const { walkerId, providerAccountId } of await database.select().from(paymentAccounts)) {
    try {
      for (const payment of await paymentProvider.listCompletedPayments(providerAccountId, since)) {
        if (await recordCardPayment(dependencies, walkerId, payment)) result.recordedCount++;
      }
      for (const refund of await paymentProvider.listRefunds(providerAccountId)) {
        await recordCardRefund(dependencies, walkerId, refund);
      }
      await refreshCardPaymentsStatus(dependencies, walkerId);
    } catch (error) {
      logger.error({ err: error, walkerId }, 'Card payment recovery failed');
      result.failedWalkerIds.push(walkerId);
    }
  }
  return result;
}
