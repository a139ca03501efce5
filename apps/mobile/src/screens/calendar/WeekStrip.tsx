import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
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
}

export function WeekStrip({ dates, highlightedDate, currentDate, onSelect }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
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
  day: { width: 34, height: 34, borderRadius: radii.pill, overflow: 'hidden' },
  currentDay: { backgroundColor: colors.primaryContainer },
  highlightedDay: { backgroundColor: colors.primary },
}));
