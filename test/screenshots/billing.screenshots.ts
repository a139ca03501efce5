import { join } from 'node:path';
import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { voidInvoice } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import { requestInvoiceEmails } from '@dog-walker/mobile/data/invoices/requestInvoiceEmails.ts';
import { createOnboardingUrl } from '@dog-walker/mobile/data/payments/cardPaymentRequests.ts';
import { markInvoicePaid } from '@dog-walker/mobile/data/payments/markInvoicePaid.ts';
import { recordPayment } from '@dog-walker/mobile/data/payments/paymentCommands.ts';
import { updateBusinessDetails } from '@dog-walker/mobile/data/walker/walkerCommands.ts';
import { sendReminders } from '@dog-walker/server/features/billing/emails/sendReminders.ts';
import { expect } from '@playwright/test';
import { buyAutopilot } from '../support/autopilot.ts';
import {
  addInvoice,
  addMismatchedInvoice,
  addSentInvoice,
  enableCardPayments,
  payByCard,
  readInvoice,
} from '../support/billing.ts';
import { addLongInvoice, loadInvoiceDocument } from '../support/browser/invoiceDocuments.ts';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { addClient, addLoggedVisit } from '../support/records.ts';
import { capturePage } from './capturePage.ts';
import { test } from './screenshotTest.ts';
import { screenshotDirectory } from './writeIndex.ts';

/** A synced draft of a walk and a sit, from a walker who takes card payments. */
async function createSampleInvoice(server) {
  const device = await createSignedInDevice(server);
  const addressText = '8 Canal Street\nBristol BS7 9JD';
  const household = await addClient(device, {
    name: 'Marta Nowak',
    email: 'marta@example.com',
    addressText,
    dogNames: ['Luna'],
  });
  await addLoggedVisit(device, household, { date: '2027-01-05' });
  await addLoggedVisit(device, household, { type: 'sit', date: '2027-01-06', sitEndDate: '2027-01-09' });
  const { id } = await addInvoice(device, household);
  await enableCardPayments(server, device);
  return { device, household, invoice: await readInvoice(device, id) };
}

test('ledger and statement', async ({ phone }) => {
  await phone.openDemoAccount();
  await phone.openTab('Ledger');
  await phone.captureScreen('ledger');
  await phone.scrollToEnd();
  await phone.captureScreen('ledger-invoices');
  await phone.pressControl(/^George Whitfield INV/);
  await phone.captureScreen('invoice-part-paid');
  await phone.scrollToEnd();
  await phone.captureScreen('invoice-history');
  await phone.pressControl('More');
  await phone.captureScreen('invoice-menu');
  await phone.pressControl('George’s statement');
  await phone.captureScreen('statement');
  await phone.pressControl('Payment');
  await phone.pressControl('Refund', 'radio');
  await phone.captureScreen('statement-refund');
  await phone.pressControl('Payment', 'radio');
  await phone.pressControl('Close');
  await phone.pressControl('Invoices', 'radio');
  await phone.captureScreen('statement-invoices');
  await phone.pressControl('Charge');
  await phone.pressControl('Add charge');
  await phone.captureScreen('statement-charge-errors');
  await phone.fillField('What it’s for', 'Worming tablets');
  await phone.fillField('Amount', '8.50');
  await phone.pressControl('Add charge');
  await phone.pressControl('Statement', 'radio');
  await phone.pressControl(/^Worming tablets/);
  await phone.captureScreen('statement-line-menu');
});

test('month end', async ({ phone }) => {
  await phone.openDemoAccount();
  await phone.openTab('Ledger');
  await phone.pressControl(/^See all \d clients/);
  await phone.captureScreen('ledger-ready-to-invoice');
  await phone.pressControl(/^Invoice all/);
  await phone.expectText(/^Send all/);
  await phone.captureScreen('ledger-drafted');
  await phone.pressControl(/^Send all/);
  await phone.captureScreen('send-all');
  await phone.setConditions({ isOnline: false });
  await phone.captureScreen('send-all-offline');
  await phone.setConditions({ isOnline: true });
  await phone.pressControl(/^Email \d invoices/);
  await phone.expectText(/^[78] of \d sent/);
  await phone.captureScreen('send-all-whatsapp');
  await phone.pressControl('WhatsApp Tom');
  await phone.expectText('All sent');
  await phone.captureScreen('send-all-done');
});

