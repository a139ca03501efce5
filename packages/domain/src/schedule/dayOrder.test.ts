import { expect, test } from 'vitest';
import { findNextGroup } from './dayOrder.ts';

function buildGroup(name, start, end) {
  return { name, start: Date.parse(`2027-01-${start}Z`), end: Date.parse(`2027-01-${end}Z`) };
}

const groups = [
  buildGroup('sit in progress', '12T17:00', '15T10:00'),
  buildGroup('sit ending', '10T17:00', '13T16:00'),
  buildGroup('day care', '13T08:00', '13T18:00'),
  buildGroup('walk', '13T11:00', '13T12:00'),
];

test.each([
  ['07:00', 'day care'],
  ['10:40', 'walk'],
  ['11:30', 'walk'],
  ['12:00', 'sit ending'],
  ['19:00', undefined],
])('at %s the next booking is %s', (time, expected) => {
  expect(findNextGroup(groups, Date.parse(`2027-01-13T${time}Z`))?.name).toBe(expected);
});
