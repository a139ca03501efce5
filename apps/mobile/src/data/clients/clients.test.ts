import { createOfflineDevice, createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addBooking, addClient, addLoggedVisit } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { createInvoices } from '../invoices/createInvoices.ts';
import { getBalancesPence } from '../ledger/balances.ts';
import { deleteClient } from './deleteClient.ts';
import { encryptEntryInstructions } from './entryInstructions.ts';
import { eraseClientData } from './eraseClientData.ts';

describe('the client cap', () => {
  async function createFullDevice() {
    const device = await createOfflineDevice();
    for (const index of range(10)) await addClient(device, { name: `Client ${index}` });
    return device;
  }

  test('refuses an 11th client on the free tier', async () => {
    await expect(addClient(await createFullDevice())).rejects.toThrow('10 free client places');
  });

  test('does not count a deleted client', async () => {
    const device = await createFullDevice();
    await device.runCommand(deleteClient, (await device.listRows('client'))[0].id);

    await addClient(device);

    expect(await device.listRows('client')).toHaveLength(10);
  });

  test('is not enforced by the server on clients that were created offline', async ({ server }) => {
    const devices = [await createSignedInDevice(server), await createSignedInDevice(server)];
    for (const index of range(12)) await addClient(devices[index % 2]);

    await syncDevices(...devices);

    expect(await server.queryRows('select id from clients')).toHaveLength(12);
  });
});

test.each([4500, -4500])('an opening balance of %i pence is a "Brought forward" entry', async (openingBalancePence) => {
  const device = await createOfflineDevice();

  await addClient(device, { openingBalancePence });

  expect(await device.listRows('ledgerEntry')).toMatchObject([
    { description: 'Brought forward', amountPence: openingBalancePence, serviceDate: '2027-01-13' },
  ]);
});

describe('deleting a client', () => {
  test('cancels its future bookings', async () => {
    const device = await createOfflineDevice();
    const household = await addClient(device);
    await addBooking(device, household, { date: '2027-01-20' });

    await device.runCommand(deleteClient, household.clientId);

    expect(await device.listRows('booking')).toMatchObject([{ status: 'cancelled' }]);
  });

  test('ends its series', async () => {
    const device = await createOfflineDevice();
    const household = await addClient(device);
    await addBooking(device, household, { date: '2027-01-04', intervalWeeks: 1 });

    await device.runCommand(deleteClient, household.clientId);

    expect(await device.listRows('series')).toMatchObject([{ endDate: '2027-01-12' }]);
  });

  test('keeps its invoices', async () => {
    const device = await createOfflineDevice();
    const household = await addClient(device);
    await addLoggedVisit(device, household);
    await device.runCommand(createInvoices);

    await device.runCommand(deleteClient, household.clientId);

    expect(await device.listRows('invoice')).toHaveLength(1);
  });

  test('keeps its balance', async () => {
    const device = await createOfflineDevice();
    const household = await addClient(device);
    await addLoggedVisit(device, household);

    await device.runCommand(deleteClient, household.clientId);

    expect((await device.runQuery(getBalancesPence)).get(household.clientId)).toBe(1200);
  });

  test('and erasing it removes its personal data from the server', async ({ server }) => {
    const device = await createSignedInDevice(server);
    const household = await addClient(device, {
      email: 'private@example.com',
      addressText: 'private address',
      vetName: 'private vet',
      entryInstructions: encryptEntryInstructions(device, '4827'),
      dogs: [{ name: 'Biscuit', medicalNotes: 'private notes' }],
      emergencyContacts: [
        { id: device.createId(), name: 'private contact', phone: '+447700900201', relation: 'private' },
      ],
    });
    await addLoggedVisit(device, household, { notes: 'private booking notes', intervalWeeks: 1 });
    await syncDevices(device);
    await device.runCommand(deleteClient, household.clientId);

    await device.runCommand(eraseClientData, household.clientId);
    await syncDevices(device);

    expect(JSON.stringify(await server.queryRows(`select schema_to_xml('public', false, false, '')`))).not.toMatch(
      /private|7700900201|<entryInstructions>/,
    );
  });
});
