import { spacing } from '@dog-walker/design/tokens.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate, getLondonTime, type EpochMs, type TimeOfDay } from '@dog-walker/domain/time/londonTime.ts';
import { formatMinuteOfDay, getMinuteOfDay } from '@dog-walker/domain/time/minuteOfDay.ts';
import { inRange, range } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable, ScrollView } from 'react-native-gesture-handler';
import { Text } from '../../components/Text.tsx';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';
import type { BookingRequest } from '../../data/requests/requestQueries.ts';
import type { CalendarWeek } from '../../data/schedule/getCalendarWeek.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import { BookingBlock } from './BookingBlock.tsx';
import { getFirstVisibleHour } from './getFirstVisibleHour.ts';
import { gridMargins } from './gridMargins.ts';
import { layOutInColumns, layOutInStack, listBlocks, type PositionedBlock } from './layOutBlocks.ts';
import { RequestBlock } from './RequestBlock.tsx';

interface Props {
  dates: readonly IsoDate[];
  week: CalendarWeek;
  currentTime: EpochMs;
  onOpenBookings: (bookings: readonly BookingDetails[]) => void;
  onOpenRequests: (requests: readonly BookingRequest[]) => void;
  onBookTime: (slot: { date: IsoDate; time: TimeOfDay }) => void;
}

const dayLayout = { hourHeight: 88, slotDurationMin: 30, layOutBlocks: layOutInColumns };
const weekLayout = { hourHeight: 58, slotDurationMin: 60, layOutBlocks: layOutInStack };

/** In more columns than this, a block of the day view has room only for names. */
const MAX_DETAILED_COLUMN_COUNT = 3;

/** The grid covers these hours, and extends to include every booking. */
const FIRST_HOUR = 8;
const LAST_HOUR = 20;

export function TimeGrid({ dates, week, currentTime, onOpenBookings, onOpenRequests, onBookTime }: Props): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isWeek = dates.length > 1;
  const { hourHeight, slotDurationMin, layOutBlocks } = isWeek ? weekLayout : dayLayout;
  const days = dates.map((date) => ({ date, blocks: layOutBlocks(listBlocks(week, date)) }));
  const allBlocks = days.flatMap((day) => day.blocks);
  const startHour = Math.min(FIRST_HOUR, ...allBlocks.map((block) => Math.floor(block.start / 60)));
  const endHour = Math.max(LAST_HOUR, ...allBlocks.map((block) => Math.ceil(block.end / 60)));
  const getTop = (minuteOfDay: number): number => (minuteOfDay / 60 - startHour) * hourHeight;
  const slotTimes = range(startHour * 60, endHour * 60, slotDurationMin).map(formatMinuteOfDay);
  const slotHeight = (hourHeight * slotDurationMin) / 60;
  const currentDate = getLondonDate(currentTime);
  const currentMinute = getMinuteOfDay(getLondonTime(currentTime));
  const currentTimeTop = getTop(currentMinute);
  const showsCurrentTime = (date: IsoDate): boolean =>
    date === currentDate && inRange(currentMinute, startHour * 60, endHour * 60);

  function scrollToRelevantHour(): void {
    const hour = getFirstVisibleHour({
      blocks: allBlocks,
      currentMinute: dates.includes(currentDate) ? currentMinute : null,
      visibleHourCount: (viewportHeight - spacing.lg) / hourHeight,
    });
    scrollRef.current?.scrollTo({ y: Math.max(0, getTop(hour * 60)), animated: false });
  }

  const [startDate] = dates;
  const handlePeriodChange = useEffectEvent(scrollToRelevantHour);
  // `week` holds the previous week until the new one has been read, so it changes after `startDate` does.
  // Its all-day bars then change `viewportHeight`.
  useEffect(() => handlePeriodChange(), [startDate, week.startDate, viewportHeight]);

  function renderBlock(block: PositionedBlock): ReactNode {
    const { bookings, requests } = block;
    const top = getTop(block.start);
    const blockProps = {
      block,
      top,
      height: getTop(block.end) - top,
      visibleHeight: getTop(block.visibleEnd) - top,
      isCompact: isWeek || block.columnCount > MAX_DETAILED_COLUMN_COUNT,
    };
    return bookings.length > 0 ? (
      <BookingBlock key={bookings[0]?.id} {...blockProps} onPress={() => onOpenBookings(block.targetBookings)} />
    ) : (
      <RequestBlock key={requests[0]?.id} {...blockProps} onPress={() => onOpenRequests(requests)} />
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={scrollToRelevantHour}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {range(startHour, endHour).map((hour) => (
        <View key={hour} aria-hidden style={[styles.hour, { top: spacing.lg + getTop(hour * 60) }]}>
          <Text variant="caption" color="textMuted" isTabular allowFontScaling={false} style={styles.hourLabel}>
            {formatMinuteOfDay(hour * 60)}
          </Text>
        </View>
      ))}
      {days.map(({ date, blocks }, dayIndex) => (
        <View key={dayIndex} style={layout.fill}>
          {/* Screen readers reach the free times in the day view, where there are far fewer of them. */}
          <View aria-hidden={isWeek}>
            {slotTimes.map((time) => (
              <Pressable
                key={time}
                accessibilityRole="button"
                accessibilityLabel={`Book ${formatDate(date, 'weekdayDayMonth')} at ${time}`}
                onPress={() => onBookTime({ date, time })}
                style={({ pressed }) => [{ height: slotHeight }, pressed && styles.pressedSlot]}
              />
            ))}
          </View>
          {/* The line renders below the blocks, so that it does not strike through their text. */}
          {showsCurrentTime(date) && <View style={[styles.currentTimeLine, { top: currentTimeTop }]} />}
          {blocks.map(renderBlock)}
          {showsCurrentTime(date) && <View style={[styles.currentTimeDot, { top: currentTimeTop }]} />}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flex: 1, borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  content: { ...gridMargins, paddingVertical: spacing.lg, flexDirection: 'row' },
  hour: {
    position: 'absolute',
    left: gridMargins.paddingLeft,
    right: gridMargins.paddingRight,
    height: 1,
    backgroundColor: colors.outline,
  },
  hourLabel: {
    position: 'absolute',
    left: -gridMargins.paddingLeft,
    top: -9,
    width: gridMargins.paddingLeft,
    height: 18,
    fontSize: 11,
    textAlign: 'center',
  },
  pressedSlot: { borderRadius: spacing.sm, backgroundColor: colors.primaryContainer },
  currentTimeLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
  currentTimeDot: {
    position: 'absolute',
    marginTop: -3,
    left: -5,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
