import type { UnlockResult } from '@dog-walker/mobile/services/DeviceUnlock.ts';
import type { StoreApi } from 'zustand/vanilla';

/** The conditions that the device fakes simulate. The preview's panel and the tests change them. */
export interface DeviceConditions {
  isOnline: boolean;
  unlockResult: UnlockResult;
  isCameraAllowed: boolean;
  areContactsAllowed: boolean;
  areNotificationsAllowed: boolean;
  hasMailAccount: boolean;
  hasStorePrice: boolean;
  /** `denied` refuses each prompt; `blocked` allows no further prompt. */
  location: 'allowed' | 'notAsked' | 'approximate' | 'denied' | 'blocked' | 'servicesOff' | 'noFix';
  purchaseResult: 'purchased' | 'cancelled' | 'pending' | 'failed';
}

export type DeviceControls = StoreApi<DeviceConditions>;

export const defaultDeviceConditions: DeviceConditions = {
  isOnline: true,
  unlockResult: 'unlocked',
  isCameraAllowed: true,
  areContactsAllowed: true,
  areNotificationsAllowed: true,
  hasMailAccount: true,
  hasStorePrice: true,
  location: 'allowed',
  purchaseResult: 'purchased',
};
