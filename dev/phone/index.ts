import { defaultDeviceConditions } from '@dog-walker/fakes/deviceControls.ts';
import { FakeSubscriptionService } from '@dog-walker/fakes/FakeSubscriptionService.ts';
import { registerApp } from '@dog-walker/mobile/app/registerApp.tsx';
import { createNativeServices } from '@dog-walker/mobile/native/createNativeServices.ts';
import Constants from 'expo-constants';
import { createStore } from 'zustand/vanilla';

// The development server runs on the machine that serves the bundle.
const apiUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
apiUrl.port = process.env.EXPO_PUBLIC_API_PORT ?? '';

const controls = createStore(() => defaultDeviceConditions);
const storeAccount = createStore<Record<string, string>>(() => ({}));

registerApp({
  ...createNativeServices(apiUrl.origin),
  createSubscriptionService: (apiClient) => new FakeSubscriptionService(apiClient, controls, storeAccount),
});
