import { expect, test } from 'vitest';
import { convertFromDeviceDate, convertToDeviceDate } from './deviceDate.ts';
import { getLondonDate, getLondonInstant } from './londonTime.ts';

test.each([
  ['2027-03-22', '11:00', '2027-03-22T11:00:00Z'],
  ['2027-03-29', '11:00', '2027-03-29T10:00:00Z'],
  ['2027-03-28', '01:30', '2027-03-28T01:30:00Z'],
  ['2027-10-31', '01:30', '2027-10-31T00:30:00Z'],
  ['2027-10-31', '02:00', '2027-10-31T02:00:00Z'],
])('%s %s in London is %s', (date, time, expected) => {
  expect(getLondonInstant(date, time)).toBe(Date.parse(expected));
});

test.each([
  ['2027-06-30T22:59:00Z', '2027-06-30'],
  ['2027-06-30T23:00:00Z', '2027-07-01'],
  ['2027-01-13T23:59:00Z', '2027-01-13'],
])('the London date at %s is %s', (instant, expected) => {
  expect(getLondonDate(Date.parse(instant))).toBe(expected);
});

test('a date survives the round trip through a date picker', () => {
  expect(convertFromDeviceDate(convertToDeviceDate('2027-06-30'))).toBe('2027-06-30');
});
