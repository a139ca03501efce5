import { useOverlays, useServices } from './AppContext.ts';

/** Returns a function that resolves to whether the walker passed the device unlock, and says why if not. */
export function useDeviceUnlock(): (promptText: string) => Promise<boolean> {
  const { deviceUnlock } = useServices();
  const { showToast } = useOverlays();

  return async (promptText) => {
    const result = await deviceUnlock.requestUnlock(promptText);
    if (result === 'failed') showToast({ message: 'Not unlocked, so entry codes stay hidden.' });
    if (result === 'noScreenLock') {
      showToast({ message: 'Entry codes need a screen lock. Set a passcode in your phone’s settings first.' });
    }
    return result === 'unlocked';
  };
}
