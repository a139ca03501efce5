import type { UnlockResult } from '@dog-walker/mobile/services/DeviceUnlock.ts';
import type { StoreApi } from 'zustand/vanilla';

/** The conditions that the device fakes simulate. The preview's panel and the tests change them. */
export interface DeviceConditions {
  isOnline: boolean;
  unlockResult: UnlockResult;
  isCameraAllowed: boolean;
  areContactsAllowed: boolean;
}

export type DeviceControls = StoreApi<DeviceConditions>;

export const defaultDeviceConditions: DeviceConditions = {
  isOnline: true,
  unlockResult: 'unlocked',
  isCameraAllowed: true,
  areContactsAllowed: true,
};
