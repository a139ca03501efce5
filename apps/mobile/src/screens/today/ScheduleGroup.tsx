import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { isActiveBooking, type BookingGroup } from '@dog-walker/domain/schedule/groupBookings.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { getDurationMin, getLondonDate, getLondonTime, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { BadgeProps } from '../../components/Badge.tsx';
import {
  getBookingTitle,
  getStatusBadge,
  getTimeLabels,
  listGroupDogs,
} from '../../components/bookings/describeBookings.ts';
import type { SwipeAction } from '../../components/SwipeableRow.tsx';
import { getBookingKey, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { ScheduleRow } from './ScheduleRow.tsx';

interface Props {
  group: BookingGroup<BookingDetails>;
  isNext: boolean;
  currentTime: EpochMs;
  /** Null outside selection mode. */
  selectedIds: readonly string[] | null;
  onToggleSelection: (bookingIds: string[]) => void;
  onSkip: (bookings: BookingDetails[]) => void;
  onCancel: (booking: BookingDetails) => void;
}

function getBadge(booking: BookingDetails, { isNext, currentTime }: Props): BadgeProps {
  const isNextWalk = isNext && booking.status === 'scheduled' && booking.type === 'walk';
  return isNextWalk ? { label: 'Next', tone: 'warning' } : getStatusBadge(booking, currentTime);
}

function BookingRow({ booking, ...props }: Props & { booking: BookingDetails }): ReactNode {
  const { group, currentTime, selectedIds, onToggleSelection, onSkip, onCancel } = props;
  const navigation = useStackNavigation();
  const isScheduled = booking.status === 'scheduled';
  const isSelected = isScheduled ? selectedIds?.includes(booking.id) : undefined;
  const swipeActions: SwipeAction[] = [
    { label: 'Skip', icon: SkipForward, tone: 'warning', onPress: () => onSkip([booking]) },
    { label: 'Cancel', icon: X, tone: 'error', onPress: () => onCancel(booking) },
  ];
  return (
    <ScheduleRow
      time={group.bookings.length === 1 ? getTimeLabels(booking, getLondonDate(currentTime)) : null}
      title={getBookingTitle(booking)}
      subtitle={booking.client.name}
      dogs={booking.dogs}
      badge={getBadge(booking, props)}
      isSelected={isSelected}
      swipeActions={isScheduled && !selectedIds ? swipeActions : []}
      onPress={() =>
        isSelected === undefined
          ? navigation.navigate('BookingDetail', { bookingKey: getBookingKey(booking) })
          : onToggleSelection([booking.id])
      }
    />
  );
}

/** One row for a single booking. A group has a summary row that expands to its bookings. */
export function ScheduleGroup(props: Props): ReactNode {
  const { group, selectedIds, onToggleSelection, onSkip } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstBooking] = group.bookings;
  if (group.bookings.length === 1) return <BookingRow {...props} booking={firstBooking} />;

  const dogs = listGroupDogs(group.bookings);
  const scheduledBookings = group.bookings.filter((booking) => booking.status === 'scheduled');
  const scheduledIds = scheduledBookings.map((booking) => booking.id);
  const isSelectable = selectedIds !== null && scheduledIds.length > 0;
  const skipAction: SwipeAction = {
    label: 'Skip all',
    icon: SkipForward,
    tone: 'warning',
    onPress: () => onSkip(scheduledBookings),
  };
  return (
    <View>
      <ScheduleRow
        time={{ primary: getLondonTime(group.start), secondary: formatDuration(getDurationMin(group)) }}
        title={formatCount(dogs.length, 'dog')}
        subtitle={
          dogs.length > 2 ? `${formatDogNames(dogs.slice(0, 1))} and ${dogs.length - 1} more` : formatDogNames(dogs)
        }
        dogs={dogs}
        badge={getBadge(scheduledBookings[0] ?? group.bookings.find(isActiveBooking) ?? firstBooking, props)}
        isSelected={isSelectable ? scheduledIds.every((id) => selectedIds.includes(id)) : undefined}
        isExpanded={isSelectable ? undefined : isExpanded}
        swipeActions={scheduledIds.length > 0 && !selectedIds ? [skipAction] : []}
        onPress={() => (isSelectable ? onToggleSelection(scheduledIds) : setIsExpanded(!isExpanded))}
      />
      {(isExpanded || isSelectable) &&
        group.bookings.map((booking) => <BookingRow key={booking.id} {...props} isNext={false} booking={booking} />)}
    </View>
  );
}
