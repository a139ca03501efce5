import { hasMedicalNotes } from '@dog-walker/domain/clients/hasMedicalNotes.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { isActiveBooking, type BookingGroup } from '@dog-walker/domain/schedule/groupBookings.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { getDurationMin, getLondonDate, getLondonTime, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { compact } from 'es-toolkit';
import KeyRound from 'lucide-react-native/icons/key-round';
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
import { TextButton } from '../../components/TextButton.tsx';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { isBookingOnWalk, isBookingPending } from '../../data/walks/liveWalkQueries.ts';
import type { LiveWalk } from '../../database/tables/liveWalk.ts';
import { useOpenBooking } from '../../hooks/useOpenBooking.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { ScheduleRow } from './ScheduleRow.tsx';

interface Props {
  group: BookingGroup<BookingDetails>;
  isNext: boolean;
  liveWalk: LiveWalk | null;
  currentTime: EpochMs;
  /** Null outside selection mode. */
  selectedIds: readonly string[] | null;
  onToggleSelection: (bookingIds: string[]) => void;
  onSkip: (bookings: BookingDetails[]) => void;
  onCancel: (booking: BookingDetails) => void;
}

/** Names the dog that the row's avatar shows, so that a medical marker never appears to belong to another dog. */
function describeGroupDogs(dogs: readonly Dog[]): string {
  const avatarDog = dogs.find(hasMedicalNotes) ?? dogs[0];
  return avatarDog && dogs.length > 2 ? `${avatarDog.name} and ${dogs.length - 1} more` : formatDogNames(dogs);
}

function getBadge(booking: BookingDetails, { isNext, liveWalk, currentTime }: Props): BadgeProps {
  if (isBookingOnWalk(booking, liveWalk)) {
    return liveWalk?.stoppedAt === null
      ? { label: 'Walking', tone: 'primary' }
      : { label: 'Not saved', tone: 'warning' };
  }
  const isNextWalk = isNext && booking.status === 'scheduled' && booking.type === 'walk';
  return isNextWalk ? { label: 'Next', tone: 'warning' } : getStatusBadge(booking, currentTime);
}

function BookingRow({ booking, ...props }: Props & { booking: BookingDetails }): ReactNode {
  const { group, liveWalk, currentTime, selectedIds, onToggleSelection, onSkip, onCancel } = props;
  const navigation = useStackNavigation();
  const openBooking = useOpenBooking();
  const isPending = isBookingPending(booking, liveWalk);
  const isSelected = isPending ? selectedIds?.includes(booking.id) : undefined;
  const swipeActions: SwipeAction[] = [
    { label: 'Skip', icon: SkipForward, tone: 'warning', onPress: () => onSkip([booking]) },
    { label: 'Cancel', icon: X, tone: 'error', onPress: () => onCancel(booking) },
  ];

  function handlePress(): void {
    if (isSelected !== undefined) onToggleSelection([booking.id]);
    else if (isBookingOnWalk(booking, liveWalk)) navigation.navigate('LiveWalk');
    else openBooking(booking);
  }

  return (
    <ScheduleRow
      time={group.bookings.length === 1 ? getTimeLabels(booking, getLondonDate(currentTime)) : null}
      title={getBookingTitle(booking)}
      subtitle={booking.client.name}
      dogs={booking.dogs}
      badge={getBadge(booking, props)}
      isSelected={isSelected}
      swipeActions={isPending && !selectedIds ? swipeActions : []}
      onPress={handlePress}
    />
  );
}

function PickUpsButton({ group, liveWalk }: Props): ReactNode {
  const navigation = useStackNavigation();
  const visitIds = compact(group.bookings.map((booking) => booking.visitId));
  if (group.bookings.some((booking) => isBookingOnWalk(booking, liveWalk))) {
    return <TextButton label="Pick-up list" icon={KeyRound} onPress={() => navigation.navigate('WalkPickUps')} />;
  }
  if (visitIds.length > 0 && group.bookings.every((booking) => booking.status !== 'scheduled')) {
    return (
      <TextButton
        label="Reports and drop-offs"
        icon={KeyRound}
        onPress={() => navigation.navigate('WalkReports', { visitIds })}
      />
    );
  }
  return (
    <TextButton
      label="Pick-up list"
      icon={KeyRound}
      onPress={() => navigation.navigate('PickUps', { start: group.start })}
    />
  );
}

/** One row for a single booking. A group has a summary row that expands to its bookings. */
export function ScheduleGroup(props: Props): ReactNode {
  const { group, liveWalk, selectedIds, onToggleSelection, onSkip } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstBooking] = group.bookings;
  if (group.bookings.length === 1) return <BookingRow {...props} booking={firstBooking} />;

  const dogs = listGroupDogs(group.bookings);
  const pendingBookings = group.bookings.filter((booking) => isBookingPending(booking, liveWalk));
  const pendingIds = pendingBookings.map((booking) => booking.id);
  const isSelectable = selectedIds !== null && pendingIds.length > 0;
  const skipAction: SwipeAction = {
    label: 'Skip all',
    icon: SkipForward,
    tone: 'warning',
    onPress: () => onSkip(pendingBookings),
  };
  return (
    <View>
      <ScheduleRow
        time={{ primary: getLondonTime(group.start), secondary: formatDuration(getDurationMin(group)) }}
        title={formatCount(dogs.length, 'dog')}
        subtitle={describeGroupDogs(dogs)}
        dogs={dogs}
        badge={getBadge(pendingBookings[0] ?? group.bookings.find(isActiveBooking) ?? firstBooking, props)}
        isSelected={isSelectable ? pendingIds.every((id) => selectedIds.includes(id)) : undefined}
        isExpanded={isSelectable ? undefined : isExpanded}
        swipeActions={pendingIds.length > 0 && !selectedIds ? [skipAction] : []}
        onPress={() => (isSelectable ? onToggleSelection(pendingIds) : setIsExpanded(!isExpanded))}
      />
      {(isExpanded || isSelectable) &&
        group.bookings.map((booking) => <BookingRow key={booking.id} {...props} isNext={false} booking={booking} />)}
      {isExpanded && !selectedIds && <PickUpsButton {...props} />}
    </View>
  );
}
