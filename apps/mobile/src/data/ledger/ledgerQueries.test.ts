import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { addCharge, addInvoice, addSentInvoice } from '@dog-walker/test/billing.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { TEST_DATE } from '@dog-walker/test/testTime.ts';
import { expect, test } from 'vitest';
import { deleteClient } from '../clients/deleteClient.ts';
import { voidInvoice } from '../invoices/invoiceCommands.ts';
import { markInvoicePaid } from '../payments/markInvoicePaid.ts';
import { recordPayment } from '../payments/paymentCommands.ts';
import { findStatement } from './findStatement.ts';
import { getLedgerOverview } from './getLedgerOverview.ts';

async function createDeviceWithEveryState() {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  await addSentInvoice(device, household, 1000);
  device.clock.advanceTime(15 * DAY_MS);
  await addSentInvoice(device, household, 2000);
  await addInvoice(device, household, 3000);
  await device.runCommand(markInvoicePaid, (await addInvoice(device, household, 4000)).id);
  await device.runCommand(voidInvoice, (await addInvoice(device, household, 5000)).id);
  return device;
}

test.each([
  ['unpaid', ['INV-0001', 'INV-0002', 'INV-0003']],
  ['overdue', ['INV-0001']],
  ['sent', ['INV-0002']],
  ['draft', ['INV-0003']],
  ['paid', ['INV-0004']],
  ['void', ['INV-0005']],
])('the filter %s lists %j', async (filter, expectedNumbers) => {
  const device = await createDeviceWithEveryState();

  const { invoices } = await device.runQuery(getLedgerOverview, '2027-01-28', { filter, pageCount: 1 });

  expect(invoices.map(({ number }) => number)).toEqual(expectedNumbers);
});

test('paid invoices load 100 at a time, newest first', async () => {
  const device = await createOfflineDevice();
  const { clientId } = await addClient(device);
  await device.runCommand(recordPayment, { clientId, amountPence: 10_100, method: 'cash' });
  for (let count = 0; count < 101; count++) await addInvoice(device, { clientId }, 100);

  const { invoices, hasOlderInvoices } = await device.runQuery(getLedgerOverview, TEST_DATE, {
    filter: 'paid',
    pageCount: 1,
  });

  expect([invoices[0].number, invoices.at(-1).number]).toEqual(['INV-0101', 'INV-0002']);
  expect(hasOlderInvoices).toBe(true);
});

test('a deleted client’s money stays in the Ledger', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  await addSentInvoice(device, household, 5000);
  await addCharge(device, household, 1200);

  await device.runCommand(deleteClient, household.clientId);

  expect(await device.runQuery(getLedgerOverview, TEST_DATE)).toMatchObject({
    owedPence: 6200,
    uninvoicedTotals: [{ clientName: 'Hannah Clarke', amountPence: 1200, isDeleted: true }],
    invoices: [{ clientName: 'Hannah Clarke', amountDuePence: 5000 }],
  });
});

test('a statement has a running balance, newest line first', async () => {
  const device = await createOfflineDevice();
  const { clientId } = await addClient(device);
  await addCharge(device, { clientId }, 3000, { serviceDate: '2027-01-04' });
  await addCharge(device, { clientId }, 1500, { serviceDate: '2027-01-11' });
  await device.runCommand(recordPayment, { clientId, amountPence: 4000, method: 'cash', paymentDate: '2027-01-04' });

  const { lines } = await device.runQuery(findStatement, clientId, TEST_DATE);

  expect(lines.map(({ balancePence }) => balancePence)).toEqual([500, -1000, 3000]);
});
