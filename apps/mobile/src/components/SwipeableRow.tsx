import { spacing } from '@dog-walker/design/tokens.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityState } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { layout } from '../theme/layout.ts';
import { tones, type Tone } from '../theme/tones.ts';
import { useColors } from '../theme/useColors.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

interface Props {
  /** What a screen reader says for the whole row. */
  label: string;
  state?: AccessibilityState;
  /** Revealed by a swipe to the left, and offered to screen readers as actions. */
  actions: readonly SwipeAction[];
  onPress: () => void;
  children: ReactNode;
}

function ActionButtons({ actions, swipeable }: Pick<Props, 'actions'> & { swipeable: SwipeableMethods }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ label, icon, tone, onPress }) => (
        <Pressable
          key={label}
          style={[layout.centered, styles.action, { backgroundColor: colors[tones[tone].container] }]}
          onPress={() => {
            swipeable.close();
            onPress();
          }}
        >
          <Icon icon={icon} color={tones[tone].content} />
          <Text variant="badge" color={tones[tone].content} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

// Gesture Handler's Pressable is cancelled by the swipe. React Native's would also fire at the end of it.
export function SwipeableRow({ label, state, actions, onPress, children }: Props): ReactNode {
  return (
    <Swipeable
      enabled={actions.length > 0}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: useColors().surface }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <ActionButtons actions={actions} swipeable={swipeable} />
      )}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityState={state}
        accessibilityActions={actions.map((action) => ({ name: action.label, label: action.label }))}
        onAccessibilityAction={(event) =>
          actions.find((action) => action.label === event.nativeEvent.actionName)?.onPress()
        }
        onPress={() => onPress()}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: 76, height: '100%', gap: spacing.xs },
  pressed: { opacity: 0.6 },
});
