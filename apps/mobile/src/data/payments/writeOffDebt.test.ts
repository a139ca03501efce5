import { addCharge, addInvoice, addSentInvoice, readInvoice } from '@dog-walker/test/billing.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { TEST_DATE } from '@dog-walker/test/testTime.ts';
import { expect, test } from 'vitest';
import { findStatement } from '../ledger/findStatement.ts';
import { markInvoicePaid } from './markInvoicePaid.ts';
import { recordPayment } from './paymentCommands.ts';
import { writeOffDebt } from './writeOffDebt.ts';

async function createSentInvoice(amountPence) {
  const device = await createOfflineDevice();
  const { id, clientId } = await addSentInvoice(device, await addClient(device), amountPence);
  return { device, clientId, invoiceId: id };
}

test('a write-off settles an invoice without counting as received', async () => {
  const { device, clientId, invoiceId } = await createSentInvoice(5000);

  await device.runCommand(writeOffDebt, { clientId, invoiceId, amountPence: 5000 });

  expect(await readInvoice(device, invoiceId)).toMatchObject({
    state: 'paid',
    receivedPence: 0,
    writtenOffPence: 5000,
  });
});

test('a write-off without an invoice is split over the unpaid invoices, oldest first', async () => {
  const { device, clientId } = await createSentInvoice(3000);
  await addSentInvoice(device, { clientId }, 6000);

  await device.runCommand(writeOffDebt, { clientId, amountPence: 4000 });

  expect((await device.runQuery(findStatement, clientId, TEST_DATE)).invoices).toMatchObject([
    { number: 'INV-0002', writtenOffPence: 1000, amountDuePence: 5000 },
    { number: 'INV-0001', writtenOffPence: 3000, amountDuePence: 0 },
  ]);
});

test('a write-off cannot include uninvoiced work', async () => {
  const { device, clientId } = await createSentInvoice(3000);
  await addCharge(device, { clientId }, 2000);

  const writeOff = device.runCommand(writeOffDebt, { clientId, amountPence: 5000 });

  await expect(writeOff).rejects.toThrow('You can’t write off more than the £30.00 that’s invoiced and unpaid.');
});

test('a write-off of a cash refund leaves the next invoice due', async () => {
  const { device, clientId, invoiceId } = await createSentInvoice(5000);
  await device.runCommand(markInvoicePaid, invoiceId);
  await device.runCommand(recordPayment, { clientId, amountPence: -2000, method: 'cash' });
  await device.runCommand(writeOffDebt, { clientId, amountPence: 2000 });

  const nextInvoice = await addInvoice(device, { clientId }, 1200);

  expect(await readInvoice(device, nextInvoice.id)).toMatchObject({ writtenOffPence: 0, amountDuePence: 1200 });
});

test('a write-off cannot exceed the debt', async () => {
  const { device, clientId } = await createSentInvoice(5000);

  const writeOff = device.runCommand(writeOffDebt, { clientId, amountPence: 5001 });

  await expect(writeOff).rejects.toThrow('You can’t write off more than the £50.00 that’s invoiced and unpaid.');
});

test('a write-off is refused for a client without debt', async () => {
  const device = await createOfflineDevice();
  const { clientId } = await addClient(device);

  await expect(device.runCommand(writeOffDebt, { clientId, amountPence: 100 })).rejects.toThrow('No invoice is unpaid');
});
