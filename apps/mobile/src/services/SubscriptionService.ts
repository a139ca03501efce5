import type { ConfirmationResult, SubscriptionStatus } from '@dog-walker/domain/api/subscription.ts';
import type { ApiClient } from './api/ApiClient.ts';

/** The server's answer, or why the store made no purchase. `inactive` also means that there is nothing to restore. */
export type PurchaseResult = ConfirmationResult | 'cancelled' | 'failed';

/** The server owns the entitlement, and the Walker row caches it. A method that needs the server rejects offline. */
export interface SubscriptionService {
  /** The monthly price as the store formats it, or null if the store does not give it. */
  getPriceText(): Promise<string | null>;
  /** First reports the store account's purchase to the server, which completes an interrupted or deferred one. */
  getStatus(): Promise<SubscriptionStatus>;
  purchase(walkerId: string): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagement(): Promise<void>;
}

export type SubscriptionServiceFactory = (apiClient: ApiClient) => SubscriptionService;
