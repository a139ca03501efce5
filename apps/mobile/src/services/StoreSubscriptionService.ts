import {
  purchaseConfirmationSchema,
  subscriptionStatusSchema,
  type SubscriptionStatus,
} from '@dog-walker/domain/api/subscription.ts';
import type { ApiClient } from './api/ApiClient.ts';
import type { Storefront, StorePurchase, StoreRefusal } from './Storefront.ts';
import type { PurchaseResult, SubscriptionService } from './SubscriptionService.ts';

/** Buys in `storefront`, and has the server verify each purchase. */
export class StoreSubscriptionService implements SubscriptionService {
  readonly #apiClient: ApiClient;
  readonly #storefront: Storefront;

  constructor(apiClient: ApiClient, storefront: Storefront) {
    this.#apiClient = apiClient;
    this.#storefront = storefront;
  }

  getPriceText(): Promise<string | null> {
    return this.#storefront.getPriceText();
  }

  async getStatus(): Promise<SubscriptionStatus> {
    // The server's status applies even when this fails, as it does on a phone without a store account.
    await Promise.allSettled([this.#confirmCurrentPurchase()]);
    return this.#apiClient.sendRequest({
      method: 'GET',
      path: '/subscription',
      responseSchema: subscriptionStatusSchema,
    });
  }

  async purchase(walkerId: string): Promise<PurchaseResult> {
    return this.#confirmPurchase(await this.#storefront.requestPurchase(walkerId));
  }

  async restore(): Promise<PurchaseResult> {
    return this.#confirmPurchase(await this.#storefront.restorePurchase());
  }

  openManagement(): Promise<void> {
    return this.#storefront.openManagement();
  }

  async #confirmCurrentPurchase(): Promise<PurchaseResult> {
    return this.#confirmPurchase(await this.#storefront.findPurchase());
  }

  async #confirmPurchase(purchase: StorePurchase | StoreRefusal | null): Promise<PurchaseResult> {
    if (purchase === null) return 'inactive';
    if (purchase === 'alreadyOwned') return this.#confirmCurrentPurchase();
    if (typeof purchase === 'string') return purchase;

    const { result } = await this.#apiClient.sendRequest({
      method: 'POST',
      path: '/subscription/purchases',
      body: { store: purchase.store, reference: purchase.reference },
      responseSchema: purchaseConfirmationSchema,
    });
    if (result === 'subscribed') await purchase.finishTransaction();
    return result;
  }
}
