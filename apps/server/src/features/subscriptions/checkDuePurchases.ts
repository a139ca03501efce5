import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { lte } from 'drizzle-orm';
import { purchases } from '../../database/tables/autopilot.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { recordPurchase } from './recordPurchase.ts';

/** Extends an entitlement past `expiresAt` while the store does not respond, so that an outage does not end it. */
const UNVERIFIED_GRACE_PERIOD_MS = 3 * DAY_MS;

export async function checkPurchase(
  dependencies: ServerDependencies,
  row: typeof purchases.$inferSelect,
): Promise<void> {
  const { purchaseVerifier, clock, logger } = dependencies;
  const { store, walkerId } = row;
  const purchase = await purchaseVerifier[store]
    ?.findPurchase(row.reference)
    .catch((error: unknown) => logger.warn({ err: error, store, walkerId }, 'Purchase verification failed'));

  if (purchase) {
    await recordPurchase(dependencies, { ...purchase, store }, walkerId);
  } else if (clock.getTime() >= (row.expiresAt ?? row.nextCheckAt ?? 0) + UNVERIFIED_GRACE_PERIOD_MS) {
    await recordPurchase(dependencies, { ...row, buyerId: null, state: 'inactive' }, walkerId);
  }
}

/** Follows renewals, cancellations and refunds. A purchase whose check fails stays due for the next run. */
export async function checkDuePurchases(dependencies: ServerDependencies): Promise<void> {
  const { database, clock, logger } = dependencies;
  const dueRows = await database.select().from(purchases).where(lte(purchases.nextCheckAt, clock.getTime()));
  for (const row of dueRows) {
    await checkPurchase(dependencies, row).catch((error: unknown) =>
      logger.error({ err: error, walkerId: row.walkerId }, 'Recording a purchase failed'),
    );
  }
}
