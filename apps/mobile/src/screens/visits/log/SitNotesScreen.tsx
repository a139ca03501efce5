import type { VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import type { BookingKey } from '../../../data/bookings/bookingDetails.ts';
import { saveSitNotes } from '../../../data/visits/saveSitNotes.ts';
import { findBookedVisitLog } from '../../../data/visits/visitLogQueries.ts';
import { useOverlays, useRuntime } from '../../../hooks/AppContext.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { useDatabaseSnapshot } from './useDatabaseSnapshot.ts';
import { VisitLogForm } from './VisitLogForm.tsx';

export function SitNotesScreen({ route }: StaticScreenProps<{ bookingKey: BookingKey }>): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const { showToast } = useOverlays();
  const query = useDatabaseSnapshot((reader) => findBookedVisitLog(reader, [route.params.bookingKey]));
  if (!query.data) return <QueryFallbackScreen query={query} recordName="sit" />;

  async function saveNotes(drafts: VisitDraft[]): Promise<void> {
    await runCommand(saveSitNotes, drafts);
    navigation.goBack();
    showToast({ message: 'Notes saved' });
  }

  return <VisitLogForm mode="sitNotes" households={query.data.households} onSubmit={saveNotes} />;
}
