import { formatMiles } from '@dog-walker/domain/distance.ts';
import { countNights } from '@dog-walker/domain/schedule/countNights.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { getDurationMin } from '@dog-walker/domain/time/londonTime.ts';
import type { VisitSummary } from '../../data/visits/visitQueries.ts';

/** "62 min · 2.6 mi" or "Sit · 3 nights". */
export function describeVisitLength(visit: VisitSummary): string {
  if (visit.type === 'sit') return `Sit · ${formatCount(countNights(visit), 'night')}`;
  const durationText = formatDuration(getDurationMin(visit));
  return visit.distanceM > 0 ? `${durationText} · ${formatMiles(visit.distanceM)}` : durationText;
}
