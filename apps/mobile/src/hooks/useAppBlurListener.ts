import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';
import { useAppStateListener } from './useAppStateListener.ts';

/** Calls `listener` when the app loses focus, which includes the app switcher. */
export function useAppBlurListener(listener: () => void): void {
  const handleBlur = useEffectEvent(listener);
  useAppStateListener((status) => status !== 'active' && listener());
  useEffect(() => {
    // Android has no `inactive` status: in Recents the app stays `active`, and only `blur` is emitted.
    if (Platform.OS !== 'android') return;
    const subscription = AppState.addEventListener('blur', () => handleBlur());
    return () => subscription.remove();
  }, []);
}
