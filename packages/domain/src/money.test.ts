import { expect, test } from 'vitest';
import { formatPence, parsePence } from './money.ts';

test.each([
  ['15', 1500],
  ['£15.5', 1550],
  [' 19.99 ', 1999],
  ['1,250.00', 125_000],
  ['.5', 50],
  ['15.', 1500],
  ['0', 0],
])('parses %j as %i pence', (text, expected) => {
  expect(parsePence(text)).toBe(expected);
});

test.each(['1.999', 'abc', '', '£', '.', '-5', '12,50', '1e3'])('refuses %j', (text) => {
  expect(parsePence(text)).toBeNull();
});

test.each([
  [0, '£0.00'],
  [-0, '£0.00'],
  [1550, '£15.50'],
  [125_000, '£1,250.00'],
  [-500, '-£5.00'],
])('formats %i pence as %s', (amountPence, expected) => {
  expect(formatPence(amountPence)).toBe(expected);
});
