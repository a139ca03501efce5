import type { Series } from '@dog-walker/domain/model/schedule.ts';
import type { BookingPlan, Recurrence } from '@dog-walker/domain/schedule/bookingPlan.ts';
import { findActiveSegment } from '@dog-walker/domain/schedule/occurrences.ts';
import { addDays, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { and, eq, isNull } from 'drizzle-orm';
import { omit, partition } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { series } from '../../database/tables/schedule.ts';
import type { CommandContext } from '../executeCommand.ts';
import type { BookingKey } from './bookingDetails.ts';

/** Ordered by `anchorDate`. */
export function listSegments(reader: Reader, rootSeriesId: string): Promise<Series[]> {
  return reader
    .select()
    .from(series)
    .where(and(eq(series.rootSeriesId, rootSeriesId), isNull(series.deletedAt)))
    .orderBy(series.anchorDate);
}

export function listClientSegments(reader: Reader, clientId: string): Promise<Series[]> {
  return reader
    .select()
    .from(series)
    .where(and(eq(series.clientId, clientId), isNull(series.deletedAt)));
}

/** How the series repeats at an occurrence. `endDate` is that of the last segment, because a split ends earlier ones. */
export async function findRecurrence(
  reader: Reader,
  { seriesId, occurrenceDate }: BookingKey,
): Promise<Recurrence | null> {
  if (!seriesId || !occurrenceDate) return null;
  const segments = await listSegments(reader, seriesId);
  const segment = findActiveSegment(segments, occurrenceDate);
  if (!segment) return null;
  return {
    weekdays: segment.weekdays,
    intervalWeeks: segment.intervalWeeks,
    endDate: segments.at(-1)?.endDate ?? null,
  };
}

/** Starts a segment on `plan.date`. Without `rootSeriesId` it is the root of a new series. */
export async function createSegment(
  context: CommandContext,
  plan: BookingPlan,
  recurrence: Recurrence,
  rootSeriesId?: string,
): Promise<void> {
  const id = context.createId();
  await context.writer.createRows('series', [
    {
      ...omit(plan, ['date', 'recurrence']),
      ...recurrence,
      id,
      rootSeriesId: rootSeriesId ?? id,
      anchorDate: plan.date,
      createdAt: context.currentTime,
    },
  ]);
}

/** Leaves `segments` without occurrences on or after `splitDate`. */
export async function endSegments(
  { writer }: CommandContext,
  segments: readonly Series[],
  splitDate: IsoDate,
): Promise<void> {
  const affectedSegments = segments.filter((segment) => segment.endDate === null || segment.endDate >= splitDate);
  const [startedSegments, laterSegments] = partition(affectedSegments, (segment) => segment.anchorDate < splitDate);
  await writer.updateRows(
    'series',
    startedSegments.map(({ id }) => ({ id, endDate: addDays(splitDate, -1) })),
  );
  await writer.deleteRows('series', laterSegments);
}
