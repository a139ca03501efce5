import { addInvoice } from '@dog-walker/test/billing.ts';
import { createOfflineDevice, createSignedInDevice } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect } from 'vitest';
import { updateBusinessDetails } from '../walker/walkerCommands.ts';
import { getInvoicingWarnings } from './getInvoicingWarnings.ts';

test('reports missing bank details before the first invoice', async () => {
  const device = await createOfflineDevice();
  await device.runCommand(updateBusinessDetails, { bankText: '' });

  expect(await device.runQuery(getInvoicingWarnings)).toEqual({ isBankTextMissing: true, newSuffix: null });
});

test('does not report missing bank details after the first invoice', async () => {
  const device = await createOfflineDevice();
  await device.runCommand(updateBusinessDetails, { bankText: '' });

  await addInvoice(device, await addClient(device), 1000);

  expect((await device.runQuery(getInvoicingWarnings)).isBankTextMissing).toBe(false);
});

test('reports the suffix of a second device', async ({ server }) => {
  await createSignedInDevice(server);

  const secondDevice = await createSignedInDevice(server);

  expect((await secondDevice.runQuery(getInvoicingWarnings)).newSuffix).toBe('B');
});

test('does not report a suffix that the latest invoice has', async ({ server }) => {
  await createSignedInDevice(server);
  const secondDevice = await createSignedInDevice(server);

  await addInvoice(secondDevice, await addClient(secondDevice), 1000);

  expect((await secondDevice.runQuery(getInvoicingWarnings)).newSuffix).toBeNull();
});
