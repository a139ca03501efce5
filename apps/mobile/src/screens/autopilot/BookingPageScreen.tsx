import { describeWorkingHours } from '@dog-walker/domain/availability/describeWorkingHours.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Chip } from '../../components/Chip.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { SwitchField } from '../../components/form/SwitchField.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { updateBookingPage, type BookingPageSettings } from '../../data/autopilot/bookingPageCommands.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useEnablePush } from '../../hooks/useEnablePush.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';
import { BookingPageCard } from './BookingPageCard.tsx';
import { LockedScreen } from './LockedScreen.tsx';

const TITLE = 'Booking page';

const noticeOptions = [
  { hours: 0, label: 'None' },
  { hours: 2, label: '2 hours' },
  { hours: 12, label: '12 hours' },
  { hours: 24, label: '1 day' },
  { hours: 48, label: '2 days' },
  { hours: 168, label: '1 week' },
];

function PublishedPage({ walker, slug }: { walker: Walker; slug: string }): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const enablePush = useEnablePush();
  const isOnline = useIsOnline();
  const changeSettings = useAction(async (changes: Partial<BookingPageSettings>) => {
    await runCommand(updateBookingPage, changes);
    if (changes.isBookingPageEnabled) await enablePush();
  }).run;

  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <BookingPageCard businessName={walker.businessName} slug={slug} isEnabled={walker.isBookingPageEnabled} />
      {!isOnline && (
        <Notice tone="neutral" icon={CloudOff} message="Changes reach your page when you’re back online." />
      )}
      <Card>
        <SwitchField
          label="Take requests"
          hint="Nothing is booked until you accept"
          isOn={walker.isBookingPageEnabled}
          onChange={(isBookingPageEnabled) => changeSettings({ isBookingPageEnabled })}
        />
      </Card>
      <RowGroup>
        <ListRow
          title="Link and introduction"
          subtitle={walker.bookingPageIntroduction || 'Say what you do, and where'}
          leading={<IconTile icon={Pencil} />}
          onPress={() => navigation.navigate('BookingPageEditor')}
        />
        <ListRow
          title="Working hours"
          subtitle={describeWorkingHours(walker.workingHours)}
          leading={<IconTile icon={Clock} />}
          onPress={() => navigation.navigate('WorkingHoursEditor')}
        />
      </RowGroup>

      <SectionHeader title="What you offer" />
      <Card>
        <SwitchField
          label="Sits"
          hint={
            walker.defaultSitRatePerNightPence > 0 ? 'On nights without another sit' : 'Shown once you set a sit rate'
          }
          isOn={walker.offersSits}
          onChange={(offersSits) => changeSettings({ offersSits })}
        />
        <SwitchField
          label="Walks during a sit"
          hint="Stay open while a dog is with you"
          isOn={walker.offersWalksDuringSits}
          onChange={(offersWalksDuringSits) => changeSettings({ offersWalksDuringSits })}
        />
        <SwitchField
          label="Spaces in group walks"
          hint={`Until a walk has ${formatCount(walker.maxDogsPerWalk, 'dog')}`}
          isOn={walker.offersGroupSpaces}
          onChange={(offersGroupSpaces) => changeSettings({ offersGroupSpaces })}
        />
      </Card>

      <SectionHeader title="Notice you need" />
      <Card>
        <View role="radiogroup" aria-label="Notice you need" style={layout.wrappingRow}>
          {noticeOptions.map(({ hours, label }) => (
            <Chip
              key={hours}
              role="radio"
              label={label}
              isSelected={hours === walker.minimumNoticeHours}
              onPress={() => changeSettings({ minimumNoticeHours: hours })}
            />
          ))}
        </View>
      </Card>
    </Screen>
  );
}

export function BookingPageScreen(): ReactNode {
  const navigation = useStackNavigation();
  const query = useScreenQuery(getWalker);
  const walker = query.data;
  if (!walker) return <QueryFallbackScreen query={query} />;
  if (!walker.isSubscribed) return <LockedScreen title={TITLE} />;
  if (walker.bookingSlug !== null) return <PublishedPage walker={walker} slug={walker.bookingSlug} />;

  return (
    <Screen
      header={<StackHeader title={TITLE} />}
      footer={<Button label="Set up my page" onPress={() => navigation.navigate('BookingPageEditor')} />}
    >
      <EmptyState
        title="A link for your flyers"
        message="Owners see your prices and free times, and ask for a walk or a sit. They never see who else is booked."
      />
    </Screen>
  );
}
