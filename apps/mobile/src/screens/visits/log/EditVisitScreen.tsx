import type { VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import { updateVisits } from '../../../data/visits/visitCommands.ts';
import { findLoggedHousehold } from '../../../data/visits/visitLogQueries.ts';
import { useRuntime } from '../../../hooks/AppContext.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { useDatabaseSnapshot } from './useDatabaseSnapshot.ts';
import { VisitLogForm } from './VisitLogForm.tsx';

export function EditVisitScreen({ route }: StaticScreenProps<{ visitId: string }>): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const query = useDatabaseSnapshot((reader) => findLoggedHousehold(reader, route.params.visitId));
  if (!query.data) return <QueryFallbackScreen query={query} recordName="visit" />;

  async function saveChanges(drafts: VisitDraft[]): Promise<void> {
    await runCommand(updateVisits, drafts);
    navigation.goBack();
  }

  return <VisitLogForm mode="edit" households={[query.data]} onSubmit={saveChanges} />;
}
