import type { PurchaseKey } from '@dog-walker/domain/api/subscription.ts';
import { idSchema } from '@dog-walker/domain/model/fieldSchemas.ts';
import { DAY_MS, HOUR_MS } from '@dog-walker/domain/time/durations.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { and, eq, type SQL } from 'drizzle-orm';
import type { VerifiedPurchase } from '../../adapters/PurchaseVerifier.ts';
import type { Database } from '../../database/openDatabase.ts';
import { accounts } from '../../database/tables/accounts.ts';
import { purchases } from '../../database/tables/autopilot.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { updateEntitlement } from './entitlement.ts';

/** The maximum delay before a refund is detected. */
const ACTIVE_CHECK_INTERVAL_MS = DAY_MS;
const INACTIVE_CHECK_INTERVAL_MS = 6 * HOUR_MS;
/** Covers the stores' billing retry periods and Google Play's longest pause. */
const REACTIVATION_PERIOD_MS = 100 * DAY_MS;

function matchesPurchase({ store, reference }: PurchaseKey): SQL | undefined {
  return and(eq(purchases.store, store), eq(purchases.reference, reference));
}

function calculateNextCheckTime(isActive: boolean, expiresAt: EpochMs, currentTime: EpochMs): EpochMs | null {
  if (isActive) return Math.min(expiresAt, currentTime + ACTIVE_CHECK_INTERVAL_MS);
  return currentTime < expiresAt + REACTIVATION_PERIOD_MS ? currentTime + INACTIVE_CHECK_INTERVAL_MS : null;
}

async function findAccountId(database: Database, buyerId: string | null): Promise<string | undefined> {
  const id = idSchema.safeParse(buyerId).data;
  return id && (await database.$count(accounts, eq(accounts.id, id))) > 0 ? id : undefined;
}

/**
 * Stores `purchase` and updates the entitlements that depend on it. Its owner is the account that bought it; if that
 * is unknown or deleted, the current owner; and otherwise `claimantId`.
 */
export async function recordPurchase(
  dependencies: ServerDependencies,
  purchase: VerifiedPurchase & PurchaseKey,
  claimantId: string,
): Promise<{ ownerId: string; isActive: boolean }> {
  const { database, clock } = dependencies;
  const { store, reference, state, expiresAt, willRenew } = purchase;
  const currentTime = clock.getTime();
  // A renewing subscription stays active past `expiresAt` while the store collects the payment.
  const isActive = state === 'active' && (willRenew || (expiresAt ?? 0) > currentTime);
  const nextCheckAt = state === 'pending' ? currentTime : calculateNextCheckTime(isActive, expiresAt ?? 0, currentTime);
  const fields = { isActive, willRenew, expiresAt, nextCheckAt };
  const buyerId = await findAccountId(database, purchase.buyerId);

  const [previousRow] = await database.select().from(purchases).where(matchesPurchase(purchase));
  const [row] = await database
    .insert(purchases)
    .values({ ...fields, store, reference, walkerId: buyerId ?? claimantId })
    .onConflictDoUpdate({ target: [purchases.store, purchases.reference], set: { ...fields, walkerId: buyerId } })
    .returning();
  if (!row) throw new Error('The upsert into purchases returned no row');

  if (previousRow && previousRow.walkerId !== row.walkerId) await updateEntitlement(dependencies, previousRow.walkerId);
  await updateEntitlement(dependencies, row.walkerId);
  return { ownerId: row.walkerId, isActive };
}
