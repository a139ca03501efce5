import type { ConfirmationResult, PurchaseKey } from '@dog-walker/domain/api/subscription.ts';
import type { VerifiedPurchase } from '../../adapters/PurchaseVerifier.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { recordPurchase } from './recordPurchase.ts';

/** Asks the store about a purchase that a device of the walker has reported, and records the answer. */
export async function confirmPurchase(
  dependencies: ServerDependencies,
  walkerId: string,
  { store, reference }: PurchaseKey,
): Promise<ConfirmationResult> {
  const { purchaseVerifier, logger } = dependencies;
  const storeClient = purchaseVerifier[store];
  if (!storeClient) {
    logger.error({ store }, 'Purchase received for a store without APP_STORE_* or GOOGLE_PLAY_* variables');
    return 'storeNotConfigured';
  }

  let purchase: VerifiedPurchase | null;
  try {
    purchase = await storeClient.findPurchase(reference);
  } catch (error) {
    logger.error({ err: error, store, walkerId }, 'Purchase verification failed');
    return 'storeUnavailable';
  }
  if (!purchase) return 'inactive';

  const { ownerId, isActive } = await recordPurchase(dependencies, { ...purchase, store }, walkerId);
  if (ownerId !== walkerId) return 'otherAccount';
  if (purchase.state === 'pending') return 'pending';
  return isActive ? 'subscribed' : 'inactive';
}