test('one invoice', async ({ phone, server }) => {
  await createSampleInvoice(server);
  await phone.openAccount();
  await phone.openTab('Ledger');
  await phone.pressControl('Paid', 'radio');
  await phone.captureScreen('ledger-no-results');
  await phone.pressControl('Draft', 'radio');
  await phone.pressControl(/^Marta Nowak/);
  await phone.captureScreen('invoice-draft');
  await phone.pressControl('Send');
  await phone.captureScreen('invoice-send');
  await phone.pressControl(/^Email/);
  await phone.expectText('Sent by email');
  await phone.pressControl('Mark paid');
  await phone.captureScreen('invoice-mark-paid');
  await phone.pressControl(/^Another amount/);
  await phone.fillField('Amount', '50');
  await phone.captureScreen('invoice-part-payment');
  await phone.fillField('Amount', '117');
  await phone.pressControl('Record payment');
  await phone.captureScreen('invoice-paid');
  await phone.pressControl('Undo');
  await phone.pressControl('More');
  await phone.pressControl(/^Void invoice/);
  await phone.captureScreen('invoice-void-confirmation');
  await phone.pressControl('Void invoice');
  await phone.expectText('Invoice again');
  await phone.captureScreen('invoice-void');
  await phone.setConditions({ isOnline: false });
  await phone.pressControl('Invoice again');
  await phone.expectText('INV-0002');
  await phone.pressControl('Send');
  await phone.captureScreen('invoice-send-offline');
  await phone.pressControl('I’ve sent it another way');
  await phone.pressControl('Remind');
  await phone.captureScreen('invoice-remind');
  await phone.pressControl('Close');
  await phone.pressControl('More');
  await phone.pressControl(/^Write off/);
  await phone.captureScreen('invoice-written-off');
});

test('invoices that need attention', async ({ phone, server }) => {
  await phone.openAccount(async (device) => {
    await addMismatchedInvoice(server, device, await addClient(device));
    const { id } = await addSentInvoice(device, await addClient(device, { name: 'Tom Okafor' }), 5000);
    await addInvoice(device, await addClient(device, { name: 'Priya Shah', email: 'priya@example.com' }), 4500);
    await addLongInvoice(device);
    await enableCardPayments(server, device);
    await device.runCommand(markInvoicePaid, id);
    await payByCard(server, await readInvoice(device, id));
    await server.queryRows(`update invoices set "emailStatus" = 'failed' where "totalPence" = 4500`);
  });
  await phone.openTab('Ledger');
  await phone.captureScreen('ledger-needs-attention');
  for (const [rowName, state] of [
    [/No longer matches/, 'invoice-mismatched'],
    [/paid twice/, 'invoice-paid-twice'],
    [/Email failed/, 'invoice-email-failed'],
    [/^Żaneta/, 'invoice-long'],
  ]) {
    await phone.pressControl(rowName);
    await phone.captureScreen(state);
    await phone.pressControl('Back');
    await phone.scrollToEnd();
  }
  await phone.captureScreen('ledger-long-names');
  await phone.pressControl(/^Send all/);
  await phone.captureScreen('send-all-problems');
});

test('an invoice that was written off and then paid by card', async ({ phone, server }) => {
  const { device, invoice } = await createSampleInvoice(server);
  const { id: invoiceId, clientId, totalPence: amountPence } = invoice;
  await device.runCommand(recordPayment, { clientId, invoiceId, amountPence, method: 'writeOff' });
  await payByCard(server, invoice);
  await syncDevices(device);
  await phone.openAccount();
  await phone.openTab('Ledger');
  await phone.pressControl(/^Check INV-0001/);
  await phone.captureScreen('invoice-paid-after-write-off');
});

test('an invoice whose rows have not all been pulled', async ({ phone, server }) => {
  await createSampleInvoice(server);
  await server.queryRows('delete from clients');
  await phone.openAccount();
  await phone.openTab('Ledger');
  await phone.pressControl(/^Marta Nowak/);
  await phone.captureScreen('invoice-not-pulled');
});

