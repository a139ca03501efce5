import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { layout } from '../theme/layout.ts';
import { useColors } from '../theme/useColors.ts';

// Most queries finish within a frame, and a spinner that flashes is worse than none.
const delayedFadeIn = FadeIn.delay(300);

export function LoadingIndicator(): ReactNode {
  return (
    <Animated.View entering={delayedFadeIn} style={[layout.fill, layout.centered]}>
      <ActivityIndicator aria-label="Loading" size="large" color={useColors().primary} />
    </Animated.View>
  );
}
