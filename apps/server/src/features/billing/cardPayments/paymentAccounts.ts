import type { CardPaymentsStatus } from '@dog-walker/domain/api/billing.ts';
import { eq } from 'drizzle-orm';
import type { PaymentProvider } from '../../../adapters/PaymentProvider.ts';
import type { Database } from '../../../database/openDatabase.ts';
import { paymentAccounts } from '../../../database/tables/billing.ts';
import { walkers } from '../../../database/tables/walker.ts';
import { HttpError } from '../../../http/HttpError.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { updateServerRow } from '../../sync/versionedRows.ts';
import { withWalkerLock } from '../../sync/withWalkerLock.ts';

type PaymentAccount = typeof paymentAccounts.$inferSelect;

export async function findPaymentAccount(
  database: Pick<Database, 'select'>,
  walkerId: string,
): Promise<PaymentAccount | undefined> {
  const [account] = await database.select().from(paymentAccounts).where(eq(paymentAccounts.walkerId, walkerId));
  return account;
}

export function getPaymentProvider({ paymentProvider }: ServerDependencies): PaymentProvider {
  if (!paymentProvider) throw new HttpError('not_found', 'The server has no payment provider');
  return paymentProvider;
}

/** Returns the walker's `providerAccountId`, and creates the account at the first call. */
export async function ensurePaymentAccount(dependencies: ServerDependencies, walkerId: string): Promise<string> {
  const { database } = dependencies;
  const storedAccount = await findPaymentAccount(database, walkerId);
  if (storedAccount) return storedAccount.providerAccountId;

  const [walker] = await database.select().from(walkers).where(eq(walkers.walkerId, walkerId));
  if (!walker) throw new HttpError('not_found', `Walker ${walkerId} does not exist`);
  const providerAccountId = await getPaymentProvider(dependencies).createAccount(walker);
  // Of two concurrent calls, the first to store its account wins. The other account is never used.
  await database.insert(paymentAccounts).values({ walkerId, providerAccountId }).onConflictDoNothing();
  return (await findPaymentAccount(database, walkerId))?.providerAccountId ?? providerAccountId;
}

function getStatus(account: PaymentAccount | undefined, canAcceptPayments: boolean): CardPaymentsStatus {
  if (!account) return 'notConnected';
  if (!canAcceptPayments) return 'incomplete';
  return account.isEnabled ? 'enabled' : 'disabled';
}

/** Reads the state of the account from the provider, whose events can arrive out of order, into `acceptsCardPayments`. */
export async function refreshCardPaymentsStatus(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'paymentProvider'>,
  walkerId: string,
): Promise<CardPaymentsStatus> {
  const { database, paymentProvider } = dependencies;
  const account = await findPaymentAccount(database, walkerId);
  const canAcceptPayments =
    account && paymentProvider ? await paymentProvider.canAcceptPayments(account.providerAccountId) : false;

  return withWalkerLock(dependencies, walkerId, async (lock) => {
    // Read again, because the walker can change `isEnabled` during the provider's request.
    const status = getStatus(await findPaymentAccount(lock.transaction, walkerId), canAcceptPayments);
    await updateServerRow(lock, 'walker', walkerId, { acceptsCardPayments: status === 'enabled' });
    return paymentProvider ? status : 'unavailable';
  });
}
