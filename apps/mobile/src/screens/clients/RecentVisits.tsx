import { formatMiles } from '@dog-walker/domain/distance.ts';
import type { Visit } from '@dog-walker/domain/model/visit.ts';
import { countNights } from '@dog-walker/domain/schedule/countNights.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { formatShortDate } from '@dog-walker/domain/time/formatDate.ts';
import { getDurationMin, getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';

function describeVisit(visit: Visit): string {
  if (visit.type === 'sit') return `Sit · ${formatCount(countNights(visit), 'night')}`;
  const durationText = formatDuration(getDurationMin(visit));
  return visit.distanceM > 0 ? `${durationText} · ${formatMiles(visit.distanceM)}` : durationText;
}

export function RecentVisits({ visits }: { visits: readonly Visit[] }): ReactNode {
  const currentDate = useCurrentDate();
  if (visits.length === 0) return null;
  return (
    <>
      <SectionHeader title="Recent visits" />
      <RowGroup>
        {visits.map((visit) => (
          <ListRow
            key={visit.id}
            title={formatShortDate(getLondonDate(visit.start), currentDate)}
            subtitle={describeVisit(visit)}
            leading={visit.type === 'sit' ? <IconTile icon={Moon} tone="sit" /> : <IconTile icon={Route} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
