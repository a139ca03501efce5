import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { markInvoiceSent, voidInvoice } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import {
  createOnboardingUrl,
  fetchCardPaymentsStatus,
  setCardPaymentsEnabled,
} from '@dog-walker/mobile/data/payments/cardPaymentRequests.ts';
import { markInvoicePaid } from '@dog-walker/mobile/data/payments/markInvoicePaid.ts';
import {
  addInvoice,
  createPayableInvoice,
  enableCardPayments,
  readBalancePence,
  readInvoice,
  startCheckout,
} from '@dog-walker/test/billing.ts';
import { createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { TEST_TIME } from '@dog-walker/test/testTime.ts';
import { expect } from 'vitest';
import { recoverCardPayments } from './recoverCardPayments.ts';

async function createOpenCheckout(server) {
  const testContext = await createPayableInvoice(server);
  await server.queryRows(`update devices set "pushToken" = 'token'`);
  const checkoutId = await startCheckout(testContext.invoice);
  return { ...testContext, completePayment: () => server.paymentProvider.completePayment(checkoutId) };
}

test.for([
  ['notConnected', () => {}],
  ['unavailable', (server) => (server.dependencies.paymentProvider = null)],
  ['incomplete', (_server, device) => createOnboardingUrl(device.apiClient)],
  ['enabled', enableCardPayments],
])('reports the status %s', async ([expectedStatus, applyCondition], { server }) => {
  const device = await createSignedInDevice(server);
  await applyCondition(server, device);

  expect(await fetchCardPaymentsStatus(device.apiClient)).toBe(expectedStatus);
});

test('switching card payments off does not affect another walker', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const otherDevice = await createSignedInDevice(server, { email: 'other@example.com' });
  await enableCardPayments(server, device);

  await setCardPaymentsEnabled(otherDevice.apiClient, false);

  expect(await fetchCardPaymentsStatus(device.apiClient)).toBe('enabled');
});

test('continuing an onboarding uses the same provider account', async ({ server }) => {
  const { apiClient } = await createSignedInDevice(server);
  await createOnboardingUrl(apiClient);

  await createOnboardingUrl(apiClient);

  expect(await server.paymentProvider.listAccounts()).toHaveLength(1);
});

test('concurrent repeats of a callback record one payment and notify once', async ({ server }) => {
  const { completePayment } = await createOpenCheckout(server);

  await Promise.all([completePayment(), completePayment(), completePayment()]);

  expect(await server.queryRows('select "amountPence", method from payments')).toEqual([
    { amountPence: 5000, method: 'card' },
  ]);
  expect(server.pushService.messages).toMatchObject([{ title: 'Hannah Clarke paid £50.00' }]);
});

test('a callback that arrives after the invoice was marked paid is recorded as credit', async ({ server }) => {
  const { device, household, invoice, completePayment } = await createOpenCheckout(server);
  await device.runCommand(markInvoicePaid, invoice.id);
  await syncDevices(device);

  await completePayment();
  await syncDevices(device);

  expect(await readBalancePence(device, household)).toBe(-5000);
});

test('an invoice stays paid when an offline phone resends it after the card payment', async ({ server }) => {
  const { device, invoice, completePayment } = await createOpenCheckout(server);
  await completePayment();
  for (const { clock } of [server, device]) clock.advanceTime(5 * MINUTE_MS);
  await device.runCommand(markInvoiceSent, invoice.id, 'whatsapp');

  await syncDevices(device);

  expect((await readInvoice(device, invoice.id)).state).toBe('paid');
});

test('a card payment settles the invoice that an offline phone issued in place of the paid one', async ({ server }) => {
  const { device, household, invoice, completePayment } = await createOpenCheckout(server);
  await completePayment();
  await device.runCommand(voidInvoice, invoice.id);
  const newInvoice = await addInvoice(device, household);

  await syncDevices(device);

  expect(await readInvoice(device, newInvoice.id)).toMatchObject({ state: 'paid', creditAppliedPence: 5000 });
});

test('recovery records a payment whose provider account the restore also lost', async ({ server }) => {
  const { invoice, completePayment } = await createOpenCheckout(server);
  await completePayment();
  await server.queryRows('truncate payments, payment_accounts');

  await recoverCardPayments(server.dependencies, TEST_TIME);

  expect(await server.queryRows('select "invoiceId", "amountPence" from payments')).toEqual([
    { invoiceId: invoice.id, amountPence: 5000 },
  ]);
});

test('recovery skips a payment that is already stored', async ({ server }) => {
  const { completePayment } = await createOpenCheckout(server);
  await completePayment();

  expect(await recoverCardPayments(server.dependencies, TEST_TIME)).toEqual({ recordedCount: 0, failedWalkerIds: [] });
});

test('recovery names the walkers whose payments could not be read', async ({ server }) => {
  const { device } = await createOpenCheckout(server);
  const [walker] = await device.listRows('walker');
  server.paymentProvider.isFailing = true;

  expect((await recoverCardPayments(server.dependencies, TEST_TIME)).failedWalkerIds).toEqual([walker.id]);
});
