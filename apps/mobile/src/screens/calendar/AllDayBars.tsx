import { spacing } from '@dog-walker/design/tokens.ts';
import { hasMedicalNotes } from '@dog-walker/domain/clients/hasMedicalNotes.ts';
import { countNights } from '@dog-walker/domain/schedule/countNights.ts';
import { assignColumns } from '@dog-walker/domain/schedule/overlaps.ts';
import { formatCount, getFirstName, joinNames } from '@dog-walker/domain/text.ts';
import { countDaysBetween, isDateInRange, type DateRange } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDateRange } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { compact, sortBy } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import Luggage from 'lucide-react-native/icons/luggage';
import Moon from 'lucide-react-native/icons/moon';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { MedicalMarker } from '../../components/dogs/MedicalMarker.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import type { BookingRequest } from '../../data/requests/requestQueries.ts';
import type { CalendarWeek } from '../../data/schedule/getCalendarWeek.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';
import { tones, type Tone } from '../../theme/tones.ts';
import { useColors } from '../../theme/useColors.ts';
import { gridMargins } from './gridMargins.ts';

interface Props {
  week: CalendarWeek;
  visibleRange: DateRange;
  onOpenBookings: (bookings: readonly BookingDetails[]) => void;
  onOpenRequests: (requests: readonly BookingRequest[]) => void;
}

interface Bar extends DateRange {
  key: string;
  label: string;
  icon: LucideIcon;
  tone: Tone;
  isDashed?: boolean;
  hasMedicalAlert?: boolean;
  onPress: () => void;
}

const ROW_HEIGHT = 32;

function listBars({ week, visibleRange, onOpenBookings, onOpenRequests }: Props, openTimeOff: () => void): Bar[] {
  const sitBars = week.bookings
    .filter((booking) => booking.type === 'sit')
    .map((sit): Bar => ({
      key: sit.id,
      startDate: getLondonDate(sit.start),
      endDate: getLondonDate(sit.end),
      label: `${formatDogNames(sit.dogs)} · ${formatCount(countNights(sit), 'night')}`,
      icon: Moon,
      tone: 'sit',
      hasMedicalAlert: sit.dogs.some(hasMedicalNotes),
      onPress: () => onOpenBookings([sit]),
    }));
  const requestBars = week.pendingRequests
    .filter((request) => request.type === 'sit')
    .map((request): Bar => ({
      key: request.id,
      startDate: getLondonDate(request.start),
      endDate: getLondonDate(request.end),
      label: `${joinNames(request.requester.dogNames)} · request`,
      icon: Inbox,
      tone: 'warning',
      isDashed: true,
      onPress: () => onOpenRequests([request]),
    }));
  const timeOffBars = week.timeOff.map(({ id, startDate, endDate, clientName }): Bar => {
    const bar = { key: id, startDate, endDate, onPress: openTimeOff };
    if (clientName) return { ...bar, label: `${getFirstName(clientName)} away`, icon: Luggage, tone: 'neutral' };
    return { ...bar, label: 'Time off', icon: TreePalm, tone: 'warning' };
  });
  const bars = [...sitBars, ...requestBars, ...timeOffBars];

  const inactiveBookings = week.inactiveBookings.filter((booking) =>
    isDateInRange(getLondonDate(booking.start), visibleRange),
  );
  if (visibleRange.startDate === visibleRange.endDate && inactiveBookings.length > 0) {
    const label = `${inactiveBookings.length} skipped or cancelled`;
    bars.push({
      ...visibleRange,
      key: 'inactive',
      label,
      icon: SkipForward,
      tone: 'neutral',
      onPress: () => onOpenBookings(inactiveBookings),
    });
  }
  return bars;
}

function BarButton({ bar, position }: { bar: Bar; position: Pick<ViewStyle, 'left' | 'width'> }): ReactNode {
  const { label, icon, tone, isDashed, hasMedicalAlert, onPress } = bar;
  const { container, content } = tones[tone];
  const colors = useColors();
  return (
    <Touchable
      aria-label={compact([label, formatDateRange(bar), hasMedicalAlert && 'medical alert']).join(', ')}
      onPress={onPress}
      hitSlop={6}
      style={[styles.cell, position]}
    >
      <View
        style={[
          styles.bar,
          isDashed && styles.dashedBar,
          { backgroundColor: colors[container], borderColor: colors[content] },
        ]}
      >
        <Icon icon={icon} color={content} size={13} />
        <Text variant="badge" color={content} numberOfLines={1} maxFontSizeMultiplier={1.3} style={layout.shrink}>
          {label}
        </Text>
        {hasMedicalAlert && <MedicalMarker />}
      </View>
    </Touchable>
  );
}

/** Sits, requests for sits and time off, as bars across their days. */
export function AllDayBars(props: Props): ReactNode {
  const { startDate, endDate } = props.visibleRange;
  const navigation = useStackNavigation();
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  // `start` and `end` are day indexes in the visible range.
  const visibleBars = listBars(props, () => navigation.navigate('TimeOffList'))
    .map((bar) => ({
      ...bar,
      start: Math.max(0, countDaysBetween(startDate, bar.startDate)),
      end: Math.min(dayCount, countDaysBetween(startDate, bar.endDate) + 1),
    }))
    .filter((bar) => bar.start < bar.end);

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.container} contentContainerStyle={gridMargins}>
      {assignColumns(sortBy(visibleBars, ['start'])).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((bar) => (
            <BarButton
              key={bar.key}
              bar={bar}
              position={{
                left: `${(bar.start / dayCount) * 100}%`,
                width: `${((bar.end - bar.start) / dayCount) * 100}%`,
              }}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, flexShrink: 0, maxHeight: ROW_HEIGHT * 3.5 },
  row: { height: ROW_HEIGHT },
  cell: { position: 'absolute', height: ROW_HEIGHT, paddingHorizontal: 1, paddingBottom: 6 },
  bar: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
  },
  dashedBar: { borderWidth: 1, borderStyle: 'dashed' },
});
