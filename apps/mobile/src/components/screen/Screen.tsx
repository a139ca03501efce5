import { spacing } from '@dog-walker/design/tokens.ts';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import { ToastOutlet } from './ToastOutlet.tsx';

interface Props {
  header?: ReactNode;
  /** The main action. It stays above the safe area and the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list or a grid that scrolls itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
}

/** Room below a focused field for its error message. */
const FOCUSED_FIELD_MARGIN = 48;

/** Handles the safe areas, the keyboard and scrolling for every screen. */
export function Screen({ header, footer, isScrollable = true, scrollRef, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isInNavigator = use(NavigationContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      {header}
      <View style={layout.fill}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: contentInset + spacing.lg }]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[layout.fill, { paddingBottom: contentInset }]}>{children}</View>
        )}
        {isInNavigator && (
          <KeyboardStickyView offset={{ opened: bottomInset }} style={[styles.toastPosition, { bottom: contentInset }]}>
            <ToastOutlet />
          </KeyboardStickyView>
        )}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: spacing.md },
  toastPosition: { position: 'absolute', left: 0, right: 0 },
  footer: { borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  footerContent: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm, gap: spacing.sm },
}));
