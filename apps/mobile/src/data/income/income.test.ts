import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addBooking, addClient, addLoggedVisit } from '@dog-walker/test/records.ts';
import { TEST_DATE } from '@dog-walker/test/testTime.ts';
import { expect, test } from 'vitest';
import { deleteClient } from '../clients/deleteClient.ts';
import { buildTaxYearInvoicesFile, buildTaxYearPaymentsFile } from '../export/taxYearFiles.ts';
import { createInvoices } from '../invoices/createInvoices.ts';
import { voidInvoice } from '../invoices/invoiceCommands.ts';
import { deletePayment, recordPayment } from '../payments/paymentCommands.ts';
import { writeOffDebt } from '../payments/writeOffDebt.ts';
import { getIncomeOutline, getIncomeReport } from './incomeQueries.ts';

function addPayment(device, { clientId }, fields) {
  return device.runCommand(recordPayment, { clientId, method: 'cash', ...fields });
}

function readLines({ bytes }) {
  return new TextDecoder().decode(bytes).split('\r\n');
}

test('payments on 5 April and 6 April fall in different tax years', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  await addPayment(device, household, { amountPence: 500, paymentDate: '2026-04-05' });
  await addPayment(device, household, { amountPence: 600, paymentDate: '2026-04-06' });

  const reports = [await device.runQuery(getIncomeReport, 2025), await device.runQuery(getIncomeReport, 2026)];

  expect(reports.map((report) => report.totalPence)).toEqual([500, 600]);
});

test.each([
  ['subtracts a refund', { amountPence: -1000 }, 4000],
  ['ignores a write-off', { amountPence: 1000, method: 'writeOff' }, 5000],
])('the total %s', async (_description, fields, expectedPence) => {
  const device = await createOfflineDevice();
  const household = await addClient(device, { openingBalancePence: 9000 });
  await addPayment(device, household, { amountPence: 5000 });

  await addPayment(device, household, fields);

  expect((await device.runQuery(getIncomeReport, 2026)).totalPence).toBe(expectedPence);
});

test('the total ignores a payment that was undone', async () => {
  const device = await createOfflineDevice();
  const paymentId = await addPayment(device, await addClient(device), { amountPence: 5000 });

  await device.runCommand(deletePayment, paymentId);

  expect((await device.runQuery(getIncomeReport, 2026)).totalPence).toBe(0);
});

test('ranks clients by what they paid, deleted clients included', async () => {
  const device = await createOfflineDevice();
  const formerHousehold = await addClient(device, { name: 'Zoë Park' });
  await addPayment(device, await addClient(device, { name: 'Ben Cole' }), { amountPence: 1000 });
  await addPayment(device, formerHousehold, { amountPence: 2000 });
  await device.runCommand(deleteClient, formerHousehold.clientId);

  const { clientTotals } = await device.runQuery(getIncomeReport, 2026);

  expect(clientTotals).toMatchObject([
    { clientName: 'Zoë Park', amountPence: 2000 },
    { clientName: 'Ben Cole', amountPence: 1000 },
  ]);
});

test('values the bookings of the 28 days from today', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device, { dogNames: ['Bo', 'Max'], walkRatePence: 1500 });
  for (const date of ['2027-01-12', '2027-01-13', '2027-02-09', '2027-02-10']) {
    await addBooking(device, household, { date });
  }

  const { forecast } = await device.runQuery(getIncomeOutline, '2027-01-13');

  expect(forecast).toEqual({ bookingCount: 2, amountPence: 6000 });
});

test('the payments file of a tax year has the money received and refunded in it', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device, { openingBalancePence: 9000 });
  await addPayment(device, household, { amountPence: 100, paymentDate: '2026-04-05' });
  await addPayment(device, household, { amountPence: 5000, paymentDate: '2026-04-06' });
  await addPayment(device, household, { amountPence: -1250, method: 'bankTransfer' });
  await addPayment(device, household, { amountPence: 700, method: 'writeOff' });

  const file = await device.runQuery(buildTaxYearPaymentsFile, 2026);

  expect(readLines(file)).toEqual([
    'Date,Client,Invoice,Method,Amount (£)',
    '2026-04-06,Hannah Clarke,,Cash,50.00',
    '2027-01-13,Hannah Clarke,,Bank transfer,-12.50',
  ]);
});

test('the invoices file of a tax year lists a void invoice outside the total', async () => {
  const device = await createOfflineDevice();
  await addLoggedVisit(device, await addClient(device), { date: '2027-01-12' });
  const [invoice] = await device.runCommand(createInvoices);
  await device.runCommand(voidInvoice, invoice.id);
  await device.runCommand(createInvoices);

  const file = await device.runQuery(buildTaxYearInvoicesFile, 2026, TEST_DATE);

  expect(readLines(file)).toEqual([
    'Invoice,Issue date,Due date,Client,Address,Status,Total (£),Still due (£),Written off (£),Voided (£)',
    'INV-0001,2027-01-13,2027-01-27,Hannah Clarke,,Void,0.00,0.00,,12.00',
    'INV-0002,2027-01-13,2027-01-27,Hannah Clarke,,Draft,12.00,12.00,,',
  ]);
});

test('the invoices file does not call a written-off invoice paid', async () => {
  const device = await createOfflineDevice();
  const { clientId } = await addClient(device, { openingBalancePence: 1200 });
  await device.runCommand(createInvoices);
  await device.runCommand(writeOffDebt, { clientId, amountPence: 1200 });

  const file = await device.runQuery(buildTaxYearInvoicesFile, 2026, TEST_DATE);

  expect(readLines(file)[1]).toBe('INV-0001,2027-01-13,2027-01-27,Hannah Clarke,,Written off,12.00,0.00,12.00,');
});
