import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { expect, test } from 'vitest';
import { deleteClient } from '../clients/deleteClient.ts';
import { CommandError } from '../CommandError.ts';
import { createDog, updateDog } from './dogCommands.ts';

test.each([
  [{ ageYears: 5 }, '2027-01-23'],
  [{ breed: 'Collie' }, '2027-01-13'],
])('after the change %j ten days later, the age counts from %s', async (changes, expectedDate) => {
  const device = await createOfflineDevice();
  const { dogIds } = await addClient(device, { dogs: [{ name: 'Biscuit', ageYears: 4 }] });
  device.clock.advanceTime(10 * DAY_MS);

  await device.runCommand(updateDog, dogIds[0], changes);

  expect(await device.listRows('dog')).toMatchObject([{ ageRecordedDate: expectedDate }]);
});

test('a dog cannot be added to a deleted client', async () => {
  const device = await createOfflineDevice();
  const { clientId } = await addClient(device);
  await device.runCommand(deleteClient, clientId);

  await expect(device.runCommand(createDog, clientId, { name: 'Pepper' })).rejects.toThrow(CommandError);
});
