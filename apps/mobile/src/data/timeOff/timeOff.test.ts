import { describeSchedule } from '@dog-walker/test/describeSchedule.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addBooking, addClient } from '@dog-walker/test/records.ts';
import { expect, test } from 'vitest';
import { createTimeOff, removeTimeOff } from './timeOffCommands.ts';

/** Mondays from 11 January, and a one-off walk on 19 January, with time off from `startDate` to 24 January. */
async function createScheduleWithTimeOff({ startDate = '2027-01-17', skipsOneOff = false }) {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  await addBooking(device, household, { date: '2027-01-11', intervalWeeks: 1 });
  const oneOff = await addBooking(device, household, { date: '2027-01-19' });
  await device.runCommand(createTimeOff, {
    clientId: null,
    startDate,
    endDate: '2027-01-24',
    skippedBookingIds: skipsOneOff ? [oneOff.id] : [],
  });
  const [period] = await device.listRows('timeOff');
  return { device, period };
}

test('time off skips the occurrences inside it and keeps a one-off booking', async () => {
  const { device } = await createScheduleWithTimeOff({});

  expect(await describeSchedule(device, '2027-01-11', '2027-01-25')).toEqual([
    '01-11 11:00',
    '01-19 11:00',
    '01-25 11:00',
  ]);
});

test('time off skips the one-off bookings that the walker chose', async () => {
  const { device } = await createScheduleWithTimeOff({ skipsOneOff: true });

  expect(await describeSchedule(device, '2027-01-19')).toEqual(['01-19 11:00 skipped']);
});

test('removing time off brings its occurrences back', async () => {
  const { device, period } = await createScheduleWithTimeOff({});

  await device.runCommand(removeTimeOff, period.id);

  expect(await describeSchedule(device, '2027-01-18')).toEqual(['01-18 11:00']);
});

test('removing time off that has begun leaves its past days off', async () => {
  const { device, period } = await createScheduleWithTimeOff({ startDate: '2027-01-10' });

  await device.runCommand(removeTimeOff, period.id);

  expect(await describeSchedule(device, '2027-01-11', '2027-01-18')).toEqual(['01-18 11:00']);
});
