import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import type { BookingKey } from '../../../data/bookings/bookingDetails.ts';
import { saveVisits } from '../../../data/visits/saveVisits.ts';
import { findBookedVisitLog } from '../../../data/visits/visitLogQueries.ts';
import { useRuntime } from '../../../hooks/AppContext.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { useDatabaseSnapshot } from './useDatabaseSnapshot.ts';
import { useOfferReports } from './useOfferReports.ts';
import { VisitLogForm } from './VisitLogForm.tsx';

/** `bookingKeys` identifies one booking, or the bookings of one group. */
export function VisitLogScreen({ route }: StaticScreenProps<{ bookingKeys: BookingKey[] }>): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const offerReports = useOfferReports();
  const query = useDatabaseSnapshot((reader) => findBookedVisitLog(reader, route.params.bookingKeys));
  const isOnLiveWalk = query.data?.isOnLiveWalk;

  useEffect(() => {
    if (isOnLiveWalk) navigation.replace('LiveWalk');
  }, [isOnLiveWalk, navigation]);

  if (!query.data) return <QueryFallbackScreen query={query} recordName="booking" />;
  if (isOnLiveWalk) return <Screen />;
  return (
    <VisitLogForm
      mode="log"
      households={query.data.households}
      onSubmit={async (drafts) => offerReports(await runCommand(saveVisits, drafts))}
    />
  );
}
