import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import { gridMargins } from './gridMargins.ts';

interface Props {
  dates: readonly IsoDate[];
  highlightedDate: IsoDate;
  currentDate: IsoDate;
  onSelect: (date: IsoDate) => void;
  /** Undefined while the grid shows the current date. */
  onGoToToday: (() => void) | undefined;
}

export function WeekStrip({ dates, highlightedDate, currentDate, onSelect, onGoToToday }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {onGoToToday && (
        <Touchable aria-label="Go to today" onPress={onGoToToday} style={[layout.centered, styles.todayButton]}>
          <Icon icon={Undo2} color="primary" size={18} />
          <Text variant="badge" color="primary" allowFontScaling={false}>
            Today
          </Text>
        </Touchable>
      )}
      {dates.map((date) => (
        <Touchable
          key={date}
          aria-label={formatDate(date, 'longWeekdayDayMonth')}
          aria-selected={date === highlightedDate}
          onPress={() => onSelect(date)}
          style={[layout.fill, layout.centered]}
        >
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {formatDate(date, 'weekday').charAt(0)}
          </Text>
          <View
            style={[
              layout.centered,
              styles.day,
              date === currentDate && styles.currentDay,
              date === highlightedDate && styles.highlightedDay,
            ]}
          >
            <Text variant="link" color={date === highlightedDate ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'day')}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { ...gridMargins, paddingBottom: spacing.sm, flexDirection: 'row' },
  todayButton: {
    position: 'absolute',
    top: 0,
    bottom: spacing.sm,
    left: 0,
    width: gridMargins.paddingLeft,
    paddingLeft: spacing.sm,
    gap: 2,
  },
  day: { width: 34, height: 34, borderRadius: radii.pill, overflow: 'hidden' },
  currentDay: { backgroundColor: colors.primaryContainer },
  highlightedDay: { backgroundColor: colors.primary },
}));
