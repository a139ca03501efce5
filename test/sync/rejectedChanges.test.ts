import { updateClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { getSyncSummary } from '@dog-walker/mobile/data/unsyncedChanges/getSyncSummary.ts';
import { discardRejectedChange, retryRejectedChange } from '@dog-walker/mobile/data/unsyncedChanges/rejectedChanges.ts';
import { expect } from 'vitest';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { addClient } from '../support/records.ts';
import { test } from '../support/serverTest.ts';

/** Edits a client whose row the server lacks. */
async function createRejectedChange(server) {
  const device = await createSignedInDevice(server);
  const { clientId } = await addClient(device);
  await syncDevices(device);
  await server.queryRows('delete from clients');
  await device.runCommand(updateClient, clientId, { vetName: 'Ashgrove' });
  await syncDevices(device);
  const [change] = (await device.runQuery(getSyncSummary)).rejectedChanges;
  return { device, change };
}

test('a rejected change is kept with its description and reason', async ({ server }) => {
  const { change } = await createRejectedChange(server);

  expect(change).toMatchObject({ description: 'Details changed for Hannah Clarke', rejectionCode: 'row_missing' });
});

test('the queue continues past a rejected change', async ({ server }) => {
  const { device } = await createRejectedChange(server);

  await addClient(device, { name: 'Tom Okafor' });
  await syncDevices(device);

  expect(await server.queryRows('select name from clients')).toEqual([{ name: 'Tom Okafor' }]);
});

test('retrying an update to a missing row uploads the whole row', async ({ server }) => {
  const { device, change } = await createRejectedChange(server);

  await retryRejectedChange(device, change.id);
  await syncDevices(device);

  expect(await server.queryRows('select name, "vetName" from clients')).toEqual([
    { name: 'Hannah Clarke', vetName: 'Ashgrove' },
  ]);
});

test('discarding leaves the device with the server’s rows', async ({ server }) => {
  const { device, change } = await createRejectedChange(server);

  await discardRejectedChange(device, change.id);
  await syncDevices(device);

  expect([...(await device.listRows('client')), ...(await device.listSyncOps())]).toEqual([]);
});
