import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addBooking, addClient, addLoggedVisit, listBookingsOn } from '@dog-walker/test/records.ts';
import { addBookedClient, startBookedWalk } from '@dog-walker/test/walks.ts';
import { expect, test } from 'vitest';
import { deleteDog } from './deleteDog.ts';

test('a deleted dog is no longer one of the client’s dogs', async () => {
  const device = await createOfflineDevice();
  const { dogIds } = await addClient(device, { dogNames: ['Biscuit', 'Pepper'] });

  await device.runCommand(deleteDog, dogIds[1]);

  expect(await device.listRows('dog')).toMatchObject([{ name: 'Biscuit' }]);
});

test('a deleted dog leaves its future bookings', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device, { dogNames: ['Biscuit', 'Pepper'] });
  await addBooking(device, household, { intervalWeeks: 1 });

  await device.runCommand(deleteDog, household.dogIds[1]);

  expect(await listBookingsOn(device, '2027-01-20')).toMatchObject([{ dogs: [{ name: 'Biscuit' }] }]);
});

test('a dog with a logged visit cannot be deleted', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  await addLoggedVisit(device, household);

  await expect(device.runCommand(deleteDog, household.dogIds[0])).rejects.toThrow('can only be archived');
});

test('a dog on the live walk cannot be deleted', async () => {
  const device = await createOfflineDevice();
  const bookedClient = await addBookedClient(device);
  await startBookedWalk(device, [bookedClient]);

  await expect(device.runCommand(deleteDog, bookedClient.dogIds[0])).rejects.toThrow('can only be archived');
});
