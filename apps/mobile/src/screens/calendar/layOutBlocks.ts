import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import { groupBookings } from '@dog-walker/domain/schedule/groupBookings.ts';
import { assignColumns, hasOverlap, listOverlapClusters } from '@dog-walker/domain/schedule/overlaps.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { getDurationMin, getLondonDate, getLondonTime, type Interval } from '@dog-walker/domain/time/londonTime.ts';
import { getMinuteOfDay } from '@dog-walker/domain/time/minuteOfDay.ts';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';
import type { BookingRequest } from '../../data/requests/requestQueries.ts';
import type { CalendarWeek } from '../../data/schedule/getCalendarWeek.ts';

export interface BlockPosition extends Interval {
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
}

export interface PositionedBookings extends BlockPosition {
  bookings: BookingDetails[];
}

export interface PositionedRequests extends BlockPosition {
  requests: BookingRequest[];
}

const MINUTES_PER_DAY = 1440;

/** A shorter booking is drawn at this length, so that its label fits. */
const MIN_BLOCK_DURATION_MS = 30 * MINUTE_MS;

function extendToMinimum<Item extends Interval>(item: Item): Item {
  return { ...item, end: Math.max(item.end, item.start + MIN_BLOCK_DURATION_MS) };
}

function getPosition({ start, end }: Interval, columnIndex: number, columnCount: number): BlockPosition {
  const startMinute = getMinuteOfDay(getLondonTime(start));
  const endMinute = Math.min(MINUTES_PER_DAY, startMinute + getDurationMin({ start, end }));
  return { start, end, startMinute, endMinute, columnIndex, columnCount };
}

/** Moves the ends of `request` so that, drawn over `blocks`, it leaves the label at the top of each one visible. */
function avoidLabels(request: Interval, blocks: readonly Interval[]): Interval {
  let { start, end } = request;
  for (const block of blocks) {
    if (block.start - start >= MIN_BLOCK_DURATION_MS) end = Math.min(end, block.start);
    else start = Math.max(start, block.start + MIN_BLOCK_DURATION_MS);
  }
  return extendToMinimum({ start, end });
}

/**
 * Positions the walks of `date`. Overlapping ones stand side by side, or merge if they need over `maxColumnCount`
 * columns. Overlapping requests always merge, and take one further column. A single column is too narrow to
 * divide, so there a request is drawn over the walks.
 */
export function layOutBlocks(
  { bookings, pendingRequests }: CalendarWeek,
  date: IsoDate,
  maxColumnCount: number,
): { bookingBlocks: PositionedBookings[]; requestBlocks: PositionedRequests[] } {
  const isWalkOnDate = (booking: Booking): boolean => booking.type === 'walk' && getLondonDate(booking.start) === date;
  const groups = groupBookings(bookings.filter(isWalkOnDate)).map(extendToMinimum);
  const requestClusters = listOverlapClusters(pendingRequests.filter(isWalkOnDate).map(extendToMinimum));

  const bookingBlocks = listOverlapClusters(groups).flatMap((cluster) => {
    const separateColumns = assignColumns(cluster.items);
    const mergedGroup = { ...cluster, bookings: cluster.items.flatMap((group) => group.bookings) };
    const columns = separateColumns.length > maxColumnCount ? [[mergedGroup]] : separateColumns;
    const hasRequestColumn = maxColumnCount > 1 && requestClusters.some((requests) => hasOverlap(requests, cluster));
    const columnCount = columns.length + (hasRequestColumn ? 1 : 0);
    return columns.flatMap((column, index) =>
      column.map((group) => ({ ...getPosition(group, index, columnCount), bookings: group.bookings })),
    );
  });
  const requestBlocks = requestClusters.map((cluster) => {
    const overlappingBlocks = bookingBlocks.filter((block) => hasOverlap(block, cluster));
    const columnCount = Math.max(1, ...overlappingBlocks.map((block) => block.columnCount));
    const interval = maxColumnCount > 1 ? cluster : avoidLabels(cluster, overlappingBlocks);
    return {
      ...getPosition(interval, columnCount - 1, columnCount),
      start: cluster.start,
      end: cluster.end,
      requests: cluster.items,
    };
  });
  return { bookingBlocks, requestBlocks };
}
