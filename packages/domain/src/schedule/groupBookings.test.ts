import { expect, test } from 'vitest';
import { groupBookings } from './groupBookings.ts';

const walk = { id: 'first', type: 'walk', start: 1000, end: 2000, priceListItem: null };

test.each([
  ['a walk with the same start', { end: 1500 }, 1],
  ['a walk with another start', { start: 1001 }, 2],
  ['an untracked service', { priceListItem: { isTracked: false } }, 2],
  ['a sit', { type: 'sit' }, 2],
])('a walk and %s with %j make %i groups', (_description, fields, expected) => {
  expect(groupBookings([walk, { ...walk, id: 'second', ...fields }])).toHaveLength(expected);
});
