import { formatCount } from '@dog-walker/domain/text.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState.tsx';
import { RowList } from '../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { VisitListRow } from '../../components/visits/VisitListRow.tsx';
import { listVisitSummaries } from '../../data/visits/visitQueries.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';

export function ClientVisitsScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactNode {
  const currentDate = useCurrentDate();
  const query = useScreenQuery(listVisitSummaries, route.params.clientId);
  const visits = query.data;
  if (!visits) return <QueryFallbackScreen query={query} />;
  return (
    <Screen header={<StackHeader title={formatCount(visits.length, 'visit')} />} isScrollable={false}>
      {visits.length === 0 ? (
        <EmptyState icon={Footprints} title="No visits yet" message="Walks and sits appear here once you log them." />
      ) : (
        <RowList
          items={visits}
          getKey={(visit) => visit.id}
          renderRow={(visit) => <VisitListRow visit={visit} currentDate={currentDate} />}
        />
      )}
    </Screen>
  );
}
