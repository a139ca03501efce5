import { describeSchedule } from '@dog-walker/test/describeSchedule.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addBooking, addClient, addLoggedVisit, buildPlan, listBookingsOn } from '@dog-walker/test/records.ts';
import { TEST_TIME } from '@dog-walker/test/testTime.ts';
import { describe, expect, test } from 'vitest';
import { createInvoices } from '../invoices/createInvoices.ts';
import { runUndoableCommand } from '../runUndoableCommand.ts';
import { createTimeOff } from '../timeOff/timeOffCommands.ts';
import { logBookedVisits } from '../visits/logBookedVisits.ts';
import { listUnloggedBookings } from './bookingQueries.ts';
import { cancelBooking, reinstateBooking, skipBookings } from './bookingStatusCommands.ts';
import { findPlanConflicts } from './findPlanConflicts.ts';
import { skipWalksDuringSit, updateBooking, updateSeriesFrom } from './saveBooking.ts';
import { findRecurrence } from './seriesSegments.ts';

/** A series on Wednesdays at 11:00 from 13 January, with its occurrences up to 10 February. */
async function createSeries(values = {}) {
  const device = await createOfflineDevice();
  const household = await addClient(device, { dogNames: ['Biscuit', 'Pepper'] });
  await addBooking(device, household, { intervalWeeks: 1, ...values });
  const occurrences = await listBookingsOn(device, '2027-01-13', '2027-02-10');
  const editSeriesFrom = (occurrence, changes) =>
    device.runCommand(
      updateSeriesFrom,
      occurrence,
      buildPlan(household, { date: occurrence.occurrenceDate, intervalWeeks: 1, ...values, ...changes }),
    );
  return { device, household, occurrences, editSeriesFrom };
}

describe('editing', () => {
  test('"this one" changes a single occurrence', async () => {
    const { device, household, occurrences } = await createSeries();

    await device.runCommand(updateBooking, occurrences[1], buildPlan(household, { date: '2027-01-21' }));

    expect(await describeSchedule(device, '2027-01-13', '2027-01-27')).toEqual([
      '01-13 11:00',
      '01-21 11:00',
      '01-27 11:00',
    ]);
  });

  test('alternate Mondays anchored on a Wednesday start in the week after next', async () => {
    const { device } = await createSeries({ intervalWeeks: 2, weekdays: [1] });

    expect(await describeSchedule(device, '2027-01-11', '2027-02-14')).toEqual(['01-25 11:00', '02-08 11:00']);
  });

  test('alternate Mondays anchored on a Wednesday have the same dates when saved again', async () => {
    const { device, occurrences, editSeriesFrom } = await createSeries({ intervalWeeks: 2, weekdays: [1] });

    await editSeriesFrom(occurrences[0], {});

    expect(await describeSchedule(device, '2027-01-11', '2027-02-14')).toEqual(['01-25 11:00', '02-08 11:00']);
  });

  test('"this and future" from an occurrence that was moved to another week keeps the alternate-week phase', async () => {
    const { device, household, occurrences, editSeriesFrom } = await createSeries({ intervalWeeks: 2, weekdays: [3] });
    await device.runCommand(updateBooking, occurrences[0], buildPlan(household, { date: '2027-01-18' }));

    await editSeriesFrom(occurrences[0], { date: '2027-01-18', time: '14:00' });

    expect(await describeSchedule(device, '2027-01-11', '2027-02-14')).toEqual([
      '01-18 14:00',
      '01-27 14:00',
      '02-10 14:00',
    ]);
  });

  test('"this and future" replaces the later segments', async () => {
    const { device, occurrences, editSeriesFrom } = await createSeries();
    await editSeriesFrom(occurrences[2], { time: '15:00' });

    await editSeriesFrom(occurrences[1], { time: '09:00' });

    expect(await describeSchedule(device, '2027-01-13', '2027-01-27')).toEqual([
      '01-13 11:00',
      '01-20 09:00',
      '01-27 09:00',
    ]);
  });

  test('an occurrence before a split still shows the series as open-ended', async () => {
    const { device, occurrences, editSeriesFrom } = await createSeries();

    await editSeriesFrom(occurrences[2], { time: '15:00' });

    expect((await device.runQuery(findRecurrence, occurrences[0])).endDate).toBeNull();
  });

  test('a one-off booking can become a series', async () => {
    const device = await createOfflineDevice();
    const household = await addClient(device);
    const key = await addBooking(device, household);

    await device.runCommand(updateBooking, key, buildPlan(household, { intervalWeeks: 1 }));

    expect(await describeSchedule(device, '2027-01-13', '2027-01-20')).toEqual(['01-13 11:00', '01-20 11:00']);
  });

  test('a one-off booking that becomes a series on another weekday leaves its date', async () => {
    const device = await createOfflineDevice();
    const household = await addClient(device);
    const key = await addBooking(device, household);

    await device.runCommand(updateBooking, key, buildPlan(household, { intervalWeeks: 1, weekdays: [4] }));

    expect(await describeSchedule(device, '2027-01-13', '2027-01-20')).toEqual(['01-14 11:00']);
  });

  test('"this and future" keeps an occurrence that the walker kept inside time off', async () => {
    const { device, household, occurrences, editSeriesFrom } = await createSeries();
    await device.runCommand(updateBooking, occurrences[1], buildPlan(household, { date: '2027-01-20', time: '09:00' }));
    const period = { clientId: null, startDate: '2027-01-20', endDate: '2027-01-22' };
    await device.runCommand(createTimeOff, { ...period, skippedBookingIds: [] });

    await editSeriesFrom(occurrences[1], { time: '08:00' });

    expect(await describeSchedule(device, '2027-01-20', '2027-01-27')).toEqual(['01-20 08:00', '01-27 08:00']);
  });

  test.each([
    ['this one', updateBooking],
    ['this and future', updateSeriesFrom],
  ])('"%s" rejects a booking that was logged while the editor was open', async (_scope, command) => {
    const { device, household, occurrences } = await createSeries();
    await device.runCommand(logBookedVisits, [occurrences[0]]);
    const plan = buildPlan(household, { date: '2027-01-14', intervalWeeks: 1 });

    await expect(device.runCommand(command, occurrences[0], plan)).rejects.toThrow('has already been logged');
  });
});

