import { radii, spacing } from '@dog-walker/design/tokens.ts';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton.tsx';
import { Illustration } from '../../components/Illustration.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { ToastOutlet } from '../../components/screen/ToastOutlet.tsx';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';

interface Props {
  footer: ReactNode;
  children: ReactNode;
}

/** The smallest ratio of height to width that shows the whole dog. */
const MIN_ILLUSTRATION_RATIO = 0.53;

/** The illustration takes the height that `children` and `footer` leave. */
function IllustratedLayout({ footer, children }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="dark" />}
      <View style={[styles.closeButton, { top: insets.top + spacing.xs }]}>
        <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.growing}>
        <Illustration style={[styles.growing, { minHeight: width * MIN_ILLUSTRATION_RATIO }]} />
        <View style={styles.panel}>{children}</View>
      </ScrollView>
      <ToastOutlet />
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>{footer}</View>
    </View>
  );
}

/** Large text always scrolls, so it gets a header that keeps it clear of the status bar and the Close button. */
export function PaywallLayout(props: Props): ReactNode {
  return useHasLargeText() ? <Screen header={<StackHeader isEditor />} {...props} /> : <IllustratedLayout {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  growing: { flexGrow: 1 },
  closeButton: { position: 'absolute', left: spacing.lg, zIndex: 1 },
  panel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    gap: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
