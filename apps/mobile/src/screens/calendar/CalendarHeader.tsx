import { MIN_TOUCH_TARGET, spacing } from '@dog-walker/design/tokens.ts';
import { isDateInRange, type DateRange, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate, formatDateRange } from '@dog-walker/domain/time/formatDate.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DatePickerSheet } from '../../components/form/DatePickerSheet.tsx';
import { Icon } from '../../components/Icon.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';

export type CalendarMode = 'day' | 'week';

interface Props {
  date: IsoDate;
  mode: CalendarMode;
  visibleRange: DateRange;
  currentDate: IsoDate;
  onChange: (changes: { date?: IsoDate; mode?: CalendarMode }) => void;
}

const modeOptions = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

/** The width of the header without the month's name, and the average width of a letter in that name. */
const CONTROLS_WIDTH = 236;
const TITLE_LETTER_WIDTH = 19.5;

export function CalendarHeader({ date, mode, visibleRange, currentDate, onChange }: Props): ReactNode {
  const navigation = useStackNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const showsToday = isDateInRange(currentDate, visibleRange);
  const year = date.slice(0, 4);
  const isCurrentYear = currentDate.startsWith(year);
  const monthName = formatDate(date, 'month');
  const hasRoomForMonthName = CONTROLS_WIDTH + monthName.length * TITLE_LETTER_WIDTH <= width / fontScale;

  return (
    <View style={[layout.tightRow, styles.header]}>
      <Touchable
        aria-label={`Go to a date, showing ${formatDateRange(visibleRange)} ${visibleRange.endDate.slice(0, 4)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.titleButton}
      >
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
          {isCurrentYear && hasRoomForMonthName ? monthName : formatDate(date, 'shortMonth')}
        </Text>
        <View style={layout.centered}>
          {!isCurrentYear && (
            <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
              {year}
            </Text>
          )}
          <Icon icon={ChevronDown} color="textMuted" size={18} />
        </View>
      </Touchable>
      <SegmentedControl
        label="View"
        options={modeOptions}
        value={mode}
        onChange={(newMode) => onChange({ mode: newMode })}
      />
      <IconButton
        icon={Plus}
        label="New booking"
        isPrimary
        onPress={() => navigation.navigate('NewBooking', showsToday ? {} : { date })}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title="Go to a date"
          date={date}
          onSelect={(newDate) => onChange({ date: newDate })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  titleButton: { flex: 1, minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // The padding keeps descenders inside the clipped line box.
  title: { flexShrink: 1, paddingVertical: spacing.xs },
});
