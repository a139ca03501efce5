import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatShortDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import type { VisitSummary } from '../../data/visits/visitQueries.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { IconTile } from '../IconTile.tsx';
import { ListRow } from '../ListRow.tsx';
import { describeVisitLength } from './describeVisitLength.ts';

/** A visit in the list of one client. */
export function VisitListRow({ visit, currentDate }: { visit: VisitSummary; currentDate: IsoDate }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={formatShortDate(getLondonDate(visit.start), currentDate)}
      subtitle={describeVisitLength(visit)}
      leading={visit.type === 'sit' ? <IconTile icon={Moon} tone="sit" /> : <IconTile icon={Route} />}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    />
  );
}
