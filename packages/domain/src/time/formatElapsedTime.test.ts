import { expect, test } from 'vitest';
import { formatElapsedTime } from './formatElapsedTime.ts';

test.each([
  [-5000, '00:00'],
  [252_900, '04:12'],
  [3_599_999, '59:59'],
  [3_852_000, '1:04:12'],
  [90_000_000, '25:00:00'],
])('formats %i ms as %s', (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});