describe('cancelling', () => {
  test.each([
    ['single', ['01-13 11:00 cancelled', '01-21 11:00', '01-27 11:00']],
    ['future', ['01-13 11:00 cancelled', '01-21 11:00']],
    ['futureAndDetached', ['01-13 11:00 cancelled', '01-21 11:00 cancelled']],
  ])('with the scope %s leaves %j', async (scope, expected) => {
    const { device, household, occurrences } = await createSeries();
    await device.runCommand(updateBooking, occurrences[1], buildPlan(household, { date: '2027-01-21' }));

    await device.runCommand(cancelBooking, occurrences[0], { scope, fee: 'none' });

    expect(await describeSchedule(device, '2027-01-13', '2027-01-27')).toEqual(expected);
  });

  test.each([
    ['none', []],
    ['half', [600, 600]],
    ['full', [1200, 1200]],
  ])('with the fee %s charges %j', async (fee, expected) => {
    const { device, occurrences } = await createSeries();

    await device.runCommand(cancelBooking, occurrences[0], { scope: 'single', fee });

    expect((await device.listRows('ledgerEntry')).map((entry) => entry.amountPence)).toEqual(expected);
  });

  test('is reversed by Undo, with its fee and the end of the series', async () => {
    const { device, occurrences } = await createSeries();
    const undoCancellation = await runUndoableCommand(device, cancelBooking, occurrences[0], {
      scope: 'future',
      fee: 'full',
    });

    await undoCancellation();

    expect(await describeSchedule(device, '2027-01-13', '2027-01-20')).toEqual(['01-13 11:00', '01-20 11:00']);
    expect(await device.listRows('ledgerEntry')).toEqual([]);
  });

  test('cannot be reversed while its fee is invoiced', async () => {
    const { device, occurrences } = await createSeries();
    await device.runCommand(cancelBooking, occurrences[0], { scope: 'single', fee: 'full' });
    await device.runCommand(createInvoices);

    await expect(device.runCommand(reinstateBooking, occurrences[0])).rejects.toThrow('INV-0001');
  });
});

test('a reinstated occurrence follows a series edit made while it was skipped', async () => {
  const { device, occurrences, editSeriesFrom } = await createSeries();
  await device.runCommand(skipBookings, [occurrences[2]]);
  await editSeriesFrom(occurrences[1], { time: '14:00' });

  await device.runCommand(reinstateBooking, occurrences[2]);

  expect(await describeSchedule(device, '2027-01-27')).toEqual(['01-27 14:00']);
});

test('an occurrence is charged at the rate of its series', async () => {
  const { device, occurrences } = await createSeries({ ratePence: '9' });

  await device.runCommand(logBookedVisits, [occurrences[0]]);

  expect((await device.listRows('ledgerEntry')).map((entry) => entry.amountPence)).toEqual([900, 900]);
});

test('unlogged bookings are the scheduled ones of the last 13 weeks that have ended', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  for (const date of ['2026-10-13', '2026-10-14', '2027-01-13']) await addBooking(device, household, { date });
  await addLoggedVisit(device, household, { date: '2027-01-11' });
  await device.runCommand(skipBookings, [await addBooking(device, household, { date: '2027-01-12' })]);

  const bookings = await device.runQuery(listUnloggedBookings, TEST_TIME);

  expect(bookings.map((booking) => booking.start)).toEqual([Date.parse('2026-10-14T10:00:00Z')]);
});

describe('skipping walks during a sit', () => {
  const stay = { type: 'sit', date: '2027-01-19', sitEndDate: '2027-01-22' };

  test('skips a walk whose dogs are all on the sit', async () => {
    const { device, household } = await createSeries();

    await device.runCommand(skipWalksDuringSit, buildPlan(household, stay));

    expect(await describeSchedule(device, '2027-01-13', '2027-01-27')).toEqual([
      '01-13 11:00',
      '01-20 11:00 skipped',
      '01-27 11:00',
    ]);
  });

  test('keeps the walk for a dog that stays at home', async () => {
    const { device, household } = await createSeries();

    await device.runCommand(skipWalksDuringSit, buildPlan(household, { ...stay, dogIds: [household.dogIds[0]] }));

    expect(await listBookingsOn(device, '2027-01-20')).toMatchObject([
      { status: 'scheduled', dogs: [{ name: 'Pepper' }] },
    ]);
  });
});

test.each([
  [['A', 'B', 'C', 'D'], null],
  [['A', 'B', 'C', 'D', 'E'], { date: '2027-01-13', dogCount: 7, maxDogCount: 6 }],
])('adding the dogs %j to a walk of two gives the capacity warning %j', async (dogNames, expected) => {
  const { device } = await createSeries();
  const plan = buildPlan(await addClient(device, { dogNames }), { time: '11:30' });

  expect((await device.runQuery(findPlanConflicts, plan, null)).overCapacity).toEqual(expected);
});
