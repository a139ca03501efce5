import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow.ts';
import { layout } from '../theme/layout.ts';
import type { Tone } from '../theme/tones.ts';
import { IconTile } from './IconTile.tsx';
import { Illustration } from './Illustration.tsx';
import { Text } from './Text.tsx';

interface Props {
  title: string;
  message: string;
  /** Replaces the illustration. */
  icon?: LucideIcon;
  tone?: Tone;
  /** Shrinks the illustration, for a screen that has other content. */
  isCompact?: boolean;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, tone, isCompact, children }: Props): ReactNode {
  const size = useIsShortWindow() || isCompact ? 112 : 196;
  return (
    <View style={[layout.centered, styles.container]}>
      {icon ? (
        <IconTile icon={icon} tone={tone} isLarge />
      ) : (
        <Illustration style={{ width: size, height: size, borderRadius: radii.pill }} />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="headline" style={layout.centeredText}>
          {title}
        </Text>
        <Text color="textMuted" style={layout.centeredText}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg, gap: spacing.sm },
  text: { maxWidth: '100%', marginVertical: spacing.md, gap: spacing.sm },
});
