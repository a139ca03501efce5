import { getBookingPagePath } from '@dog-walker/domain/api/bookingSlug.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

function describePlan({ isSubscribed, subscriptionExpiresAt }: Walker): string {
  if (subscriptionExpiresAt === null) return isSubscribed ? 'Active' : 'Free plan · upgrade';
  return isSubscribed
    ? `Active · paid to ${formatDate(getLondonDate(subscriptionExpiresAt), 'dayMonth')}`
    : 'Ended · renew';
}

function describeBookingPage({ isSubscribed, bookingSlug, isBookingPageEnabled }: Walker): string {
  if (bookingSlug === null) return 'Let owners ask for a time';
  return `${isSubscribed && isBookingPageEnabled ? 'On' : 'Off'} · ${getBookingPagePath(bookingSlug)}`;
}

export function AutopilotSection({ walker }: { walker: Walker }): ReactNode {
  const navigation = useStackNavigation();
  const lockIcon = walker.isSubscribed ? undefined : (
    <View role="img" aria-label="Needs Autopilot">
      <Icon icon={Lock} color="textMuted" size={18} />
    </View>
  );
  return (
    <>
      <SectionHeader
        title="Autopilot"
        trailing={
          <TextButton
            label={describePlan(walker)}
            accessibleLabel={`Autopilot, ${describePlan(walker)}`}
            onPress={() => navigation.navigate('Paywall')}
          />
        }
      />
      <RowGroup>
        <ListRow
          title="Booking page"
          subtitle={describeBookingPage(walker)}
          leading={<IconTile icon={Globe} />}
          trailing={lockIcon}
          onPress={() => navigation.navigate(walker.isSubscribed ? 'BookingPage' : 'Paywall')}
        />
        <ListRow
          title="Calendar feed"
          subtitle="Add to Apple, Google or Outlook"
          leading={<IconTile icon={CalendarSync} />}
          trailing={lockIcon}
          onPress={() => navigation.navigate(walker.isSubscribed ? 'CalendarFeed' : 'Paywall')}
        />
      </RowGroup>
    </>
  );
}