test('first invoice on a second phone', async ({ phone }) => {
  await phone.openAccount(async (device) => {
    await device.runCommand(updateBusinessDetails, { bankText: '' });
    await addLoggedVisit(device, await addClient(device));
    const { clientId } = await addClient(device, { name: 'Tom Okafor' });
    await device.runCommand(recordPayment, { clientId, amountPence: 6000, method: 'cash' });
  });
  await phone.openTab('Ledger');
  await phone.captureScreen('ledger-first-invoice');
  await phone.pressControl(/^Tom Okafor/);
  await phone.captureScreen('statement-credit');
  await phone.pressControl('Payment');
  await phone.pressControl('Write-off', 'radio');
  await phone.fillField('Amount', '10');
  await phone.pressControl('Record write-off');
  await phone.captureScreen('statement-write-off-refused');
});

test('first use and card payments', async ({ phone, server }) => {
  const device = await phone.openAccount(addClient);
  await phone.openTab('Ledger');
  await phone.captureScreen('ledger-empty');
  await phone.openTab('Settings');
  for (const [applyCondition, state] of [
    [() => phone.setConditions({ isOnline: false }), 'card-payments-offline'],
    [() => phone.setConditions({ isOnline: true }), 'card-payments'],
    [() => createOnboardingUrl(device.apiClient), 'card-payments-incomplete'],
    [() => enableCardPayments(server, device), 'card-payments-on'],
    [() => (server.dependencies.paymentProvider = null), 'card-payments-unavailable'],
  ]) {
    await applyCondition();
    await phone.pressControl(/^Take card payments/);
    await phone.captureScreen(state);
    await phone.pressControl('Back');
  }
  await phone.openTab('Clients');
  await phone.pressControl(/Hannah Clarke/);
  await phone.pressControl('See all charges and payments');
  await phone.captureScreen('statement-empty');
});

test('pay page', async ({ page, server }) => {
  const { device, household, invoice } = await createSampleInvoice(server);
  async function captureUrl(url, state) {
    await syncDevices(device);
    await page.goto(url);
    await capturePage(page, state);
  }

  await captureUrl(`${server.url}/pay/unknown`, 'pay-page-unknown');
  await captureUrl(`${invoice.payLinkUrl}?checkout=cancelled`, 'pay-page-cancelled');
  await captureUrl(`${invoice.payLinkUrl}?checkout=completed`, 'pay-page-confirming');
  await captureUrl(invoice.payLinkUrl, 'pay-page');
  server.paymentProvider.isFailing = true;
  await page.getByRole('button').click();
  await page.getByRole('alert').waitFor();
  await capturePage(page, 'pay-page-provider-failure');
  server.paymentProvider.isFailing = false;

  await device.runCommand(recordPayment, {
    clientId: invoice.clientId,
    invoiceId: invoice.id,
    amountPence: 5000,
    method: 'cash',
  });
  server.clock.advanceTime(20 * DAY_MS);
  await captureUrl(invoice.payLinkUrl, 'pay-page-part-paid');
  await payByCard(server, invoice);
  await captureUrl(invoice.payLinkUrl, 'pay-page-paid');

  const { id } = await addSentInvoice(device, household, 3000);
  await syncDevices(device);
  await device.runCommand(voidInvoice, id);
  await captureUrl((await readInvoice(device, id)).payLinkUrl, 'pay-page-void');
  await page.setViewportSize({ width: 1100, height: 800 });
  await captureUrl(invoice.payLinkUrl, 'pay-page-desktop');
});

test('emails', async ({ page, server }) => {
  const { device, invoice } = await createSampleInvoice(server);
  await buyAutopilot(device);
  await requestInvoiceEmails(device, [invoice.id]);
  await expect.poll(() => server.queryRows('select id from invoices where "sentAt" is null')).toEqual([]);
  server.clock.advanceTime(15 * DAY_MS);
  await sendReminders(server.dependencies);

  for (const [index, state] of ['email-invoice', 'email-reminder'].entries()) {
    await page.setContent(server.mailbox.listMessagesTo('marta@example.com')[index].html);
    await capturePage(page, state);
  }
});

test('PDF', async ({ page, server }) => {
  const { device, invoice } = await createSampleInvoice(server);
  const longInvoice = await addLongInvoice(device);
  await page.setViewportSize({ width: 794, height: 1123 });

  for (const [{ id }, state] of [
    [invoice, 'invoice-pdf'],
    [longInvoice, 'invoice-pdf-long'],
  ]) {
    await loadInvoiceDocument({ page, server }, device, id);
    await page.pdf({ path: join(screenshotDirectory, `${state}.pdf`), preferCSSPageSize: true });
    await page.addStyleTag({ content: 'body { padding: 48pt }' });
    await capturePage(page, state);
  }
});
