import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceUnlock } from '../services/DeviceUnlock.ts';

export const nativeDeviceUnlock: DeviceUnlock = {
  async requestUnlock(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noScreenLock';
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? 'unlocked' : 'failed';
  },
};
