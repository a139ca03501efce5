import { describe, expect, test } from 'vitest';
import { buildInitialWalker } from '../model/buildInitialWalker.ts';
import { getLondonInstant } from '../time/londonTime.ts';
import { isSitFree, listFreeTimes } from './freeSlots.ts';

const CURRENT_TIME = Date.parse('2027-01-13T10:40:00Z');
const THURSDAY = '2027-01-14';
const standardWalk = { durationMin: 60, priceListItem: null, dogCount: 1 };

/** Open from 09:00 to 12:00, Monday to Friday. */
function buildSchedule({ bookings = [], timeOff = [], ...settings } = {}) {
  const workingHours = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startTime: '09:00', endTime: '12:00' }));
  return { walker: { ...buildInitialWalker('walker', ''), workingHours, ...settings }, bookings, timeOff };
}

function buildWalk(time, fields = {}) {
  const start = getLondonInstant(THURSDAY, time);
  return {
    type: 'walk',
    status: 'scheduled',
    start,
    end: start + 3_600_000,
    dogIds: ['dog'],
    priceListItem: null,
    ...fields,
  };
}

function buildSit(startDate, endDate) {
  return buildWalk('17:00', {
    type: 'sit',
    start: getLondonInstant(startDate, '17:00'),
    end: getLondonInstant(endDate, '10:00'),
  });
}

describe('listFreeTimes', () => {
  const listTimes = (schedule, date = THURSDAY, walk = {}) =>
    listFreeTimes(schedule, { ...standardWalk, ...walk }, date, CURRENT_TIME);

  test('offers half-hour steps at which the walk ends within the working hours', () => {
    expect(listTimes(buildSchedule())).toEqual(['09:00', '09:30', '10:00', '10:30', '11:00']);
  });

  test('leaves out the times that overlap a booking', () => {
    expect(listTimes(buildSchedule({ bookings: [buildWalk('10:00')] }))).toEqual(['09:00', '11:00']);
  });

  test.each(['skipped', 'cancelled'])('offers the time of a %s booking', (status) => {
    expect(listTimes(buildSchedule({ bookings: [buildWalk('10:00', { status })] }))).toContain('10:00');
  });

  test('leaves out the times of today that have passed', () => {
    expect(listTimes(buildSchedule(), '2027-01-13')).toEqual(['11:00']);
  });

  test('leaves out the times within the minimum notice', () => {
    expect(listTimes(buildSchedule({ minimumNoticeHours: 24 }))).toEqual(['11:00']);
  });

  test.each([
    ['a day off', '2027-01-16'],
    ['a past day', '2027-01-12'],
    ['a day more than 8 weeks ahead', '2027-03-11'],
  ])('offers nothing on %s', (_description, date) => {
    expect(listTimes(buildSchedule(), date)).toEqual([]);
  });

  test.each([
    ['the walker', 0, null],
    ['a client', 5, 'client'],
  ])('time off of %s leaves %i times', (_description, expectedCount, clientId) => {
    const timeOff = [{ clientId, startDate: THURSDAY, endDate: THURSDAY }];

    expect(listTimes(buildSchedule({ timeOff }))).toHaveLength(expectedCount);
  });

  test.each([
    [false, '10:00'],
    [true, '09:00'],
  ])(
    'with offersWalksDuringSits %s, the first time on the last morning of a sit is %s',
    (offersWalksDuringSits, expectedTime) => {
      const schedule = buildSchedule({ offersWalksDuringSits, bookings: [buildSit('2027-01-13', THURSDAY)] });

      expect(listTimes(schedule)[0]).toBe(expectedTime);
    },
  );

  test('offers a space in a group at the start of that group only', () => {
    const schedule = buildSchedule({ offersGroupSpaces: true, bookings: [buildWalk('09:45')] });

    expect(listTimes(schedule)).toEqual(['09:45', '11:00']);
  });

  test.each([
    [1, true],
    [2, false],
  ])('a group with one space has room for %i more dogs: %s', (dogCount, expected) => {
    const schedule = buildSchedule({
      offersGroupSpaces: true,
      maxDogsPerWalk: 3,
      bookings: [buildWalk('10:00'), buildWalk('10:00')],
    });

    expect(listTimes(schedule, THURSDAY, { dogCount }).includes('10:00')).toBe(expected);
  });

  test('offers no space in an untracked booking', () => {
    const bookings = [buildWalk('10:00', { priceListItem: { isTracked: false } })];

    expect(listTimes(buildSchedule({ offersGroupSpaces: true, bookings }))).toEqual(['09:00', '11:00']);
  });

  test('reads the working hours as London time in summer', () => {
    const interval = { start: Date.parse('2027-03-29T09:00:00Z'), end: Date.parse('2027-03-29T10:00:00Z') };
    const schedule = buildSchedule({ bookings: [buildWalk('10:00', interval)] });

    expect(listFreeTimes(schedule, standardWalk, '2027-03-29', Date.parse('2027-03-20'))).toEqual(['09:00', '11:00']);
  });
});

describe('isSitFree', () => {
  test.each([
    ['ends on the day that another sit starts', true, '2027-01-18', '2027-01-20'],
    ['starts on the day that another sit ends', true, '2027-01-22', '2027-01-23'],
    ['overlaps a walk', true, '2027-01-13', '2027-01-15'],
    ['has 28 nights', true, '2027-02-01', '2027-03-01'],
    ['shares a night with another sit', false, '2027-01-21', '2027-01-23'],
    ['ends during time off', false, '2027-01-26', '2027-01-27'],
    ['has 29 nights', false, '2027-02-01', '2027-03-02'],
    ['has no night', false, '2027-02-01', '2027-02-01'],
  ])('a sit that %s is free: %s', (_description, expected, startDate, endDate) => {
    const schedule = buildSchedule({
      bookings: [buildWalk('10:00'), buildSit('2027-01-20', '2027-01-22')],
      timeOff: [{ clientId: null, startDate: '2027-01-27', endDate: '2027-01-28' }],
    });

    expect(isSitFree(schedule, { startDate, endDate }, CURRENT_TIME)).toBe(expected);
  });
});
