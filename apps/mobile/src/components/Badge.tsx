import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout.ts';
import { tones, type Tone } from '../theme/tones.ts';
import { useColors } from '../theme/useColors.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { content, container } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[container] }]}>
      {icon && <Icon icon={icon} color={content} size={13} />}
      <Text variant="badge" color={content} numberOfLines={1} maxFontSizeMultiplier={1.5} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
