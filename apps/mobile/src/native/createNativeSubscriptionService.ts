import { AUTOPILOT } from '@dog-walker/domain/api/subscription.ts';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Linking, Platform } from 'react-native';
import { ApiClient } from '../services/api/ApiClient.ts';
import type { Storefront, StorePurchase, StoreRefusal } from '../services/Storefront.ts';
import { StoreSubscriptionService } from '../services/StoreSubscriptionService.ts';
import type { SubscriptionService } from '../services/SubscriptionService.ts';

const MANAGEMENT_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

const refusalsByErrorCode = new Map<unknown, StoreRefusal>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.DuplicatePurchase, 'alreadyOwned'],
]);

function convertError(error: unknown): StoreRefusal {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return refusalsByErrorCode.get(code) ?? 'failed';
}

function convertPurchase(purchase: Purchase): StorePurchase {
  if (Platform.OS === 'ios') {
    return { store: 'apple', reference: purchase.id, finishTransaction: () => finishTransaction({ purchase }) };
  }
  if (!purchase.purchaseToken) throw new Error('The Google Play purchase has no purchaseToken');
  // The server acknowledges a Google Play purchase when it verifies it.
  return { store: 'google', reference: purchase.purchaseToken, finishTransaction: () => Promise.resolve() };
}

/** `offerToken` selects the base plan on Google Play, which is the offer without an introductory phase. */
async function findOffer(): Promise<{ priceText: string; offerToken?: string | null } | null> {
  await initConnection();
  const [product] = (await fetchProducts({ skus: [AUTOPILOT], type: 'subs' })) ?? [];
  if (!product) return null;
  if (product.platform === 'ios') return { priceText: product.displayPrice };

  const basePlan = product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  return basePlan ? { priceText: basePlan.displayPrice, offerToken: basePlan.offerTokenAndroid } : null;
}

async function findPurchase(): Promise<StorePurchase | null> {
  await initConnection();
  const purchase = (await getAvailablePurchases()).find(({ productId }) => productId === AUTOPILOT);
  return purchase ? convertPurchase(purchase) : null;
}

async function buySubscription(walkerId: string): Promise<StorePurchase | StoreRefusal> {
  const offer = await findOffer();
  if (!offer) return 'failed';
  const result = await requestPurchase({
    type: 'subs',
    request: {
      apple: { sku: AUTOPILOT, appAccountToken: walkerId },
      google: {
        skus: [AUTOPILOT],
        obfuscatedAccountId: walkerId,
        subscriptionOffers: offer.offerToken ? [{ sku: AUTOPILOT, offerToken: offer.offerToken }] : [],
      },
    },
  });
  const [purchase] = [result].flat();
  return purchase ? convertPurchase(purchase) : 'failed';
}

async function restorePurchase(): Promise<StorePurchase | null> {
  await initConnection();
  await restorePurchases();
  return findPurchase();
}

const nativeStorefront: Storefront = {
  findPurchase,
  getPriceText: async () => (await findOffer())?.priceText ?? null,
  requestPurchase: (walkerId) => buySubscription(walkerId).catch(convertError),
  restorePurchase: () => restorePurchase().catch(convertError),
  openManagement: () => Linking.openURL(MANAGEMENT_URL),
};

export function createNativeSubscriptionService(apiClient: ApiClient): SubscriptionService {
  return new StoreSubscriptionService(apiClient, nativeStorefront);
}
