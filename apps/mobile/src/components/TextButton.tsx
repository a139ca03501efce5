import { MIN_TOUCH_TARGET, spacing, type ColorRole } from '@dog-walker/design/tokens.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../theme/layout.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  onPress: () => void;
  /** For screen readers, where `label` needs its context. */
  accessibleLabel?: string;
  icon?: LucideIcon;
  color?: ColorRole;
}

export function TextButton({ label, onPress, accessibleLabel = label, icon, color = 'primary' }: Props): ReactNode {
  return (
    <Touchable
      aria-label={accessibleLabel}
      onPress={onPress}
      hitSlop={{ left: spacing.sm, right: spacing.sm }}
      style={styles.button}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="link" color={color} maxFontSizeMultiplier={1.5} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
