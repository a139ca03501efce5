import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { cancelBooking, skipBookings } from '@dog-walker/mobile/data/bookings/bookingStatusCommands.ts';
import { updateBooking, updateSeriesFrom } from '@dog-walker/mobile/data/bookings/saveBooking.ts';
import { runUndoableCommand } from '@dog-walker/mobile/data/runUndoableCommand.ts';
import { logBookedVisits } from '@dog-walker/mobile/data/visits/logBookedVisits.ts';
import { expect } from 'vitest';
import { describeSchedule } from '../support/describeSchedule.ts';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { addBooking, addClient, buildPlan, listBookingsOn } from '../support/records.ts';
import { test } from '../support/serverTest.ts';

/** Two devices that share a series on Mondays at 11:00 from 4 January. */
async function createSharedSeries(server) {
  const first = await createSignedInDevice(server);
  const household = await addClient(first);
  const key = await addBooking(first, household, { date: '2027-01-04', intervalWeeks: 1 });
  await syncDevices(first);
  const second = await createSignedInDevice(server);
  second.clock.advanceTime(MINUTE_MS);
  server.clock.advanceTime(2 * MINUTE_MS);
  return { first, second, household, key };
}

test('"this and future" keeps skipped and moved occurrences, on both devices', async ({ server }) => {
  const { first, second, household } = await createSharedSeries(server);
  const [january11, january18, january25, february1] = await listBookingsOn(first, '2027-01-11', '2027-02-01');
  await first.runCommand(skipBookings, [january18, january25]);
  await first.runCommand(updateBooking, february1, buildPlan(household, { date: '2027-02-02' }));

  await first.runCommand(
    updateSeriesFrom,
    january11,
    buildPlan(household, { date: '2027-01-11', time: '14:00', intervalWeeks: 1 }),
  );
  await syncDevices(first, second);

  const expected = [
    '01-04 11:00',
    '01-11 14:00',
    '01-18 11:00 skipped',
    '01-25 11:00 skipped',
    '02-02 11:00',
    '02-08 14:00',
  ];
  expect(await describeSchedule(first, '2027-01-04', '2027-02-08')).toEqual(expected);
  expect(await describeSchedule(second, '2027-01-04', '2027-02-08')).toEqual(expected);
});

test('skipping an occurrence does not undo another device’s earlier move', async ({ server }) => {
  const { first, second, household, key } = await createSharedSeries(server);
  await first.runCommand(updateBooking, key, buildPlan(household, { date: '2027-01-04', time: '14:00' }));
  await second.runCommand(skipBookings, [key]);

  await syncDevices(first, second, first);

  expect(await describeSchedule(first, '2027-01-04')).toEqual(['01-04 14:00 skipped']);
});

test('a skip that one device undid does not delete another device’s later move', async ({ server }) => {
  const { first, second, household, key } = await createSharedSeries(server);
  const undoSkip = await runUndoableCommand(first, skipBookings, [key]);
  await undoSkip();
  await second.runCommand(updateBooking, key, buildPlan(household, { date: '2027-01-04', time: '14:00' }));

  await syncDevices(first, second, first);

  expect(await describeSchedule(first, '2027-01-04')).toEqual(['01-04 14:00']);
});

test('two devices that log the same occurrence make one visit and one charge', async ({ server }) => {
  const { first, second, key } = await createSharedSeries(server);
  await first.runCommand(logBookedVisits, [key]);
  await second.runCommand(logBookedVisits, [key]);

  await syncDevices(first, second, first);

  expect(await first.listRows('visit')).toHaveLength(1);
  expect(await first.listRows('ledgerEntry')).toMatchObject([{ amountPence: 1200 }]);
});

test('a booking with a visit stays completed when a later skip arrives', async ({ server }) => {
  const { first, second, key } = await createSharedSeries(server);
  await first.runCommand(logBookedVisits, [key]);
  await second.runCommand(skipBookings, [key]);

  await syncDevices(first, second);

  expect(await describeSchedule(second, '2027-01-04')).toEqual(['01-04 11:00 completed']);
});

test('a booking that one device logs and another cancels with a fee is charged once', async ({ server }) => {
  const { first, second, key } = await createSharedSeries(server);
  await first.runCommand(logBookedVisits, [key]);
  await second.runCommand(cancelBooking, key, { scope: 'single', fee: 'full' });

  await syncDevices(first, second);

  expect(await second.listRows('ledgerEntry')).toMatchObject([{ amountPence: 1200 }]);
});

test('a one-off booking that one device logs and another makes weekly is not left to log again', async ({ server }) => {
  const { first, second, household } = await createSharedSeries(server);
  const key = await addBooking(first, household, { date: '2027-01-12' });
  await syncDevices(first, second);
  await first.runCommand(logBookedVisits, [key]);
  await second.runCommand(updateBooking, key, buildPlan(household, { date: '2027-01-12', intervalWeeks: 1 }));

  await syncDevices(first, second, first);

  expect(await describeSchedule(first, '2027-01-12')).toEqual(['01-12 11:00 completed']);
});

test('a one-off booking that two devices make weekly repeats once a week', async ({ server }) => {
  const { first, second, household } = await createSharedSeries(server);
  const key = await addBooking(first, household, { date: '2027-01-12' });
  await syncDevices(first, second);
  const weeklyPlan = buildPlan(household, { date: '2027-01-12', intervalWeeks: 1 });
  await first.runCommand(updateBooking, key, weeklyPlan);
  await second.runCommand(updateBooking, key, weeklyPlan);

  await syncDevices(first, second, first);

  expect(await describeSchedule(first, '2027-01-12', '2027-01-19')).toEqual([
    '01-12 11:00',
    '01-18 11:00',
    '01-19 11:00',
  ]);
});

test('of two concurrent "this and future" edits, the later one applies', async ({ server }) => {
  const { first, second, household } = await createSharedSeries(server);
  const [january11] = await listBookingsOn(first, '2027-01-11');
  await first.runCommand(
    updateSeriesFrom,
    january11,
    buildPlan(household, { date: '2027-01-11', time: '09:00', intervalWeeks: 1 }),
  );
  await second.runCommand(
    updateSeriesFrom,
    january11,
    buildPlan(household, { date: '2027-01-11', time: '15:00', intervalWeeks: 1 }),
  );

  await syncDevices(second, first);

  expect(await describeSchedule(first, '2027-01-04', '2027-01-18')).toEqual([
    '01-04 11:00',
    '01-11 15:00',
    '01-18 15:00',
  ]);
});
