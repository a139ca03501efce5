import { expect, test } from 'vitest';
import { describeDog } from './describeDog.ts';

test.each([
  ['Labrador', 4, 'Labrador, 4'],
  ['Labrador', null, 'Labrador'],
  ['', 4, 'Age 4'],
  ['', null, ''],
])('the breed %j and the age %j are described as %j', (breed, ageYears, expected) => {
  expect(describeDog({ breed, ageYears, birthDate: null, ageRecordedDate: null }, '2027-01-13')).toBe(expected);
});
