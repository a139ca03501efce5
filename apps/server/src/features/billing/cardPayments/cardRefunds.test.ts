import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { getIncomeReport } from '@dog-walker/mobile/data/income/incomeQueries.ts';
import { voidInvoice } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import { listInconsistentInvoices } from '@dog-walker/mobile/data/invoices/listInconsistentInvoices.ts';
import { markInvoicePaid } from '@dog-walker/mobile/data/payments/markInvoicePaid.ts';
import {
  addCardRefund,
  createPayableInvoice,
  payByCard,
  readBalancePence,
  readInvoice,
} from '@dog-walker/test/billing.ts';
import { syncDevices } from '@dog-walker/test/devices.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { TEST_TIME } from '@dog-walker/test/testTime.ts';
import { expect } from 'vitest';
import { recoverFromRestore } from '../../sync/recoverFromRestore.ts';
import { recordCardRefund } from './recordCardRefund.ts';

/** A synced £50 invoice that was paid by card and then refunded by `amountPence`. */
async function createRefundedInvoice(server, amountPence) {
  const testContext = await createPayableInvoice(server);
  const refund = await addCardRefund(server, testContext.invoice, amountPence);
  await syncDevices(testContext.device);
  return { ...testContext, refund };
}

async function listAmountsPence(server) {
  const rows = await server.queryRows('select "amountPence" from payments where "deletedAt" is null order by 1 desc');
  return rows.map((row) => row.amountPence);
}

test('a refund reduces the income', async ({ server }) => {
  const { device } = await createRefundedInvoice(server, 1000);

  expect((await device.runQuery(getIncomeReport, 2026)).totalPence).toBe(4000);
});

test('a refund increases the client’s balance', async ({ server }) => {
  const { device, household } = await createRefundedInvoice(server, 5000);

  expect(await readBalancePence(device, household)).toBe(5000);
});

test('a refunded amount is due again on its invoice', async ({ server }) => {
  const { device, invoice } = await createRefundedInvoice(server, 1000);

  expect(await readInvoice(device, invoice.id)).toMatchObject({ state: 'sent', amountDuePence: 1000 });
});

test('a fully refunded invoice can be voided', async ({ server }) => {
  const { device, invoice } = await createRefundedInvoice(server, 5000);

  await device.runCommand(voidInvoice, invoice.id);

  expect((await readInvoice(device, invoice.id)).state).toBe('void');
});

test('refunding the card payment resolves a duplicate payment', async ({ server }) => {
  const { device, invoice } = await createPayableInvoice(server);
  await device.runCommand(markInvoicePaid, invoice.id);

  await addCardRefund(server, invoice, 5000);
  await syncDevices(device);

  expect(await device.runQuery(listInconsistentInvoices)).toEqual([]);
});

test('two partial refunds of the same amount are both recorded', async ({ server }) => {
  const { invoice } = await createPayableInvoice(server);
  const checkoutId = await payByCard(server, invoice);

  await server.paymentProvider.refundPayment(checkoutId, 1000);
  await server.paymentProvider.refundPayment(checkoutId, 1000);

  expect(await listAmountsPence(server)).toEqual([5000, -1000, -1000]);
});

test('concurrent repeats of a callback record one refund', async ({ server }) => {
  const { refund } = await createRefundedInvoice(server, 1000);
  await server.queryRows('delete from payments where "amountPence" < 0');

  await Promise.all([server.paymentProvider.updateRefund(refund), server.paymentProvider.updateRefund(refund)]);

  expect(await listAmountsPence(server)).toEqual([5000, -1000]);
});

test('a callback that arrives before that of the payment records both', async ({ server }) => {
  const { refund } = await createRefundedInvoice(server, 1000);
  await server.queryRows('truncate payments');

  await server.paymentProvider.updateRefund(refund);

  expect(await listAmountsPence(server)).toEqual([5000, -1000]);
});

test('a refund that fails later makes the invoice paid again', async ({ server }) => {
  const { device, invoice, refund } = await createRefundedInvoice(server, 5000);

  await server.paymentProvider.updateRefund({ ...refund, hasFailed: true });
  await syncDevices(device);

  expect((await readInvoice(device, invoice.id)).state).toBe('paid');
});

test('the earlier state of a refund is ignored once its failure is stored', async ({ server }) => {
  const { device, refund } = await createRefundedInvoice(server, 1000);
  const [walker] = await device.listRows('walker');
  await server.queryRows('delete from payments where "amountPence" < 0');
  await recordCardRefund(server.dependencies, walker.id, { ...refund, hasFailed: true });

  await recordCardRefund(server.dependencies, walker.id, refund);

  expect(await listAmountsPence(server)).toEqual([5000]);
});

test('recovery records a refund that a restore lost', async ({ server }) => {
  await createRefundedInvoice(server, 1000);
  await server.queryRows('delete from payments where "amountPence" < 0');

  await recoverFromRestore(server.dependencies, TEST_TIME);

  expect(await listAmountsPence(server)).toEqual([5000, -1000]);
});

test('recovery removes an old refund that failed after the backup', async ({ server }) => {
  const { refund } = await createRefundedInvoice(server, 1000);
  await server.paymentProvider.updateRefund({ ...refund, hasFailed: true });
  await server.queryRows('update payments set "deletedAt" = null');

  await recoverFromRestore(server.dependencies, TEST_TIME + 20 * DAY_MS);

  expect(await listAmountsPence(server)).toEqual([5000]);
});
