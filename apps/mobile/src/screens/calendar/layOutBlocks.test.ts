import { getLondonInstant } from '@dog-walker/domain/time/londonTime.ts';
import { formatMinuteOfDay } from '@dog-walker/domain/time/minuteOfDay.ts';
import { expect, test } from 'vitest';
import { layOutBlocks } from './layOutBlocks.ts';

const DATE = '2027-01-13';

function buildWalk(startTime, endTime) {
  const [start, end] = [getLondonInstant(DATE, startTime), getLondonInstant(DATE, endTime)];
  return { id: startTime, type: 'walk', start, end, priceListItem: null };
}

test.each([
  ['starts with', ['14:00', '15:00'], ['14:30', '15:00']],
  ['starts before', ['13:30', '14:30'], ['13:30', '14:00']],
  ['starts late in', ['14:30', '15:30'], ['14:30', '15:30']],
])(
  'in one column, a request that %s a walk leaves the walk’s label uncovered',
  (_description, times, expectedTimes) => {
    const week = { bookings: [buildWalk('14:00', '15:00')], pendingRequests: [buildWalk(...times)] };

    const [block] = layOutBlocks(week, DATE, 1).requestBlocks;

    expect([block.startMinute, block.endMinute].map(formatMinuteOfDay)).toEqual(expectedTimes);
  },
);

test('in several columns, a request stands beside the walk that it overlaps', () => {
  const week = { bookings: [buildWalk('14:00', '15:00')], pendingRequests: [buildWalk('14:00', '15:00')] };

  expect(layOutBlocks(week, DATE, 3)).toMatchObject({
    bookingBlocks: [{ columnIndex: 0, columnCount: 2 }],
    requestBlocks: [{ columnIndex: 1, columnCount: 2 }],
  });
});
