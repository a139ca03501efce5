import { beforeEach, expect, jest, test } from '@jest/globals';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createNativeSubscriptionService } from './createNativeSubscriptionService.ts';

jest.mock('expo-iap');

const purchase = { id: '1002', productId: 'autopilot', purchaseToken: 'purchase-token' };
const buildOffer = (offerTokenAndroid, displayPrice, pricingPhaseList) => ({
  offerTokenAndroid,
  displayPrice,
  pricingPhasesAndroid: { pricingPhaseList },
});
const product = Platform.select({
  ios: { platform: 'ios', displayPrice: '£6.99' },
  android: {
    platform: 'android',
    displayPrice: 'Free',
    subscriptionOffers: [buildOffer('trial', 'Free', [{}, {}]), buildOffer('base', '£6.99', [{}])],
  },
});

beforeEach(() => {
  jest.resetAllMocks();
  iap.fetchProducts.mockResolvedValue([product]);
  iap.getAvailablePurchases.mockResolvedValue([purchase]);
  iap.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
  iap.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
});

function createService(result = 'subscribed') {
  const sendRequest = jest.fn().mockResolvedValue({ result });
  return { service: createNativeSubscriptionService({ sendRequest }), sendRequest };
}

/** Makes `requestPurchase` pass `event` to the listener that was given to `addListener`. */
function emitOnRequest(addListener, event) {
  iap.requestPurchase.mockImplementation(async () => addListener.mock.lastCall[0](event));
}

test('reads the recurring price', async () => {
  expect(await createService().service.getPriceText()).toBe('£6.99');
});

test('attaches the walker id to the purchase', async () => {
  emitOnRequest(iap.purchaseUpdatedListener, purchase);

  await createService().service.purchase('walker-id');

  expect(iap.requestPurchase.mock.lastCall[0].request).toMatchObject(
    Platform.select({
      ios: { apple: { sku: 'autopilot', appAccountToken: 'walker-id' } },
      android: {
        google: { obfuscatedAccountId: 'walker-id', subscriptionOffers: [{ sku: 'autopilot', offerToken: 'base' }] },
      },
    }),
  );
});

test('sends the reference that the store of the platform can verify', async () => {
  const { service, sendRequest } = createService();
  emitOnRequest(iap.purchaseUpdatedListener, purchase);

  await service.purchase('walker-id');

  expect(sendRequest.mock.lastCall[0].body).toEqual(
    Platform.select({
      ios: { store: 'apple', reference: '1002' },
      android: { store: 'google', reference: 'purchase-token' },
    }),
  );
});

test.each([
  ['subscribed', Platform.select({ ios: 1, android: 0 })],
  ['storeUnavailable', 0],
])('the result %s finishes %i transactions on the device', async (result, expectedCount) => {
  await createService(result).service.restore();

  expect(iap.finishTransaction).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'subscribed'],
  ['billing-unavailable', 'failed'],
])('the store error %s gives the result %s', async (code, expectedResult) => {
  emitOnRequest(iap.purchaseErrorListener, { code });

  expect(await createService().service.purchase('walker-id')).toBe(expectedResult);
});

test('reads the status from the server when the store is unavailable', async () => {
  const status = { entitlement: 'autopilot', expiresAt: 5000, willRenew: true };
  iap.initConnection.mockRejectedValue({ code: 'billing-unavailable' });

  expect(await createNativeSubscriptionService({ sendRequest: async () => status }).getStatus()).toEqual(status);
});
