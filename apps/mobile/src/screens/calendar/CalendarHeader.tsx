import { MIN_TOUCH_TARGET, spacing } from '@dog-walker/design/tokens.ts';
import { isDateInRange, type DateRange, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate, formatDateRange } from '@dog-walker/domain/time/formatDate.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DatePickerSheet } from '../../components/form/DatePickerSheet.tsx';
import { Icon } from '../../components/Icon.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { TabHeader } from '../../components/screen/TabHeader.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';

export type CalendarMode = 'day' | 'week';

interface Props {
  date: IsoDate;
  mode: CalendarMode;
  visibleRange: DateRange;
  currentDate: IsoDate;
  /** An undefined `date` follows the current date. */
  onChange: (changes: { date?: IsoDate; mode?: CalendarMode }) => void;
  onMovePeriod: (direction: number) => void;
}

const modeOptions = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

const MIN_WIDTH_FOR_FULL_MONTH = 385;

export function CalendarHeader({ date, mode, visibleRange, currentDate, onChange, onMovePeriod }: Props): ReactNode {
  const navigation = useStackNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const showsToday = isDateInRange(currentDate, visibleRange);
  const year = visibleRange.endDate.slice(0, 4);
  const rangeText = formatDateRange(visibleRange) + (currentDate.startsWith(year) ? '' : ` ${year}`);

  return (
    <>
      <TabHeader title={formatDate(date, width / fontScale < MIN_WIDTH_FOR_FULL_MONTH ? 'shortMonth' : 'month')}>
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
      </TabHeader>
      <View style={styles.periodRow}>
        <TextButton
          label={rangeText}
          accessibleLabel={`Go to a date, showing ${rangeText}`}
          icon={CalendarDays}
          color="text"
          onPress={() => setIsPickerOpen(true)}
        />
        <View style={layout.fill} />
        {!showsToday && (
          <TextButton label="Today" accessibleLabel="Go to today" onPress={() => onChange({ date: undefined })} />
        )}
        <Touchable
          aria-label={`Previous ${mode}`}
          onPress={() => onMovePeriod(-1)}
          style={[layout.centered, styles.arrow]}
        >
          <Icon icon={ChevronLeft} />
        </Touchable>
        <Touchable aria-label={`Next ${mode}`} onPress={() => onMovePeriod(1)} style={[layout.centered, styles.arrow]}>
          <Icon icon={ChevronRight} />
        </Touchable>
      </View>
      {isPickerOpen && (
        <DatePickerSheet
          title="Go to a date"
          date={date}
          onSelect={(newDate) => onChange({ date: newDate })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  periodRow: { marginTop: -spacing.md, paddingHorizontal: spacing.lg, flexDirection: 'row', alignItems: 'center' },
  arrow: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});
