import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { getDurationMin, getLondonTime } from '@dog-walker/domain/time/londonTime.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import type { VisitDetails } from '../../data/visits/visitDetails.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { ScheduleRow } from './ScheduleRow.tsx';

export function UnbookedVisitRow({ visit }: { visit: VisitDetails }): ReactNode {
  const navigation = useStackNavigation();
  const time =
    visit.type === 'sit'
      ? { primary: getLondonTime(visit.end), secondary: 'left' }
      : { primary: getLondonTime(visit.start), secondary: formatDuration(getDurationMin(visit)) };
  return (
    <ScheduleRow
      time={time}
      title={formatDogNames(visit.dogs)}
      subtitle={visit.client.name}
      dogs={visit.dogs}
      badge={{ label: 'Done', tone: 'primary', icon: Check }}
      swipeActions={[]}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    />
  );
}
