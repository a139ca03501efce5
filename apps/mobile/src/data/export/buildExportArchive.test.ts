import { offerFile } from '@dog-walker/test/clientFiles.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addClient, addLoggedVisit } from '@dog-walker/test/records.ts';
import { mapValues, omit } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { findClientProfile, listClients } from '../clients/clientQueries.ts';
import { deleteClient } from '../clients/deleteClient.ts';
import { decryptEntryInstructions, encryptEntryInstructions } from '../clients/entryInstructions.ts';
import { archiveDog } from '../dogs/archiveDog.ts';
import { importClients } from '../import/importClients.ts';
import { pickClientFile } from '../import/pickClientFile.ts';
import { getBalancesPence } from '../ledger/balances.ts';
import { buildExportArchive } from './buildExportArchive.ts';

/** The text of each exported file, by name. */
async function exportFiles(device, includesEntryInstructions = false) {
  const { bytes } = await buildExportArchive(device, { includesEntryInstructions });
  return mapValues(unzipSync(bytes), (fileBytes) => strFromU8(fileBytes));
}

/** Everything about each client, apart from ids and timestamps. */
async function describeClients(device) {
  const omitMetadata = (row) => omit(row, ['id', 'clientId', 'updatedAt', 'createdAt']);
  const balancesPence = await device.runQuery(getBalancesPence);
  const clients = await device.runQuery(listClients);
  const profiles = await Promise.all(clients.map((client) => device.runQuery(findClientProfile, client.id)));
  return profiles.map((profile) => ({
    ...omitMetadata(profile),
    entryInstructions: profile.entryInstructions && decryptEntryInstructions(device, profile.entryInstructions),
    dogs: profile.dogs.map(omitMetadata),
    emergencyContacts: profile.emergencyContacts.map(omitMetadata),
    balancePence: balancesPence.get(profile.id),
  }));
}

test('the exported client file imports into an empty account with the same clients and dogs', async () => {
  const [device, emptyDevice] = [await createOfflineDevice(), await createOfflineDevice()];
  await addClient(device, {
    name: 'Zoë "Zo" O’Neill, Jr',
    email: 'zoe@example.com',
    phone: '+353851234567',
    addressText: '5 Elm Row\nLeeds',
    entryInstructions: encryptEntryInstructions(device, '0482'),
    vetName: 'Oak Vets',
    vetPhone: '+441134960000',
    walkRatePence: 1250,
    sitRatePence: 0,
    openingBalancePence: -2050,
    emergencyContacts: [
      { id: device.createId(), name: 'Kim', phone: '+447700900222', relation: 'Mother' },
      { id: device.createId(), name: 'Lee', phone: '+447700900333', relation: '' },
    ],
    dogs: [
      { name: 'Salt & Pepper', breed: 'Collie/Lab', birthDate: '2021-04-03', medicalNotes: '- Tablets\n- No chicken' },
      { name: 'TBC', ageYears: 0.5, diet: 'None', temperament: '=friendly' },
    ],
  });
  await addClient(device, { name: 'Ben Cole', dogNames: [] });
  await addClient(device, { name: 'Ben Cole', dogNames: [] });
  offerFile(emptyDevice, (await exportFiles(device, true))['clients.csv']);

  await importClients(emptyDevice, (await pickClientFile(emptyDevice.services.documentPicker)).clients);

  expect(await describeClients(emptyDevice)).toEqual(await describeClients(device));
});

test('leaves entry instructions out unless they are requested', async () => {
  const device = await createOfflineDevice();
  await addClient(device, { entryInstructions: encryptEntryInstructions(device, 'Under the gnome') });

  const files = await exportFiles(device);

  expect(Object.values(files).join()).not.toMatch(/gnome|Entry instructions/);
});

test.each([
  ['visits.csv', '2026-07-01 11:00,2026-07-01 12:00,Hannah Clarke,Biscuit,Walk,,,,,,'],
  ['bookings.csv', '2026-07-01 11:00,2026-07-01 12:00,Hannah Clarke,Biscuit,Walk,Completed,,,,'],
  ['charges.csv', '2026-07-01,Hannah Clarke,Walk,Walk · Biscuit,1,12.00,'],
])('%s has a logged walk in London time', async (fileName, expectedLine) => {
  const device = await createOfflineDevice();
  await addLoggedVisit(device, await addClient(device), { date: '2026-07-01' });

  const files = await exportFiles(device);

  expect(files[fileName].split('\r\n').slice(1)).toEqual([expectedLine]);
});

test('no file has a cell that starts a formula', async () => {
  const device = await createOfflineDevice();
  await addLoggedVisit(device, await addClient(device, { name: '=1+1', dogNames: ['=2+2'] }), { date: '2027-01-12' });

  const text = Object.values(await exportFiles(device)).join('\n');

  expect(text).toContain(`"'=1+1"`);
  expect(text).not.toMatch(/(^|,)"?=/m);
});

test('keeps deleted clients and archived dogs in a file of their own', async () => {
  const device = await createOfflineDevice();
  await device.runCommand(archiveDog, (await addClient(device, { dogNames: ['Bo'] })).dogIds[0]);
  await device.runCommand(deleteClient, (await addClient(device, { name: 'Zoë Park' })).clientId);

  const files = await exportFiles(device);

  expect(files['clients.csv']).not.toMatch(/,Bo,|Zoë/);
  expect(files['past-clients-and-dogs.csv']).toMatch(/Archived dog,Hannah Clarke,,,,Bo,.*\r\nDeleted client,Zoë Park/);
});
