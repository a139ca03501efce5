import type { Visit } from '@dog-walker/domain/model/visit.ts';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { VisitListRow } from '../../components/visits/VisitListRow.tsx';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

export function RecentVisits({ visits }: { visits: readonly Visit[] }): ReactNode {
  const navigation = useStackNavigation();
  const currentDate = useCurrentDate();
  const clientId = visits[0]?.clientId;
  if (clientId === undefined) return null;
  return (
    <>
      <SectionHeader
        title="Recent visits"
        trailing={
          <TextButton
            label="See all"
            accessibleLabel="See all visits"
            onPress={() => navigation.navigate('ClientVisits', { clientId })}
          />
        }
      />
      <RowGroup>
        {visits.map((visit) => (
          <VisitListRow key={visit.id} visit={visit} currentDate={currentDate} />
        ))}
      </RowGroup>
    </>
  );
}
