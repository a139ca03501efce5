import { countNights } from '@dog-walker/domain/schedule/countNights.ts';
import { getDueTime } from '@dog-walker/domain/schedule/dayOrder.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import type { BookingGroup } from '@dog-walker/domain/schedule/groupBookings.ts';
import { formatCount, getStreet } from '@dog-walker/domain/text.ts';
import { getDurationMin, getLondonDate, getLondonTime, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { compact } from 'es-toolkit';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Navigation from 'lucide-react-native/icons/navigation';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getBookingTitle, listGroupDogs } from '../../components/bookings/describeBookings.ts';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { EntryInstructionsPanel } from '../../components/clients/EntryInstructionsPanel.tsx';
import { DogAvatarStack } from '../../components/dogs/DogAvatarStack.tsx';
import { MedicalAlerts } from '../../components/dogs/MedicalAlerts.tsx';
import { Text } from '../../components/Text.tsx';
import { getBookingKey, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { useEntryInstructions } from '../../hooks/useEntryInstructions.ts';
import { useOpenDirections } from '../../hooks/useOpenUrl.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';

interface Props {
  /** Scheduled bookings only. */
  group: BookingGroup<BookingDetails>;
  currentTime: EpochMs;
}

function describeDueTime({ group, currentTime }: Props): string {
  const dueTime = getDueTime(group, getLondonDate(currentTime));
  const remainingMin = getDurationMin({ start: currentTime, end: dueTime });
  return remainingMin > 0
    ? `Next · ${getLondonTime(dueTime)} · in ${formatDuration(remainingMin)}`
    : `Now · ${getLondonTime(dueTime)}`;
}

function describeGroup({ group }: Props): string {
  const [booking] = group.bookings;
  const lengthText =
    booking.type === 'sit'
      ? `Sit, ${formatCount(countNights(booking), 'night')}`
      : formatDuration(getDurationMin(group));
  const placeText =
    group.bookings.length > 1 ? formatCount(group.bookings.length, 'pick-up') : getStreet(booking.client.addressText);
  return compact([lengthText, placeText]).join(' · ');
}

export function NextVisitCard(props: Props): ReactNode {
  const { bookings } = props.group;
  const { client } = bookings[0];
  const navigation = useStackNavigation();
  const openDirections = useOpenDirections();
  const instructions = useEntryInstructions(client);
  const dogs = listGroupDogs(bookings);
  const isGroup = bookings.length > 1;

  return (
    <Card isHero>
      <View style={layout.row}>
        <View accessible style={layout.fill}>
          <Text variant="label" color="accent">
            {describeDueTime(props)}
          </Text>
          <Text variant="headline" color="onHero" numberOfLines={2}>
            {isGroup ? `Group walk · ${formatCount(dogs.length, 'dog')}` : getBookingTitle(bookings[0])}
          </Text>
          <Text color="onHeroMuted" numberOfLines={2}>
            {describeGroup(props)}
          </Text>
        </View>
        {!isGroup && <DogAvatarStack dogs={dogs.slice(0, 2)} size={54} backgroundColor="hero" />}
      </View>
      {isGroup && <DogAvatarStack dogs={dogs.slice(0, 6)} size={50} backgroundColor="hero" />}
      <MedicalAlerts dogs={dogs} maxLineCount={2} />
      <EntryInstructionsPanel instructions={instructions} />
      <View style={layout.tightRow}>
        <Button
          label="Log visit"
          variant="accent"
          icon={NotebookPen}
          onPress={() => navigation.navigate('VisitLog', { bookingKeys: bookings.map(getBookingKey) })}
          style={layout.fill}
        />
        {!isGroup && client.entryInstructions !== null && (
          <Button
            label={`${instructions.isRevealed ? 'Hide' : 'Show'} entry instructions`}
            variant="hero"
            icon={instructions.isRevealed ? EyeOff : KeyRound}
            isIconOnly
            onPress={instructions.toggleVisibility}
          />
        )}
        {!isGroup && client.addressText !== '' && (
          <Button
            label="Directions"
            variant="hero"
            icon={Navigation}
            isIconOnly
            onPress={() => openDirections(client.addressText)}
          />
        )}
      </View>
    </Card>
  );
}
