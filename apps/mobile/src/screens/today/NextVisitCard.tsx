import { spacing } from '@dog-walker/design/tokens.ts';
import { countNights } from '@dog-walker/domain/schedule/countNights.ts';
import { getDueTime } from '@dog-walker/domain/schedule/dayOrder.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { isTrackedWalk, type BookingGroup } from '@dog-walker/domain/schedule/groupBookings.ts';
import { formatCount, getStreet } from '@dog-walker/domain/text.ts';
import { getDurationMin, getLondonDate, getLondonTime, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { compact } from 'es-toolkit';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Navigation from 'lucide-react-native/icons/navigation';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBookingTitle, listGroupDogs } from '../../components/bookings/describeBookings.ts';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { EntryInstructionsPanel } from '../../components/clients/EntryInstructionsPanel.tsx';
import { DogAvatarStack } from '../../components/dogs/DogAvatarStack.tsx';
import { MedicalAlerts } from '../../components/dogs/MedicalAlerts.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { getBookingKey, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { useEntryInstructions } from '../../hooks/useEntryInstructions.ts';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';
import { useOpenBooking } from '../../hooks/useOpenBooking.ts';
import { useOpenDirections } from '../../hooks/useOpenUrl.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useStartWalk } from '../../hooks/useStartWalk.ts';
import { layout } from '../../theme/layout.ts';

interface Props {
  /** Pending bookings only. */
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
  const durationText =
    booking.type === 'sit'
      ? `Sit, ${formatCount(countNights(booking), 'night')}`
      : formatDuration(getDurationMin(group));
  const locationText =
    group.bookings.length > 1 ? formatCount(group.bookings.length, 'pick-up') : getStreet(booking.client.addressText);
  return compact([durationText, locationText]).join(' · ');
}

function MainButton({ group: { bookings }, currentTime }: Props): ReactNode {
  const [booking] = bookings;
  const navigation = useStackNavigation();
  const startWalk = useStartWalk();
  const hasIcon = !useIsNarrow();
  const bookingKeys = bookings.map(getBookingKey);
  const buttonProps = { variant: 'accent', icon: hasIcon ? NotebookPen : undefined, style: layout.fill } as const;

  if (isTrackedWalk(booking)) {
    return (
      <Button
        {...buttonProps}
        label="Start walk"
        icon={hasIcon ? Play : undefined}
        onPress={() => startWalk({ bookingKeys })}
      />
    );
  }
  if (booking.type === 'sit' && getLondonDate(booking.end) > getLondonDate(currentTime)) {
    return (
      <Button
        {...buttonProps}
        label="Add notes"
        onPress={() => navigation.navigate('SitNotes', { bookingKey: getBookingKey(booking) })}
      />
    );
  }
  return (
    <Button
      {...buttonProps}
      label={booking.type === 'sit' ? 'Check out' : 'Log visit'}
      onPress={() => navigation.navigate('VisitLog', { bookingKeys })}
    />
  );
}

export function NextVisitCard(props: Props): ReactNode {
  const { bookings, start } = props.group;
  const { client } = bookings[0];
  const navigation = useStackNavigation();
  const openDirections = useOpenDirections();
  const openBooking = useOpenBooking();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const instructions = useEntryInstructions(client);
  const dogs = listGroupDogs(bookings);
  const isGroup = bookings.length > 1;
  const openPickUps = (): void => navigation.navigate('PickUps', { start });

  return (
    <Card isHero>
      <Touchable onPress={isGroup ? openPickUps : () => openBooking(bookings[0])} style={layout.row}>
        <View style={layout.fill}>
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
        {!isGroup && !hasLargeText && (
          <DogAvatarStack dogs={dogs.slice(0, isNarrow ? 1 : 2)} size={54} backgroundColor="hero" />
        )}
      </Touchable>
      {isGroup && <DogAvatarStack dogs={dogs.slice(0, 6)} size={50} backgroundColor="hero" />}
      <MedicalAlerts dogs={dogs} maxLineCount={2} />
      <EntryInstructionsPanel instructions={instructions} />
      <View style={layout.tightRow}>
        <MainButton {...props} />
        {isGroup && (
          <Button label="Pick-ups" variant="hero" icon={KeyRound} isIconOnly={isNarrow} onPress={openPickUps} />
        )}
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
      {isTrackedWalk(bookings[0]) && start <= props.currentTime && (
        <View style={styles.alternative}>
          <TextButton
            label="Log without tracking"
            color="onHeroMuted"
            onPress={() => navigation.navigate('VisitLog', { bookingKeys: bookings.map(getBookingKey) })}
          />
        </View>
      )}
    </Card>
  );
}

// The button keeps its touch target, and extends over the card's gap and padding.
const styles = StyleSheet.create({ alternative: { marginTop: -spacing.md, marginBottom: -spacing.lg } });
