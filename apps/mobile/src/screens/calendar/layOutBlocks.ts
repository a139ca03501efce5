import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import { isTrackedWalk } from '@dog-walker/domain/schedule/groupBookings.ts';
import { assignColumns, listOverlapClusters } from '@dog-walker/domain/schedule/overlaps.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import {
  getDurationMin,
  getLondonDate,
  getLondonTime,
  type EpochMs,
  type Interval,
} from '@dog-walker/domain/time/londonTime.ts';
import { getMinuteOfDay } from '@dog-walker/domain/time/minuteOfDay.ts';
import { groupBy, inRange, sortBy } from 'es-toolkit';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';
import type { BookingRequest } from '../../data/requests/requestQueries.ts';
import type { CalendarWeek } from '../../data/schedule/getCalendarWeek.ts';

/** A block has either `bookings` or `requests`. */
interface Block {
  bookings: BookingDetails[];
  requests: BookingRequest[];
  startsAt: EpochMs;
  /** The minutes of the day at which the top and bottom edges are drawn. */
  start: number;
  end: number;
}

export interface PositionedBlock extends Block {
  columnIndex: number;
  columnCount: number;
  /** The minute of the day from which the next block covers this one, or else `end`. */
  visibleEnd: number;
  /** The bookings that a press opens. Blocks that are too close to press singly form one touch target. */
  targetBookings: BookingDetails[];
}

const MINUTES_PER_DAY = 1440;
/** A shorter booking is drawn at this length. */
const MIN_BLOCK_DURATION_MIN = 30;
/** The height of one line of a label in the week view. */
const LABEL_DURATION_MIN = 22;
/** The height of a touch target in the week view. */
const TOUCH_TARGET_DURATION_MIN = 45;

function getBlockTimes(interval: Interval): Pick<Block, 'startsAt' | 'start' | 'end'> {
  const start = Math.min(getMinuteOfDay(getLondonTime(interval.start)), MINUTES_PER_DAY - MIN_BLOCK_DURATION_MIN);
  const durationMin = Math.max(getDurationMin(interval), MIN_BLOCK_DURATION_MIN);
  return { startsAt: interval.start, start, end: Math.min(start + durationMin, MINUTES_PER_DAY) };
}

/** Equal for the members of a group walk, and for the bookings of one untracked service that start together. */
function getGroupKey(booking: BookingDetails): string {
  return `${booking.start}-${isTrackedWalk(booking) ? 'walk' : booking.priceListItemId}`;
}

/** The blocks of `date`, ordered by start: one for each group, and one for each run of overlapping requests. */
export function listBlocks({ bookings, pendingRequests }: CalendarWeek, date: IsoDate): Block[] {
  const isWalkOnDate = (booking: Booking): boolean => booking.type === 'walk' && getLondonDate(booking.start) === date;
  const groups = Object.values(groupBy(bookings.filter(isWalkOnDate), getGroupKey));
  const bookingBlocks = groups
    .flatMap(listOverlapClusters)
    .map((cluster): Block => ({ ...getBlockTimes(cluster), bookings: cluster.items, requests: [] }));
  const requestBlocks = listOverlapClusters(pendingRequests.filter(isWalkOnDate)).map((cluster): Block => ({
    ...getBlockTimes(cluster),
    bookings: [],
    requests: cluster.items,
  }));
  return sortBy([...bookingBlocks, ...requestBlocks], ['start']);
}

/** For the day view: overlapping blocks divide the width between them. */
export function layOutInColumns(blocks: readonly Block[]): PositionedBlock[] {
  const positionedBlocks = listOverlapClusters(blocks).flatMap((cluster) => {
    const columns = assignColumns(cluster.items);
    return columns.flatMap((column, columnIndex) =>
      column.map((block) => ({
        ...block,
        columnIndex,
        columnCount: columns.length,
        visibleEnd: block.end,
        targetBookings: block.bookings,
      })),
    );
  });
  // Screen readers follow the render order.
  return sortBy(positionedBlocks, ['start']);
}

/** The bookings of `block` and of every other block in its run of overlapping touch targets. */
function listTargetBookings(block: Block, blocks: readonly Block[]): BookingDetails[] {
  const targets = blocks.map(({ bookings, start, end }) => ({
    bookings,
    start,
    end: Math.min(end, start + TOUCH_TARGET_DURATION_MIN),
  }));
  return listOverlapClusters(targets)
    .filter((cluster) => inRange(block.start, cluster.start, cluster.end))
    .flatMap((cluster) => cluster.items.flatMap((target) => target.bookings));
}

/**
 * For the week view, where a day is too narrow to divide: each block is drawn over the earlier ones, and starts below
 * the label of the previous one.
 */
export function layOutInStack(blocks: readonly Block[]): PositionedBlock[] {
  const shiftedBlocks: Block[] = [];
  let previousLabelEnd = 0;
  for (const block of blocks) {
    const start = Math.min(Math.max(block.start, previousLabelEnd), MINUTES_PER_DAY - LABEL_DURATION_MIN);
    const labelEnd = start + LABEL_DURATION_MIN;
    shiftedBlocks.push({ ...block, start, end: Math.max(block.end, labelEnd) });
    previousLabelEnd = labelEnd;
  }
  return shiftedBlocks.map((block, index) => ({
    ...block,
    columnIndex: 0,
    columnCount: 1,
    visibleEnd: Math.min(block.end, shiftedBlocks[index + 1]?.start ?? block.end),
    targetBookings: listTargetBookings(block, shiftedBlocks),
  }));
}
