import { radii, spacing } from '@dog-walker/design/tokens.ts';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { createThemedStyles } from '../theme/createThemedStyles.ts';
import { layout } from '../theme/layout.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  /** A `checkbox` toggles on its own; a `radio` is one choice of several. */
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
  /** For screen readers, where `label` needs its context. */
  accessibleLabel?: string;
}

const ICON_SIZE = 15;
const PADDING = 9;

export function Chip({ label, role, isSelected, onPress, accessibleLabel = label }: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  const hasIcon = isSelected || role === 'checkbox';
  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selected, !hasIcon && styles.withoutIcon]}
    >
      {hasIcon && <Icon icon={isSelected ? Check : Plus} color={color} size={ICON_SIZE} />}
      <Text variant="control" color={color} numberOfLines={1} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: PADDING,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  selected: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  // The padding takes the icon's width, so selecting a chip moves no other chip.
  withoutIcon: { paddingHorizontal: PADDING + (ICON_SIZE + spacing.xs) / 2 },
}));
