import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles.ts';

interface Props extends ViewProps {
  /** The dark green card that leads a screen. Its content uses the `onHero` colours. */
  isHero?: boolean;
  /** Less vertical space, for rows of controls. */
  isCompact?: boolean;
}

export function Card({ isHero, isCompact, style, ...viewProps }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isHero && styles.hero, isCompact && styles.compact, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  compact: { paddingVertical: 10, gap: spacing.sm },
  hero: { borderRadius: radii.hero, borderWidth: 2, borderColor: colors.hero, backgroundColor: colors.hero },
}));
