import { radii, spacing, type ColorRole } from '@dog-walker/design/tokens.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useOverlays } from '../hooks/AppContext.ts';
import { useHasLargeText } from '../hooks/useHasLargeText.ts';
import { useColors } from '../theme/useColors.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

const variants = {
  primary: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'primaryContainer', content: 'primary' },
  neutral: { container: 'surfaceVariant', content: 'text' },
  accent: { container: 'accent', content: 'onAccent' },
  hero: { container: 'heroContainer', content: 'onHero' },
  destructive: { container: 'error', content: 'onError' },
} satisfies Record<string, { container: ColorRole; content: ColorRole }>;

interface Props {
  label: string;
  onPress: () => void;
  /** For screen readers, where `label` needs its context. */
  accessibleLabel?: string;
  variant?: keyof typeof variants;
  icon?: LucideIcon;
  /** Shows a square with `icon` alone. Screen readers still read `label`. */
  isIconOnly?: boolean;
  /** Shows a spinner, except behind a confirmation, where the action is waiting for the walker. */
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibleLabel = label,
  variant = 'primary',
  icon,
  isIconOnly,
  isPending,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const isIconVisible = !useHasLargeText() || isIconOnly;
  const isConfirmationOpen = useStore(useOverlays().state, (state) => state.confirmation !== null);
  const isBusy = isPending && !isConfirmationOpen;
  const { container, content } = variants[variant];
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[container] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && isIconVisible && !isBusy && <Icon icon={icon} color={content} />}
      {!isIconOnly && (
        <Text variant="rowTitle" color={content} maxFontSizeMultiplier={1.6} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
