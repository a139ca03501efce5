import {
  fetchDevices,
  signOutOtherDevice,
  takeOverInvoiceNumbering,
} from '@dog-walker/mobile/data/account/deviceRequests.ts';
import { createInvoices } from '@dog-walker/mobile/data/invoices/createInvoices.ts';
import { getDeviceId } from '@dog-walker/mobile/data/session/getDeviceId.ts';
import { expect } from 'vitest';
import { callApi } from '../support/apiRequests.ts';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { dropResponses } from '../support/dropResponses.ts';
import { addClient } from '../support/records.ts';
import { test } from '../support/serverTest.ts';

async function issueInvoice(device) {
  const { clientId } = await addClient(device, { openingBalancePence: 1000 });
  const [invoice] = await device.runCommand(createInvoices, clientId);
  return invoice.number;
}

test('lists each device with its status and invoice suffix', async ({ server }) => {
  const lostDevice = await createSignedInDevice(server);
  await createSignedInDevice(server);
  const device = await createSignedInDevice(server);
  await createSignedInDevice(server, { email: 'other@example.com' });
  await signOutOtherDevice(device, await getDeviceId(lostDevice));

  expect(await fetchDevices(device)).toMatchObject([
    { status: 'revoked', invoiceNumberSuffix: '' },
    { status: 'signedIn', invoiceNumberSuffix: 'B' },
    { status: 'current', invoiceNumberSuffix: 'C' },
  ]);
});

test('a device that is signed out remotely deletes its credentials at its next sync', async ({ server }) => {
  const lostDevice = await createSignedInDevice(server);
  await signOutOtherDevice(await createSignedInDevice(server), await getDeviceId(lostDevice));

  await lostDevice.syncEngine.runSync();

  expect(lostDevice.credentialStore.getCredentials()).toBeNull();
});

test('taking over the numbering continues from the confirmed number without a suffix', async ({ server }) => {
  const lostDevice = await createSignedInDevice(server);
  const device = await createSignedInDevice(server);

  await takeOverInvoiceNumbering(device, await getDeviceId(lostDevice), 44);

  expect(await issueInvoice(device)).toBe('INV-0044');
});

test('a device that never receives the takeover response still starts at the confirmed number', async ({ server }) => {
  const lostDevice = await createSignedInDevice(server);
  const device = await createSignedInDevice(server);
  dropResponses(device, '/take-over-numbering');
  await expect(takeOverInvoiceNumbering(device, await getDeviceId(lostDevice), 44)).rejects.toThrow('no response');

  await syncDevices(device);

  expect(await issueInvoice(device)).toBe('INV-0044');
});

test('the suffix that a takeover frees repeats none of its numbers on a new device', async ({ server }) => {
  const lostDevice = await createSignedInDevice(server);
  const device = await createSignedInDevice(server);
  await issueInvoice(device);
  await takeOverInvoiceNumbering(device, await getDeviceId(lostDevice), 2);

  const newDevice = await createSignedInDevice(server);

  expect(await issueInvoice(newDevice)).toBe('INV-0002B');
});

test.for(['sign-out', 'take-over-numbering'])('%s refuses the device of another walker', async (action, { server }) => {
  const otherDeviceId = await getDeviceId(await createSignedInDevice(server, { email: 'other@example.com' }));
  const { sessionToken } = (await createSignedInDevice(server)).credentialStore.getCredentials();

  const response = await callApi(server, `/devices/${otherDeviceId}/${action}`, { method: 'POST', sessionToken });

  expect(response.status).toBe(404);
});
