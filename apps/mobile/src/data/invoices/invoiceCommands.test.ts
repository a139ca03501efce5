import { addCharge, addInvoice, addSentInvoice, readInvoice } from '@dog-walker/test/billing.ts';
import { createOfflineDevice, createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addClient, addLoggedVisit } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect } from 'vitest';
import { updateClient } from '../clients/clientCommands.ts';
import { deleteManualEntry } from '../ledger/manualEntryCommands.ts';
import { recordPayment } from '../payments/paymentCommands.ts';
import { createInvoices } from './createInvoices.ts';
import { markInvoiceUnsent, voidInvoice } from './invoiceCommands.ts';
import { listUnsentInvoiceIds } from './sendList.ts';

test('an invoice takes every uninvoiced entry and is due after the payment terms', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  await addLoggedVisit(device, household);
  await addCharge(device, household, 500);
  await addCharge(device, household, 200, { kind: 'discount' });

  const invoices = await device.runCommand(createInvoices);

  expect(invoices).toMatchObject([{ number: 'INV-0001', totalPence: 1500, dueDate: '2027-01-27' }]);
});

test('a client whose uninvoiced total is zero gets no invoice', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  await addCharge(device, household, 500);
  await addCharge(device, household, 500, { kind: 'discount' });

  expect(await device.runCommand(createInvoices)).toEqual([]);
});

test('an invoice keeps its recipient when the client is renamed', async () => {
  const device = await createOfflineDevice();
  const invoice = await addInvoice(device, await addClient(device), 5000);

  await device.runCommand(updateClient, invoice.clientId, { name: 'Hannah Jones' });

  expect((await readInvoice(device, invoice.id)).recipient.name).toBe('Hannah Clarke');
});

test('marking an invoice as not sent makes it a draft again', async () => {
  const device = await createOfflineDevice();
  const invoice = await addSentInvoice(device, await addClient(device), 5000);

  await device.runCommand(markInvoiceUnsent, invoice.id);

  expect(await readInvoice(device, invoice.id)).toMatchObject({ state: 'draft', sentVia: null });
});

test('the entries of a void invoice are invoiced again under a new number', async () => {
  const device = await createOfflineDevice();
  const invoice = await addInvoice(device, await addClient(device), 5000);

  await device.runCommand(voidInvoice, invoice.id);

  expect(await device.runCommand(createInvoices)).toMatchObject([{ number: 'INV-0002', totalPence: 5000 }]);
});

test('an invoice with a payment cannot be voided', async () => {
  const device = await createOfflineDevice();
  const { id, clientId } = await addInvoice(device, await addClient(device), 5000);
  await device.runCommand(recordPayment, { clientId, invoiceId: id, amountPence: 1000, method: 'cash' });

  await expect(device.runCommand(voidInvoice, id)).rejects.toThrow('INV-0001 has a payment, so it can’t be voided.');
});

test('an invoiced charge cannot be deleted', async () => {
  const device = await createOfflineDevice();
  const entryId = await addCharge(device, await addClient(device), 500);
  await device.runCommand(createInvoices);

  await expect(device.runCommand(deleteManualEntry, entryId)).rejects.toThrow('This is on invoice INV-0001.');
});

test('a draft that credit has settled is still unsent', async () => {
  const device = await createOfflineDevice();
  const { id, clientId } = await addInvoice(device, await addClient(device), 5000);

  await device.runCommand(recordPayment, { clientId, amountPence: 5000, method: 'cash' });

  expect(await device.runQuery(listUnsentInvoiceIds)).toEqual([id]);
});

test('two offline devices issue different numbers', async ({ server }) => {
  const firstDevice = await createSignedInDevice(server);
  const secondDevice = await createSignedInDevice(server);
  await addInvoice(firstDevice, await addClient(firstDevice), 5000);
  await addInvoice(secondDevice, await addClient(secondDevice), 3000);

  await syncDevices(secondDevice, firstDevice);

  expect((await firstDevice.listRows('invoice')).map(({ number }) => number).sort()).toEqual(['INV-0001', 'INV-0001B']);
});
