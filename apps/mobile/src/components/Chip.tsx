import { radii, spacing } from '@dog-walker/design/tokens.ts';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useIsNarrow } from '../hooks/useIsNarrow.ts';
import { createThemedStyles } from '../theme/createThemedStyles.ts';
import { layout } from '../theme/layout.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  /** A `checkbox` toggles on its own and has an icon; a `radio` is one choice of several and is filled when selected. */
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
  /** For screen readers, where `label` needs its context. */
  accessibleLabel?: string;
}

const selectedColorsByRole = { checkbox: 'primary', radio: 'onPrimary' } as const;

/** It has the same width in both states, so selecting a chip moves no other chip. */
export function Chip({ label, role, isSelected, onPress, accessibleLabel = label }: Props): ReactNode {
  const styles = useStyles();
  const isCompact = useIsNarrow() && role === 'checkbox';
  const color = isSelected ? selectedColorsByRole[role] : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={spacing.xs}
      style={[styles.chip, isCompact && styles.compactChip, isSelected && styles[role]]}
    >
      {role === 'checkbox' && <Icon icon={isSelected ? Check : Plus} color={color} size={isCompact ? 13 : 15} />}
      <Text variant="control" color={color} numberOfLines={1} maxFontSizeMultiplier={1.6} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  compactChip: { paddingLeft: 5, paddingRight: 7, gap: 2 },
  checkbox: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  radio: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
