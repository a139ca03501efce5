import {
  addCharge,
  addSentInvoice,
  createPayableInvoice,
  payByCard,
  readBalancePence,
  readInvoice,
} from '@dog-walker/test/billing.ts';
import { createOfflineDevice, createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect } from 'vitest';
import { markInvoicePaid } from './markInvoicePaid.ts';
import { deletePayment, recordPayment } from './paymentCommands.ts';

async function createSentInvoice(amountPence) {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  const { id, clientId } = await addSentInvoice(device, household, amountPence);
  return { device, household, clientId, invoiceId: id };
}

test('a £50 invoice with £10 of credit has £40 due', async () => {
  const { device, clientId, invoiceId } = await createSentInvoice(5000);

  await device.runCommand(recordPayment, { clientId, amountPence: 1000, method: 'cash' });

  expect(await readInvoice(device, invoiceId)).toMatchObject({
    state: 'sent',
    creditAppliedPence: 1000,
    amountDuePence: 4000,
  });
});

test('£75 against invoices of £30 and £60 leaves £15 owed', async () => {
  const { device, household, clientId } = await createSentInvoice(3000);
  await addSentInvoice(device, household, 6000);

  await device.runCommand(recordPayment, { clientId, amountPence: 7500, method: 'bankTransfer' });

  expect(await readBalancePence(device, household)).toBe(1500);
});

test('undoing £75 against invoices of £30 and £60 leaves £90 owed', async () => {
  const { device, household, clientId } = await createSentInvoice(3000);
  await addSentInvoice(device, household, 6000);
  const paymentId = await device.runCommand(recordPayment, { clientId, amountPence: 7500, method: 'bankTransfer' });

  await device.runCommand(deletePayment, paymentId);

  expect(await readBalancePence(device, household)).toBe(9000);
});

test('marking a part-paid invoice paid records the remainder', async () => {
  const { device, clientId, invoiceId } = await createSentInvoice(5000);
  await device.runCommand(recordPayment, { clientId, invoiceId, amountPence: 2000, method: 'cash' });

  await device.runCommand(markInvoicePaid, invoiceId);

  expect(await readInvoice(device, invoiceId)).toMatchObject({ state: 'paid', receivedPence: 5000 });
});

test('marking an invoice paid uses the method of the client’s last payment', async () => {
  const { device, clientId, invoiceId } = await createSentInvoice(5000);
  await device.runCommand(recordPayment, { clientId, amountPence: 2000, method: 'cash' });

  await device.runCommand(markInvoicePaid, invoiceId);

  expect((await device.listRows('payment')).map(({ method }) => method)).toEqual(['cash', 'cash']);
});

test('marking an invoice paid after undoing an earlier payment keeps the later one', async () => {
  const { device, clientId, invoiceId } = await createSentInvoice(5000);
  const partPaymentId = await device.runCommand(recordPayment, {
    clientId,
    invoiceId,
    amountPence: 2000,
    method: 'cash',
  });
  await device.runCommand(markInvoicePaid, invoiceId);
  await device.runCommand(deletePayment, partPaymentId);

  await device.runCommand(markInvoicePaid, invoiceId);

  expect((await device.listRows('payment')).map(({ amountPence }) => amountPence).sort()).toEqual([2000, 3000]);
});

test('a paid invoice cannot be marked paid again', async () => {
  const { device, invoiceId } = await createSentInvoice(5000);
  await device.runCommand(markInvoicePaid, invoiceId);

  await expect(device.runCommand(markInvoicePaid, invoiceId)).rejects.toThrow('INV-0001 is already paid.');
});

test('a refund uses up the credit', async () => {
  const { device, household, clientId, invoiceId } = await createSentInvoice(5000);
  await device.runCommand(recordPayment, { clientId, invoiceId, amountPence: 6000, method: 'cash' });

  await device.runCommand(recordPayment, { clientId, amountPence: -1000, method: 'cash' });

  expect(await readBalancePence(device, household)).toBe(0);
});

test('a discount that has been refunded does not also reduce the next amount due', async () => {
  const { device, household, clientId, invoiceId } = await createSentInvoice(5000);
  await device.runCommand(markInvoicePaid, invoiceId);
  await addCharge(device, household, 1500, { kind: 'discount' });
  await device.runCommand(recordPayment, { clientId, amountPence: -1500, method: 'cash' });

  const nextInvoice = await addSentInvoice(device, household, 6000);

  expect(await readInvoice(device, nextInvoice.id)).toMatchObject({ totalPence: 4500, amountDuePence: 6000 });
});

test('two offline devices that mark one invoice paid record one payment', async ({ server }) => {
  const { device, invoice } = await createPayableInvoice(server);
  const otherDevice = await createSignedInDevice(server);
  await device.runCommand(markInvoicePaid, invoice.id);
  await otherDevice.runCommand(markInvoicePaid, invoice.id);

  await syncDevices(otherDevice, device);

  expect(await device.listRows('payment')).toMatchObject([{ amountPence: 5000 }]);
});

test('a card payment cannot be undone', async ({ server }) => {
  const { device, invoice } = await createPayableInvoice(server);
  await payByCard(server, invoice);
  await syncDevices(device);
  const [payment] = await device.listRows('payment');

  await expect(device.runCommand(deletePayment, payment.id)).rejects.toThrow('A card payment can’t be undone.');
});
