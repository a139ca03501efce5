import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  decryptEntryInstructions,
  encryptEntryInstructions,
} from '@dog-walker/mobile/data/clients/entryInstructions.ts';
import { expect, vi } from 'vitest';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { addClient } from '../support/records.ts';
import { test } from '../support/serverTest.ts';

const ENTRY_CODE = 'Key safe by the gate: 4827';

async function saveEntryCode(device) {
  await addClient(device, { entryInstructions: encryptEntryInstructions(device, ENTRY_CODE) });
  await syncDevices(device);
}

test('a saved entry code is in plain text in neither database, nor in a request or the log', async ({ server }) => {
  const databasePath = join(server.storageDirectory, 'phone.db');
  const device = await createSignedInDevice(server, { databasePath });
  const fetchSpy = vi.spyOn(device.services, 'fetch');

  await saveEntryCode(device);

  const copiesOfClient = [
    (await readFile(databasePath, 'latin1')) + (await readFile(`${databasePath}-wal`, 'latin1')),
    JSON.stringify(await server.queryRows(`select schema_to_xml('public', true, false, '')`)),
    JSON.stringify(fetchSpy.mock.calls),
  ];
  expect(copiesOfClient.map((text) => text.includes('Hannah Clarke'))).toEqual([true, true, true]);
  expect([...copiesOfClient, ...server.logLines].join('')).not.toContain('Key safe');
});

test('a second device decrypts a saved entry code', async ({ server }) => {
  await saveEntryCode(await createSignedInDevice(server));

  const secondDevice = await createSignedInDevice(server);

  const [client] = await secondDevice.listRows('client');
  expect(decryptEntryInstructions(secondDevice, client.entryInstructions)).toBe(ENTRY_CODE);
});

test('another walker’s key does not decrypt an entry code', async ({ server }) => {
  const ciphertext = encryptEntryInstructions(await createSignedInDevice(server), ENTRY_CODE);

  const otherDevice = await createSignedInDevice(server, { email: 'other@example.com' });

  expect(decryptEntryInstructions(otherDevice, ciphertext)).toBeNull();
});
