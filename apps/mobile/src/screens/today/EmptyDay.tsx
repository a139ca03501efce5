import { formatCount } from '@dog-walker/domain/text.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { getBookingTitle, getTimeLabels } from '../../components/bookings/describeBookings.ts';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { ScheduleRowLeading } from './ScheduleRowLeading.tsx';

interface Props {
  nextDayBookings: readonly BookingDetails[];
  isCompact: boolean;
}

/** Renders nothing without `bookings`. */
function NextDaySummary({ bookings }: { bookings: readonly BookingDetails[] }): ReactNode {
  const navigation = useStackNavigation();
  const [firstBooking, ...laterBookings] = bookings;
  if (!firstBooking) return null;

  const date = getLondonDate(firstBooking.start);
  const subtitle =
    laterBookings.length > 0 ? `and ${formatCount(laterBookings.length, 'more visit')}` : firstBooking.client.name;
  return (
    <>
      <SectionHeader title="Tomorrow" />
      <RowGroup>
        <ListRow
          title={getBookingTitle(firstBooking)}
          subtitle={subtitle}
          leading={<ScheduleRowLeading time={getTimeLabels(firstBooking, date)} dogs={firstBooking.dogs} />}
          onPress={() => navigation.navigate('Tabs', { screen: 'Calendar', params: { date, mode: 'day' } })}
        />
      </RowGroup>
    </>
  );
}

export function EmptyDay({ nextDayBookings, isCompact }: Props): ReactNode {
  const navigation = useStackNavigation();
  return (
    <>
      <EmptyState title="No visits today" message="Put your feet up, or book a walk." isCompact={isCompact}>
        <Button label="Add booking" icon={Plus} onPress={() => navigation.navigate('NewBooking', {})} />
        <TextButton label="Log a visit" onPress={() => navigation.navigate('NewVisit')} />
      </EmptyState>
      <NextDaySummary bookings={nextDayBookings} />
    </>
  );
}
