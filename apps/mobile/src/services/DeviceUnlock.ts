export type UnlockResult = 'unlocked' | 'failed' | 'noScreenLock';

export interface DeviceUnlock {
  /** Shows the system's biometric or passcode prompt with `promptText`. */
  requestUnlock(promptText: string): Promise<UnlockResult>;
}
