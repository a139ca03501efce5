import {
  addCardRefund,
  addCharge,
  addInvoice,
  addInvoiceWithZeroSumOverlap,
  addMismatchedInvoice,
  createPayableInvoice,
  payByCard,
  readBalancePence,
  readInvoice,
} from '@dog-walker/test/billing.ts';
import { createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect } from 'vitest';
import { deleteManualEntry } from '../ledger/manualEntryCommands.ts';
import { markInvoicePaid } from '../payments/markInvoicePaid.ts';
import { detachExcessPayments, recordPayment } from '../payments/paymentCommands.ts';
import { writeOffDebt } from '../payments/writeOffDebt.ts';
import { voidInvoice } from './invoiceCommands.ts';
import { listInconsistentInvoices } from './listInconsistentInvoices.ts';

async function createDoublyPaidInvoice(server) {
  const { device, household, invoice } = await createPayableInvoice(server);
  await device.runCommand(markInvoicePaid, invoice.id);
  await payByCard(server, invoice);
  await syncDevices(device);
  return { device, household, invoice };
}

test('lists one of two invoices that two devices issued for the same entries', async ({ server }) => {
  const device = await createSignedInDevice(server);

  await addMismatchedInvoice(server, device, await addClient(device));

  expect(await device.runQuery(listInconsistentInvoices)).toMatchObject([
    { number: 'INV-0001', inconsistency: 'entryMismatch' },
  ]);
});

test('lists an invoice whose entry another device has deleted', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const household = await addClient(device);
  const entryId = await addCharge(device, household, 500);
  await syncDevices(device);
  const otherDevice = await createSignedInDevice(server);
  await addInvoice(device, household, 3000);
  await otherDevice.runCommand(deleteManualEntry, entryId);

  await syncDevices(otherDevice, device);

  expect(await device.runQuery(listInconsistentInvoices)).toMatchObject([{ inconsistency: 'entryMismatch' }]);
});

test('lists an invoice whose doubly invoiced entries sum to zero', async ({ server }) => {
  const device = await createSignedInDevice(server);

  await addInvoiceWithZeroSumOverlap(server, device, await addClient(device));

  expect(await device.runQuery(listInconsistentInvoices)).toMatchObject([
    { number: 'INV-0001', inconsistency: 'entryMismatch' },
  ]);
});

test('does not list a mismatched invoice once it is void', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const invoice = await addMismatchedInvoice(server, device, await addClient(device));

  await device.runCommand(voidInvoice, invoice.id);

  expect(await device.runQuery(listInconsistentInvoices)).toEqual([]);
});

test('voiding a mismatched invoice does not turn its write-off into credit', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const { id: invoiceId, clientId } = await addMismatchedInvoice(server, device, await addClient(device));
  await device.runCommand(writeOffDebt, { clientId, invoiceId, amountPence: 3000 });

  await device.runCommand(voidInvoice, invoiceId);

  expect(await readBalancePence(device, { clientId })).toBe(3000);
});

test('a mismatched invoice can be voided although it has a payment', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const invoice = await addMismatchedInvoice(server, device, await addClient(device));
  await device.runCommand(markInvoicePaid, invoice.id);

  await device.runCommand(voidInvoice, invoice.id);

  expect((await readInvoice(device, invoice.id)).state).toBe('void');
});

test('lists an invoice that was paid both by hand and by card', async ({ server }) => {
  const { device } = await createDoublyPaidInvoice(server);

  expect(await device.runQuery(listInconsistentInvoices)).toMatchObject([{ inconsistency: 'duplicatePayment' }]);
});

test('keeping the credit resolves a duplicate payment', async ({ server }) => {
  const { device, invoice } = await createDoublyPaidInvoice(server);

  await device.runCommand(detachExcessPayments, invoice.id);

  expect(await device.runQuery(listInconsistentInvoices)).toEqual([]);
});

test('keeping the credit leaves the balance unchanged', async ({ server }) => {
  const { device, household, invoice } = await createDoublyPaidInvoice(server);

  await device.runCommand(detachExcessPayments, invoice.id);

  expect(await readBalancePence(device, household)).toBe(-5000);
});

test('a write-off on an invoice that was paid by card cannot be kept as credit', async ({ server }) => {
  const { device, invoice } = await createPayableInvoice(server);
  const { id: invoiceId, clientId } = invoice;
  await device.runCommand(writeOffDebt, { clientId, invoiceId, amountPence: 5000 });
  await payByCard(server, invoice);
  await syncDevices(device);

  await device.runCommand(detachExcessPayments, invoiceId);

  expect(await device.runQuery(listInconsistentInvoices)).toMatchObject([{ inconsistency: 'duplicatePayment' }]);
});

test('does not list an invoice that was paid partly in cash and the rest by card', async ({ server }) => {
  const { device, invoice } = await createPayableInvoice(server);
  await device.runCommand(recordPayment, {
    clientId: invoice.clientId,
    invoiceId: invoice.id,
    amountPence: 2000,
    method: 'cash',
  });
  await syncDevices(device);

  await payByCard(server, invoice);
  await syncDevices(device);

  expect(await device.runQuery(listInconsistentInvoices)).toEqual([]);
});

test('does not list an invoice that was overpaid in cash after a full card refund', async ({ server }) => {
  const { device, invoice } = await createPayableInvoice(server);
  const { id: invoiceId, clientId } = invoice;
  await addCardRefund(server, invoice, 5000);
  await syncDevices(device);

  await device.runCommand(recordPayment, { clientId, invoiceId, amountPence: 6000, method: 'cash' });

  expect(await device.runQuery(listInconsistentInvoices)).toEqual([]);
});
