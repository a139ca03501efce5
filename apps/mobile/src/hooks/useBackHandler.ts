import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBackPress` instead of leaving the screen. */
export function useBackHandler(onBackPress: () => void, isEnabled = true): void {
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
