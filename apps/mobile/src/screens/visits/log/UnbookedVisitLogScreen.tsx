import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import { saveVisits } from '../../../data/visits/saveVisits.ts';
import { deleteDrafts } from '../../../data/visits/storedDrafts.ts';
import { findStoredHousehold } from '../../../data/visits/visitLogQueries.ts';
import { useRuntime } from '../../../hooks/AppContext.ts';
import { DiscardButton } from './DiscardButton.tsx';
import { useDatabaseSnapshot } from './useDatabaseSnapshot.ts';
import { useOfferReports } from './useOfferReports.ts';
import { VisitLogForm } from './VisitLogForm.tsx';

/** `visitId` identifies a stored draft. */
export function UnbookedVisitLogScreen({ route }: StaticScreenProps<{ visitId: string }>): ReactNode {
  const { visitId } = route.params;
  const { runCommand } = useRuntime();
  const offerReports = useOfferReports();
  const query = useDatabaseSnapshot((reader) => findStoredHousehold(reader, visitId));
  if (!query.data) return <QueryFallbackScreen query={query} recordName="visit" />;

  const households = [query.data];
  return (
    <VisitLogForm
      mode="log"
      households={households}
      onSubmit={async (drafts) => offerReports(await runCommand(saveVisits, drafts))}
    >
      <DiscardButton noun="visit" households={households} onDiscard={() => runCommand(deleteDrafts, [visitId])} />
    </VisitLogForm>
  );
}
