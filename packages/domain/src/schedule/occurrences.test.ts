import { expect, test } from 'vitest';
import { listComputedOccurrences } from './occurrences.ts';

function buildSeries(fields = {}) {
  const timing = { type: 'walk', time: '11:00', durationMin: 60, nightCount: null, endTime: null };
  const rule = { weekdays: [1], intervalWeeks: 1, anchorDate: '2027-03-01', endDate: null };
  return { id: 'root', rootSeriesId: 'root', clientId: 'client-1', createdAt: 1, ...timing, ...rule, ...fields };
}

function listStarts(sources, dateRange = { startDate: '2027-03-22', endDate: '2027-04-04' }) {
  const occurrences = listComputedOccurrences(
    { series: [buildSeries()], timeOff: [], storedOccurrences: [], ...sources },
    dateRange,
  );
  return occurrences.map((occurrence) => new Date(occurrence.start).toISOString().slice(0, 16));
}

test('Mondays at 11:00 stay at 11:00 in London across the clock change', () => {
  expect(listStarts({})).toEqual(['2027-03-22T11:00', '2027-03-29T10:00']);
});

test('leaves out an occurrence that has a row', () => {
  expect(listStarts({ storedOccurrences: [{ seriesId: 'root', occurrenceDate: '2027-03-22' }] })).toEqual([
    '2027-03-29T10:00',
  ]);
});

test.each([
  ['the walker', null, ['2027-03-29T10:00']],
  ['its client', 'client-1', ['2027-03-29T10:00']],
  ['another client', 'client-2', ['2027-03-22T11:00', '2027-03-29T10:00']],
])('applies the time off of %s', (_subject, clientId, expected) => {
  expect(listStarts({ timeOff: [{ clientId, startDate: '2027-03-20', endDate: '2027-03-22' }] })).toEqual(expected);
});

test('the segment created later takes precedence where two cover a date', () => {
  const laterSegment = buildSeries({ id: 'later', createdAt: 2, anchorDate: '2027-03-29', weekdays: [2] });

  expect(listStarts({ series: [buildSeries(), laterSegment] })).toEqual(['2027-03-22T11:00', '2027-03-30T10:00']);
});

test('includes a repeating sit that began before the range', () => {
  const sit = buildSeries({ type: 'sit', nightCount: 2, endTime: '10:00' });

  expect(listStarts({ series: [sit] }, { startDate: '2027-03-24', endDate: '2027-03-24' })).toEqual([
    '2027-03-22T11:00',
  ]);
});
