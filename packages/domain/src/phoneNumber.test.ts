import { expect, test } from 'vitest';
import { normalizePhoneNumber } from './phoneNumber.ts';

test.each([
  ['07700 900123', '+447700900123'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['0044 7700 900123', '+447700900123'],
  ['7700900123', '+447700900123'],
  ['+353 85 012 3456', '+353850123456'],
  ['123', null],
  ['', null],
])('normalises %j to %j', (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected);
});
