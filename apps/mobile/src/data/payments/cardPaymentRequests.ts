import {
  cardPaymentsResponseSchema,
  onboardingLinkResponseSchema,
  type CardPaymentsStatus,
} from '@dog-walker/domain/api/billing.ts';
import { ApiClient } from '../../services/api/ApiClient.ts';

const statusRequest = { path: '/card-payments', responseSchema: cardPaymentsResponseSchema };

export async function fetchCardPaymentsStatus(apiClient: ApiClient): Promise<CardPaymentsStatus> {
  return (await apiClient.sendRequest({ ...statusRequest, method: 'GET' })).status;
}

export async function setCardPaymentsEnabled(apiClient: ApiClient, isEnabled: boolean): Promise<CardPaymentsStatus> {
  return (await apiClient.sendRequest({ ...statusRequest, method: 'PUT', body: { isEnabled } })).status;
}

export async function createOnboardingUrl(apiClient: ApiClient): Promise<string> {
  const { url } = await apiClient.sendRequest({
    method: 'POST',
    path: '/card-payments/onboarding',
    body: {},
    responseSchema: onboardingLinkResponseSchema,
  });
  return url;
}
