import { getLondonInstant } from '@dog-walker/domain/time/londonTime.ts';
import { formatMinuteOfDay } from '@dog-walker/domain/time/minuteOfDay.ts';
import { expect, test } from 'vitest';
import { layOutInColumns, layOutInStack, listBlocks } from './layOutBlocks.ts';

const DATE = '2027-01-13';
const dayCareFields = { priceListItemId: 'day-care', priceListItem: { isTracked: false } };

function buildWalk(timeRange, fields = {}) {
  const [start, end] = timeRange.split('-').map((time) => getLondonInstant(DATE, time));
  return { type: 'walk', start, end, priceListItem: null, ...fields };
}

function buildBlocks(bookings, pendingRequests = []) {
  return listBlocks({ bookings, pendingRequests }, DATE);
}

function formatEdges({ start, end }) {
  return `${formatMinuteOfDay(start)}-${formatMinuteOfDay(end)}`;
}

test('walks with the same start share a block', () => {
  const blocks = buildBlocks([buildWalk('14:00-14:30'), buildWalk('14:00-15:00')]);

  expect(blocks.map(formatEdges)).toEqual(['14:00-15:00']);
});

test('day care bookings with the same start share a block, apart from a walk', () => {
  const dayCare = buildWalk('09:00-17:00', dayCareFields);

  const blocks = buildBlocks([dayCare, dayCare, buildWalk('09:00-10:00')]);

  expect(blocks.map(formatEdges)).toEqual(['09:00-17:00', '09:00-10:00']);
});

test.each([
  ['14:00-14:10', '14:00-14:30'],
  ['23:50-23:55', '23:30-00:00'],
])('the short booking %s is drawn at %s', (timeRange, expected) => {
  expect(buildBlocks([buildWalk(timeRange)]).map(formatEdges)).toEqual([expected]);
});

test.each([
  { timeRanges: ['14:00-15:00', '14:30-15:30'], expected: ['14:00-15:00', '14:30-15:30'] },
  { timeRanges: ['14:00-15:00', '14:05-15:05'], expected: ['14:00-15:00', '14:22-15:05'] },
  {
    timeRanges: ['14:00-14:30', '14:05-14:35', '14:10-14:40'],
    expected: ['14:00-14:30', '14:22-14:44', '14:44-15:06'],
  },
])('a stack leaves a label uncovered for each of $timeRanges', ({ timeRanges, expected }) => {
  const blocks = buildBlocks(timeRanges.map((timeRange) => buildWalk(timeRange)));

  expect(layOutInStack(blocks).map(formatEdges)).toEqual(expected);
});

test.each([
  { timeRanges: ['14:00-15:00', '14:10-15:10', '14:30-15:30'], expected: [3, 3, 3] },
  { timeRanges: ['14:00-15:00', '14:45-15:45'], expected: [1, 1] },
  { timeRanges: ['14:00-14:30', '14:30-15:00'], expected: [1, 1] },
  { timeRanges: ['09:00-17:00', '09:15-10:15', '14:00-15:00'], expected: [2, 2, 1] },
])('presses on a stack of $timeRanges open $expected bookings', ({ timeRanges, expected }) => {
  const blocks = buildBlocks(timeRanges.map((timeRange) => buildWalk(timeRange)));

  expect(layOutInStack(blocks).map((block) => block.targetBookings.length)).toEqual(expected);
});

test('a stack puts a request below the label of a walk with the same start', () => {
  const blocks = buildBlocks([buildWalk('14:00-15:00')], [buildWalk('14:00-15:30')]);

  expect(layOutInStack(blocks).map(formatEdges)).toEqual(['14:00-15:00', '14:22-15:30']);
});

test('a request takes the column beside the walk that it overlaps', () => {
  const blocks = buildBlocks([buildWalk('14:00-15:00')], [buildWalk('14:00-15:00')]);

  expect(layOutInColumns(blocks)).toMatchObject([
    { requests: [], columnIndex: 0, columnCount: 2 },
    { bookings: [], columnIndex: 1, columnCount: 2 },
  ]);
});
