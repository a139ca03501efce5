import { emptyResponseSchema } from '@dog-walker/domain/api/auth.ts';
import type { ApiClient } from '@dog-walker/mobile/services/api/ApiClient.ts';
import type { Storefront, StorePurchase } from '@dog-walker/mobile/services/Storefront.ts';
import { StoreSubscriptionService } from '@dog-walker/mobile/services/StoreSubscriptionService.ts';
import type { DeviceControls } from './deviceControls.ts';
import type { StringStore } from './FakeSecureStore.ts';

function createFakeStorefront(apiClient: ApiClient, controls: DeviceControls, storeAccount: StringStore): Storefront {
  const buildPurchase = (reference: string): StorePurchase => ({
    store: 'apple',
    reference,
    finishTransaction: () => Promise.resolve(),
  });

  async function findPurchase(): Promise<StorePurchase | null> {
    const { reference } = storeAccount.getState();
    return reference ? buildPurchase(reference) : null;
  }

  return {
    findPurchase,
    restorePurchase: findPurchase,
    getPriceText: async () => (controls.getState().isOnline && controls.getState().hasStorePrice ? '£6.99' : null),
    async requestPurchase(walkerId) {
      const { isOnline, purchaseResult } = controls.getState();
      if (!isOnline) return 'failed';
      if (purchaseResult !== 'purchased') return purchaseResult;
      // The format that FakePurchaseVerifier accepts.
      const reference = `fake:${walkerId}:${Date.now()}`;
      storeAccount.setState({ reference });
      return buildPurchase(reference);
    },
    async openManagement() {
      await apiClient.sendRequest({ method: 'DELETE', path: '/dev/subscription', responseSchema: emptyResponseSchema });
      storeAccount.setState({}, true);
    },
  };
}

/** The real service on a store that takes no money. Buying grants the entitlement, and managing it removes it at once. */
export class FakeSubscriptionService extends StoreSubscriptionService {
  constructor(apiClient: ApiClient, controls: DeviceControls, storeAccount: StringStore) {
    super(apiClient, createFakeStorefront(apiClient, controls, storeAccount));
  }
}
