import { groupBookings } from '@dog-walker/domain/schedule/groupBookings.ts';
import { assignColumns, listOverlapClusters } from '@dog-walker/domain/schedule/overlaps.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { getDurationMin, getLondonDate, getLondonTime, type Interval } from '@dog-walker/domain/time/londonTime.ts';
import { getMinuteOfDay } from '@dog-walker/domain/time/minuteOfDay.ts';
import type { BookingDetails } from '../../data/bookings/bookingDetails.ts';

export interface CalendarBlock extends Interval {
  bookings: BookingDetails[];
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
}

const MINUTES_PER_DAY = 1440;

/** A shorter booking is drawn at this length, so that its label fits. */
const MIN_BLOCK_DURATION_MS = 30 * MINUTE_MS;

function buildBlock(
  { start, end }: Interval,
  bookings: BookingDetails[],
  columnIndex = 0,
  columnCount = 1,
): CalendarBlock {
  const startMinute = getMinuteOfDay(getLondonTime(start));
  const endMinute = Math.min(MINUTES_PER_DAY, startMinute + getDurationMin({ start, end }));
  return { start, end, bookings, startMinute, endMinute, columnIndex, columnCount };
}

/** Positions the walks of `date`. Overlapping ones stand side by side, or merge if they need over `maxColumnCount` columns. */
export function layOutBlocks(
  bookings: readonly BookingDetails[],
  date: IsoDate,
  maxColumnCount: number,
): CalendarBlock[] {
  const walks = bookings.filter((booking) => booking.type === 'walk' && getLondonDate(booking.start) === date);
  const groups = groupBookings(walks).map((group) => ({
    ...group,
    end: Math.max(group.end, group.start + MIN_BLOCK_DURATION_MS),
  }));

  return listOverlapClusters(groups).flatMap((cluster) => {
    const columns = assignColumns(cluster.items);
    if (columns.length > maxColumnCount)
      return buildBlock(
        cluster,
        cluster.items.flatMap((group) => group.bookings),
      );
    return columns.flatMap((column, index) =>
      column.map((group) => buildBlock(group, group.bookings, index, columns.length)),
    );
  });
}
