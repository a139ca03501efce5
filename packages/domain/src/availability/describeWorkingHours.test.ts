import { expect, test } from 'vitest';
import { describeWorkingHours } from './describeWorkingHours.ts';

const buildHours = (weekdays, endTime = '17:00') =>
  weekdays.map((weekday) => ({ weekday, startTime: '09:00', endTime }));

test.each([
  ['No working days', []],
  ['Mon, Wed & Fri 09:00–17:00', buildHours([1, 3, 5])],
  ['Mon–Fri 09:00–17:00 · Sat 09:00–12:00', [...buildHours([1, 2, 3, 4, 5]), ...buildHours([6], '12:00')]],
])('describes working hours as "%s"', (expected, workingHours) => {
  expect(describeWorkingHours(workingHours)).toBe(expected);
});
