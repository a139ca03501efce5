import { parseClientCsv } from '@dog-walker/domain/import/parseClientCsv.ts';
import { buildNumberedClientCsv, offerFile } from '@dog-walker/test/clientFiles.ts';
import { createOfflineDevice, createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect } from 'vitest';
import { decryptEntryInstructions } from '../clients/entryInstructions.ts';
import { importClients } from './importClients.ts';
import { pickClientFile } from './pickClientFile.ts';

function importCsv(device, text) {
  return importClients(device, parseClientCsv(text).clients);
}

test('importing a file twice adds nobody twice', async () => {
  const device = await createOfflineDevice();
  const csv = 'Name,Phone\nBen Cole,07700 900111\nBen Cole,07700 900112\nZoë Park,';
  await importCsv(device, csv);

  await importCsv(device, csv);

  expect(await device.listRows('client')).toHaveLength(3);
});

test('recognises a client who was added by hand', async () => {
  const device = await createOfflineDevice();
  await addClient(device, { name: 'Zoë O’Neill' });

  expect(await importCsv(device, "Name,Phone\nZOE O'NEILL,07700 900111")).toBe(0);
});

test('stores entry instructions only as ciphertext', async () => {
  const device = await createOfflineDevice();

  await importCsv(device, 'Name,Access\nBen Cole,Under the gnome');

  const [client] = await device.listRows('client');
  expect(JSON.stringify([client, await device.listSyncOps()])).not.toContain('gnome');
  expect(decryptEntryInstructions(device, client.entryInstructions)).toBe('Under the gnome');
});

test('refuses more clients than the free tier has room for', async () => {
  const device = await createOfflineDevice();
  await addClient(device);

  await expect(importCsv(device, buildNumberedClientCsv(10))).rejects.toThrow('You have 9 free client places left.');
});

test('saves no client when a later write of the import fails', async () => {
  const device = await createOfflineDevice();
  device.sqlite.exec(`create trigger fail before insert on dogs begin select raise(abort, 'disk is full'); end`);

  await expect(importCsv(device, buildNumberedClientCsv(3))).rejects.toThrow('disk is full');

  expect(await device.listRows('client')).toEqual([]);
});

test('imports 5,000 rows for a subscriber', async () => {
  const device = await createOfflineDevice();
  device.sqlite.exec('update walkers set isSubscribed = true');

  await importCsv(device, buildNumberedClientCsv(5000));

  expect(await device.listRows('dog')).toHaveLength(5000);
});

test('the server accepts every row of an import', async ({ server }) => {
  const device = await createSignedInDevice(server);
  await importCsv(device, 'Name,Dog,Age,Owes,Emergency contact,Key safe\nBen Cole,Kit,4,-30,Kim 07700 900222,0482');

  await syncDevices(device);

  expect(await device.listSyncOps()).toEqual([]);
});

test.for(['clients.csv', 'clients.xlsx'])('deletes the temporary copy of %s', async (name) => {
  const device = await createOfflineDevice();
  offerFile(device, 'Name\nBen Cole', name);

  await Promise.allSettled([pickClientFile(device.services.documentPicker)]);

  expect(device.services.documentPicker.copyCount).toBe(0);
});
