import { groupBy } from 'es-toolkit';
import { deriveOccurrenceId } from '../ids.ts';
import type { Booking, Series, TimeOff } from '../model/schedule.ts';
import { addDays, isDateInRange, type DateRange, type IsoDate } from '../time/calendarDate.ts';
import { getPlannedInterval } from './bookingPlan.ts';
import { listOccurrenceDates } from './listOccurrenceDates.ts';

/** None of these rows may be deleted ones. */
export interface OccurrenceSources {
  series: readonly Series[];
  timeOff: readonly TimeOff[];
  /** The occurrences that have a Booking row, wherever they have been moved to. */
  storedOccurrences: readonly Pick<Booking, 'seriesId' | 'occurrenceDate'>[];
}

/** The Booking that `series` implies on `date`. */
export function buildOccurrence(series: Series, date: IsoDate): Booking {
  return {
    id: deriveOccurrenceId(series.rootSeriesId, date),
    updatedAt: series.updatedAt,
    deletedAt: null,
    clientId: series.clientId,
    seriesId: series.rootSeriesId,
    occurrenceDate: date,
    type: series.type,
    dogIds: series.dogIds,
    ...getPlannedInterval(series, date),
    ratePence: series.ratePence,
    priceListItemId: series.priceListItemId,
    notes: series.notes,
    status: 'scheduled',
    source: 'app',
    requestState: 'none',
    requester: null,
  };
}

/** Of the `segments` of one root series that cover `date`, the one created last. The id breaks a tie. */
export function findActiveSegment(segments: readonly Series[], date: IsoDate): Series | undefined {
  return segments
    .filter((segment) => segment.anchorDate <= date && (segment.endDate === null || date <= segment.endDate))
    .sort((left, right) => left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1))
    .at(-1);
}

function hasTimeOff(timeOff: readonly TimeOff[], clientId: string, date: IsoDate): boolean {
  return timeOff.some((period) => (period.clientId ?? clientId) === clientId && isDateInRange(date, period));
}

/** The occurrences in `dateRange` that have no Booking row, including sits that start before it and end inside it. */
export function listComputedOccurrences(sources: OccurrenceSources, dateRange: DateRange): Booking[] {
  const segmentsByRootId = groupBy(sources.series, (segment) => segment.rootSeriesId);
  const storedByRootId = groupBy(sources.storedOccurrences, (occurrence) => occurrence.seriesId ?? '');

  return sources.series.flatMap((segment) => {
    const siblingSegments = segmentsByRootId[segment.rootSeriesId] ?? [];
    const storedDates = new Set(storedByRootId[segment.rootSeriesId]?.map((occurrence) => occurrence.occurrenceDate));
    const startDate = addDays(dateRange.startDate, -(segment.nightCount ?? 0));
    return listOccurrenceDates(segment, { startDate, endDate: dateRange.endDate })
      .filter((date) => !storedDates.has(date))
      .filter((date) => findActiveSegment(siblingSegments, date) === segment)
      .filter((date) => !hasTimeOff(sources.timeOff, segment.clientId, date))
      .map((date) => buildOccurrence(segment, date));
  });
}
