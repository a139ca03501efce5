// SCAFFOLD
import { ApiClient } from './api/ApiClient.ts';

export interface SubscriptionService {}
export type SubscriptionServiceFactory = (apiClient: ApiClient) => SubscriptionService;
