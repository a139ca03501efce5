import { AUTOPILOT } from '@dog-walker/domain/api/subscription.ts';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';
import { Linking, Platform } from 'react-native';
import type { ApiClient } from '../services/api/ApiClient.ts';
import type { Storefront, StorePurchase, StoreRefusal } from '../services/Storefront.ts';
import { StoreSubscriptionService } from '../services/StoreSubscriptionService.ts';
import type { SubscriptionService } from '../services/SubscriptionService.ts';
import { findErrorCode } from './findErrorCode.ts';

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
  return refusalsByErrorCode.get(findErrorCode(error)) ?? 'failed';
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

/**
 * The outcome arrives as an event. On iOS the event for an already delivered transaction is suppressed, and only the
 * result of `requestPurchase` has it.
 */
function waitForPurchase(request: RequestSubscriptionPropsByPlatforms): Promise<Purchase | StoreRefusal> {
  const listeners: { remove: () => void }[] = [];
  return new Promise<Purchase | StoreRefusal>((resolve, reject) => {
    const receivePurchase = (purchase: Purchase | null | undefined): void => {
      if (purchase?.productId === AUTOPILOT) resolve(purchase);
    };
    listeners.push(
      purchaseUpdatedListener(receivePurchase),
      purchaseErrorListener((error) => resolve(convertError(error))),
    );
    requestPurchase({ type: 'subs', request }).then((result) => [result].flat().forEach(receivePurchase), reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function buySubscription(walkerId: string): Promise<StorePurchase | StoreRefusal> {
  const offer = await findOffer();
  if (!offer) return 'failed';
  const outcome = await waitForPurchase({
    apple: { sku: AUTOPILOT, appAccountToken: walkerId },
    google: {
      skus: [AUTOPILOT],
      obfuscatedAccountId: walkerId,
      subscriptionOffers: offer.offerToken ? [{ sku: AUTOPILOT, offerToken: offer.offerToken }] : [],
    },
  });
  return typeof outcome === 'string' ? outcome : convertPurchase(outcome);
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
