import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { listVisitsById } from '../../data/visits/visitQueries.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { PickUpList } from './PickUpList.tsx';

/** The pick-up list of a walk that has been saved. */
export function DropOffsScreen({ route }: StaticScreenProps<{ visitIds: string[] }>): ReactNode {
  const query = useScreenQuery(listVisitsById, route.params.visitIds);
  if (!query.data?.length) return <QueryFallbackScreen query={query} recordName="walk" />;
  return (
    <Screen header={<StackHeader title="Drop-offs" />}>
      <PickUpList pickUps={query.data.map(({ id, client, dogs }) => ({ key: id, client, dogs }))} noun="drop-off" />
    </Screen>
  );
}
