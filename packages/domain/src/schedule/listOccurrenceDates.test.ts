import * as fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { addDays } from '../time/calendarDate.ts';
import { listOccurrenceDates } from './listOccurrenceDates.ts';

function listAlternateMondays(anchorDate, endDate) {
  return listOccurrenceDates(
    { weekdays: [1], intervalWeeks: 2, anchorDate, endDate: null },
    { startDate: '2026-01-01', endDate },
  );
}

test('alternate Mondays keep their phase across a 53-week year', () => {
  expect(listAlternateMondays('2026-12-14', '2027-01-31')).toEqual([
    '2026-12-14',
    '2026-12-28',
    '2027-01-11',
    '2027-01-25',
  ]);
});

test('alternate Mondays keep their phase across the clock change', () => {
  expect(listAlternateMondays('2027-03-15', '2027-04-18')).toEqual(['2027-03-15', '2027-03-29', '2027-04-12']);
});

test('alternate Mondays anchored on a Wednesday count from the Monday of that week', () => {
  expect(listAlternateMondays('2027-01-13', '2027-02-14')).toEqual(['2027-01-25', '2027-02-08']);
});

/** RFC 5545 leaves a DTSTART that the rule does not match undefined, so it is the anchor week's first matching day. */
function listRfc5545Dates({ weekdays, intervalWeeks, anchorDate, endDate }, dateRange) {
  const dayCodes = weekdays.map((weekday) => ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'][weekday - 1]);
  const until = endDate ? `;UNTIL=${endDate.replaceAll('-', '')}` : '';
  const start = ICAL.Time.fromDateString(anchorDate)
    .startOfWeek(ICAL.Time.MONDAY)
    .adjust(Math.min(...weekdays) - 1, 0, 0, 0);
  const iterator = ICAL.Recur.fromString(
    `FREQ=WEEKLY;WKST=MO;INTERVAL=${intervalWeeks};BYDAY=${dayCodes}${until}`,
  ).iterator(start);

  const dates = [];
  for (let time = iterator.next(); time && time.toString() <= dateRange.endDate; time = iterator.next()) {
    dates.push(time.toString());
  }
  return dates.filter((date) => date >= anchorDate && date >= dateRange.startDate);
}

test('agrees with ical.js on random rules and ranges', async () => {
  const inputs = fc.record({
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    intervalWeeks: fc.constantFrom(1, 2),
    anchorDate: fc.integer({ min: 0, max: 3650 }).map((dayCount) => addDays('2024-01-01', dayCount)),
    seriesLengthDays: fc.option(fc.integer({ min: 0, max: 500 })),
    rangeOffsetDays: fc.integer({ min: -30, max: 400 }),
    rangeLengthDays: fc.integer({ min: 0, max: 120 }),
  });

  await fc.assert(
    fc.property(inputs, ({ seriesLengthDays, rangeOffsetDays, rangeLengthDays, ...fields }) => {
      const rule = {
        ...fields,
        endDate: seriesLengthDays === null ? null : addDays(fields.anchorDate, seriesLengthDays),
      };
      const startDate = addDays(rule.anchorDate, rangeOffsetDays);
      const dateRange = { startDate, endDate: addDays(startDate, rangeLengthDays) };

      expect(listOccurrenceDates(rule, dateRange)).toEqual(listRfc5545Dates(rule, dateRange));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
