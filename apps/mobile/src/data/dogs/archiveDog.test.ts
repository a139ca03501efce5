import { describeSchedule } from '@dog-walker/test/describeSchedule.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addBooking, addClient, listBookingsOn } from '@dog-walker/test/records.ts';
import { expect, test } from 'vitest';
import { listClients } from '../clients/clientQueries.ts';
import { archiveDog, unarchiveDog } from './archiveDog.ts';

test('an alternate-week series continues on the same dates without the archived dog', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device, { dogNames: ['Biscuit', 'Pepper'] });
  await addBooking(device, household, { date: '2027-01-04', intervalWeeks: 2 });

  await device.runCommand(archiveDog, household.dogIds[0]);

  const bookings = await listBookingsOn(device, '2027-01-04', '2027-01-31');
  expect(bookings.map((booking) => [booking.occurrenceDate, ...booking.dogs.map((dog) => dog.name)])).toEqual([
    ['2027-01-04', 'Biscuit', 'Pepper'],
    ['2027-01-18', 'Pepper'],
  ]);
});

test('the bookings that have no other dog end', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  await addBooking(device, household, { date: '2027-01-11', intervalWeeks: 1 });
  await addBooking(device, household, { date: '2027-01-20' });

  await device.runCommand(archiveDog, household.dogIds[0]);

  expect(await describeSchedule(device, '2027-01-11', '2027-01-31')).toEqual(['01-11 11:00', '01-20 11:00 cancelled']);
});

test('an occurrence that started earlier today remains', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  await addBooking(device, household, { time: '09:00', intervalWeeks: 1 });

  await device.runCommand(archiveDog, household.dogIds[0]);

  expect(await describeSchedule(device, '2027-01-13', '2027-01-31')).toEqual(['01-13 09:00']);
});

test('an unarchived dog is listed with its client again', async () => {
  const device = await createOfflineDevice();
  const { dogIds } = await addClient(device);
  await device.runCommand(archiveDog, dogIds[0]);

  await device.runCommand(unarchiveDog, dogIds[0]);

  expect(await device.runQuery(listClients)).toMatchObject([{ dogs: [{ name: 'Biscuit' }] }]);
});
