import { AUTOPILOT, type SubscriptionStatus } from '@dog-walker/domain/api/subscription.ts';
import { desc, eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/openDatabase.ts';
import { purchases } from '../../database/tables/autopilot.ts';
import { walkers } from '../../database/tables/walker.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { resetCalendarFeed } from '../calendarFeed/resetCalendarFeed.ts';
import { updateServerRow } from '../sync/versionedRows.ts';
import { withWalkerLock } from '../sync/withWalkerLock.ts';

export async function getSubscriptionStatus(
  reader: Database | Transaction,
  walkerId: string,
): Promise<SubscriptionStatus> {
  const [purchase] = await reader
    .select()
    .from(purchases)
    .where(eq(purchases.walkerId, walkerId))
    .orderBy(desc(purchases.isActive), sql`${purchases.expiresAt} desc nulls last`)
    .limit(1);
  if (!purchase?.isActive) return { entitlement: null, expiresAt: purchase?.expiresAt ?? null, willRenew: false };
  return { entitlement: AUTOPILOT, expiresAt: purchase.expiresAt, willRenew: purchase.willRenew };
}

/** Copies the status of the walker's purchases to the Walker row. The first subscription also creates the feed. */
export function updateEntitlement(dependencies: ServerDependencies, walkerId: string): Promise<void> {
  return withWalkerLock(dependencies, walkerId, async (lock) => {
    const { entitlement, expiresAt } = await getSubscriptionStatus(lock.transaction, walkerId);
    const isSubscribed = entitlement !== null;
    const [walker] = await lock.transaction.select().from(walkers).where(eq(walkers.walkerId, walkerId));
    if (walker?.isSubscribed === isSubscribed && walker.subscriptionExpiresAt === expiresAt) return;

    await updateServerRow(lock, 'walker', walkerId, { isSubscribed, subscriptionExpiresAt: expiresAt });
    if (isSubscribed && !walker?.calendarFeedUrl) await resetCalendarFeed(lock, dependencies.publicUrl);
  });
}

export async function requireEntitlement(reader: Database | Transaction, walkerId: string): Promise<void> {
  const { entitlement } = await getSubscriptionStatus(reader, walkerId);
  if (!entitlement) throw new HttpError('invalid_request', `The ${AUTOPILOT} entitlement is required`);
}
