import { expect, test } from 'vitest';
import { getFirstVisibleHour } from './getFirstVisibleHour.ts';

const blocks = [9, 14, 17].map((hour) => ({ start: hour * 60, end: (hour + 1) * 60 }));

test('a grid that fits every block starts at the first block in the afternoon', () => {
  expect(getFirstVisibleHour({ blocks, currentMinute: 15 * 60, visibleHourCount: 9.5 })).toBe(9);
});

test('a grid scrolls no further than its last block needs', () => {
  expect(getFirstVisibleHour({ blocks, currentMinute: 15 * 60, visibleHourCount: 7.5 })).toBe(11);
});

test('a short grid starts an hour before the current hour', () => {
  expect(getFirstVisibleHour({ blocks, currentMinute: 13 * 60 + 40, visibleHourCount: 4 })).toBe(12);
});

test.each([
  ['in another week', null],
  ['after the last block', 19 * 60],
])('a grid starts at the first block %s', (_description, currentMinute) => {
  expect(getFirstVisibleHour({ blocks, currentMinute, visibleHourCount: 4 })).toBe(9);
});

test('an empty grid starts an hour before the current hour', () => {
  expect(getFirstVisibleHour({ blocks: [], currentMinute: 15 * 60, visibleHourCount: 4 })).toBe(14);
});
