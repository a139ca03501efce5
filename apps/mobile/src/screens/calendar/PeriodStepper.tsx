import { MIN_TOUCH_TARGET, spacing } from '@dog-walker/design/tokens.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { layout } from '../../theme/layout.ts';
import type { CalendarMode } from './CalendarHeader.tsx';

interface Props {
  mode: CalendarMode;
  showsToday: boolean;
  /** `direction` is 1 for the next period and -1 for the previous one. */
  onMove: (direction: number) => void;
  onGoToToday: () => void;
}

const currentPeriodLabels = { day: 'Today', week: 'This week' };

/** The visible alternative to a swipe. It is the screen's footer, so it covers no booking and no toast covers it. */
export function PeriodStepper({ mode, showsToday, onMove, onGoToToday }: Props): ReactNode {
  return (
    <View style={styles.stepper}>
      <Touchable aria-label={`Previous ${mode}`} onPress={() => onMove(-1)} style={[layout.centered, styles.button]}>
        <Icon icon={ChevronLeft} color="primary" />
      </Touchable>
      {showsToday ? (
        <Text variant="link" color="textMuted" maxFontSizeMultiplier={1.5}>
          {currentPeriodLabels[mode]}
        </Text>
      ) : (
        <TextButton label="Go to today" icon={Undo2} onPress={onGoToToday} />
      )}
      <Touchable aria-label={`Next ${mode}`} onPress={() => onMove(1)} style={[layout.centered, styles.button]}>
        <Icon icon={ChevronRight} color="primary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row is as tall as a touch target and extends over the footer's padding.
  stepper: {
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    marginHorizontal: -spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // As wide as the tab below it.
  button: { width: '20%', height: MIN_TOUCH_TARGET },
});
