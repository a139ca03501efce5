import { MIN_TOUCH_TARGET, radii, spacing } from '@dog-walker/design/tokens.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';

interface Props {
  /** `direction` is 1 for the next week and -1 for the previous one. */
  onMove: (direction: number) => void;
}

/**
 * The visible alternative to a swipe in the week view, as `WeekStrip` is in the day view. It overlays the bottom corner
 * of the grid, so that it needs no header row.
 */
export function WeekStepper({ onMove }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <Touchable aria-label="Previous week" onPress={() => onMove(-1)} style={[layout.centered, styles.button]}>
        <Icon icon={ChevronLeft} />
      </Touchable>
      <View style={styles.divider} />
      <Touchable aria-label="Next week" onPress={() => onMove(1)} style={[layout.centered, styles.button]}>
        <Icon icon={ChevronRight} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.14)',
  },
  button: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  divider: { width: 1, height: spacing.xl, backgroundColor: colors.outline },
}));
