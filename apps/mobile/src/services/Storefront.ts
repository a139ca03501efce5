import type { PurchaseKey } from '@dog-walker/domain/api/subscription.ts';

export interface StorePurchase extends PurchaseKey {
  /** Tells the store that the purchase has been delivered. */
  finishTransaction(): Promise<void>;
}

export type StoreRefusal = 'cancelled' | 'pending' | 'alreadyOwned' | 'failed';

/** The device's app store, reduced to the Autopilot product. */
export interface Storefront {
  getPriceText(): Promise<string | null>;
  /** Shows the payment sheet, and attaches `walkerId` to the purchase. */
  requestPurchase(walkerId: string): Promise<StorePurchase | StoreRefusal>;
  /** The store account's current purchase. It never prompts. */
  findPurchase(): Promise<StorePurchase | null>;
  /** Like `findPurchase`, after a refresh that can ask the walker to sign in to the store. */
  restorePurchase(): Promise<StorePurchase | StoreRefusal | null>;
  openManagement(): Promise<void>;
}
