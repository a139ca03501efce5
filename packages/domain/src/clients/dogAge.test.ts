import { expect, test } from 'vitest';
import { formatDogAge } from './dogAge.ts';

test.each([
  [{ birthDate: '2023-01-14' }, '3'],
  [{ birthDate: '2026-06-01' }, '7 months'],
  [{ ageYears: 4, ageRecordedDate: '2025-01-01' }, '6'],
  [{ birthDate: '2031-01-01' }, ''],
  [{}, ''],
])('on 2027-01-13 the age for %j is %j', (fields, expected) => {
  expect(formatDogAge({ birthDate: null, ageYears: null, ageRecordedDate: null, ...fields }, '2027-01-13')).toBe(
    expected,
  );
});
