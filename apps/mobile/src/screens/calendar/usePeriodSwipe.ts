import type { ViewStyle } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

interface PeriodSwipe {
  gesture: ReturnType<typeof usePanGesture>;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Moves as a swipe does. `direction` is 1 for the next period and -1 for the previous one. */
  movePeriod: (direction: number) => void;
}

const ACTIVATION_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 60;
const ENTRY_OFFSET = 160;
const TRANSPARENT_OFFSET = 240;
const timing = { duration: 200 };

/** The content follows a horizontal drag, and the new period slides in from its side. */
export function usePeriodSwipe(onMove: (direction: number) => void): PeriodSwipe {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: Math.max(0, 1 - Math.abs(offsetX.get()) / TRANSPARENT_OFFSET),
    transform: [{ translateX: offsetX.get() }],
  }));

  function movePeriod(direction: number): void {
    onMove(direction);
    offsetX.set(withSequence(withTiming(direction * ENTRY_OFFSET, { duration: 0 }), withTiming(0, timing)));
  }

  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => offsetX.set(translationX / 2),
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) > MIN_SWIPE_DISTANCE) movePeriod(-Math.sign(translationX));
      else offsetX.set(withTiming(0, timing));
    },
  });

  return { gesture, animatedStyle, movePeriod };
}
