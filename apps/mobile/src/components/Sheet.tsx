import { radii, spacing } from '@dog-walker/design/tokens.ts';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlays } from '../hooks/AppContext.ts';
import { useBackHandler } from '../hooks/useBackHandler.ts';
import { createThemedStyles } from '../theme/createThemedStyles.ts';
import { layout } from '../theme/layout.ts';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';
import { ToastBar } from './ToastBar.tsx';

interface Props {
  title: string;
  onDismiss: () => void;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

const ANIMATION_DURATION_MS = 180;
const backdropAnimation = FadeIn.duration(ANIMATION_DURATION_MS);
const panelAnimation = FadeInDown.duration(ANIMATION_DURATION_MS);

/**
 * While mounted, has `OverlayHost` hide the screen from screen readers. Calls `onDismiss` on Android's back button, and
 * when another screen opens, such as that of a tapped notification.
 */
function useModalBehavior(onDismiss: () => void): void {
  const { state } = useOverlays();
  const navigation = use(NavigationContext);
  const dismissSheet = useEffectEvent(onDismiss);
  useBackHandler(onDismiss);
  useEffect(() => navigation?.addListener('blur', () => dismissSheet()), [navigation]);
  useEffect(() => {
    Keyboard.dismiss();
    state.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1, toast: null }));
    return () => state.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
  }, [state]);
}

/**
 * A bottom sheet, open while it is mounted. It is a portal and not a native modal, so that iOS can present a system
 * picker as it closes. Its content renders outside the navigator, and navigates through callbacks.
 */
export function Sheet({ title, onDismiss, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useModalBehavior(onDismiss);
  // A portal is not a new window, so no screen reader reports it by itself.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onDismiss}
        entering={backdropAnimation}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={layout.fill}>
          <Pressable aria-hidden onPress={onDismiss} style={[layout.fill, { minHeight: insets.top + spacing.sm }]} />
          <ToastBar />
          <Animated.View
            entering={panelAnimation}
            style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}
          >
            <View style={[layout.row, styles.header]}>
              <Text role="heading" variant="headline" numberOfLines={3} style={layout.fill}>
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={onDismiss} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim, overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
}));
