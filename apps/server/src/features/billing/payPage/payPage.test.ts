import { voidInvoice } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import { setCardPaymentsEnabled } from '@dog-walker/mobile/data/payments/cardPaymentRequests.ts';
import { recordPayment } from '@dog-walker/mobile/data/payments/paymentCommands.ts';
import { writeOffDebt } from '@dog-walker/mobile/data/payments/writeOffDebt.ts';
import {
  addCardRefund,
  addInvoiceWithZeroSumOverlap,
  addMismatchedInvoice,
  addSentInvoice,
  createInvoicedDevice,
  createPayableInvoice,
  payByCard,
  readInvoice,
  startCheckout,
} from '@dog-walker/test/billing.ts';
import { createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect } from 'vitest';

async function fetchPage(url, options?) {
  const response = await fetch(url, options);
  const [, body] = (await response.text()).split('<body>');
  return { status: response.status, headers: response.headers, text: body.replace(/( ?<[^>]+> ?)+/g, ' ') };
}

test('shows the amount due, the card button and the bank details', async ({ server }) => {
  const { invoice } = await createPayableInvoice(server);

  const { text } = await fetchPage(invoice.payLinkUrl);

  expect(text).toContain(
    '£50.00 Due on 27 January 2027 Pay £50.00 by card Pay by bank transfer S Reed 00-00-00 00000000 Reference: INV-0001',
  );
});

test('a £50 invoice with £10 of credit shows £40', async ({ server }) => {
  const { device, invoice } = await createInvoicedDevice(server);
  await device.runCommand(recordPayment, { clientId: invoice.clientId, amountPence: 1000, method: 'cash' });
  await syncDevices(device);

  expect((await fetchPage(invoice.payLinkUrl)).text).toContain('Credit applied -£10.00 Total due £40.00');
});

test('a £50 invoice with £10 of credit charges £40', async ({ server }) => {
  const { device, invoice } = await createPayableInvoice(server);
  await device.runCommand(recordPayment, { clientId: invoice.clientId, amountPence: 1000, method: 'cash' });
  await syncDevices(device);

  const checkout = server.paymentProvider.checkouts.get(await startCheckout(invoice));

  expect(checkout.invoice.amountDuePence).toBe(4000);
});

test('a part-paid invoice shows what has been paid', async ({ server }) => {
  const { device, invoice } = await createPayableInvoice(server);
  await device.runCommand(recordPayment, {
    clientId: invoice.clientId,
    invoiceId: invoice.id,
    amountPence: 2000,
    method: 'cash',
  });
  await syncDevices(device);

  expect((await fetchPage(invoice.payLinkUrl)).text).toContain('£20.00 of £50.00 already paid Pay £30.00 by card');
});

test('the card button of an outdated page starts no checkout for a paid invoice', async ({ server }) => {
  const { invoice } = await createPayableInvoice(server);
  await payByCard(server, invoice);

  const { text } = await fetchPage(invoice.payLinkUrl, { method: 'POST' });

  expect(text).toContain('Paid Thank you. There’s nothing left to pay.');
  expect(server.paymentProvider.checkouts.size).toBe(1);
});

test('a void invoice offers no way to pay', async ({ server }) => {
  const { device, invoice } = await createPayableInvoice(server);
  await device.runCommand(voidInvoice, invoice.id);
  await syncDevices(device);

  const { text } = await fetchPage(invoice.payLinkUrl);

  expect(text).toContain('Cancelled There’s nothing to pay on this invoice.');
  expect(text).not.toMatch(/by card|by bank transfer/);
});

test('a void invoice has a row that cancels its total', async ({ server }) => {
  const { device, invoice } = await createInvoicedDevice(server);
  await device.runCommand(voidInvoice, invoice.id);
  await syncDevices(device);

  expect((await fetchPage(invoice.payLinkUrl)).text).toContain('Total £50.00 Cancelled -£50.00 Total due £0.00');
});

test('a written-off invoice says so', async ({ server }) => {
  const { device, invoice } = await createInvoicedDevice(server);
  await device.runCommand(writeOffDebt, { clientId: invoice.clientId, amountPence: 5000 });
  await syncDevices(device);

  expect((await fetchPage(invoice.payLinkUrl)).text).toContain('Written off There’s nothing to pay on this invoice.');
});

