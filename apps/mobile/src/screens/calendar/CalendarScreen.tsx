import { spacing } from '@dog-walker/design/tokens.ts';
import {
  addDays,
  getWeekStartDate,
  isDateInRange,
  listDates,
  type IsoDate,
} from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonDate, type TimeOfDay } from '@dog-walker/domain/time/londonTime.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { BookingRequestNotice } from '../../components/bookings/BookingRequestNotice.tsx';
import { Notice } from '../../components/Notice.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { getCalendarWeek } from '../../data/schedule/getCalendarWeek.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { useOpenBooking } from '../../hooks/useOpenBooking.ts';
import { useOpenRequests } from '../../hooks/useOpenRequests.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';
import { AllDayBars } from './AllDayBars.tsx';
import { BookingListSheet } from './BookingListSheet.tsx';
import { CalendarHeader, type CalendarMode } from './CalendarHeader.tsx';
import { gridMargins } from './gridMargins.ts';
import { PeriodStepper } from './PeriodStepper.tsx';
import { TimeGrid } from './TimeGrid.tsx';
import { usePeriodSwipe } from './usePeriodSwipe.ts';
import { WeekStrip } from './WeekStrip.tsx';

type CalendarView = {
  /** An undefined `date` follows the current date. */
  date?: IsoDate;
  mode?: CalendarMode;
};

export function CalendarScreen({ route }: StaticScreenProps<CalendarView | undefined>): ReactNode {
  const navigation = useStackNavigation();
  const currentTime = useCurrentTime();
  const currentDate = getLondonDate(currentTime);
  const { date = currentDate, mode = 'week' } = route.params ?? {};
  const weekStartDate = getWeekStartDate(date);
  const query = useScreenQuery(getCalendarWeek, weekStartDate);
  const hasLargeText = useHasLargeText();
  const openBooking = useOpenBooking();
  const openRequests = useOpenRequests();
  const [listedBookings, setListedBookings] = useState<readonly BookingDetails[] | null>(null);

  const changeView = (changes: CalendarView): void =>
    navigation.navigate('Tabs', { screen: 'Calendar', params: { ...route.params, ...changes } });
  const swipe = usePeriodSwipe((direction) =>
    changeView({ date: addDays(date, direction * (mode === 'week' ? 7 : 1)) }),
  );
  const bookTime = (slot: { date: IsoDate; time: TimeOfDay }): void => navigation.navigate('NewBooking', slot);

  function openBookings(bookings: readonly BookingDetails[]): void {
    const [booking] = bookings;
    setListedBookings(bookings.length > 1 ? bookings : null);
    if (booking && bookings.length === 1) openBooking(booking);
  }

  const week = query.data;
  if (!week) return <QueryFallbackScreen query={query} />;

  const weekRange = { startDate: weekStartDate, endDate: addDays(weekStartDate, 6) };
  const visibleRange = mode === 'week' ? weekRange : { startDate: date, endDate: date };
  const isWeekEmpty = week.startDate === weekStartDate && week.bookings.length === 0 && week.timeOff.length === 0;
  return (
    <Screen
      isScrollable={false}
      header={
        <CalendarHeader
          date={date}
          mode={mode}
          visibleRange={visibleRange}
          currentDate={currentDate}
          onChange={changeView}
        />
      }
      footer={
        <PeriodStepper
          mode={mode}
          showsToday={isDateInRange(currentDate, visibleRange)}
          onMove={swipe.movePeriod}
          onGoToToday={() => changeView({ date: undefined })}
        />
      }
    >
      {week.pendingRequests.length > 0 && (
        <View style={styles.notice}>
          <BookingRequestNotice requests={week.pendingRequests} isCompact={hasLargeText} />
        </View>
      )}
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View collapsable={false} style={[layout.fill, swipe.animatedStyle]}>
          <WeekStrip
            dates={listDates(weekRange)}
            highlightedDate={mode === 'day' ? date : currentDate}
            currentDate={currentDate}
            onSelect={(selectedDate) => changeView({ date: selectedDate, mode: 'day' })}
          />
          <AllDayBars
            week={week}
            visibleRange={visibleRange}
            onOpenBookings={openBookings}
            onOpenRequests={openRequests}
          />
          <TimeGrid
            dates={listDates(visibleRange)}
            week={week}
            currentTime={currentTime}
            onOpenBookings={openBookings}
            onOpenRequests={openRequests}
            onBookTime={bookTime}
          />
          {isWeekEmpty && (
            <View style={styles.hint}>
              <Notice tone="primary" icon={Pointer} message="Nothing booked this week. Tap a time to book it." />
            </View>
          )}
        </Animated.View>
      </GestureDetector>
      {listedBookings && (
        <BookingListSheet
          bookings={listedBookings}
          currentTime={currentTime}
          onSelect={openBooking}
          onBookTime={bookTime}
          onDismiss={() => setListedBookings(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  hint: {
    position: 'absolute',
    left: gridMargins.paddingLeft,
    right: gridMargins.paddingRight,
    bottom: spacing.md,
    pointerEvents: 'none',
  },
});
