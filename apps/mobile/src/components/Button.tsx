import { radii, spacing, type ColorRole } from '@dog-walker/design/tokens.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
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
  variant?: keyof typeof variants;
  icon?: LucideIcon;
  /** Shows a square with `icon` alone. Screen readers still read `label`. */
  isIconOnly?: boolean;
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, isIconOnly, isPending, style }: Props): ReactNode {
  const colors = useColors();
  const isIconVisible = !useHasLargeText() || isIconOnly;
  const { container, content } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[container] }, style]}
    >
      {isPending && <ActivityIndicator color={colors[content]} />}
      {icon && isIconVisible && !isPending && <Icon icon={icon} color={content} />}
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
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
