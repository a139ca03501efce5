import type { PurchaseKey } from '@dog-walker/domain/api/subscription.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';

export interface VerifiedPurchase {
  /** Identifies the subscription across renewals, so it can differ from the reference that was looked up. */
  reference: string;
  /** The walker id that the app attached to the purchase. Null for a purchase made outside the app. */
  buyerId: string | null;
  /** `active` includes a grace period, and the paid time after a cancellation. */
  state: 'active' | 'pending' | 'inactive';
  expiresAt: EpochMs | null;
  willRenew: boolean;
}

export interface StoreClient {
  /** Resolves to null unless `reference` is an Autopilot subscription. Rejects when the store gives no answer. */
  findPurchase(reference: string): Promise<VerifiedPurchase | null>;
}

/** A client for each store, or null for a store that is not configured. */
export type PurchaseVerifier = Record<PurchaseKey['store'], StoreClient | null>;