test('a refund has its own row', async ({ server }) => {
  const { invoice } = await createPayableInvoice(server);
  await addCardRefund(server, invoice, 1000);

  expect((await fetchPage(invoice.payLinkUrl)).text).toContain('Paid -£50.00 Refunded £10.00 Total due £10.00');
});

test('a cancelled checkout says so and can be tried again', async ({ server }) => {
  const { invoice } = await createPayableInvoice(server);
  const { cancelUrl } = server.paymentProvider.checkouts.get(await startCheckout(invoice));

  expect((await fetchPage(cancelUrl)).text).toMatch(/Payment cancelled\..*Pay £50\.00 by card/);
});

test('a checkout that returns before its callback offers no second payment', async ({ server }) => {
  const { invoice } = await createPayableInvoice(server);
  const { successUrl } = server.paymentProvider.checkouts.get(await startCheckout(invoice));

  const { text } = await fetchPage(successUrl);

  expect(text).toContain('We’re confirming your payment');
  expect(text).not.toContain('by card');
});

test('a provider failure says so and keeps the bank details', async ({ server }) => {
  const { invoice } = await createPayableInvoice(server);
  server.paymentProvider.isFailing = true;

  const page = await fetchPage(invoice.payLinkUrl, { method: 'POST' });

  expect(page).toMatchObject({
    status: 502,
    text: expect.stringMatching(/aren’t working just now.*Pay by bank transfer/),
  });
});

test('an invoice starts at most 20 checkouts an hour', async ({ server }) => {
  const { invoice } = await createPayableInvoice(server);
  for (let count = 0; count < 20; count++) await startCheckout(invoice);

  expect((await fetchPage(invoice.payLinkUrl, { method: 'POST' })).status).toBe(429);
});

test.for([
  ['the server has no payment provider', ({ server }) => (server.dependencies.paymentProvider = null)],
  ['the walker has switched card payments off', ({ device }) => setCardPaymentsEnabled(device.apiClient, false)],
  [
    'another invoice of the client is mismatched',
    ({ server, device, household }) => addMismatchedInvoice(server, device, household),
  ],
  [
    'doubly invoiced entries of the client sum to zero',
    ({ server, device, household }) => addInvoiceWithZeroSumOverlap(server, device, household),
  ],
])('shows bank details only when %s', async ([, applyCondition], { server }) => {
  const testContext = await createPayableInvoice(server);
  await applyCondition({ server, ...testContext });

  const { text } = await fetchPage(testContext.invoice.payLinkUrl);

  expect(text).toContain('Due on 27 January 2027 Pay by bank transfer');
});

test.for(['0'.repeat(32), 'truncated', '%00'])(
  'the unknown token %s gets a page that says so',
  async (token, { server }) => {
    const page = await fetchPage(`${server.url}/pay/${token}`);

    expect(page).toMatchObject({ status: 404, text: expect.stringContaining('We can’t find that invoice') });
  },
);

test('markup in a client’s name stays text', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const { id } = await addSentInvoice(device, await addClient(device, { name: '<b>Hannah</b>' }), 5000);
  await syncDevices(device);

  const { text } = await fetchPage((await readInvoice(device, id)).payLinkUrl);

  expect(text).toContain('Billed to &lt;b>Hannah&lt;/b>');
});

test('the content security policy allows the redirect to a provider’s site', async ({ server }) => {
  const { invoice } = await createInvoicedDevice(server);

  const { headers } = await fetchPage(invoice.payLinkUrl);

  expect(headers.get('content-security-policy').split(';')).toContain("form-action 'self' https:");
});

test('the page is noindex', async ({ server }) => {
  const { invoice } = await createInvoicedDevice(server);

  const { headers } = await fetchPage(invoice.payLinkUrl);

  expect(headers.get('x-robots-tag')).toBe('noindex');
});

test('the token is redacted from the log', async ({ server }) => {
  const { invoice } = await createInvoicedDevice(server);

  await fetchPage(invoice.payLinkUrl);

  expect(server.logLines.join('')).not.toContain(invoice.payLinkUrl.slice(-32));
});

test('an invoice that a restore lost gets the same link when it is pushed again', async ({ server }) => {
  const { device, invoice } = await createInvoicedDevice(server);
  await server.queryRows('delete from invoices');
  await server.queryRows('update accounts set "syncEpoch" = gen_random_uuid()');

  await syncDevices(device);

  expect((await fetchPage(invoice.payLinkUrl)).status).toBe(200);
});
