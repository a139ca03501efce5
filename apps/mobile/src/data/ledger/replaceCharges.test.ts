import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addClient, addLoggedVisit } from '@dog-walker/test/records.ts';
import { expect, test } from 'vitest';
import { replaceCharges } from './replaceCharges.ts';

test('an empty list of charge sets deletes no entry', async () => {
  const device = await createOfflineDevice();
  await addLoggedVisit(device, await addClient(device));

  await device.runCommand(replaceCharges, []);

  expect(await device.listRows('ledgerEntry')).toHaveLength(1);
});
